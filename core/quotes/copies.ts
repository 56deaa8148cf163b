import { mayWrite, refusalToWrite, requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { derivedId } from '../changes/ids';
import { heirOf } from '../changes/ownership';
import type { Row } from '../database/tables';
import { defaultValidity, insertQuote, taxRateFor } from './drafts';
import { recordEvent } from './events';
import type { QuoteInput } from './input';
import { pricedFields } from './lineEdits';
import type { QuoteLine } from './schema';
import { enterStatus, requireSeen, requireStep } from './statusChanges';

type Quote = Row<'quotes'>;

async function requireSource(change: Change, id: string, step: 'order' | 'revise', seen: QuoteInput['seen']) {
  const source = await requireRecord(change, 'quotes', id, 'read');
  if (!(await mayWrite(change, 'quotes', source))) throw await refusalToWrite(change, 'quotes', source);
  requireStep(change, source, step);
  requireSeen(source, seen);
  return source;
}

function contentOf({ viewer }: Change, id: string, source: Quote, lines: QuoteLine[], taxRatePct: string) {
  const { accountId, contactId, notes, terms } = source;
  const copied = lines.map((line) => ({ ...line, id: derivedId(id, line.id) }));
  return { accountId, contactId, notes, terms, ...pricedFields(copied, taxRatePct, viewer.org.currency) };
}

/** What an order or a revision carries on from its source. */
function lineageOf(change: Change, source: Quote) {
  const { id, dealId, customerReference } = source;
  return { sourceQuoteId: id, dealId, customerReference, ownerId: heirOf(change, source) };
}

async function draftFrom(change: Change, id: string, source: Quote, lines: QuoteLine[]) {
  const account = await requireRecord(change, 'accounts', source.accountId, 'read');
  return {
    ...contentOf(change, id, source, lines, taxRateFor(change.viewer, account)),
    kind: source.kind,
    validUntil: defaultValidity(change, source.kind),
  };
}

export async function convertToOrder(change: Change, id: string, sourceId: string, seen: QuoteInput['seen']) {
  const source = await requireSource(change, sourceId, 'order', seen);
  const isChecked = change.authority !== null;
  await change.update('quotes', source, { successorId: id, statusChecked: isChecked });
  await recordEvent(change, source.id, 'ordered');
  return insertQuote(change, id, {
    ...contentOf(change, id, source, source.lines, source.taxRatePct),
    ...lineageOf(change, source),
    kind: 'order',
    status: 'confirmed',
    statusChecked: isChecked,
    cleared: isChecked,
    parties: source.parties,
  });
}

export async function revise(change: Change, id: string, sourceId: string, seen: QuoteInput['seen']) {
  const source = await requireSource(change, sourceId, 'revise', seen);
  await enterStatus(change, source, 'superseded', { status: 'cancelled', ending: 'superseded', successorId: id });
  return insertQuote(change, id, {
    ...(await draftFrom(change, id, source, source.lines)),
    ...lineageOf(change, source),
  });
}

/** A fresh draft with the lines whose products are still sold. */
export async function duplicate(change: Change, id: string, sourceId: string, ownerId: string) {
  const source = await requireRecord(change, 'quotes', sourceId, 'read');
  const products = await change.store.getMany(
    'products',
    source.lines.map(({ productId }) => productId),
  );
  const sold = new Set(products.filter(({ active, deletedAt }) => active && !deletedAt).map((product) => product.id));
  const lines = source.lines.filter(({ productId }) => sold.has(productId));
  return insertQuote(change, id, { ...(await draftFrom(change, id, source, lines)), ownerId });
}
