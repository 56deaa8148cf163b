import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approvalCause } from './approval';
import { lineAmounts, totalsOf } from './totals';

const decimal = (units: bigint, places: number) => {
  const digits = units.toString().padStart(places + 1, '0');
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};
const halfUp = (value: bigint, divisor: bigint) => (value * 2n + divisor) / (divisor * 2n);

/** Round values beside arbitrary ones, since ties are where rounding goes wrong. */
const scaled = (max: bigint, step: bigint) =>
  fc.oneof(
    fc.bigInt(0n, max),
    fc.bigInt(0n, max / step).map((n) => n * step),
  );

// In units of 10^-4, 10^-6 and 10^-4 percent.
const ALL = 1_000_000n;
const percent = scaled(ALL, 50_000n);
const line = fc.record({ qty: scaled(10n ** 9n, 2500n), price: scaled(10n ** 13n, 5000n), off: percent });
const asText = ({ qty, price, off }) => ({
  qty: decimal(qty, 4),
  unitPrice: decimal(price, 6),
  discountPct: decimal(off, 4),
});

test('totals equal those of a separate calculation in whole numbers', () => {
  const currencies = fc.constantFrom(['JPY', 0], ['USD', 2], ['KWD', 3]);
  const agrees = fc.property(
    fc.array(line, { maxLength: 8 }),
    percent,
    currencies,
    (lines, rate, [currency, places]) => {
      const minor = 10n ** BigInt(10 - places);
      const gross = lines.reduce((sum, { qty, price }) => sum + halfUp(qty * price, minor), 0n);
      const net = lines.reduce((sum, { qty, price, off }) => sum + halfUp(qty * price * (ALL - off), minor * ALL), 0n);
      const tax = halfUp(net * rate, ALL);
      const amounts = lines.map((each) => lineAmounts(asText(each), currency));
      expect(totalsOf(amounts, decimal(rate, 4), currency)).toEqual({
        subtotal: decimal(gross, places),
        discountTotal: decimal(gross - net, places),
        tax: decimal(tax, places),
        total: decimal(net + tax, places),
      });
    },
  );
  fc.assert(agrees, { seed: 7, numRuns: 2000 });
});

test.each([
  ['100', '100', '15', null],
  ['100', '100', '15.0001', 'discount'],
  ['100', '85', '0', null],
  ['100', '84.999999', '0', 'price'],
  ['100', '90', '10', 'price'],
  ['100', '200', '20', 'discount'],
  ['0', '0', '0', null],
])(
  'listed at %s and offered at %s less %s%%, the cause for approval is %s',
  (listPrice, unitPrice, discountPct, cause) => {
    expect(approvalCause({ listPrice, unitPrice, discountPct }, '15')).toBe(cause);
  },
);
