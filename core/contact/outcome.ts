import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { set } from 'date-fns/set';
import { z } from 'zod';
import { outcomes } from '../activities/schema';
import { derivedId } from '../changes/ids';
import * as inputs from '../changes/inputs';
import type { Payload } from '../changes/registry';
import type { Channel, Reach } from './reach';

/** A call or message that was started and whose outcome has not been given yet. */
export interface Attempt extends Pick<Reach, 'company' | 'link' | 'task'> {
  id: string;
  channel: Channel;
  person: string | null;
  contactId: string | null;
  startedAt: string;
  /** The message as it was handed over, if a template filled it. */
  message: string;
}

export const outcomesOf = (channel: Channel) =>
  channel === 'call' ? (['reached', 'no_answer', 'left_message'] as const) : (['sent', 'reached'] as const);

export const followUps = ['none', 'tomorrow', 'inThreeDays', 'nextWeek', 'pick'] as const;

export const outcomeInput = z
  .object({
    outcome: z.enum(outcomes),
    notes: inputs.optionalText('Notes', inputs.NOTE_LIMIT),
    followUp: z.enum(followUps),
    pickedAt: inputs.instant('Follow-up time').nullish(),
    finishesTask: z.boolean(),
  })
  .refine(({ followUp, pickedAt }) => followUp !== 'pick' || pickedAt, { path: ['pickedAt'], error: 'Pick a time' });

type Answers = z.output<typeof outcomeInput>;

const DAY_START = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

/** The start of the working day, by the phone's own clock. Next week begins on Monday. */
export function followUpTime(choice: 'tomorrow' | 'inThreeDays' | 'nextWeek', now: Date) {
  const day = { tomorrow: addDays(now, 1), inThreeDays: addDays(now, 3), nextWeek: nextMonday(now) }[choice];
  return set(day, DAY_START).toISOString();
}

// There is no activity type for a text, so it is kept as a note with an outcome.
const LOGGED_AS = { call: 'call', email: 'email', text: 'note' } as const;

/** The edits that record an attempt. Their ids follow from it, so saving twice logs it once. */
export function outcomeEdits(
  { id, channel, link, contactId, startedAt, task }: Attempt,
  { outcome, notes, followUp, pickedAt, finishesTask }: Answers,
  titles: { logged: string; followUp: string },
  now: Date,
) {
  const edit = (id: string, payload: Payload<'activities'>) => ({ table: 'activities' as const, id, payload });
  const filed = link ? { ...link, contactId } : {};
  const happened = { outcome, done: true, doneAt: startedAt };
  const type = LOGGED_AS[channel];
  const finished = finishesTask ? task : undefined;
  // A planned call becomes the record of the call, or reports would count it twice.
  const edits =
    finished?.type === type
      ? [edit(finished.id, { ...happened, notes: [finished.notes, notes].filter(Boolean).join('\n\n') })]
      : [
          edit(id, { ...filed, ...happened, type, title: titles.logged, notes }),
          ...(finished ? [edit(finished.id, { done: true })] : []),
        ];
  if (followUp === 'none') return edits;
  const dueAt = followUp === 'pick' ? pickedAt : followUpTime(followUp, now);
  const next = { ...filed, type: 'task', title: titles.followUp, dueAt, remindMin: 0 } as const;
  return [...edits, edit(derivedId(id, 'followUp'), next)];
}
