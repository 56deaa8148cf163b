import { requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { handOverTasks } from '../changes/ownership';
import { forbidden, invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import type { Fields, Row } from '../database/tables';
import { escalationTo } from '../team/directory';
import { nextStatuses, REOPEN_DAYS } from './lifecycle';
import { caseCommentInput, caseInput, type CaseStatus } from './schema';

type Case = Row<'cases'>;

/** Until the admin lists some categories, any text will do. */
function checkCategory({ viewer }: Change, category: string | undefined) {
  const known = viewer.org.caseCategories;
  if (category && known.length > 0 && !known.includes(category))
    throw invalid(`Category must be one of: ${known.join(', ')}`, 'category');
}

const spoken = (status: CaseStatus) => status.replace('_', ' ');

function moveTo(change: Change, before: Case, status: CaseStatus): Fields<'cases'> {
  // By the time of arrival, since a phone could date its edit back into the window.
  if (nextStatuses(before, change.now).includes(status))
    return { status, resolvedAt: status === 'resolved' ? change.at : status === 'closed' ? before.resolvedAt : null };
  if (before.status === 'resolved' && status === 'in_progress')
    throw invalid(`A case can be reopened for ${REOPEN_DAYS} days after it is resolved. Open a new one.`, 'status');
  throw invalid(`A case that is ${spoken(before.status)} cannot become ${spoken(status)}.`, 'status');
}

async function raiseIfUrgent(change: Change, { id, ownerId, accountId, subject, priority }: Case) {
  if (priority !== 'urgent' || !change.authority) return;
  const account = await change.get('accounts', accountId);
  const recipients = escalationTo(change.viewer, ownerId).filter((userId) => userId !== change.viewer.user.id);
  await change.authority.notify(recipients, {
    title: `Urgent case at ${account?.name}`,
    body: subject,
    data: { table: 'cases', id },
  });
}

export const caseRules = defineRules('cases', {
  input: caseInput,
  actions: ['status'],
  async create(change, id, input, { ownerId }) {
    if (input.status && input.status !== 'open') throw invalid('A new case starts as open.', 'status');
    checkCategory(change, input.category);
    const account = await requireRecord(change, 'accounts', input.accountId, 'read', 'accountId');
    await raiseIfUrgent(change, await change.insert('cases', id, { ...input, accountId: account.id, ownerId }));
  },
  async update(change, before, { accountId, ...input }) {
    if (accountId && accountId !== before.accountId)
      throw invalid('A case cannot move to another customer.', 'accountId');
    const { status = before.status, ...fields } = change.winners('cases', before, input);
    if (before.status === 'closed' && (status !== 'closed' || Object.keys(fields).length > 0))
      throw invalid('This case is closed, which is final. Open a new one.');
    if (fields.category !== before.category) checkCategory(change, fields.category);
    const move = status === before.status ? {} : moveTo(change, before, status);
    const after = await change.update('cases', before, { ...fields, ...move });
    if (after.priority !== before.priority) await raiseIfUrgent(change, after);
  },
  afterReassign: (change, { id, ownerId }, from) => handOverTasks(change, 'relatedId', id, from, ownerId),
});

export const caseCommentRules = defineRules('caseComments', {
  input: caseCommentInput,
  async create(change, id, { caseId, body }) {
    await requireRecord(change, 'cases', caseId, 'write', 'caseId');
    await change.insert('caseComments', id, { caseId, body, userId: change.viewer.user.id, at: change.at });
  },
  update(change, comment, { caseId, body }) {
    if (comment.userId !== change.viewer.user.id) throw forbidden('Only its author can change a comment.');
    if (caseId && caseId !== comment.caseId) throw invalid('A comment cannot move to another case.', 'caseId');
    return change.edit('caseComments', comment, { body });
  },
  beforeDelete({ viewer }, comment) {
    if (!viewer.team.has(comment.userId)) throw forbidden('Only its author or her manager can delete a comment.');
  },
});
