import Big from 'big.js';
import type { Row } from '../database/tables';
import { approvalCause } from './approval';
import { lineFields, lineValuesInput, type LineEdit } from './input';
import type { QuoteLine } from './schema';
import { lineAmounts, totalsOf } from './totals';

type Policy = Pick<Row<'organisations'>, 'currency' | 'discountApprovalPct'>;

export type LineField = (typeof lineFields)[number];

/** What a user has typed on one line and is not yet saved, valid or not. */
export type TypedLine = Partial<Record<LineField, string>>;
export type TypedLines = Record<string, TypedLine | undefined>;

/** Parts what was typed into the values that can be saved and the reasons why the others cannot. */
function readTypedLine(typed: TypedLine = {}) {
  const values: TypedLine = {};
  const problems: TypedLine = {};
  for (const field of lineFields) {
    const text = typed[field];
    if (text === undefined) continue;
    const result = lineValuesInput.shape[field].safeParse(field === 'discountPct' ? text || '0' : text);
    if (result.success) values[field] = result.data;
    else problems[field] = result.error.issues[0]?.message;
  }
  return { values, problems };
}

function previewLine(
  saved: QuoteLine,
  typed: TypedLine | undefined,
  listPrice: string,
  { currency, discountApprovalPct }: Policy,
) {
  const { values, problems } = readTypedLine(typed);
  const line = { ...saved, ...values, listPrice };
  const needsApproval = approvalCause(line, discountApprovalPct) !== null;
  return {
    id: saved.id,
    line,
    typed,
    shown: { ...line, ...typed },
    problems,
    needsApproval,
    ...lineAmounts(line, currency),
  };
}

export type PreviewRow = ReturnType<typeof previewLine>;

/**
 * Makes the function that shows a draft as it will be once what was typed is saved. A value that cannot be saved leaves
 * the stored one standing. A row that did not change is not worked out again, and keeps its identity.
 */
export function draftPreviewer(policy: Policy) {
  const known = new WeakMap<QuoteLine, PreviewRow>();
  return ({ lines, taxRatePct }: Row<'quotes'>, typed: TypedLines, listPrices: Record<string, string> = {}) => {
    const rows = lines.map((saved) => {
      const listPrice = listPrices[saved.productId] ?? saved.listPrice;
      const last = known.get(saved);
      if (last && last.typed === typed[saved.id] && last.line.listPrice === listPrice) return last;
      const row = previewLine(saved, typed[saved.id], listPrice, policy);
      known.set(saved, row);
      return row;
    });
    return { rows, totals: totalsOf(rows, taxRatePct, policy.currency) };
  };
}

/** The edits that save whatever is valid. */
export const editsOf = (typed: TypedLines): LineEdit[] =>
  Object.entries(typed).flatMap(([id, line]) => {
    const { values } = readTypedLine(line);
    return Object.keys(values).length > 0 ? [{ id, ...values }] : [];
  });

/** What is left of `typed` once the valid part of an earlier state of it, `saved`, is stored. */
export function stillUnsaved(typed: TypedLines, saved: TypedLines): TypedLines {
  const left = Object.entries(typed).map(([id, line = {}]) => {
    const { values } = readTypedLine(saved[id]);
    const fields = lineFields.filter(
      (field) => field in line && !(field in values && line[field] === saved[id]?.[field]),
    );
    return [id, Object.fromEntries(fields.map((field) => [field, line[field]]))] as const;
  });
  return Object.fromEntries(left.filter(([, line]) => Object.keys(line).length > 0));
}

/** A quantity one up or down. It stays above 0. */
export function stepQuantity(qty: string, step: 1 | -1) {
  const next = new Big(qty).plus(step);
  return next.gt(0) ? next.toFixed() : qty;
}

/** A decimal in its one spelling, with at least `places` places. Other text comes back as it is. */
export function padDecimal(text: string, places: number) {
  if (!/^(\d+\.?\d*|\.\d+)$/.test(text)) return text;
  const plain = new Big(text).toFixed();
  return (plain.split('.')[1] ?? '').length < places ? new Big(plain).toFixed(places) : plain;
}
