import type { Change } from '../changes/Change';
import type { Row } from '../database/tables';
import { contactTypes } from './schema';

export type ActivityLink = Pick<Row<'activities'>, 'relatedType' | 'relatedId' | 'accountId'>;

async function refresh(change: Change, table: 'leads' | 'accounts' | 'deals', id: string) {
  const record = await change.get(table, id);
  if (!record) return;
  const filed = change.db
    .selectFrom('activities')
    .where(table === 'accounts' ? 'accountId' : 'relatedId', '=', id)
    .where('deletedAt', 'is', null);
  const last = await filed
    .select('doneAt')
    .where('done', '=', 1)
    // A text message is a note with an outcome.
    .where((eb) => eb.or([eb('type', 'in', contactTypes), eb('outcome', 'is not', null)]))
    .where((eb) => eb.or([eb('outcome', 'is', null), eb('outcome', '!=', 'no_answer')]))
    .orderBy('doneAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const next = await filed
    .select((eb) => eb.fn.min<string | null>('dueAt').as('dueAt'))
    .where('done', '=', 0)
    .executeTakeFirst();
  await change.update(table, record, { lastContactAt: last?.doneAt ?? null, nextStepAt: next?.dueAt ?? null });
}

/** Keeps the last contact and next step on the records that an activity is filed under, so lists can sort by them. */
export async function refreshFollowUp(change: Change, { relatedType, relatedId, accountId }: ActivityLink) {
  if (relatedId && relatedType === 'lead') await refresh(change, 'leads', relatedId);
  if (relatedId && relatedType === 'deal') await refresh(change, 'deals', relatedId);
  if (accountId) await refresh(change, 'accounts', accountId);
}
