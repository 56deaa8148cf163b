import { useNavigation } from '@react-navigation/native';
import type { ListedCase } from '@sales-crm/core/cases/queries';
import { isOpenCase, type CaseStatus } from '@sales-crm/core/cases/schema';
import { memo } from 'react';
import { dotted, formatDay } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { RowCard } from '../common/Card';
import { Pill, type PillTone } from '../common/Pill';

const TONES: Record<CaseStatus, PillTone> = {
  open: 'blue',
  in_progress: 'violet',
  waiting: 'amber',
  resolved: 'green',
  closed: 'grey',
};

export const CaseStatusPill = ({ status }: { status: CaseStatus }) => (
  <Pill label={t(`cases.statuses.${status}`)} tone={TONES[status]} />
);

export const CaseRow = memo(function CaseRow({ item }: { item: ListedCase }) {
  const navigation = useNavigation();
  const { id, subject, accountName, priority, status, createdAt } = item;
  return (
    <RowCard
      title={subject}
      subtitle={dotted(t(`cases.priorities.${priority}`), accountName, formatDay(createdAt))}
      subtitleTone={priority === 'urgent' && isOpenCase(item) ? 'red' : 'quiet'}
      recordId={id}
      badge={<CaseStatusPill status={status} />}
      onPress={() => navigation.navigate('Case', { id })}
    />
  );
});
