import type { Moving } from '@sales-crm/core/reports/reassignment';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { Text } from '../common/Text';

const KINDS = ['leads', 'accounts', 'deals', 'quotes', 'cases', 'tasks'] as const;

export function WhatMoves({ moving }: { moving: Moving | undefined }) {
  const kinds = KINDS.filter((kind) => moving?.[kind]);
  return (
    <View className="gap-1 rounded-2xl bg-tint p-4">
      <Text strong tone="brand-deep">
        {t('oversight.reassign.moves')}
      </Text>
      {kinds.map((kind) => (
        <Text key={kind}>{t(`common.counts.${kind}`, { count: moving?.[kind] ?? 0 })}</Text>
      ))}
      {kinds.length === 0 && <Text>{t(moving ? 'oversight.reassign.nothing' : 'common.loading')}</Text>}
    </View>
  );
}
