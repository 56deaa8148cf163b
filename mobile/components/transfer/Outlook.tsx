import type { ImportPreview } from '@sales-crm/core/transfer/contract';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { Card } from '../common/Card';
import { Heading, Text } from '../common/Text';
import { Problem, RefusedRows } from './Notices';

export function Outlook({ firstRows, unreadable, problems }: NonNullable<ImportPreview['outlook']>) {
  return (
    <>
      {unreadable > 0 && (
        <Problem title={t('transfer.unreadable', { count: unreadable })}>
          <RefusedRows rows={problems} count={unreadable} />
        </Problem>
      )}
      {firstRows.length > 0 && <Heading>{t('transfer.firstRows')}</Heading>}
      {firstRows.map((values, index) => (
        <Card key={index}>
          {values.map(({ label, value }) => (
            <View key={label} className="flex-row gap-3">
              <Text size="small" tone="quiet" className="w-1/3">
                {label}
              </Text>
              <Text size="small" className="flex-1">
                {value}
              </Text>
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}
