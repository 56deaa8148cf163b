import { useNavigation } from '@react-navigation/native';
import { waitingApprovals } from '@sales-crm/core/reports/approvals';
import type { Lens } from '@sales-crm/core/reports/lens';
import { needsAttention } from '@sales-crm/core/reports/team';
import { View } from 'react-native';
import { formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { Callout } from '../common/Card';
import { Text } from '../common/Text';
import { ChartCard } from '../reports/Bars';
import { useMoney, useRecordsOf } from '../reports/figures';
import { FigureRow } from './FigureRow';

export function ApprovalsCallout({ scope }: { scope: string }) {
  const navigation = useNavigation();
  const waiting = useQuery(waitingApprovals, { scope });
  if (!waiting?.oldestAt) return null;
  return (
    <Callout
      title={t('oversight.approvals.waiting', { count: waiting.count })}
      subtitle={t('oversight.approvals.oldest', { when: formatDayAndTime(waiting.oldestAt) })}
      onPress={() => navigation.navigate('Approvals', { scope })}
    />
  );
}

export function Attention({ lens, atRisk }: { lens: Lens; atRisk: { count: number; amount: string } }) {
  const money = useMoney();
  const records = useRecordsOf(lens);
  const counts = useQuery(needsAttention, lens);
  const rows = (
    [
      {
        name: 'atRisk',
        count: atRisk.count,
        icon: 'alert-triangle',
        value: money.short(atRisk.amount),
        onPress: records('atRisk'),
      },
      { name: 'untouchedLeads', count: counts?.untouchedLeads, icon: 'user-plus', onPress: records('untouchedLeads') },
      { name: 'overdueTasks', count: counts?.overdueTasks, icon: 'clock', onPress: records('overdueTasks') },
      {
        name: 'urgentCases',
        count: counts?.urgentCases,
        icon: 'life-buoy',
        onPress: records('openCases', { part: 'urgent' }),
      },
    ] as const
  ).filter(({ count }) => count);
  return (
    <ChartCard title={t('oversight.attention.title')}>
      <View>
        {rows.map(({ name, count = 0, ...row }) => (
          <FigureRow key={name} label={t(`oversight.attention.${name}`, { count })} {...row} />
        ))}
        {rows.length === 0 && <Text tone="quiet">{t(counts ? 'oversight.attention.none' : 'common.loading')}</Text>}
      </View>
    </ChartCard>
  );
}
