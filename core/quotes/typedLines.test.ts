import { expect, test } from 'vitest';
import { editsOf, padDecimal, stepQuantity, stillUnsaved } from './typedLines';

test('a half-typed value is held back while the rest of its line is saved', () => {
  const typed = { a: { qty: '', unitPrice: '12.50', discountPct: '' }, b: { qty: '-1' } };
  expect(editsOf(typed)).toEqual([{ id: 'a', unitPrice: '12.5', discountPct: '0' }]);
  expect(stillUnsaved(typed, typed)).toEqual({ a: { qty: '' }, b: { qty: '-1' } });
});

test('what is typed while a save runs is still unsaved after it', () => {
  expect(stillUnsaved({ a: { qty: '12', discountPct: '5' } }, { a: { qty: '1', discountPct: '5' } })).toEqual({
    a: { qty: '12' },
  });
});

test('a stepper never reaches zero', () => {
  expect([stepQuantity('1', -1), stepQuantity('2.25', -1), stepQuantity('0.1', 1)]).toEqual(['1', '1.25', '1.1']);
});

test('a price is padded to its currency and never cut', () => {
  expect(['100', '1.', '0.02925', 'abc'].map((text) => padDecimal(text, 2))).toEqual([
    '100.00',
    '1.00',
    '0.02925',
    'abc',
  ]);
});
