import { invalid } from '@sales-crm/core/changes/refusal';
import type { ValueTopic } from '@sales-crm/core/transfer/contract';
import { numberToDecimal, splitCurrency } from '@sales-crm/core/transfer/numbers';
import { wordKey, type Field } from './fields';
import { formats, readBothWays } from './formats';
import type { Layout } from './layout';
import { ZERO_PLACE } from './survey';
import { EXACT_BELOW, type Cell } from './table';
import { answerFor } from './vocabulary';

export type Value = string | number | boolean | string[];

const YES = /^(1|y|yes|t|true|x|on|active|ja|wahr|oui|vrai|si)$/;
const NO = /^(0|n|no|f|false|off|inactive|nein|falsch|non|faux)$/;
const SPREADSHEET_ERROR = /^(#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|#+)|Err:5\d\d)$/;
/** What the workbook's reader puts for a formula that has no stored result. */
const UNCALCULATED = '#UNCALCULATED!';

/** Google parts several values in one cell this way. */
const firstOf = (text: string) => text.replace(/ ::: .*/s, '');

export function refuseOtherCurrency({ currency }: Layout, written: string | null) {
  if (currency && written && written !== currency)
    throw invalid(`This row is in ${written.slice(0, 20)}, but the organisation works in ${currency}.`);
}

/** One filled cell as its field's value. Throws a refusal that names the column and the cell. */
export function readCell(layout: Layout, { type, label }: Field, cell: Cell, convention: string | undefined): Value {
  const text = typeof cell === 'number' ? numberToDecimal(cell) : cell;
  const refuse = (fault: string) => invalid(`${label}: "${text.slice(0, 60)}" ${fault}.`);
  if (SPREADSHEET_ERROR.test(text)) throw refuse('is a spreadsheet error');
  if (text === UNCALCULATED)
    throw invalid(`${label} is a formula with no result yet. Open the file in a spreadsheet and save it again.`);

  const format = formats[type];
  if (format) {
    if (typeof cell === 'number' && type !== 'date') return text;
    if (type === 'money') refuseOtherCurrency(layout, splitCurrency(text).currency);
    // With no convention, the survey found no cell that has two meanings.
    const value = convention ? format.read(text, convention) : readBothWays(format, text).find(Boolean);
    if (!value) throw refuse(`is not a ${format.noun}${convention ? ' as this column writes them' : ''}`);
    return value;
  }

  const vocabulary = layout.vocabularies[type as ValueTopic];
  if (vocabulary) {
    const value = vocabulary.find(text) ?? answerFor(type as ValueTopic, vocabulary, layout.answers, text);
    if (!value) throw refuse('is not known');
    return value;
  }

  switch (type) {
    case 'code':
      if (typeof cell === 'number' ? cell >= EXACT_BELOW : /\d[.,]\d+E\+\d+$/i.test(text))
        throw refuse('has lost digits in a spreadsheet; format the column as text');
      return convention === ZERO_PLACE ? text.replace(/\.0$/, '') : firstOf(text);
    case 'email':
      return firstOf(text).replace(/^mailto:|^[^<]*<(?=[^<]+>$)|>$/gi, '');
    case 'list':
      return text
        .split(text.includes(',') ? ',' : /;|:::/)
        .map((entry) => entry.trim())
        .filter(Boolean);
    case 'yesNo':
      if (/^(1[.,]0+|[✓✔])$/.test(text) || YES.test(wordKey(text))) return true;
      if (/^0[.,]0+$/.test(text) || NO.test(wordKey(text))) return false;
      throw refuse('is neither yes nor no');
    case 'coordinate':
      if (!/^[+-]?\d+([.,]\d+)?(e-\d+)?$/i.test(text)) throw refuse('is not a number');
      return Number(text.replace(',', '.'));
    default:
      return text;
  }
}
