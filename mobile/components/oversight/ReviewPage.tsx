import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Page } from '../common/Page';
import { ListSkeleton } from '../skeletons/ListSkeleton';
import { LensChips } from './LensChips';

/** One page of a review, under the shared period and scope. It shows a skeleton while it has no content. */
export const ReviewPage = ({ title, children }: { title: string; children: ReactNode }) => (
  <Page title={title} scrolls={false}>
    <LensChips />
    {children ? (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-6 pt-1">
        {children}
      </ScrollView>
    ) : (
      <ListSkeleton />
    )}
  </Page>
);
