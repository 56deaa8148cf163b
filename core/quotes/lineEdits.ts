import Big from 'big.js';
import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import type { Row } from '../database/tables';
import { AMOUNT_LIMIT } from '../money/amounts';
import { lineFields, LINES_LIMIT, TOO_MANY_LINES, type DraftEdit, type LineEdit } from './input';
import type { QuoteLine } from './schema';
import { lineAmounts, totalsOf } from './totals';

type Quote = Row<'quotes'>;
type UnpricedLine = Omit<QuoteLine, 'lineTotal'>;

/** The columns that follow from a quote's lines. */
export function pricedFields(lines: readonly UnpricedLine[], taxRatePct: string, currency: string) {
  if (lines.length > LINES_LIMIT) throw invalid(TOO_MANY_LINES, 'lines');
  const priced = lines.map((line) => ({ line, ...lineAmounts(line, currency) }));
  const totals = totalsOf(priced, taxRatePct, currency);
  if (new Big(totals.subtotal).gte(AMOUNT_LIMIT) || new Big(totals.total).gte(AMOUNT_LIMIT)) {
    throw invalid('A quote must total less than 1,000,000,000,000.', 'lines');
  }
  return { lines: priced.map(({ line, net }) => ({ ...line, lineTotal: net })), taxRatePct, ...totals };
}

export async function newLine(
  change: Change,
  { id, productId, qty, unitPrice, discountPct = '0', description = '' }: LineEdit,
): Promise<UnpricedLine> {
  const product = productId && (await change.get('products', productId));
  if (!product) throw invalid('Every line needs a product from the catalogue.', 'lines');
  if (!product.active || product.deletedAt)
    throw invalid(`${product.name} is no longer sold, so it cannot be added.`, 'lines');
  if (!qty) throw invalid('Quantity required', 'lines');
  const { name, sku, unitPrice: listPrice } = product;
  return {
    id,
    productId: product.id,
    name,
    sku,
    listPrice,
    description,
    qty,
    unitPrice: unitPrice ?? listPrice,
    discountPct,
  };
}

/**
 * Merges line edits by id. Each field of a line, and the order of the lines, has its own edit time in `fieldTimes`.
 * A removed line leaves its time there too, so that a late edit cannot bring it back.
 */
export async function mergeLines(change: Change, quote: Quote, { lines: edits = [], lineOrder }: DraftEdit) {
  const lines = new Map<string, UnpricedLine>(quote.lines.map((line) => [line.id, line]));
  const fieldTimes = { ...quote.fieldTimes };

  function takes(field: string, from: unknown, to: unknown) {
    if (!change.wins('quotes', quote, field, from, to)) return false;
    fieldTimes[field] = change.at;
    if (from !== to) change.edits.push({ table: 'quotes', recordId: quote.id, field, from, to, lost: false });
    return true;
  }

  for (const edit of edits) {
    const line = lines.get(edit.id);
    const key = `lines.${edit.id}`;
    if (edit.deleted) {
      if (line && takes(key, line, null)) lines.delete(edit.id);
    } else if (line) {
      if (edit.productId && edit.productId !== line.productId)
        throw invalid('A line keeps its product. Remove it and add another.', 'lines');
      const edited = { ...line };
      for (const field of lineFields) {
        const value = edit[field];
        if (value !== undefined && takes(`${key}.${field}`, line[field], value)) edited[field] = value;
      }
      lines.set(edit.id, edited);
    } else if (!fieldTimes[key]) {
      lines.set(edit.id, await newLine(change, edit));
    }
  }

  const merged = [...lines.values()];
  if (lineOrder && change.wins('quotes', quote, 'lineOrder', null, null)) {
    fieldTimes.lineOrder = change.at;
    const places = new Map(lineOrder.map((id, place) => [id, place]));
    const placeOf = ({ id }: UnpricedLine) => places.get(id) ?? lineOrder.length;
    merged.sort((a, b) => placeOf(a) - placeOf(b));
  }
  return { lines: merged, fieldTimes };
}
