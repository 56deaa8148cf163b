import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCellText, writeCellText } from './cellText';
import { readDate } from './dates';
import { numberToDecimal, readNumber, splitCurrency, writeNumber } from './numbers';

test.each([
  ['1,12', null, '1.12'],
  ['1,234', '1234', '1.234'],
  ['0,123', null, '0.123'],
  ['1.234,5', null, '1234.5'],
  ['1,234,567.80', '1234567.8', null],
  ['12,34,567', '1234567', null],
  ['1\u202f234,50 €', null, '1234.5'],
  ['CHF 1’234.50', '1234.5', null],
  ['$18', '18', '18'],
  ['18,-', null, '18'],
  ['1.8E+01', '18', null],
  ['1.800E+01', '18', null],
  ['1,800E+01', null, '18'],
  ['１８.５', '18.5', null],
  ['-5', '-5', '-5'],
  ...['1.5k', '2 mio', 'ca. 18', '12 34', '1,2,3', '.', 'NaN', '15%', '(5)'].map((text) => [text, null, null]),
])('the number %s is %s with a point and %s with a comma', (text, withPoint, withComma) => {
  expect([readNumber(text, '.'), readNumber(text, ',')]).toEqual([withPoint, withComma]);
});

test('a currency counts only where the text settles it', () => {
  expect(['€5', '5 gbp', '$5', '5'].map((text) => splitCurrency(text).currency)).toEqual(['EUR', 'GBP', null, null]);
});

test('a workbook’s binary noise is dropped', () => expect(numberToDecimal(0.1 + 0.2)).toBe('0.3'));

test.each([
  ['03/04/2027', '2027-04-03', '2027-03-04'],
  ['13.4.27', '2027-04-13', null],
  ['4/13/2027 2:30 PM', null, '2027-04-13'],
  ['31/02/2027', null, null],
  ['46000', null, null],
  ['April 2027', null, null],
  ...['2027-04-03', '2027-04-03T23:30:00-05:00', '20270403', '3-Apr-27', 'Sat, April 3rd, 2027', '2027年4月3日'].map(
    (text) => [text, '2027-04-03', '2027-04-03'],
  ),
])('the date %s is %s day first and %s month first', (text, dayFirst, monthFirst) => {
  expect([readDate(text, 'dmy'), readDate(text, 'mdy')]).toEqual([dayFirst, monthFirst]);
});

test('any text comes back from its cell, which never begins a formula', () => {
  const piece = fc.constantFrom("'", '=', '+', '-', '@', '"', '0', '7', 'E', '.', 'NULL', 'n/a', 'ü');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 4 }), (text) => {
      expect(writeCellText(text)).not.toMatch(/^[=+\-@]/);
      expect(readCellText(writeCellText(text))).toBe(text);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('text that a spreadsheet would take for a date, a time or a number stays text, and dates stay dates', () => {
  expect(['1-2', '1/2/27', '12:30', '(5)', '3.10', '1,50', '1.2.27', '2027-01-05'].map(writeCellText).join(' ')).toBe(
    "'1-2 '1/2/27 '12:30 '(5) '3.10 '1,50 '1.2.27 2027-01-05",
  );
});

test('a written number never has a second meaning', () => {
  expect([readNumber(writeNumber('1.234', ','), ','), readNumber(writeNumber('1.234', ','), '.')]).toEqual([
    '1.234',
    null,
  ]);
});
