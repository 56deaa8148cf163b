import Big from 'big.js';
import { percentOf, roundMoney, sumAmounts } from '../money/amounts';
import type { QuoteLine } from './schema';

type LinePricing = Pick<QuoteLine, 'qty' | 'unitPrice' | 'discountPct'>;

interface LineAmounts {
  gross: string;
  net: string;
}

export const lessPercent = (amount: Big.BigSource, pct: string) => percentOf(amount, new Big(100).minus(pct));

/** Gross and net are each rounded from the exact product, so that a discount is never negative. */
export function lineAmounts({ qty, unitPrice, discountPct }: LinePricing, currency: string): LineAmounts {
  const exact = new Big(qty).times(unitPrice);
  return { gross: roundMoney(exact, currency), net: roundMoney(lessPercent(exact, discountPct), currency) };
}

/** Tax is rounded once, on the sum of the net amounts. */
export function totalsOf(lines: readonly LineAmounts[], taxRatePct: string, currency: string) {
  const subtotal = sumAmounts(
    lines.map(({ gross }) => gross),
    currency,
  );
  const net = sumAmounts(
    lines.map((line) => line.net),
    currency,
  );
  const tax = roundMoney(percentOf(net, taxRatePct), currency);
  return {
    subtotal,
    discountTotal: roundMoney(new Big(subtotal).minus(net), currency),
    tax,
    total: sumAmounts([net, tax], currency),
  };
}

export type Totals = ReturnType<typeof totalsOf>;

/** What a quote is worth before tax. */
export const netValueOf = ({ total, tax }: Totals, currency: string) => roundMoney(new Big(total).minus(tax), currency);
