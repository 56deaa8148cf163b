import type { Totals } from '@sales-crm/core/quotes/totals';
import { formatMoney, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';

/** The figures that lead to a total, worded once for the screens and the PDF. */
export function totalRows({ subtotal, discountTotal, tax }: Totals, taxRatePct: string, currency: string) {
  const sign = Number(discountTotal) > 0 ? '−' : '';
  return [
    { label: t('quotes.subtotal'), value: formatMoney(subtotal, currency) },
    { label: t('quotes.discount'), value: sign + formatMoney(discountTotal, currency) },
    { label: t('quotes.tax', { rate: formatNumber(taxRatePct) }), value: formatMoney(tax, currency) },
  ];
}
