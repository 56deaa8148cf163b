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
import { selectable, type Selectable } from '../selection/selectable';
import { readRecordAhead } from '../timeline/recordAhead';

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

interface Props extends Selectable {
  lead: ListedLead;
  now: string;
}

export const LeadRow = memo(function LeadRow({ lead, now, ...selection }: Props) {
  const navigation = useNavigation();
  const { user, users } = useViewer();
  const { id, company, contactName, source, status, ownerId, phone, doNotContact } = lead;
  const [standing, tone] = standingOf(lead, now);
  // A converted lead is called as its customer.
  const mayCall = status !== 'converted' && phone !== null && !doNotContact;
  return (
    <RowCard
      title={company}
      subtitle={dotted(
        contactName,
        source !== 'other' && t(`leads.sources.${source}`),
        ownerId !== user.id && users.get(ownerId)?.name,
      )}
      recordId={id}
      action={mayCall && <CallButton subject={{ table: 'leads', id }} name={company} />}
      onPressIn={() => readRecordAhead('lead', id)}
      onPress={() => navigation.navigate('Lead', { id })}
      {...selectable(id, company, selection)}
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
