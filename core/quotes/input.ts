import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { quoteKinds, quoteStatuses } from './schema';

export const LINES_LIMIT = 500;
export const TOO_MANY_LINES = `A quote can have at most ${LINES_LIMIT} lines.`;

/** What a user types on a line. */
export const lineValuesInput = z.strictObject({
  qty: inputs.decimal('Quantity', { places: 4, positive: true }),
  unitPrice: inputs.amount('Unit price'),
  discountPct: inputs.percent('Discount'),
  description: inputs.text('Description', 2000),
});

export const lineFields = lineValuesInput.keyof().options;

/** A new line names its product. An edit of a line carries its id and what changed. */
const lineInput = lineValuesInput.partial().extend({
  id: inputs.id('Line id'),
  productId: inputs.id('Product').optional(),
  deleted: z.boolean().optional(),
});

export type LineEdit = z.output<typeof lineInput>;

export const quoteDetailsInput = z.strictObject({
  accountId: inputs.id('Customer'),
  dealId: inputs.id('Deal').nullish(),
  contactId: inputs.id('Addressee').nullish(),
  validUntil: inputs.date('Valid until').nullish(),
  customerReference: inputs.optionalText('Customer’s reference'),
  notes: inputs.optionalText('Notes', inputs.NOTE_LIMIT),
  terms: inputs.optionalText('Terms', inputs.NOTE_LIMIT),
});

export const quoteInput = quoteDetailsInput.partial().extend({
  kind: inputs.oneOf('Kind', quoteKinds).optional(),
  // One edit may remove every line and add as many.
  lines: z
    .array(lineInput)
    .max(LINES_LIMIT * 2, TOO_MANY_LINES)
    .optional(),
  lineOrder: z.array(inputs.id('Line id')).max(LINES_LIMIT, TOO_MANY_LINES).optional(),
  /** Takes the tax rate that applies now in place of the one that the draft copied. */
  refreshTax: z.literal(true).optional(),
  status: inputs.oneOf('Status', quoteStatuses).optional(),
  statusReason: inputs.optionalText('Reason', 500),
  seen: z.strictObject({ status: inputs.oneOf('Status', quoteStatuses), hash: z.string().max(100) }).optional(),
  sourceQuoteId: inputs.id('Quotation').optional(),
  revisionOfId: inputs.id('Quote').optional(),
  copyOfId: inputs.id('Quote').optional(),
});

export type QuoteInput = z.output<typeof quoteInput>;

/** The part of an item that edits a draft. */
export type DraftEdit = Pick<QuoteInput, keyof typeof quoteDetailsInput.shape | 'lines' | 'lineOrder' | 'refreshTax'>;
