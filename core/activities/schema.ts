import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { column, defineTable, derived } from '../database/columns';
import { searchText } from '../text/search';

export const activityTypes = ['call', 'visit', 'email', 'note', 'task', 'meeting'] as const;
export type ActivityType = (typeof activityTypes)[number];

/** The types that count as contact with a customer once they are done. */
export const contactTypes = ['call', 'visit', 'email', 'meeting'] as const;

export const outcomes = ['reached', 'no_answer', 'left_message', 'sent'] as const;

export const relatedTables = { lead: 'leads', account: 'accounts', deal: 'deals', case: 'cases' } as const;
export type RelatedType = keyof typeof relatedTables;

export const activities = defineTable(
  {
    /** The assignee. */
    userId: column.text(),
    createdBy: column.text(),
    type: column.oneOf<ActivityType>('task'),
    title: column.text(),
    notes: column.optionalText(),
    outcome: column.optionalText<(typeof outcomes)[number]>(),
    dueAt: column.optionalText(),
    remindMin: column.optionalNumber(),
    done: column.bool(),
    /** When it happened; set exactly when it is done. */
    doneAt: column.optionalText(),
    relatedType: column.optionalText<RelatedType>(),
    relatedId: column.optionalText(),
    /** The customer it falls under, directly or through a deal or case. */
    accountId: derived(column.optionalText()),
    contactId: column.optionalText(),
    lat: column.optionalNumber(),
    lng: column.optionalNumber(),
    accuracyM: column.optionalNumber(),
    search: derived(column.text()),
  },
  (activity) => ({ search: searchText(activity.title, activity.notes) }),
);

export const activityInput = z.strictObject({
  type: inputs.oneOf('Type', activityTypes),
  title: inputs.requiredText('Title'),
  userId: inputs.id('Assignee').optional(),
  notes: inputs.optionalText('Notes', inputs.NOTE_LIMIT),
  outcome: inputs.oneOf('Outcome', outcomes).nullish(),
  dueAt: inputs.instant('Due time').nullish(),
  remindMin: z.int().min(0).max(525_600).nullish(),
  done: z.boolean().optional(),
  doneAt: inputs.instant('Time').nullish(),
  relatedType: inputs.oneOf('Linked record type', ['lead', 'account', 'deal', 'case']).nullish(),
  relatedId: inputs.id('Linked record').nullish(),
  contactId: inputs.id('Contact').nullish(),
  lat: inputs.latitude.nullish(),
  lng: inputs.longitude.nullish(),
  accuracyM: z.number().min(0).max(1e8).nullish(),
});

/** What the form of a task or meeting asks for. */
export const taskInput = activityInput
  .pick({ type: true, title: true, userId: true, notes: true, remindMin: true, relatedType: true, relatedId: true })
  .extend({ dueAt: inputs.instant('Due time') });
