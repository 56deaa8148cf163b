/**
 * Turns a number as a user typed it into a decimal string. Either mark may be the decimal one, except that her
 * locale's grouping mark before exactly three digits groups. Text that is no number comes back for validation to refuse.
 */
export function readTypedDecimal(typed: string, decimalMark: '.' | ',') {
  const text = typed
    .replace(/[\s'’]/g, '')
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - 0x660))
    .replace('٫', decimalMark);
  const grouped = decimalMark === '.' ? /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/ : /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
  const ungrouped = grouped.test(text) ? text.replaceAll(decimalMark === '.' ? ',' : '.', '') : text;
  return ungrouped.replace(',', '.');
}
