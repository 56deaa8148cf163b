import { invalid } from '@sales-crm/core/changes/refusal';
import { readNumber } from '@sales-crm/core/transfer/numbers';
import { readCell, refuseOtherCurrency, type Value } from './cells';
import { missingFields } from './columns';
import { PARTS, wordKey } from './fields';
import type { Layout } from './layout';
import type { Conventions } from './survey';
import type { Cell, SheetRow } from './table';

/** A row's filled fields, by key. */
export type Values = Record<string, Value | undefined>;

const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== '';

const joined = (separator: string, ...parts: (Value | undefined)[]) =>
  parts.filter(Boolean).join(separator) || undefined;

function isTotalsRow(cells: Cell[]) {
  const words = cells.filter((cell) => isFilled(cell) && !readNumber(`${cell}`, '.') && !readNumber(`${cell}`, ','));
  return words.length === 1 && /^(grand|sub)?totals?$|^sum(me)?$|^gesamt$/.test(wordKey(`${words[0]}`));
}

/** Moves Google's "Phone 2 - Value" to where its "Phone 2 - Label" says: a fax nowhere, a work number first. */
function phonesByLabel({ head, mapping, kind }: Layout, cells: Cell[]) {
  const phone = kind === 'accounts' && mapping.contactPhone ? 'contactPhone' : 'phone';
  const labelOf = (position: number) => {
    const stem = wordKey(head.headers[position] ?? '').replace(/value$/, '');
    return String(
      cells[mapping.phoneLabel?.find((at) => wordKey(head.headers[at] ?? '').startsWith(stem)) ?? -1] ?? '',
    );
  };
  const labelled = (pattern: RegExp) => (mapping[phone] ?? []).filter((position) => pattern.test(labelOf(position)));
  return {
    ...mapping,
    [phone]: [...labelled(/^(?!.*fax).*(work|main)/i), ...labelled(/^(?!.*(fax|pager|mobile|cell))/i)],
    mobile: [...(mapping.mobile ?? []), ...labelled(/mobile|cell/i)],
  };
}

/** Folds the fields that are only parts of another into that one. */
function joinParts(layout: Layout, parts: Values): Values {
  const { firstName, middleName, lastName, currency, discontinued, outcome } = parts;
  const values: Values = {};
  for (const key in parts) if (!PARTS.has(key) && key !== 'currency') values[key] = parts[key];
  refuseOtherCurrency(layout, currency ? String(currency).toUpperCase() : null);
  values.contactName ??= joined(' ', firstName, middleName, lastName);
  if (layout.kind === 'accounts')
    values.address = joined(
      ', ',
      parts.address,
      parts.addressExtra,
      parts.city,
      parts.region,
      parts.postcode,
      parts.country,
    );
  if (layout.kind === 'leads') [values.phone, values.mobile] = [values.phone ?? values.mobile, undefined];
  if (discontinued !== undefined) values.active ??= !discontinued;
  // Pipedrive leaves a won or lost deal in its last stage, and says so in another column.
  if (typeof outcome === 'string' && /^(won|lost)$/i.test(outcome))
    values.stage = layout.vocabularies.stage?.find(outcome) ?? outcome;
  return values;
}

/** Throws a refusal that says why the row cannot be read. */
export function readRow(layout: Layout, conventions: Conventions, { row, cells }: SheetRow): Values {
  const { head, fields, kind } = layout;
  if (cells.findLastIndex(isFilled) >= head.headers.length)
    throw invalid('This row has more cells than there are columns. A cell that holds the separator needs quotes.');
  if (row === head.lastRow && isTotalsRow(cells)) throw invalid('This looks like a row of totals, not a record.');
  const mapping = layout.mapping.phoneLabel ? phonesByLabel(layout, cells) : layout.mapping;
  const parts: Values = {};
  for (const field of fields) {
    const { key, several, type } = field;
    for (const position of mapping[key] ?? []) {
      const cell = cells[position];
      // Any one of several opt-outs counts.
      if (!isFilled(cell) || (several === 'first' && parts[key])) continue;
      const value = readCell(layout, field, cell, conventions[position]);
      parts[key] = type === 'text' && several ? joined(several, parts[key], value) : value;
    }
  }
  const [missing] = missingFields(kind, fields, parts);
  if (missing) throw invalid(`${missing} is empty.`);
  return joinParts(layout, parts);
}
