import { reminderTime } from '@sales-crm/core/activities/reminders';
import { relatedTables, type ActivityType, type RelatedType } from '@sales-crm/core/activities/schema';
import { activeTeam } from '@sales-crm/core/team/directory';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { ChipsField, PickerField } from '../common/fields/ChoiceFields';
import { FieldFrame } from '../common/fields/FieldFrame';
import { RecordField } from '../common/fields/RecordField';
import { none } from '../common/options';
import { useNow } from './useNow';

/** The usual choices and, if it is not among them, the one that a record already has. */
const including = <Value,>(usual: Value[], current: Value) => [...new Set([...usual, current])];

export function TypeField({ current }: { current: ActivityType }) {
  const types = including<ActivityType>(['task', 'meeting', 'call'], current);
  const options = types.map((value) => ({ value, label: t(`common.activityTypes.${value}`) }));
  return <ChipsField name="type" label={t('tasks.type')} options={options} />;
}

function reminderLabel(minutes: number | null) {
  if (minutes === null) return t('common.none');
  if (minutes === 0) return t('tasks.atDueTime');
  if (minutes % 1440 === 0) return t('tasks.daysBefore', { count: minutes / 1440 });
  if (minutes % 60 === 0) return t('tasks.hoursBefore', { count: minutes / 60 });
  return t('tasks.minutesBefore', { count: minutes });
}

export function ReminderField() {
  const [dueAt, remindMin] = useWatch({ name: ['dueAt', 'remindMin'] }) as [string | null, number | null];
  const now = Date.parse(useNow());
  const hasPassed = dueAt !== null && remindMin !== null && reminderTime(dueAt, remindMin) < now;
  const minutes = including([null, 0, 5, 10, 15, 30, 60, 120, 1440], remindMin);
  return (
    <PickerField
      name="remindMin"
      label={t('tasks.reminder')}
      hint={hasPassed ? t('tasks.reminderPassed') : undefined}
      options={minutes.map((value) => ({ value, label: reminderLabel(value) }))}
    />
  );
}

const linkOptions = [
  none,
  ...(Object.keys(relatedTables) as RelatedType[]).map((value) => ({ value, label: t(`tasks.linkTypes.${value}`) })),
];

export function LinkFields() {
  const type = useController({ name: 'relatedType' }).field;
  const id = useController({ name: 'relatedId' }).field;
  const chosen = type.value as RelatedType | null;
  function choose(next: RelatedType | null) {
    if (next !== chosen) id.onChange(null);
    type.onChange(next);
  }
  return (
    <>
      <FieldFrame label={t('tasks.linkedTo')}>
        <View className="-mx-4">
          <ChipRow>
            <ChoiceChips options={linkOptions} value={chosen} onChange={choose} />
          </ChipRow>
        </View>
      </FieldFrame>
      {chosen && <RecordField name="relatedId" table={relatedTables[chosen]} label={t(`tasks.linkTypes.${chosen}`)} />}
    </>
  );
}

/** Left out for someone who can give work only to herself. */
export function AssigneeField({ current }: { current: string }) {
  const viewer = useViewer();
  const ids = including(
    activeTeam(viewer).map(({ id }) => id),
    current,
  );
  if (ids.length < 2) return null;
  const options = ids.map((value) => ({ value, label: viewer.users.get(value)?.name ?? '' }));
  return <PickerField name="userId" label={t('tasks.assignee')} options={options} />;
}
