import { z } from 'zod';
import { activityInput, type RelatedType } from '../activities/schema';
import * as inputs from '../changes/inputs';
import { activityEdit, followUpEdits, followUpInput } from '../contact/followUps';

export const loggedTypes = ['call', 'visit', 'note', 'email'] as const;

/** What can be corrected in a logged activity. */
export const correctionInput = activityInput
  .pick({ type: true, title: true, notes: true, outcome: true, contactId: true })
  .extend({ doneAt: inputs.instant('Date and time') });

export const logInput = followUpInput.safeExtend({
  ...correctionInput.shape,
  title: inputs.optionalText('Summary'),
  relatedId: inputs.id('Customer'),
  followUpTitle: inputs.requiredText('Next step'),
});

/** The activity and its follow-up task, if one is asked for. */
export function logEdits(
  id: string,
  relatedType: RelatedType,
  { followUp, followUpTitle, pickedAt, ...logged }: z.output<typeof logInput> & { title: string },
  now: Date,
) {
  const { relatedId, contactId, type, outcome } = logged;
  return [
    activityEdit(id, { ...logged, relatedType, outcome: type === 'call' ? outcome : null, done: true }),
    ...followUpEdits(id, { followUp, pickedAt }, { title: followUpTitle, relatedType, relatedId, contactId }, now),
  ];
}
