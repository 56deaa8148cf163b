import { column, defineTable, derived } from '../database/columns';
import { searchText } from '../text/search';

export const casePriorities = ['low', 'medium', 'high', 'urgent'] as const;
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
    priority: column.oneOf<(typeof casePriorities)[number]>('medium'),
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
