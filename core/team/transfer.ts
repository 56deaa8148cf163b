import { isOpenCase } from '../cases/schema';
import { requireAssignable } from '../changes/access';
import type { Change } from '../changes/Change';
import { handOver } from '../changes/ownership';
import { forbidden, invalid } from '../changes/refusal';
import { decodeRow } from '../database/codec';
import { RowStore } from '../database/rows';
import type { Reading } from '../database/reading';
import { isOpenLead } from '../leads/schema';
import { isLiveQuote } from '../quotes/schema';

/** What still needs a user. Closed deals and finished work keep their credit, so they are not part of it. */
async function openWorkOf(store: RowStore, userId: string) {
  const live = async <T extends 'leads' | 'accounts' | 'deals' | 'quotes' | 'cases'>(table: T) =>
    (await store.where(table, 'ownerId', userId)).filter(({ deletedAt }) => !deletedAt);
  const tasks = await store.db
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', userId)
    .where('done', '=', 0)
    .where('deletedAt', 'is', null)
    .execute();
  return {
    leads: (await live('leads')).filter(isOpenLead),
    accounts: await live('accounts'),
    deals: (await live('deals')).filter(({ closedAt }) => !closedAt),
    quotes: (await live('quotes')).filter(isLiveQuote),
    cases: (await live('cases')).filter(isOpenCase),
    tasks: tasks.map((task) => decodeRow('activities', task, store.currency)),
  };
}

type OpenWork = Awaited<ReturnType<typeof openWorkOf>>;

/** How much a transfer from this user would move. */
export async function countOpenWork({ db, org }: Reading, { userId }: { userId: string }) {
  const work = await openWorkOf(new RowStore(db, org.currency), userId);
  const counts = Object.entries(work).map(([kind, rows]) => [kind, rows.length]);
  return Object.fromEntries(counts) as Record<keyof OpenWork, number>;
}

const NOUNS = { leads: 'lead', accounts: 'customer', deals: 'deal', quotes: 'quote', cases: 'case', tasks: 'task' };

const summaryOf = (work: OpenWork) =>
  (Object.keys(NOUNS) as (keyof OpenWork)[])
    .filter((kind) => work[kind].length > 0)
    .map((kind) => `${work[kind].length} ${NOUNS[kind]}${work[kind].length > 1 ? 's' : ''}`)
    .join(', ');

/** Gives all of a user's open work to a colleague, who is told once. The phone only checks; the server moves it. */
export async function transferOpenWork(change: Change, fromId: string, toId: string) {
  const { user, users, team } = change.viewer;
  if (user.role === 'rep' || !team.has(fromId))
    throw forbidden('Only a manager or an admin can transfer the work of someone in their team.');
  if (fromId === toId) throw invalid('Choose someone else to take over the work.', 'transferToId');
  requireAssignable(change, toId, 'transferToId');
  if (!change.authority) return;
  const work = await openWorkOf(change.store, fromId);
  await handOver(change, 'leads', work.leads, fromId, toId);
  await handOver(change, 'accounts', work.accounts, fromId, toId);
  await handOver(change, 'deals', work.deals, fromId, toId);
  await handOver(change, 'quotes', work.quotes, fromId, toId);
  await handOver(change, 'cases', work.cases, fromId, toId);
  for (const task of work.tasks) await change.update('activities', task, { userId: toId });
  const body = summaryOf(work);
  if (body && toId !== user.id)
    await change.authority.notify([toId], { title: `You took over from ${users.get(fromId)?.name}`, body, data: {} });
}
