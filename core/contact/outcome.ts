import { z } from 'zod';
import { outcomes } from '../activities/schema';
import * as inputs from '../changes/inputs';
import { activityEdit, followUpEdits, followUpInput } from './followUps';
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
  /** What has been typed into the outcome's notes so far. */
  notes?: string | null;
}

export const outcomesOf = (channel: Channel) =>
  channel === 'call' ? (['reached', 'no_answer', 'left_message'] as const) : (['sent', 'reached'] as const);

export const outcomeInput = followUpInput.safeExtend({
  outcome: z.enum(outcomes),
  notes: inputs.optionalText('Notes', inputs.NOTE_LIMIT),
  finishesTask: z.boolean(),
});

type Answers = z.output<typeof outcomeInput>;

// There is no activity type for a text, so it is kept as a note with an outcome.
const LOGGED_AS = { call: 'call', email: 'email', text: 'note' } as const;

/** The edits that record an attempt. Their ids follow from it, so saving twice logs it once. */
export function outcomeEdits(
  { id, channel, link, contactId, startedAt, task }: Attempt,
  { outcome, notes, finishesTask, ...followUp }: Answers,
  titles: { logged: string; followUp: string },
  now: Date,
) {
  const filed = link ? { ...link, contactId } : {};
  const happened = { outcome, done: true, doneAt: startedAt };
  const type = LOGGED_AS[channel];
  const finished = finishesTask ? task : undefined;
  // A planned call becomes the record of the call, or reports would count it twice.
  const edits =
    finished?.type === type
      ? [activityEdit(finished.id, { ...happened, notes: [finished.notes, notes].filter(Boolean).join('\n\n') })]
      : [
          activityEdit(id, { ...filed, ...happened, type, title: titles.logged, notes }),
          ...(finished ? [activityEdit(finished.id, { done: true })] : []),
        ];
  // A call is followed by a call, which Today offers to dial.
  const next = { ...filed, type: channel === 'call' ? 'call' : 'task', title: titles.followUp } as const;
  return [...edits, ...followUpEdits(id, followUp, next, now)];
}
