import type { Listed } from '@sales-crm/core/reports/records';
import type { ReactNode } from 'react';
import { dotted, formatDate, formatDay, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Card, RowCard } from '../common/Card';
import { Text } from '../common/Text';
import { useMoney } from './figures';

function factsOf(row: Exclude<Listed, { table: 'handovers' }>, stageName: string | undefined) {
  const date = row.date ?? '';
  if (row.table === 'activities') return dotted(t(`common.activityTypes.${row.type}`), date && formatDayAndTime(date));
  if (row.table === 'leads') return dotted(t(`leads.statuses.${row.status}`), formatDay(date));
  if (row.table === 'cases') return dotted(t(`cases.priorities.${row.priority}`), formatDay(date));
  const when = row.slippedFrom
    ? t('reports.records.slipped', { from: formatDate(row.slippedFrom), to: formatDate(date) })
    : formatDay(date);
  return dotted(stageName, row.lostReason, when);
}

interface Props {
  row: Listed;
  action?: ReactNode;
  selected?: boolean;
  onPress(): unknown;
  onLongPress?(): void;
}

export function ListedRow({ row, ...props }: Props) {
  const { users, stages } = useViewer();
  const money = useMoney();
  if (row.table === 'handovers') {
    const when = t('reports.records.departedOn', { date: formatDay(row.date ?? '') });
    return (
      <Card>
        <Text strong>{t('reports.records.departed')}</Text>
        <Text size="small" tone="quiet">
          {dotted(money.exact(row.amount), users.get(row.ownerId)?.name, when)}
        </Text>
      </Card>
    );
  }
  const stage = row.table === 'deals' ? stages.find(({ id }) => id === row.stageId) : undefined;
  return (
    <RowCard
      title={row.title}
      subtitle={dotted('customer' in row && row.customer, users.get(row.ownerId)?.name)}
      recordId={row.recordId}
      {...props}
    >
      <Text size="small" tone="quiet">
        {row.table === 'deals' && (
          <>
            <Text size="small" strong>
              {money.exact(row.amount)}
            </Text>
            {' · '}
          </>
        )}
        {factsOf(row, stage?.name)}
      </Text>
      {row.table === 'deals' && row.risks.length > 0 && (
        <Text size="small" tone="amber">
          {dotted(...row.risks.map((risk) => t(`deals.risks.${risk}`)))}
        </Text>
      )}
    </RowCard>
  );
}
