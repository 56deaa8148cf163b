import type { ImportPreview } from '@sales-crm/core/transfer/contract';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { isTextLarge } from '../../theme/textSize';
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
            <View key={label} className={isTextLarge() ? '' : 'flex-row gap-3'}>
              <Text size="small" tone="quiet" className={isTextLarge() ? '' : 'w-1/3 shrink-0'}>
                {label}
              </Text>
              <Text size="small" className="min-w-0 shrink">
                {value}
              </Text>
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}
