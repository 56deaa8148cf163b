import type { Change } from '../changes/Change';
import { forbidden, invalid, Refusal } from '../changes/refusal';
import type { Fields, Row } from '../database/tables';
import { dateIn, DAY_MS } from '../time/calendar';
import { approversOf, linesOverLimit, mayDecide, seenOf } from './approval';
import { recordEvent } from './events';
import type { QuoteInput } from './input';
import {
  isDecision,
  standingOf,
  statusesAskedBy,
  stepsFrom,
  type Standing,
  type StatusStep,
  type Step,
} from './lifeCycle';
import { currentParties } from './parties';
import type { QuoteEventName, QuoteStatus } from './schema';

type Quote = Row<'quotes'>;

const OBSTACLES: Record<Standing, string> = {
  draft: 'is a draft. Send it first',
  pending_approval: 'is waiting for approval',
  sent: 'has been sent and waits for the customer’s answer',
  expired: 'has expired. Revise it first',
  accepted: 'has already been accepted',
  ordered: 'has already become an order',
  confirmed: 'is already confirmed',
  not_approved: 'was not approved. Revise it first',
  declined: 'was declined by the customer. Revise it first',
  superseded: 'was replaced by a revision',
  cancelled: 'was cancelled',
};

const nameOf = ({ number }: Quote) => number ?? 'This quote';

/** An action counts from when its user took it, so an acceptance noted offline on the last valid day stands. */
const standingFor = ({ at, viewer }: Change, quote: Quote) => standingOf(quote, dateIn(at, viewer.org.timeZone));

const obstacle = (change: Change, quote: Quote) =>
  new Refusal('status', `${nameOf(quote)} ${OBSTACLES[standingFor(change, quote)]}.`, 'status');

const stale = (quote: Quote) =>
  new Refusal('stale', `${nameOf(quote)} has changed since you saw it. Open it and look again.`);

export const allowsStep = (change: Change, quote: Quote, step: Step) =>
  stepsFrom(standingFor(change, quote)).includes(step);

export function requireStep(change: Change, quote: Quote, step: Step) {
  if (!allowsStep(change, quote, step)) throw obstacle(change, quote);
}

export function requireSeen(quote: Quote, seen: QuoteInput['seen']) {
  if (seen && (seen.status !== quote.status || seen.hash !== seenOf(quote).hash)) throw stale(quote);
}

export async function enterStatus(change: Change, quote: Quote, event: QuoteEventName, fields: Fields<'quotes'>) {
  await recordEvent(change, quote.id, event, fields.statusReason);
  return change.update('quotes', quote, {
    statusReason: null,
    ...fields,
    statusAt: change.at,
    statusChecked: change.authority !== null,
  });
}

const released = (change: Change, quote: Quote) => ({
  status: statusesAskedBy(quote).send,
  cleared: change.authority !== null,
});

async function freezeParties(change: Change, quote: Quote) {
  const parties = await currentParties(change.store, change.viewer, quote);
  const { logoId } = parties.seller;
  const picture = change.viewer.org.logo;
  if (logoId && picture && !(await change.store.get('logos', logoId)))
    await change.insert('logos', logoId, { picture });
  return parties;
}

/** A draft may be older than a price rise, so approval goes by the list prices of the day it is sent. */
async function withCurrentListPrices({ store }: Change, { lines }: Quote) {
  const products = await store.getMany(
    'products',
    lines.map(({ productId }) => productId),
  );
  const prices = new Map(products.map(({ id, unitPrice }) => [id, unitPrice]));
  return lines.map((line) => ({ ...line, listPrice: prices.get(line.productId) ?? line.listPrice }));
}

async function send(change: Change, quote: Quote) {
  if (quote.lines.length === 0) throw invalid('Add a product before sending this quote.', 'lines');
  const { viewer } = change;
  const frozen = { lines: await withCurrentListPrices(change, quote), parties: await freezeParties(change, quote) };
  if (linesOverLimit(frozen.lines, viewer.org.discountApprovalPct).length === 0) {
    const fields = released(change, quote);
    return enterStatus(change, quote, fields.status, { ...frozen, ...fields });
  }
  const requesterId = quote.createdBy === viewer.user.id ? viewer.user.id : quote.ownerId;
  await change.authority?.notify(approversOf(viewer, quote.ownerId, requesterId), {
    title: `${nameOf(quote)} needs your approval`,
    body: `${viewer.user.name} offers ${frozen.parties.customer.name} more than ${viewer.org.discountApprovalPct}% off.`,
    data: { table: 'quotes', id: quote.id },
  });
  return enterStatus(change, quote, 'submitted', { ...frozen, status: 'pending_approval', requesterId });
}

