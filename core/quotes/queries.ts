import Big from 'big.js';
import { contactChoices } from '../accounts/contactQueries';
import { decodeRow } from '../database/codec';
import { countRows, inTeam, matchesSearch, type Page, type Reading } from '../database/reading';
import { sumAmounts } from '../money/amounts';
import { addDaysToDate, dateIn } from '../time/calendar';
import { standingOf } from './lifeCycle';
import { quoteEventNames, type QuoteKind, type QuoteStatus } from './schema';
import { lessPercent } from './totals';

const EXPIRING_DAYS = 7;

export interface QuoteFilter {
  search?: string;
  kind?: QuoteKind | null;
  /** `sent` leaves out the expired ones. `to_decide` is what waits for this user's approval. */
  status?: QuoteStatus | 'expired' | 'to_decide' | null;
  expiringSoon?: boolean;
  ownerId?: string | null;
  /** Under a customer or a deal, colleagues' quotes are listed too. */
  accountId?: string;
  dealId?: string;
}

function matchingQuotes(
  reading: Reading,
  { search, kind, status, expiringSoon, ownerId, accountId, dealId }: QuoteFilter,
) {
  const { db, org, user, now } = reading;
  const today = dateIn(now, org.timeZone);
  let quotes = db.selectFrom('quotes').where('quotes.orgId', '=', org.id).where('quotes.deletedAt', 'is', null);
  if (accountId) quotes = quotes.where('quotes.accountId', '=', accountId);
  if (dealId) quotes = quotes.where('quotes.dealId', '=', dealId);
  if (!accountId && !dealId) quotes = quotes.where(inTeam(reading, 'quotes.ownerId'));
  if (ownerId) quotes = quotes.where('quotes.ownerId', '=', ownerId);
  if (kind) quotes = quotes.where('quotes.kind', '=', kind);
  if (status)
    quotes = quotes.where(
      'quotes.status',
      '=',
      status === 'expired' ? 'sent' : status === 'to_decide' ? 'pending_approval' : status,
    );
  if (status === 'expired') quotes = quotes.where('quotes.validUntil', '<', today);
  if (status === 'sent')
    quotes = quotes.where((eb) => eb('quotes.validUntil', '>=', today).or('quotes.validUntil', 'is', null));
  if (status === 'to_decide' && user.role !== 'admin')
    quotes = quotes.where('quotes.ownerId', '!=', user.id).where('quotes.requesterId', '!=', user.id);
  if (expiringSoon) {
    quotes = quotes
      .where('quotes.status', '=', 'sent')
      .where('quotes.validUntil', '>=', today)
      .where('quotes.validUntil', '<=', addDaysToDate(today, EXPIRING_DAYS));
  }
  if (!search) return quotes;
  const customers = db
    .selectFrom('accounts')
    .select('id')
    .where('orgId', '=', org.id)
    .where(matchesSearch('nameKey', search));
  return quotes.where((eb) => eb.or([matchesSearch('quotes.search', search), eb('quotes.accountId', 'in', customers)]));
}

export async function listQuotes(reading: Reading, filter: QuoteFilter, { limit, offset }: Page) {
  const { org, now } = reading;
  const stored = await matchingQuotes(reading, filter)
    .select(['id', 'number', 'kind', 'ownerId', 'total', 'createdAt', 'statusAt', 'statusChecked'])
    .select(['status', 'ending', 'validUntil', 'successorId'])
    .select((eb) =>
      eb.selectFrom('accounts').select('name').whereRef('accounts.id', '=', 'quotes.accountId').as('accountName'),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('number', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  const today = dateIn(now, org.timeZone);
  return stored.map((row) => ({ ...decodeRow('quotes', row, org.currency), standing: standingOf(row, today) }));
}

export type QuoteSummary = Awaited<ReturnType<typeof listQuotes>>[number];

export const countQuotes = (reading: Reading, filter: QuoteFilter) => countRows(matchingQuotes(reading, filter));

/** Who did what to a quote, oldest first. */
export async function eventsOf({ db, org }: Reading, { quoteId }: { quoteId: string }) {
  const events = await db
    .selectFrom('quoteEvents')
    .select(['id', 'event', 'reason', 'userId', 'at'])
    .where('orgId', '=', org.id)
    .where('quoteId', '=', quoteId)
    .execute();
  return events.sort(
    (a, b) => a.at.localeCompare(b.at) || quoteEventNames.indexOf(a.event) - quoteEventNames.indexOf(b.event),
  );
}

/** One product that a customer has bought. */
export interface Purchase {
  /** The product's. */
  id: string;
  name: string;
  sku: string;
  /** Over all orders. */
  qty: string;
  total: string;
  /** The unit price after discount. */
  lastPrice: string;
  lastAt: string;
}

/** Everything on a customer's confirmed orders, most recently bought first. */
export async function allPurchasesOf({ db, org }: Reading, { accountId }: { accountId: string }) {
  const orders = await db
    .selectFrom('quotes')
    .select(['lines', 'statusAt'])
    .where('accountId', '=', accountId)
    .where('orgId', '=', org.id)
    .where('status', '=', 'confirmed')
    .where('deletedAt', 'is', null)
    .orderBy('statusAt', 'desc')
    .execute();
  const purchases = new Map<string, Purchase>();
  for (const order of orders) {
    for (const { productId: id, name, sku, qty, unitPrice, discountPct, lineTotal } of decodeRow(
      'quotes',
      order,
      org.currency,
    ).lines) {
      const lastPrice = lessPercent(unitPrice, discountPct).round(6).toFixed();
      const sofar = purchases.get(id) ?? { id, name, sku, qty: '0', total: '0', lastPrice, lastAt: order.statusAt };
      purchases.set(id, {
        ...sofar,
        qty: new Big(sofar.qty).plus(qty).toFixed(),
        total: sumAmounts([sofar.total, lineTotal], org.currency),
      });
    }
  }
  return [...purchases.values()];
}

export const purchasesOf = async (reading: Reading, customer: { accountId: string }, { limit, offset }: Page) =>
  (await allPurchasesOf(reading, customer)).slice(offset, offset + limit);

/** The contacts and deals that a quote for this customer can name. The primary contact comes first. */
export async function linkChoicesOf(reading: Reading, { accountId }: { accountId: string }) {
  const { db, team } = reading;
  const contacts = await contactChoices(reading, { accountId });
  const deals = await db
    .selectFrom('deals')
    .select(['id', 'title', 'ownerId', 'closedAt'])
    .where('accountId', '=', accountId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
  const [open, otherOpen] = deals.filter(({ ownerId, closedAt }) => !closedAt && team.has(ownerId));
  return { accountId, contacts, deals, onlyOpenDealId: open && !otherOpen ? open.id : null };
}
