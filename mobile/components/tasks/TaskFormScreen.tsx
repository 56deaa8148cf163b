import { relatedTables, taskInput } from '@sales-crm/core/activities/schema';
import { recordName } from '@sales-crm/core/database/names';
import type { Row } from '@sales-crm/core/database/tables';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect } from 'react';
import type { Routes, ScreenProps } from '../../app/routes';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { inBackground } from '../../store/background';
import { restore, save } from '../../store/edits';
import { useRecord, useViewer } from '../../store/hooks';
import { allowAlerts, usePermissions } from '../../store/permissions';
import { ActionTray } from '../common/ActionTray';
import { Button, IconButton } from '../common/Button';
import { Callout } from '../common/Card';
import { DateField } from '../common/fields/DateField';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { useRemove } from '../common/useRemove';
import { WithRecord } from '../common/WithRecord';
import { useContactActions } from '../contact/useContactActions';
import { useOpenRecord } from '../notifications/useOpenRecord';
import { completeTask } from './completion';
import { AssigneeField, LinkFields, ReminderField, TypeField } from './TaskFields';

type Task = Row<'activities'>;

const USUAL_REMINDER_MIN = 15;

/** The first full hour that is at least half an hour away, so that the usual reminder is still ahead. */
const comingHour = () => startOfHour(addMinutes(new Date(), 90)).toISOString();

function LinkedRecord({ task: { id, relatedType, relatedId } }: { task: Task }) {
  const { actions } = useContactActions({ table: 'activities', id });
  const open = useOpenRecord();
  const table = relatedTables[relatedType ?? 'account'];
  const record = useRecord(table, relatedId);
  if (!record) return null;
  const title = t('tasks.openLinked', { name: recordName(table, record) });
  return (
    <>
      <ActionTray actions={actions} />
      <Callout title={title} onPress={() => open({ table, id: record.id })} />
    </>
  );
}

function TaskForm({ task, preset = {} }: { task?: Task; preset: Routes['TaskForm'] }) {
  const { user, users } = useViewer();
  const goBack = useGoBack();
  const { type = 'task', userId = user.id, relatedType = null, relatedId = null } = task ?? preset;
  const defaults = { type, userId, relatedType, relatedId, dueAt: comingHour(), remindMin: USUAL_REMINDER_MIN };
  const { form, id, saveThen } = useRecordForm('activities', taskInput, task, defaults);
  const storedNotes = task?.notes;
  // The outcome of a call made from here adds to the notes.
  useEffect(() => {
    if (!form.getFieldState('notes').isDirty) form.resetField('notes', { defaultValue: storedNotes });
  }, [form, storedNotes]);
  const giver = task && task.createdBy !== task.userId && users.get(task.createdBy);
  const mayAsk = usePermissions()?.alerts === 'askable';
  function leave() {
    if (mayAsk && form.getValues('remindMin') !== null) void inBackground(allowAlerts);
    goBack();
  }
  const remove = useRemove('activities', id, t('tasks.deleted'));
  const finish = saveThen(async () => {
    await completeTask(id);
    goBack();
  });
  const action = task?.deletedAt
    ? { label: t('common.restore'), onPress: () => restore('activities', [id]) }
    : task?.done
      ? { label: t('tasks.markOpen'), onPress: () => save('activities', { done: false }, id) }
      : { label: t('tasks.markDone'), onPress: finish };
  return (
    <FormPage
      title={task ? t(`common.activityTypes.${type}`) : t(type === 'meeting' ? 'tasks.newMeeting' : 'tasks.newTask')}
      subtitle={dotted(
        task?.deletedAt ? t('tasks.deleted') : task?.done && t('tasks.done'),
        giver && t('tasks.assignedBy', { name: giver.name }),
      )}
      recordId={task?.id}
      actions={task && !task.deletedAt && <IconButton label={t('common.delete')} icon="trash-2" onPress={remove} />}
      form={form}
      onSubmit={saveThen(leave)}
      footer={task && <Button kind="outline" {...action} />}
    >
      {task && <LinkedRecord task={task} />}
      <TextField name="title" label={t('tasks.title')} required autoFocus={!task} />
      <TypeField current={type} />
      <DateField name="dueAt" label={t('tasks.due')} withTime required />
      <ReminderField />
      <AssigneeField current={userId} />
      <LinkFields />
      <TextField name="notes" label={t('tasks.notes')} kind="notes" />
    </FormPage>
  );
}

export const TaskFormScreen = ({ route }: ScreenProps<'TaskForm'>) => (
  <WithRecord table="activities" id={route.params?.id}>
    {(task) => <TaskForm task={task} preset={route.params} />}
  </WithRecord>
);
