import { z } from 'zod';
import * as inputs from '../changes/inputs';
import type { RecordRef } from '../changes/filing';
import { tableNames, type AnyRow, type TableName } from '../database/tables';

/** The app names the version of this contract that it speaks. One older than the server still serves is answered 426. */
export const PROTOCOL_HEADER = 'x-crm-protocol';
export const PROTOCOL = 1;
export const OLDEST_PROTOCOL = 1;

export const BATCH_LIMIT = 100;
export const REQUEST_BYTES_LIMIT = 1_048_576;

export const outboxItem = z.object({
  id: inputs.id('Item id'),
  table: z.enum(tableNames, `table must be one of: ${tableNames.join(', ')}`),
  recordId: inputs.id('Record id'),
  op: inputs.oneOf('op', ['upsert', 'delete']),
  payload: z.record(z.string(), z.unknown(), 'payload must be an object').default({}),
  /** Earlier items that must have been accepted first. */
  dependsOn: z.array(inputs.id('dependsOn')).max(1000).optional(),
});
export type OutboxItem = z.output<typeof outboxItem>;

export type RowsByTable = Partial<Record<TableName, AnyRow[]>>;

export interface ErrorAnswer {
  code: string;
  reason: string;
}

/** `row` is null when the item was accepted but its record is no longer the user's to see. */
export type Outcome = { id: string } & (
  { ok: true; row: AnyRow | null; rows: RowsByTable } | ({ ok: false } & ErrorAnswer)
);

export interface SyncPage {
  rows: RowsByTable;
  removed: RecordRef[];
  since: string;
  more: boolean;
  /** The phone must drop its records, keeping its outbox, before it takes this page. */
  reset: boolean;
  /** Of the items asked about, those whose effect this page and the ones before it hold. */
  applied: string[];
  /** On the first page of a full load: about how many rows there are to fetch. */
  total?: number;
  /** The server's time, by which the phone corrects its clock. */
  now: string;
}
