import { z } from 'zod';
import { activityInput, type RelatedType } from '../activities/schema';
import { derivedId } from '../changes/ids';
import * as inputs from '../changes/inputs';
import type { Payload } from '../changes/registry';
import { followUps, followUpTime } from '../contact/outcome';

export const loggedTypes = ['call', 'visit', 'note', 'email'] as const;

/** What can be corrected in a logged activity. */
export const correctionInput = activityInput
  .pick({ type: true, title: true, notes: true, outcome: true, contactId: true })
  .extend({ doneAt: inputs.instant('Date and time') });

export const logInput = correctionInput
  .extend({
    title: inputs.optionalText('Summary'),
    relatedId: inputs.id('Customer'),
    followUp: z.enum(followUps),
    followUpTitle: inputs.requiredText('Next step'),
    pickedAt: inputs.instant('Follow-up time').nullish(),
  })
  .refine(({ followUp, pickedAt }) => followUp !== 'pick' || pickedAt, { path: ['pickedAt'], error: 'Pick a time' });

/** The activity and its follow-up task, if one is asked for. Both ids follow from `id`, so saving twice logs once. */
export function logEdits(
  id: string,
  relatedType: RelatedType,
  { followUp, followUpTitle, pickedAt, ...logged }: z.output<typeof logInput> & { title: string },
  now: Date,
) {
  const edit = (id: string, payload: Payload<'activities'>) => ({ table: 'activities' as const, id, payload });
  const { relatedId, contactId, type, outcome } = logged;
  const happened = edit(id, { ...logged, relatedType, outcome: type === 'call' ? outcome : null, done: true });
  if (followUp === 'none') return [happened];
  const dueAt = followUp === 'pick' ? pickedAt : followUpTime(followUp, now);
  const task = { type: 'task', title: followUpTitle, relatedType, relatedId, contactId, dueAt, remindMin: 0 } as const;
  return [happened, edit(derivedId(id, 'followUp'), task)];
}
