import type { Dashboard } from '@sales-crm/core/reports/dashboard';
import type { Lens } from '@sales-crm/core/reports/lens';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Bars, ChartCard } from './Bars';
import { useMoney, useRecordsOf } from './figures';

export function StageBars({ lens, pipeline }: { lens: Lens; pipeline: Dashboard['pipeline'] }) {
  const money = useMoney();
  const records = useRecordsOf(lens);
  return (
    <ChartCard title={t('reports.pipeline')}>
      <Bars
        bars={pipeline.stages.map(({ stageId, name, amount, count }) => ({
          key: stageId,
          label: name,
          size: Number(amount),
          text: money.short(amount),
          spoken: dotted(money.exact(amount), t('common.counts.deals', { count })),
          onPress: records('open', { part: stageId }),
        }))}
      />
    </ChartCard>
  );
}
