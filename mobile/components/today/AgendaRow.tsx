import { useNavigation } from '@react-navigation/native';
import type { AgendaItem } from '@sales-crm/core/activities/queries';
import { memo } from 'react';
import { View } from 'react-native';
import { daysFromToday, formatDayAndTime, formatTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { RowCard } from '../common/Card';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { CallButton } from '../contact/CallButton';
import { completeTask } from '../tasks/completion';

function Tick({ item: { id, title } }: { item: AgendaItem }) {
  return (
    <Tap
      role="checkbox"
      aria-checked={false}
      aria-label={t('tasks.tick', { title })}
      onPress={() => completeTask(id)}
      className="h-11 w-11 items-center justify-center"
    >
      <View className="h-6 w-6 rounded-full border-2 border-quiet" />
    </Tap>
  );
}

/** The list's headings name the day, except for what is overdue. */
function whenOf(dueAt: string, isLate: boolean) {
  if (daysFromToday(dueAt) < 0) return formatDayAndTime(dueAt);
  return isLate ? t('today.late', { time: formatTime(dueAt) }) : formatTime(dueAt);
}

export const AgendaRow = memo(function AgendaRow({ item, now }: { item: AgendaItem; now: string }) {
  const navigation = useNavigation();
  const { id, type, title, dueAt, company } = item;
  const isLate = dueAt !== null && dueAt < now;
  return (
    <RowCard
      icon={type === 'meeting' || type === 'visit' ? 'users' : 'check-square'}
      title={title}
      recordId={id}
      // Logging how the call went completes it.
      action={
        type === 'call' && company ? (
          <CallButton subject={{ table: 'activities', id }} name={company} />
        ) : (
          <Tick item={item} />
        )
      }
      onPress={() => navigation.navigate('TaskForm', { id })}
    >
      <Text size="small" tone="quiet" numberOfLines={2}>
        {dueAt && (
          <Text size="small" tone={isLate ? 'red' : 'quiet'}>
            {whenOf(dueAt, isLate)}
          </Text>
        )}
        {dueAt && company ? ` · ${company}` : company}
      </Text>
    </RowCard>
  );
});
