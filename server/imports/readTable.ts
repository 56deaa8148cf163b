import { Refusal } from '@sales-crm/core/changes/refusal';
import { FILE_TOO_LARGE, IMPORT_BYTES_LIMIT } from '@sales-crm/core/transfer/contract';
import type { Field } from './fields';

export interface FileOptions {
  encoding?: string;
  sheet?: string;
}

const ZIP = Buffer.from('504b0304', 'hex');
const OLD_OFFICE = Buffer.from('d0cf11e0', 'hex');

export function refuseIfTooLarge(size: number) {
  if (size > IMPORT_BYTES_LIMIT) throw new Refusal('too_large', FILE_TOO_LARGE);
}

/** A CSV file or a workbook as a table. Each format's library is loaded only when such a file arrives. */
export async function readTable(fields: Field[], bytes: Buffer, { encoding = 'utf-8', sheet }: FileOptions) {
  const signature = bytes.subarray(0, 4);
  if (signature.equals(OLD_OFFICE))
    throw new Refusal('not_a_table', 'This is an old (.xls) or password-protected workbook. Save it as .xlsx or CSV.');
  if (signature.equals(ZIP)) return (await import('./workbook')).readWorkbook(fields, bytes, sheet);
  return (await import('./csv')).readCsv(fields, bytes, encoding);
}
