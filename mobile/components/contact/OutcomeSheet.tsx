import { LINE_LIMIT } from '@sales-crm/core/changes/inputs';
import { followUpTime } from '@sales-crm/core/contact/followUps';
import { outcomeInput, outcomesOf, type Attempt } from '@sales-crm/core/contact/outcome';
import { useEffect } from 'react';
import { dotted, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { inBackground } from '../../store/background';
import { keepAttempt, logAttempt } from '../../store/contact';
import { showDone } from '../../store/toasts';
import { CheckField, ChipsField } from '../common/fields/ChoiceFields';
import { TextField } from '../common/fields/TextField';
import { FormSheet } from '../common/FormSheet';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';
import { FollowUpFields } from './FollowUpFields';

// Cut by whole characters, each of which may take two units of the limit.
const fitTitle = (title: string) =>
  title.length <= LINE_LIMIT ? title : `${[...title].slice(0, LINE_LIMIT / 2 - 1).join('')}…`;

/** Asks how a call or message went. Dismissing it logs nothing. */
export function OutcomeSheet({ attempt, onClose }: { attempt: Attempt; onClose(): void }) {
  const { channel, person, company, message, task, startedAt } = attempt;
  const outcomes = outcomesOf(channel);
  const { form, submit } = useForm(outcomeInput, {
    outcome: outcomes[0],
    notes: message,
    followUp: 'none',
    pickedAt: followUpTime('tomorrow', new Date()),
    finishesTask: task !== undefined && task.type !== 'meeting' && task.type !== 'visit',
  });

  // Notes are typed during the call, when the phone may close the app at any moment.
  useEffect(() => {
    if (attempt.notes !== undefined) form.setValue('notes', attempt.notes);
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values: { notes } }) =>
        void (name === 'notes' && inBackground(() => keepAttempt({ ...attempt, notes }))),
    });
  }, [form, attempt]);

  async function discard() {
    await keepAttempt(null);
    onClose();
  }
  const log = submit(async (answers) => {
    const name = person ?? company;
    const titles = {
      logged: fitTitle(t(`contact.loggedTitle.${channel}`, { name })),
      followUp: fitTitle(t('contact.followUpTitle', { name })),
    };
    await logAttempt(attempt, answers, titles, new Date());
    onClose();
    showDone(t(answers.followUp === 'none' ? 'contact.logged' : 'contact.loggedWithFollowUp'));
  });

  return (
    <FormSheet title={t(`contact.howWasIt.${channel}`)} form={form} writtenIn="notes" onSubmit={log} onClose={discard}>
      <Text size="small" tone="quiet">
        {dotted(person !== company && person, company, formatDayAndTime(startedAt))}
      </Text>
      <ChipsField
        name="outcome"
        label={t('contact.outcome')}
        options={outcomes.map((value) => ({
          value,
          label: t(value === 'reached' && channel !== 'call' ? 'contact.replied' : `contact.outcomes.${value}`),
        }))}
      />
      <TextField name="notes" label={t('contact.notes')} kind="notes" />
      <FollowUpFields />
      {task && <CheckField name="finishesTask" label={t('contact.finishTask', { title: task.title })} />}
    </FormSheet>
  );
}
