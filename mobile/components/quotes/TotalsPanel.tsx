import type { Totals } from '@sales-crm/core/quotes/totals';
import { View } from 'react-native';
import { formatMoney } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Text } from '../common/Text';
import { totalRows } from './totalRows';

const row = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** `brief` leaves only the total, for when the keyboard takes half the screen. */
export function TotalsPanel({ totals, taxRatePct, brief }: { totals: Totals; taxRatePct: string; brief?: boolean }) {
  const { currency } = useViewer().org;
  return (
    <View role="group" aria-label={t('quotes.totals')} className="gap-0.5">
      {!brief &&
        totalRows(totals, taxRatePct, currency).map(({ label, value }) => (
          <View key={label} className={row}>
            <Text size="small" tone="quiet">
              {label}
            </Text>
            <Text size="small" strong>
              {value}
            </Text>
          </View>
        ))}
      <View className={row}>
        <Text size="title" strong>
          {t('quotes.total')}
        </Text>
        <Text size="title" strong>
          {formatMoney(totals.total, currency)}
        </Text>
      </View>
    </View>
  );
}
