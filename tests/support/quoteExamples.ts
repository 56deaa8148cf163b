const example = (name, currency, taxRatePct, lines, [subtotal, discountTotal, tax, total]) => ({
  name,
  currency,
  taxRatePct,
  lines: lines.map(([qty, unitPrice, discountPct = '0']) => ({ qty, unitPrice, discountPct })),
  totals: { subtotal, discountTotal, tax, total },
});

/** Quotes whose right totals are known, and which binary floats or rounding in the wrong place get wrong. */
export const quoteExamples = [
  example(
    'a full discount leaves nothing',
    'USD',
    '0',
    [['2.25', '64.22', '100']],
    ['144.50', '144.50', '0.00', '0.00'],
  ),
  example('no discount is never negative', 'USD', '0', [['2.25', '64.22']], ['144.50', '0.00', '0.00', '144.50']),
  example('half a cent rounds up', 'USD', '0', [['30', '21.05', '5']], ['631.50', '31.57', '0.00', '599.93']),
  example(
    'tax is rounded once',
    'USD',
    '15',
    [
      ['1', '11.5'],
      ['1', '11.5'],
    ],
    ['23.00', '0.00', '3.45', '26.45'],
  ),
  example('a price keeps its places', 'USD', '0', [['1000', '0.02925']], ['29.25', '0.00', '0.00', '29.25']),
  example('dinars have three places', 'KWD', '0', [['3', '12.345', '10']], ['37.035', '3.703', '0.000', '33.332']),
  example('yen have none', 'JPY', '20', [['1', '1667']], ['1667', '0', '333', '2000']),
];
