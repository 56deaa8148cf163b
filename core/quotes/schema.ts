import { column, defineTable, derived } from '../database/columns';
import { searchText } from '../text/search';

export const quoteStatuses = [
  'draft',
  'pending_approval',
  'sent',
  'accepted',
  'rejected',
  'confirmed',
  'cancelled',
] as const;
export type QuoteStatus = (typeof quoteStatuses)[number];

export const quoteKinds = ['quotation', 'order'] as const;
export type QuoteKind = (typeof quoteKinds)[number];

/** In the order in which steps taken at the same instant are shown. */
export const quoteEventNames = [
  'created',
  'submitted',
  'recalled',
  'approved',
  'not_approved',
  'sent',
  'confirmed',
  'accepted',
  'declined',
  'ordered',
  'superseded',
  'cancelled',
] as const;
export type QuoteEventName = (typeof quoteEventNames)[number];

/** Quotes that still need their owner. An accepted one does until its order is made. */
export const liveQuoteStatuses: readonly QuoteStatus[] = ['draft', 'pending_approval', 'sent', 'accepted'];
export const isLiveQuote = ({ status, successorId }: { status: QuoteStatus; successorId: string | null }) =>
  liveQuoteStatuses.includes(status) && successorId === null;

export interface QuoteLine {
  id: string;
  productId: string;
  name: string;
  sku: string;
  listPrice: string;
  description: string;
  qty: string;
  unitPrice: string;
  discountPct: string;
  lineTotal: string;
}

interface Party {
  name: string;
  address: string | null;
  taxNumber: string | null;
}

/** The seller and the customer as the document names them. */
export interface Parties {
  seller: Party & { phone: string | null; email: string | null; logoId: string | null; preparedBy: string | null };
  customer: Party & { addressee: string | null; paymentTerms: string | null };
}

export const quotes = defineTable(
  {
    ownerId: column.text(),
    createdBy: column.text(),
    accountId: column.text(),
    dealId: column.optionalText(),
    contactId: column.optionalText(),
    number: derived(column.optionalText()),
    kind: column.oneOf<QuoteKind>('quotation'),
    status: column.oneOf<QuoteStatus>('draft'),
    statusReason: column.optionalText(),
    /** When it entered its status. */
    statusAt: derived(column.text()),
    validUntil: column.optionalText(),
    /** False on a phone whose status change the server has yet to check. */
    statusChecked: derived(column.bool(true)),
    /** Set once the server has let it go to the customer. */
    cleared: derived(column.bool()),
    /** Which kind of rejection or cancellation ended it. */
    ending: derived(column.optionalText<'not_approved' | 'declined' | 'superseded'>()),
    /** Whose request for approval it is. It outlasts a reassignment, so that nobody comes to decide her own. */
    requesterId: derived(column.optionalText()),
    /** The quotation that this order was made from, or the quote that this one revises. */
    sourceQuoteId: column.optionalText(),
    /** The order or revision made from it. */
    successorId: derived(column.optionalText()),
    customerReference: column.optionalText(),
    notes: column.optionalText(),
    terms: column.optionalText(),
    /** Null while it is a draft. */
    parties: derived(column.json<Parties | null>(null)),
    lines: derived(column.json<QuoteLine[]>([])),
    taxRatePct: column.text('0'),
    subtotal: derived(column.money()),
    discountTotal: derived(column.money()),
    tax: derived(column.money()),
    total: derived(column.money()),
    search: derived(column.text()),
  },
  ({ number, customerReference }) => ({ search: searchText(number, customerReference) }),
);

/** One step in a quote's life. */
export const quoteEvents = defineTable({
  quoteId: column.text(),
  event: column.oneOf<QuoteEventName>('created'),
  reason: column.optionalText(),
  userId: column.text(),
  at: column.text(),
});

/** Each logo that a sent quote carries, stored once however many quotes share it. */
export const logos = defineTable({ picture: column.text() });
