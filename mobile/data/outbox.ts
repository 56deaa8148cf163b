import { BATCH_LIMIT, REQUEST_BYTES_LIMIT, type OutboxItem } from '@sales-crm/core/sync/contract';
import type { PhoneDatabase, PhoneTables } from './phoneTables';

/** An outbox item with what the phone knows of its fate. */
export interface Queued extends OutboxItem, Pick<PhoneTables['outbox'], 'attempts' | 'state' | 'reason'> {
  creates: boolean;
  dependsOn: string[];
}

/** One user's items, oldest first. */
export async function readOutbox(db: PhoneDatabase, userId: string): Promise<Queued[]> {
  const stored = await db.selectFrom('outbox').selectAll().where('userId', '=', userId).orderBy('seq').execute();
  return stored.map(({ id, tableName, recordId, op, payload, creates, dependsOn, attempts, state, reason }) => ({
    id,
    table: tableName,
    recordId,
    op,
    payload: JSON.parse(payload) as Queued['payload'],
    creates: creates === 1,
    dependsOn: JSON.parse(dependsOn) as string[],
    attempts,
    state,
    reason,
  }));
}

/** The items that depend on any of `ids`, directly or through others. */
export function dependentsOf(outbox: Queued[], ids: string[]) {
  const reached = new Set(ids);
  return outbox.filter(
    ({ id, dependsOn }) => !reached.has(id) && dependsOn.some((other) => reached.has(other)) && reached.add(id),
  );
}

/** What a batch's items may weigh, leaving room for its envelope. */
export const ITEM_BYTES_LIMIT = REQUEST_BYTES_LIMIT - 1024;

export const bytesOf = (item: OutboxItem) => new TextEncoder().encode(JSON.stringify(item)).length + 1;

/** The oldest waiting items that no failed item holds back, as many as fit one request. */
export function nextBatch(outbox: Queued[]): OutboxItem[] {
  const held = new Set(
    dependentsOf(
      outbox,
      outbox.filter(({ state }) => state === 'failed').map(({ id }) => id),
    ),
  );
  const unsettled = new Set(outbox.filter(({ state }) => state !== 'accepted').map(({ id }) => id));
  const batch: OutboxItem[] = [];
  let bytes = 0;
  for (const queued of outbox) {
    if (queued.state !== 'waiting' || held.has(queued)) continue;
    const { id, table, recordId, op, payload } = queued;
    const item = {
      id,
      table,
      recordId,
      op,
      payload,
      dependsOn: queued.dependsOn.filter((other) => unsettled.has(other)),
    };
    bytes += bytesOf(item);
    if (batch.length === BATCH_LIMIT || (batch.length > 0 && bytes > ITEM_BYTES_LIMIT)) break;
    batch.push(item);
  }
  return batch;
}
