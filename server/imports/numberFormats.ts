import { numberToDecimal, splitCurrency, writeNumber } from '@sales-crm/core/transfer/numbers';
import { format as show, getFormatInfo } from 'numfmt';
import { EXACT_BELOW, type Cell } from './table';

/** A workbook's number with its format. */
export interface FormattedNumber {
  value: number;
  format: string;
}

const ADDS_NOTHING = /^(\[[^\]]*\])*(General|@)$/i;

/** Whether a format writes a whole number's digits out, as for a code, with no grouping, scale or decimals. */
const isMask = ({ type, grouped, scale, maxDecimals }: ReturnType<typeof getFormatInfo>) =>
  type === 'general' || (type !== 'scientific' && type !== 'fraction' && !grouped && scale === 1 && maxDecimals === 0);

/**
 * A format can add meaning: a code's zeros and dashes, a percent sign, a currency. Such a cell becomes the text that
 * says so. Where the format only rounds or groups digits, the stored number is the truth.
 */
export function readFormatted({ value, format }: FormattedNumber): Cell {
  if (ADDS_NOTHING.test(format)) return value;
  const info = getFormatInfo(format);
  if (info.isPercent) return `${numberToDecimal(value * 100)}%`;
  // A format that cannot be read gives ######, which refuses the row.
  const shown = show(format, value, { throws: false }).replace(/\s+/g, ' ').trim();
  const { currency } = splitCurrency(shown);
  if (currency) return `${writeNumber(numberToDecimal(value), '.')} ${currency}`;
  return Number.isInteger(value) && value > 0 && value < EXACT_BELOW && isMask(info) ? shown : value;
}
