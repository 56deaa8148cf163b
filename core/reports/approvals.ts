import Big from 'big.js';
import { decodeRow } from '../database/codec';
import type { Page, Reading } from '../database/reading';
import type { Row } from '../database/tables';
import { sumAmounts } from '../money/amounts';
import { mayDecide } from '../quotes/approval';
import { peopleIn } from './lens';

/** The quotes that the viewer may decide, oldest first. A queue is short, so the rule is asked of each. */
async function queue(reading: Reading, scope: string) {
  const pending = await reading.db
    .selectFrom('quotes')
    .select(['id', 'ownerId', 'requesterId', 'statusAt'])
    .where('ownerId', 'in', peopleIn(reading, scope))
    .where('status', '=', 'pending_approval')
    .where('deletedAt', 'is', null)
    .orderBy('statusAt')
    .orderBy('id')
    .execute();
  return pending.filter((quote) => mayDecide(reading, quote));
}

export async function waitingApprovals(reading: Reading, { scope }: { scope: string }) {
  const waiting = await queue(reading, scope);
  return { count: waiting.length, oldestAt: waiting[0]?.statusAt ?? null };
}

/** What the lines fall short of their list prices, by discount or by a lowered price. A markup offsets nothing. */
const givenAway = ({ lines }: Row<'quotes'>, currency: string) =>
  sumAmounts(
    lines.map(({ listPrice, unitPrice, qty, lineTotal }) => {
      const price = new Big(listPrice).gt(unitPrice) ? listPrice : unitPrice;
      return new Big(price).times(qty).minus(lineTotal);
    }),
    currency,
  );

export async function listApprovals(reading: Reading, { scope }: { scope: string }, { limit, offset }: Page) {
  const ids = (await queue(reading, scope)).slice(offset, offset + limit).map(({ id }) => id);
  if (ids.length === 0) return [];
  const { currency } = reading.org;
  const rows = await reading.db
    .selectFrom('quotes')
    .leftJoin('accounts', 'accounts.id', 'quotes.accountId')
    .selectAll('quotes')
    .select('accounts.name as customer')
    .where('quotes.id', 'in', ids)
    .orderBy('quotes.statusAt')
    .orderBy('quotes.id')
    .execute();
  return rows.map(({ customer, ...stored }) => {
    const quote = decodeRow('quotes', stored, currency);
    return { id: quote.id, quote, customer, givenAway: givenAway(quote, currency) };
  });
}

export type Approval = Awaited<ReturnType<typeof listApprovals>>[number];
