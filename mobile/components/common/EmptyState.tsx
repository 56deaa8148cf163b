import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { EmptyPicture } from './EmptyPicture';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View className="items-center gap-3 px-6 py-8">
      <View aria-hidden className="h-28 w-40">
        <EmptyPicture />
        <View className="absolute bottom-2 right-4 h-12 w-12 items-center justify-center rounded-full bg-brand">
          <Icon name={icon} size={22} color="white" />
        </View>
      </View>
      <Text strong className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text size="small" tone="quiet" className="text-center">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export const NoMatches = () => (
  <EmptyState icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
);
