import type { ListedDeal } from '@sales-crm/core/deals/queries';
import { View } from 'react-native';
import { formatAmount, formatDate } from '../../i18n/format';
import { useViewer } from '../../store/hooks';
import { Text } from '../common/Text';
import { RiskPill } from './RiskPill';

/** A deal's amount, date and risk, on one line where they fit. */
export function DealFacts({ deal }: { deal: ListedDeal }) {
  const { org } = useViewer();
  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text strong>{formatAmount(deal.amount, org.currency)}</Text>
      <Text size="small" tone="quiet" className="grow">
        {formatDate(deal.closedAt ?? deal.expectedClose)}
      </Text>
      <RiskPill deal={deal} />
    </View>
  );
}
