import { useNavigation } from '@react-navigation/native';
import { findNextStep, type Link } from '@sales-crm/core/activities/queries';
import { dotted, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { Callout } from '../common/Card';
import { useNow } from './useNow';

/** A record's soonest open task or meeting, or a prompt to plan one. */
export function NextStep({ relatedType, relatedId }: Link) {
  const navigation = useNavigation();
  const { user, users } = useViewer();
  const now = useNow();
  const next = useQuery(findNextStep, { relatedType, relatedId });
  if (next === undefined) return null;
  if (next === null) {
    const plan = () => navigation.navigate('TaskForm', { relatedType, relatedId });
    return <Callout title={t('tasks.noNextStep')} subtitle={t('tasks.noNextStepHint')} onPress={plan} />;
  }
  const { id, title, dueAt, userId } = next;
  return (
    <Callout
      title={t('tasks.next', { title })}
      subtitle={dotted(
        dueAt !== null && dueAt < now && t('tasks.overdue'),
        dueAt ? formatDayAndTime(dueAt) : t('tasks.noDate'),
        userId !== user.id && users.get(userId)?.name,
      )}
      onPress={() => navigation.navigate('TaskForm', { id })}
    />
  );
}
