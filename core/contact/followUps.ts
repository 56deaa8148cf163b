import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { set } from 'date-fns/set';
import { z } from 'zod';
import { derivedId } from '../changes/ids';
import * as inputs from '../changes/inputs';
import type { Payload } from '../changes/registry';

export const followUps = ['none', 'tomorrow', 'inThreeDays', 'nextWeek', 'pick'] as const;

/** The part of a form that asks whether, and when, to follow up. */
export const followUpInput = z
  .object({ followUp: z.enum(followUps), pickedAt: inputs.instant('Follow-up time').nullish() })
  .refine(({ followUp, pickedAt }) => followUp !== 'pick' || pickedAt, { path: ['pickedAt'], error: 'Pick a time' });

const DAY_START = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

/** The start of the working day, by the phone's own clock. Next week begins on Monday. */
export function followUpTime(choice: 'tomorrow' | 'inThreeDays' | 'nextWeek', now: Date) {
  const day = { tomorrow: addDays(now, 1), inThreeDays: addDays(now, 3), nextWeek: nextMonday(now) }[choice];
  return set(day, DAY_START).toISOString();
}

export const activityEdit = (id: string, payload: Payload<'activities'>) => ({
  table: 'activities' as const,
  id,
  payload,
});

/** The task that follows an activity, if one is asked for. Its id follows from the activity's, so saving twice plans one. */
export function followUpEdits(
  activityId: string,
  { followUp, pickedAt }: z.output<typeof followUpInput>,
  task: Payload<'activities'>,
  now: Date,
) {
  if (followUp === 'none') return [];
  const dueAt = followUp === 'pick' ? pickedAt : followUpTime(followUp, now);
  return [activityEdit(derivedId(activityId, 'followUp'), { type: 'task', ...task, dueAt, remindMin: 0 })];
}
