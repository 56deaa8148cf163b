import { requireContactOf } from '../accounts/contactChanges';
import { requireAssignable, requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import type { Fields, Row } from '../database/tables';
import { refreshFollowUp, type ActivityLink } from './followUp';
import { activityInput, relatedTables } from './schema';

type Activity = Row<'activities'>;

const COMMENT_PREVIEW = 200;

async function resolveLink(change: Change, { relatedType, relatedId }: Fields<'activities'>): Promise<ActivityLink> {
  if (!relatedType && !relatedId) return { relatedType: null, relatedId: null, accountId: null };
  if (!relatedId) throw invalid('Choose the record to link.', 'relatedId');
  if (!relatedType) throw invalid('Say what type of record is linked.', 'relatedType');
  const record = await requireRecord(change, relatedTables[relatedType], relatedId, 'write', 'relatedId');
  // A note written offline on a lead that has since been converted belongs to its customer.
  const convertedTo = 'convertedAccountId' in record ? record.convertedAccountId : null;
  if (convertedTo) return resolveLink(change, { relatedType: 'account', relatedId: convertedTo });
  const accountId = 'accountId' in record ? record.accountId : relatedType === 'account' ? record.id : null;
  return { relatedType, relatedId: record.id, accountId };
}

function completion(change: Change, done: boolean, doneAt: string | null | undefined) {
  return { done, doneAt: done ? (doneAt && doneAt < change.now ? doneAt : change.at) : null };
}

async function tellAssignee(change: Change, { id, userId, type, title, done }: Activity) {
  const { user } = change.viewer;
  if (userId === user.id || done) return;
  await change.authority?.notify([userId], {
    title: `${user.name} assigned you a ${type === 'meeting' ? 'meeting' : 'task'}`,
    body: title,
    data: { table: 'activities', id },
  });
}

/** A note on a colleague's deal is a comment. A logged text message is a note too, but has an outcome. */
async function tellDealOwner(
  change: Change,
  { type, outcome, userId, relatedType, relatedId, title, notes }: Activity,
) {
  const { user } = change.viewer;
  const isComment = type === 'note' && !outcome && userId === user.id && relatedType === 'deal';
  const deal = isComment && relatedId && (await change.get('deals', relatedId));
  if (!deal || deal.ownerId === user.id) return;
  await change.authority?.notify([deal.ownerId], {
    title: `${user.name} commented on ${deal.title}`,
    body: [...(notes ?? title)].slice(0, COMMENT_PREVIEW).join(''),
    data: { table: 'deals', id: deal.id },
  });
}

async function markLeadContacted(change: Change, { relatedType, relatedId, outcome }: Activity) {
  const lead = relatedType === 'lead' && relatedId && outcome === 'reached' && (await change.get('leads', relatedId));
  if (lead && lead.status === 'new') await change.edit('leads', lead, { status: 'contacted' });
}

export const activityRules = defineRules('activities', {
  input: activityInput,
  actions: ['userId', 'relatedType', 'relatedId'],
  async create(change, id, input) {
    const createdBy = change.viewer.user.id;
    const link = await resolveLink(change, input);
    await requireContactOf(change, link.accountId, input.contactId);
    const isPlanned = input.type === 'task' || input.type === 'meeting' || Boolean(input.dueAt);
    const activity = await change.insert('activities', id, {
      ...input,
      ...link,
      ...completion(change, input.done ?? !isPlanned, input.doneAt),
      userId: requireAssignable(change, input.userId ?? createdBy, 'userId').id,
      createdBy,
    });
    await refreshFollowUp(change, activity);
    await markLeadContacted(change, activity);
    await tellAssignee(change, activity);
    await tellDealOwner(change, activity);
  },
  async update(change, before, { relatedType, relatedId, done, doneAt, ...fields }) {
    if (fields.userId && fields.userId !== before.userId) requireAssignable(change, fields.userId, 'userId');
    const kept: Fields<'activities'> = change.winners('activities', before, fields);
    // The two halves of a link merge as one, and so do `done` and its time.
    if (relatedId !== undefined && change.wins('activities', before, 'relatedId', before.relatedId, relatedId)) {
      const link = await resolveLink(change, {
        relatedId,
        relatedType: (relatedId && (relatedType ?? before.relatedType)) || null,
      });
      Object.assign(kept, link, link.accountId !== before.accountId && { contactId: fields.contactId ?? null });
    }
    if ((done !== undefined || doneAt) && change.wins('activities', before, 'done', before.done, done ?? before.done)) {
      Object.assign(kept, completion(change, done ?? before.done, doneAt ?? before.doneAt));
    }
    const activity = await change.update('activities', before, kept);
    await requireContactOf(change, activity.accountId, kept.contactId);
    if (activity.relatedId !== before.relatedId) await refreshFollowUp(change, before);
    await refreshFollowUp(change, activity);
    if (activity.outcome !== before.outcome) await markLeadContacted(change, activity);
    if (activity.userId !== before.userId) await tellAssignee(change, activity);
  },
  afterDeleteOrRestore: refreshFollowUp,
});
