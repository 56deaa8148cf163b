import { column, defineTable, derived } from '../database/columns';
import { searchText } from '../text/search';

export type QuoteStatus = 'draft' | 'pending_approval' | 'sent' | 'accepted' | 'rejected' | 'confirmed' | 'cancelled';

/** Quotes that still need their owner. */
export const liveQuoteStatuses: readonly QuoteStatus[] = ['draft', 'pending_approval', 'sent'];
export const isLiveQuote = ({ status }: { status: QuoteStatus }) => liveQuoteStatuses.includes(status);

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

export const quotes = defineTable(
  {
    ownerId: column.text(),
    createdBy: column.text(),
    accountId: column.text(),
    dealId: column.optionalText(),
    contactId: column.optionalText(),
    number: derived(column.optionalText()),
    kind: column.oneOf<'quotation' | 'order'>('quotation'),
    status: column.oneOf<QuoteStatus>('draft'),
    statusReason: column.optionalText(),
    /** When it entered its status. */
    statusAt: derived(column.text()),
    validUntil: column.optionalText(),
    sourceQuoteId: column.optionalText(),
    lines: derived(column.json<QuoteLine[]>([])),
    taxRatePct: column.text('0'),
    subtotal: derived(column.money()),
    discountTotal: derived(column.money()),
    tax: derived(column.money()),
    total: derived(column.money()),
    search: derived(column.text()),
  },
  ({ number }) => ({ search: searchText(number) }),
);

/** One step in a quote's life. */
export const quoteEvents = defineTable({
  quoteId: column.text(),
  event: column.text(),
  reason: column.optionalText(),
  userId: column.text(),
  at: column.text(),
});
