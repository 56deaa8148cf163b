import type { CustomerSummary } from '@sales-crm/core/accounts/summary';
import type { Row } from '@sales-crm/core/database/tables';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Paged } from '../../../store/hooks';
import { Button } from '../../common/Button';
import { PagedList } from '../../common/PagedList';

export interface TabProps {
  account: Row<'accounts'>;
  /** The head and the tabs, which scroll away with the tab's content. */
  header: ReactElement;
  /** False for a customer that the user reads only through her own deal, quote or case. */
  isOwn: boolean;
  counts: CustomerSummary['counts'] | undefined;
}

interface Props<Item> {
  header: ReactElement;
  list: Paged<Item>;
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
  add: { label: string; onPress(): void } | false;
  /** Controls to the left of the add button. */
  children?: ReactNode;
}

/** One of a customer's lists, under its add button. */
export function TabList<Item extends { id: string }>({ header, add, children, ...list }: Props<Item>) {
  return (
    <PagedList
      {...list}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap items-center gap-x-2 px-4 py-2">
            {children}
            {add && <Button {...add} icon="plus" kind="link" className="ml-auto" />}
          </View>
        </>
      }
    />
  );
}
