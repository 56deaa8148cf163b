import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { column, defineTable, derived } from '../database/columns';
import { searchText } from '../text/search';

export const casePriorities = ['low', 'medium', 'high', 'urgent'] as const;
export type CasePriority = (typeof casePriorities)[number];

export const caseStatuses = ['open', 'in_progress', 'waiting', 'resolved', 'closed'] as const;
export type CaseStatus = (typeof caseStatuses)[number];

export const openCaseStatuses: readonly CaseStatus[] = ['open', 'in_progress', 'waiting'];
export const isOpenCase = ({ status }: { status: CaseStatus }) => openCaseStatuses.includes(status);

export const cases = defineTable(
  {
    accountId: column.text(),
    ownerId: column.text(),
    subject: column.text(),
    description: column.text(),
    category: column.text(),
    priority: column.oneOf<CasePriority>('medium'),
    status: column.oneOf<CaseStatus>('open'),
    resolvedAt: column.optionalText(),
    search: derived(column.text()),
  },
  ({ subject, category }) => ({ search: searchText(subject, category) }),
);

export const caseComments = defineTable({
  caseId: column.text(),
  userId: column.text(),
  body: column.text(),
  at: column.text(),
});

export const caseInput = z.strictObject({
  accountId: inputs.id('Customer'),
  subject: inputs.requiredText('Subject'),
  description: inputs.text('Description', inputs.NOTE_LIMIT).optional(),
  category: inputs.text('Category', 80).optional(),
  priority: inputs.oneOf('Priority', casePriorities).optional(),
  status: inputs.oneOf('Status', caseStatuses).optional(),
});

export const caseCommentInput = z.strictObject({
  caseId: inputs.id('Case'),
  body: inputs.requiredText('Comment', inputs.NOTE_LIMIT),
});
