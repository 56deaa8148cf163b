import { useNavigation } from '@react-navigation/native';
import { flagsOf, type ListedLead } from '@sales-crm/core/leads/queries';
import { isOpenLead, type LeadStatus } from '@sales-crm/core/leads/schema';
import { memo } from 'react';
import { View } from 'react-native';
import { daysFromToday, dotted, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { RowCard } from '../common/Card';
import { Pill, type PillTone } from '../common/Pill';
import { Text, type TextTone } from '../common/Text';
import { CallButton } from '../contact/CallButton';
import { SelectMark } from './SelectMark';

const TONES: Record<LeadStatus, PillTone> = {
  new: 'blue',
  contacted: 'violet',
  qualified: 'green',
  disqualified: 'grey',
  converted: 'grey',
};

export const LeadStatusPill = ({ status }: { status: LeadStatus }) => (
  <Pill label={t(`leads.statuses.${status}`)} tone={TONES[status]} />
);

/** The one thing to know about where a lead stands. */
function standingOf(lead: ListedLead, now: string): [text: string | null, tone: TextTone] {
  if (!isOpenLead(lead)) return [lead.disqualifiedReason, 'quiet'];
  if (lead.doNotContact) return [t('contact.doNotContact'), 'red'];
  if (lead.nextStepAt) {
    const when = formatDayAndTime(lead.nextStepAt);
    return lead.nextStepAt < now ? [t('leads.overdue', { when }), 'red'] : [t('leads.nextStep', { when }), 'quiet'];
  }
  const [flag = 'noNextStep'] = flagsOf(lead);
  const count = -daysFromToday(lead.lastContactAt ?? lead.createdAt);
  return [dotted(t(`leads.flags.${flag}`), count > 0 && t('leads.quietDays', { count })), 'amber'];
}

interface Props {
  lead: ListedLead;
  now: string;
  /** Undefined unless the list is selecting. */
  isSelected: boolean | undefined;
  onToggle(id: string): void;
}

export const LeadRow = memo(function LeadRow({ lead, now, isSelected, onToggle }: Props) {
  const navigation = useNavigation();
  const { user, users } = useViewer();
  const { id, company, contactName, source, status, ownerId, phone, doNotContact } = lead;
  const [standing, tone] = standingOf(lead, now);
  const toggle = () => onToggle(id);
  const isSelecting = isSelected !== undefined;
  // A converted lead is read-only, and is called as its customer.
  const isLive = status !== 'converted';
  const control = isSelecting
    ? isLive && <SelectMark label={t('leads.selectLead', { company })} checked={isSelected} onPress={toggle} />
    : isLive && phone !== null && !doNotContact && <CallButton subject={{ table: 'leads', id }} name={company} />;
  return (
    <RowCard
      title={company}
      subtitle={dotted(
        contactName,
        source !== 'other' && t(`leads.sources.${source}`),
        ownerId !== user.id && users.get(ownerId)?.name,
      )}
      recordId={id}
      selected={isSelected}
      action={control}
      onPress={() => (isSelecting ? isLive && toggle() : navigation.navigate('Lead', { id }))}
      onLongPress={isLive ? toggle : undefined}
    >
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <LeadStatusPill status={status} />
        {standing ? (
          <Text size="small" tone={tone} numberOfLines={2} className="shrink">
            {standing}
          </Text>
        ) : null}
      </View>
    </RowCard>
  );
});