async function decide(change: Change, quote: Quote, event: 'approved' | 'not_approved', fields: Fields<'quotes'>) {
  const { user } = change.viewer;
  if (quote.ownerId !== user.id) {
    await change.authority?.notify([quote.ownerId], {
      title: `${nameOf(quote)} was ${event === 'approved' ? 'approved' : 'not approved'}`,
      body: fields.statusReason
        ? `${user.name}: ${fields.statusReason}`
        : `${user.name} cleared it for ${quote.parties?.customer.name}.`,
      data: { table: 'quotes', id: quote.id },
    });
  }
  return enterStatus(change, quote, event, fields);
}

function rejection(ending: 'not_approved' | 'declined', statusReason: string | null) {
  if (!statusReason) throw invalid('Reason required', 'statusReason');
  return { status: 'rejected', ending, statusReason } as const;
}

/** How long a phone is believed to have been out of reach. */
const OFFLINE_LIMIT_MS = 14 * DAY_MS;

/**
 * An acceptance that arrives after the last valid day stands only if it can have been noted in time: after the quote
 * was sent, and after its user's last sync, which would have carried it.
 */
async function requireTimely({ db, now, viewer }: Change, quote: Quote) {
  const hadExpired = (instant: string) => standingOf(quote, dateIn(instant, viewer.org.timeZone)) === 'expired';
  if (!hadExpired(now)) return;
  const user = await db.selectFrom('users').select('lastSyncAt').where('id', '=', viewer.user.id).executeTakeFirst();
  const bounds = [quote.statusAt, user?.lastSyncAt, new Date(Date.parse(now) - OFFLINE_LIMIT_MS).toISOString()];
  if (bounds.some((earliest) => earliest && hadExpired(earliest)))
    throw new Refusal('status', `${nameOf(quote)} ${OBSTACLES.expired}.`, 'status');
}

const TAKE: Record<StatusStep, (change: Change, quote: Quote, reason: string | null) => Promise<Quote>> = {
  send,
  approve: (change, quote, statusReason) =>
    decide(change, quote, 'approved', { ...released(change, quote), statusReason }),
  reject: (change, quote, reason) => decide(change, quote, 'not_approved', rejection('not_approved', reason)),
  recall: (change, quote) =>
    enterStatus(change, quote, 'recalled', { status: 'draft', parties: null, requesterId: null }),
  accept: (change, quote) => enterStatus(change, quote, 'accepted', { status: 'accepted' }),
  decline: (change, quote, reason) => enterStatus(change, quote, 'declined', rejection('declined', reason)),
  cancel: (change, quote, statusReason) =>
    enterStatus(change, quote, 'cancelled', { status: 'cancelled', statusReason }),
};

/** Takes the step that leads from where a quote stands to the status asked for. Edit times play no part. */
export async function changeStatus(
  change: Change,
  quote: Quote,
  status: QuoteStatus,
  { statusReason, seen }: QuoteInput,
) {
  if (status === 'draft' && quote.status === 'draft') return quote;
  if (quote.deletedAt) throw new Refusal('deleted', 'This quote was deleted. Restore it, then try again.');
  const asked = Object.entries(statusesAskedBy(quote)) as [StatusStep, QuoteStatus][];
  const [step] = asked.find(([each, leadsTo]) => leadsTo === status && allowsStep(change, quote, each)) ?? [];
  if (!step) throw obstacle(change, quote);
  if (isDecision(step)) {
    if (!mayDecide(change.viewer, quote))
      throw forbidden(`${nameOf(quote)} waits for a decision by your manager or an admin.`);
    // Without `seen`, only its date can show that a decision was made on an earlier request.
    if (!seen && change.at < quote.statusAt) throw stale(quote);
  }
  if (step === 'accept' && change.authority) await requireTimely(change, quote);
  return TAKE[step](change, quote, statusReason ?? null);
}
