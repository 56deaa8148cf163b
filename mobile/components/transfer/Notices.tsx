import type { RefusedRow } from '@sales-crm/core/transfer/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '../../i18n/i18n';
import { colors } from '../../theme/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

export function Working({ label }: { label: string }) {
  return (
    <View role="status" className="flex-row items-center gap-3 rounded-2xl bg-tint p-4">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

export function Problem({ title, onRetry, children }: { title: string; onRetry?(): unknown; children?: ReactNode }) {
  return (
    <View role="alert" className="gap-2 rounded-2xl bg-red-fill p-4">
      <Text strong tone="red">
        {title}
      </Text>
      {children}
      {onRetry && <Button label={t('common.tryAgain')} kind="danger" onPress={onRetry} />}
    </View>
  );
}

/** The first few of `count` refused rows. */
export function RefusedRows({ rows, count }: { rows: RefusedRow[]; count: number }) {
  return (
    <>
      {rows.map(({ row, reason }) => (
        <Text key={row} size="small">
          {t('transfer.problem', { row, reason })}
        </Text>
      ))}
      {count > rows.length && <Text size="small">{t('transfer.andMore', { count: count - rows.length })}</Text>}
    </>
  );
}
