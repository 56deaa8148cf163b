import { useNavigation } from '@react-navigation/native';
import type { ActivityType, outcomes } from '@sales-crm/core/activities/schema';
import { isActivityKind } from '@sales-crm/core/history/timeline';
import type { TimelineItem, TimelineSubject } from '@sales-crm/core/history/timelineSources';
import type { QuoteEventName } from '@sales-crm/core/quotes/schema';
import type { Viewer } from '@sales-crm/core/team/directory';
import { memo } from 'react';
import { dotted, formatAmount, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import type { IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { SyncMark } from '../common/SyncMarks';
import { TimelineEntry } from '../common/TimelineEntry';

const ICONS: Record<TimelineItem['kind'], IconName> = {
  call: 'phone',
  visit: 'map-pin',
  email: 'mail',
  note: 'edit-3',
  task: 'check-square',
  meeting: 'users',
  stage: 'trending-up',
  quote: 'file-text',
  caseOpened: 'life-buoy',
  caseResolved: 'check-circle',
  owner: 'repeat',
  converted: 'user-plus',
};

const naming = (subject: string | null | false, event: string) =>
  subject ? t('timeline.about', { subject, event }) : event;

function titleOf(item: TimelineItem, { relatedType }: TimelineSubject, { stages, users, org }: Viewer) {
  const { kind, title, state, previous, about, amount } = item;
  const stageName = (id: string | null) => stages.find((stage) => stage.id === id)?.name ?? '';
  const userName = (id: string | null) => users.get(id ?? '')?.name ?? '';
  switch (kind) {
    case 'stage': {
      const [from, to] = [stageName(previous), stageName(state)];
      const move = from ? t('timeline.moved', { from, to }) : t('timeline.dealAdded', { stage: to });
      return naming(relatedType === 'account' && title, move);
    }
    case 'quote':
      return dotted(
        naming(title ?? t('timeline.unnumbered'), t(`quotes.events.${state as QuoteEventName}`)),
        amount && formatAmount(amount, org.currency),
      );
    case 'caseOpened':
    case 'caseResolved':
      return t(`timeline.${kind}`, { subject: title ?? '' });
    case 'owner':
      return naming(about, t('timeline.ownerChanged', { from: userName(previous), to: userName(state) }));
    case 'converted':
      return t(relatedType === 'lead' ? 'timeline.convertedHere' : 'timeline.converted');
    default:
      return dotted(title, state && t(`contact.outcomes.${state as (typeof outcomes)[number]}`));
  }
}

const isPlanningType = (type: ActivityType) => type === 'task' || type === 'meeting';

function useOpening({ kind, recordId: id, isPlanned }: TimelineItem, { relatedId }: TimelineSubject) {
  const { navigate } = useNavigation();
  if (id === relatedId || kind === 'owner') return undefined;
  if (isActivityKind(kind))
    return () => navigate(isPlanned || isPlanningType(kind) ? 'TaskForm' : 'LogActivity', { id });
  const screen = (
    { stage: 'Deal', quote: 'Quote', caseOpened: 'Case', caseResolved: 'Case', converted: 'Lead' } as const
  )[kind];
  return () => navigate(screen, { id });
}

interface Props extends TimelineSubject {
  item: TimelineItem;
  isLast: boolean;
}

/** Memoised, since each query of the head above the list would otherwise draw every row again. */
export const TimelineRow = memo(function TimelineRow({ item, isLast, ...subject }: Props) {
  const viewer = useViewer();
  const { kind, at, isPlanned, userId, contactName, about } = item;
  const isOverdue = isPlanned === 1 && at !== null && new Date(at) < new Date();
  const plan = (
    <Pill label={t(isOverdue ? 'timeline.overdue' : 'timeline.planned')} tone={isOverdue ? 'red' : 'blue'} />
  );
  return (
    <TimelineEntry
      icon={ICONS[kind]}
      title={titleOf(item, subject, viewer)}
      body={item.notes}
      caption={dotted(
        at ? formatDayAndTime(at) : t('timeline.noDueTime'),
        contactName && t('timeline.with', { name: contactName }),
        isActivityKind(kind) && about,
        userId !== viewer.user.id && viewer.users.get(userId ?? '')?.name,
      )}
      captionTone={isOverdue ? 'red' : 'quiet'}
      badge={isPlanned ? plan : <SyncMark recordId={item.id} />}
      isLast={isLast}
      onPress={useOpening(item, subject)}
    />
  );
});
