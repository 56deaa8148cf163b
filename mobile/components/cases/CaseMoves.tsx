import { nextStatuses, REOPEN_DAYS, reopenDeadline } from '@sales-crm/core/cases/lifecycle';
import type { CaseStatus } from '@sales-crm/core/cases/schema';
import type { Row } from '@sales-crm/core/database/tables';
import { View } from 'react-native';
import { formatDate, formatNumber, formatTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { Button } from '../common/Button';
import { confirm } from '../common/Dialog';
import { Text } from '../common/Text';
import { useNow } from '../tasks/useNow';

function labelOf(from: CaseStatus, to: CaseStatus) {
  if (to !== 'open' && to !== 'in_progress') return t(`cases.moves.${to}`);
  return t(
    from === 'resolved' ? 'cases.moves.reopen' : from === 'waiting' ? 'cases.moves.resume' : 'cases.moves.start',
  );
}

function reopenNote(resolvedAt: string, now: string) {
  const resolved = formatDate(resolvedAt);
  const deadline = reopenDeadline(resolvedAt);
  return now > deadline
    ? t('cases.reopenOver', { resolved, days: formatNumber(REOPEN_DAYS) })
    : t('cases.reopenUntil', { resolved, until: `${formatDate(deadline)} ${formatTime(deadline)}` });
}

/** The status changes that are allowed now, and no others. */
export function CaseMoves({ record }: { record: Row<'cases'> }) {
  const now = useNow();
  async function moveTo(status: CaseStatus) {
    const question = {
      title: t('cases.closeTitle'),
      body: t('cases.closeBody'),
      confirmLabel: t('cases.moves.closed'),
    };
    if (status !== 'closed' || (await confirm(question))) await save('cases', { status }, record.id);
  }
  return (
    <>
      {record.status === 'resolved' && record.resolvedAt && (
        <Text size="small" tone="quiet" className="text-center">
          {reopenNote(record.resolvedAt, now)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {nextStatuses(record, now).map((status, position) => (
          <Button
            key={status}
            kind={position === 0 ? 'main' : 'outline'}
            className="grow"
            label={labelOf(record.status, status)}
            onPress={() => moveTo(status)}
          />
        ))}
      </View>
    </>
  );
}
