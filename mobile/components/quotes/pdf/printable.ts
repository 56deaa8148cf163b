import type { QuoteDocument } from '@sales-crm/core/quotes/document';
import type { Printable } from '../../../device/pdf';
import { dotted, formatFullDate, formatMoney, formatNumber } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { totalRows } from '../totalRows';
import { markup } from './markup';
import { stylesOf } from './styles';

const PAGES = { A4: { width: 595, height: 842, margin: 42 }, Letter: { width: 612, height: 792, margin: 42 } };
const SHORT_TERMS = 600;

/** A user's text, kept from turning the direction of what stands around it. */
const paragraph = (text: string | null, style = '') => text && markup`<p class="${style}"><bdi>${text}</bdi></p>`;

const taxLine = (number: string | null) => paragraph(number && t('quotes.document.taxNumber', { number }), 'quiet');

const titled = (title: string, text: string | null) =>
  text && markup`<section><h2>${title}</h2><p dir="auto">${text}</p></section>`;

function letterhead({ quote, parties: { seller }, logo }: QuoteDocument, mark: string | null) {
  return markup`<header>
    <div>
      ${logo && markup`<img src="${logo}" alt="">`}
      ${paragraph(seller.name, 'name')}
      ${paragraph(seller.address, 'quiet')}
      ${paragraph(dotted(seller.phone, seller.email), 'quiet')}
      ${taxLine(seller.taxNumber)}
    </div>
    <div class="title">
      <h1>${t(`quotes.document.titles.${quote.kind}`)}</h1>
      ${paragraph(quote.number, 'name')}
      ${paragraph(mark, 'mark')}
    </div>
  </header>`;
}

function addressing({ quote, parties: { seller, customer }, date, sourceNumber }: QuoteDocument) {
  const facts = [
    [t('quotes.document.date'), formatFullDate(date)],
    [t('quotes.validUntil'), quote.validUntil && formatFullDate(quote.validUntil)],
    [t('quotes.document.reference'), quote.customerReference],
    [t(`quotes.document.source.${quote.kind}`), sourceNumber],
    [t('quotes.document.paymentTerms'), customer.paymentTerms],
    [t('quotes.document.preparedBy'), seller.preparedBy],
  ] as const;
  return markup`<div class="parties">
    <div>
      <h2>${t(`quotes.document.to.${quote.kind}`)}</h2>
      ${paragraph(customer.name, 'name')}
      ${customer.addressee && markup`<p>${t('quotes.document.attention')} <bdi>${customer.addressee}</bdi></p>`}
      ${paragraph(customer.address)}
      ${taxLine(customer.taxNumber)}
    </div>
    <table class="facts">${facts.flatMap(([label, value]) => (value ? markup`<tr><th>${label}</th><td>${paragraph(value)}</td></tr>` : []))}</table>
  </div>`;
}

function linesTable({ quote: { lines }, currency }: QuoteDocument) {
  const hasDiscount = lines.some(({ discountPct }) => discountPct !== '0');
  const rows = lines.map(
    (line, index) => markup`<tr>
      <td class="quiet">${index + 1}</td>
      <td class="product">
        <p><bdi class="strong">${line.name}</bdi> <span class="quiet">· <bdi>${line.sku}</bdi></span></p>
        ${paragraph(line.description, 'quiet')}
      </td>
      <td class="figure">${formatNumber(line.qty)}</td>
      <td class="figure">${formatMoney(line.unitPrice, currency)}</td>
      ${hasDiscount && markup`<td class="figure">${line.discountPct !== '0' && `${formatNumber(line.discountPct)}%`}</td>`}
      <td class="figure strong">${formatMoney(line.lineTotal, currency)}</td>
    </tr>`,
  );
  return markup`<table class="lines">
    <thead><tr>
      <th>#</th>
      <th>${t('quotes.document.product')}</th>
      <th class="figure">${t('quotes.qty')}</th>
      <th class="figure">${t('quotes.unitPrice')}</th>
      ${hasDiscount && markup`<th class="figure">${t('quotes.discount')}</th>`}
      <th class="figure">${t('quotes.document.amount')}</th>
    </tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}

/** Kept on one page, so that the customer signs under the total, unless long terms would then leave a page half empty. */
function closing({ quote, parties, currency }: QuoteDocument) {
  const isShort = `${quote.notes ?? ''}${quote.terms ?? ''}`.length < SHORT_TERMS;
  return markup`<div class="${isShort && 'together'}"><table class="totals">
    ${totalRows(quote, quote.taxRatePct, currency).map(({ label, value }) => markup`<tr><th>${label}</th><td>${value}</td></tr>`)}
    <tr class="total"><th>${t('quotes.document.totalIn', { currency })}</th><td>${formatMoney(quote.total, currency)}</td></tr>
  </table>
  ${titled(t('quotes.notes'), quote.notes)}
  ${titled(t('quotes.terms'), quote.terms)}
  <div class="signing">
    <p class="strong">${t('quotes.document.acceptance')} <bdi>${parties.customer.name}</bdi></p>
    <div><p>${t('quotes.document.name')}</p><p>${t('quotes.document.date')}</p><p>${t('quotes.document.signature')}</p></div>
  </div></div>`;
}

/** A quote's document, the same for a phone's PDF and a browser's print dialog. */
export function printableOf(document: QuoteDocument): Printable {
  const mark = document.mark && t(`quotes.document.marks.${document.mark}`);
  const name = [document.quote.number ?? t(`quotes.document.titles.${document.quote.kind}`), mark]
    .filter(Boolean)
    .join(' ');
  const page = PAGES[document.paperSize];
  const head = markup`<meta charset="utf-8">
    <meta name="viewport" content="width=device-width">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${name}</title>`;
  const body = markup`${letterhead(document, mark)}${addressing(document)}${linesTable(document)}${closing(document)}`;
  return {
    name,
    page,
    html: `<!doctype html><html lang="en"><head>${head.text}<style>${stylesOf(page, name, mark)}</style></head><body>${body.text}</body></html>`,
  };
}
