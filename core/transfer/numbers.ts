import Big from 'big.js';
import { currencyCodes } from '../money/currencies';

export type DecimalMark = '.' | ',';

const numberPattern = (group: string, mark: string) =>
  new RegExp(
    `^([+-]?)(\\d*|[1-9]\\d{0,2}(?:[${group} ']\\d{3})+|[1-9]\\d?(?:${group}\\d\\d)+${group}\\d{3})` +
      `(?:${mark}(\\d*|-+))?(e[+-]?\\d{1,2})?$`,
    'i',
  );
const PATTERNS = { '.': numberPattern(',', '\\.'), ',': numberPattern('\\.', ',') };

const UNIT = '[A-Z]{0,2}\\p{Sc}|[A-Za-z]{3}';
const WITH_UNIT = new RegExp(`^(?:(${UNIT}) ?)?(.*?)(?: ?(${UNIT}))?$`, 'u');
const CODES_BY_SYMBOL: Record<string, string> = { '€': 'EUR', '£': 'GBP', '₹': 'INR', US$: 'USD' };
const LONGEST_NUMBER = 60;

/** A written amount apart from its currency, which is null unless the text settles it, as `$` does not. */
export function splitCurrency(text: string) {
  if (text.length > LONGEST_NUMBER) return { digits: '', currency: null };
  const plain = text.normalize('NFKC').replaceAll('’', "'").replace('−', '-');
  const [, before, digits = '', after] = WITH_UNIT.exec(plain) ?? [];
  const unit = (before ?? after)?.toUpperCase();
  if (!unit) return { digits, currency: null };
  const isUnknownWord = (word = '') => /^[a-z]+$/i.test(word) && !currencyCodes.includes(word.toUpperCase());
  if (isUnknownWord(before) || isUnknownWord(after)) return { digits: '', currency: null };
  return { digits, currency: currencyCodes.includes(unit) ? unit : (CODES_BY_SYMBOL[unit] ?? null) };
}

/** The decimal string that text means under one decimal mark, or null if it is no number under that mark. */
export function readNumber(text: string, mark: DecimalMark) {
  const [, sign, whole, fraction = '', exponent = ''] = PATTERNS[mark].exec(splitCurrency(text).digits) ?? [];
  if (whole === undefined || !/\d/.test(whole + fraction)) return null;
  // Nothing groups thousands before an exponent, so 1.800E+01 has one reading.
  if (exponent && /\D/.test(whole)) return null;
  const digits = `${whole.replace(/\D/g, '')}.${fraction.replace(/\D/g, '')}`;
  return new Big(`${sign === '-' ? '-' : ''}0${digits}0${exponent}`).toFixed();
}

/** A workbook's number to the 15 digits that a spreadsheet shows, so that 0.1 + 0.2 is 0.3. */
export const numberToDecimal = (value: number) => new Big(value.toPrecision(15)).toFixed();

/** Three places get a fourth, since 1.234 could be read as a thousand and more. */
export const writeNumber = (decimal: string, mark: DecimalMark) =>
  (/\.\d{3}$/.test(decimal) ? `${decimal}0` : decimal).replace('.', mark);
