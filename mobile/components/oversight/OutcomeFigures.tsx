import type { Lens } from '@sales-crm/core/reports/lens';
import { outcomes } from '@sales-crm/core/reports/outcomes';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { Figures } from '../common/Card';
import { formatDays, formatRate, orDash, useMoney, useRecordsOf } from '../reports/figures';

export function OutcomeFigures({ lens }: { lens: Lens }) {
  const money = useMoney();
  const records = useRecordsOf(lens);
  const { winRate = null, averageDeal = null, cycleDays = null } = useQuery(outcomes, lens) ?? {};
  return (
    <Figures
      figures={[
        { label: t('oversight.losses.winRate'), value: formatRate(winRate), onPress: records('closed') },
        { label: t('oversight.losses.averageDeal'), value: orDash(averageDeal, money.short), onPress: records('won') },
        { label: t('oversight.losses.cycle'), value: orDash(cycleDays, formatDays), onPress: records('won') },
      ]}
    />
  );
}
