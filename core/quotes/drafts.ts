import { requireContactOf } from '../accounts/contactChanges';
import { requireRecord } from '../changes/access';
import type { Change } from '../changes/Change';
import { invalid, Refusal } from '../changes/refusal';
import type { Fields, Row } from '../database/tables';
import type { Directory } from '../team/directory';
import { addDaysToDate, dateIn } from '../time/calendar';
import { recordEvent } from './events';
import type { DraftEdit } from './input';
import { mergeLines, newLine, pricedFields } from './lineEdits';
import { issueNumber } from './numbers';
import type { QuoteKind } from './schema';

type Quote = Row<'quotes'>;

const VALID_DAYS = 30;

export const taxRateFor = ({ org }: Directory, { taxExempt }: Row<'accounts'>) => (taxExempt ? '0' : org.taxRatePct);

export const defaultValidity = ({ at, viewer }: Change, kind: QuoteKind) =>
  kind === 'quotation' ? addDaysToDate(dateIn(at, viewer.org.timeZone), VALID_DAYS) : null;

export async function insertQuote(change: Change, id: string, fields: Fields<'quotes'> & { kind: QuoteKind }) {
  const quote = await change.insert('quotes', id, {
    ...fields,
    number: await issueNumber(change, fields.kind),
    createdBy: change.viewer.user.id,
    statusAt: change.at,
  });
  await recordEvent(change, id, quote.status === 'confirmed' ? 'confirmed' : 'created');
  return quote;
}

async function requireLinks(change: Change, accountId: string, { dealId, contactId }: DraftEdit) {
  await requireContactOf(change, accountId, contactId);
  if (dealId && (await requireRecord(change, 'deals', dealId, 'read', 'dealId')).accountId !== accountId) {
    throw invalid('Choose one of this customer’s deals.', 'dealId');
  }
}

export async function createDraft(change: Change, id: string, kind: QuoteKind, edit: DraftEdit, ownerId: string) {
  const { accountId, lines = [], lineOrder: _, refreshTax: __, ...details } = edit;
  if (!accountId) throw invalid('Customer required', 'accountId');
  if (new Set(lines.map((line) => line.id)).size < lines.length) throw invalid('Two lines have the same id.', 'lines');
  const account = await requireRecord(change, 'accounts', accountId, 'read', 'accountId');
  await requireLinks(change, account.id, details);
  const added = [];
  for (const line of lines) if (!line.deleted) added.push(await newLine(change, line));
  return insertQuote(change, id, {
    validUntil: defaultValidity(change, kind),
    terms: change.viewer.org.quoteTerms,
    ...details,
    kind,
    ownerId,
    accountId: account.id,
    ...pricedFields(added, taxRateFor(change.viewer, account), change.viewer.org.currency),
  });
}

export async function editDraft(change: Change, quote: Quote, edit: DraftEdit) {
  if (quote.status !== 'draft') {
    throw new Refusal(
      'locked',
      `${quote.number ?? 'This quote'} is no longer a draft, so it cannot be edited. Recall or revise it to make changes.`,
    );
  }
  const { lines: _, lineOrder: __, refreshTax, ...typed } = edit;
  const details = change.winners('quotes', quote, typed);
  // Looked up only when needed: a former owner's late edit still counts, though she no longer reads the customer.
  const account =
    details.accountId || refreshTax
      ? await requireRecord(change, 'accounts', details.accountId ?? quote.accountId, 'read', 'accountId')
      : null;
  const accountId = account?.id ?? quote.accountId;
  const hasMoved = accountId !== quote.accountId;
  await requireLinks(change, accountId, details);
  const { lines, fieldTimes } = await mergeLines(change, quote, edit);
  const taxRatePct = account && (hasMoved || refreshTax) ? taxRateFor(change.viewer, account) : quote.taxRatePct;
  return change.update('quotes', quote, {
    ...(hasMoved && { dealId: null, contactId: null }),
    ...details,
    ...(details.accountId && { accountId }),
    ...pricedFields(lines, taxRatePct, change.viewer.org.currency),
    fieldTimes,
    updatedAt: change.at > quote.updatedAt ? change.at : quote.updatedAt,
  });
}
