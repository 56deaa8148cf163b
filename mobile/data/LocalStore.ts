import type { Change } from '@sales-crm/core/changes/Change';
import { invalid } from '@sales-crm/core/changes/refusal';
import type { Payload, WritableTable } from '@sales-crm/core/changes/registry';
import { tableNames, type TableName } from '@sales-crm/core/database/tables';
import type { OutboxItem, Outcome, SyncPage } from '@sales-crm/core/sync/contract';
import { directoryTables, type Viewer } from '@sales-crm/core/team/directory';
import { listOf } from './bulk';
import { correctFailed, isAction, requeue } from './corrections';
import { readNote, writeNote } from './notes';
import { bytesOf, dependentsOf, ITEM_BYTES_LIMIT, readOutbox } from './outbox';
import type { PhoneDatabase } from './phoneTables';
import { applyLocally, loadViewer, replay, rewind, tablesWritten, type Identity } from './replay';
import { dropRecords, readCursor, takePage } from './takePage';

/** One edit of one record. A record that does not exist yet is created. */
export type Edit = {
  [T in WritableTable]: { table: T; id: string; payload: Payload<T>; op?: 'delete' };
}[WritableTable];

interface StoreSetting {
  db: PhoneDatabase;
  identity: Identity;
  clock(): number;
  newId(): string;
  /** Called after each commit that changed records or the outbox. */
  onChange(tables: TableName[]): void | Promise<void>;
}

/** The earlier items that this one needs: those that made a row it used and, for an action, the edits it acts on. */
async function dependenciesOf(db: PhoneDatabase, userId: string, item: OutboxItem, { reads }: Change) {
  if (reads.size === 0) return [];
  const makers = await db
    .selectFrom('kept')
    .select('madeBy as id')
    .where('recordId', 'in', listOf(reads))
    .where('madeBy', '!=', item.id)
    .execute();
  const edits = isAction(item)
    ? await db
        .selectFrom('outbox')
        .select('id')
        .where('recordId', 'in', listOf(reads))
        .where('tableName', '=', item.table)
        .where('userId', '=', userId)
        .execute()
    : [];
  return [...new Set([...makers, ...edits].map(({ id }) => id))];
}

/** One user's records and outbox on this phone. Every method is one transaction. */
export class LocalStore {
  /** Null until the first page of the first sync has arrived. */
  viewer: Viewer | null = null;
  private clockOffset = 0;

  private constructor(private readonly setting: StoreSetting) {}

  /** Another user's records are dropped; her unsent edits stay for when she signs in again. */
  static async open(setting: StoreSetting) {
    const store = new LocalStore(setting);
    const { db, identity } = setting;
    if ((await readNote(db, 'userId')) !== identity.userId)
      await store.wipe({ keepOutbox: true, nextUserId: identity.userId });
    store.clockOffset = (await readNote<number>(db, 'clockOffset')) ?? 0;
    store.viewer = await loadViewer(db, identity);
    return store;
  }

  get db() {
    return this.setting.db;
  }

  /** The phone's time, corrected by the server's. */
  now() {
    return new Date(this.setting.clock() + this.clockOffset);
  }

  outbox(db = this.db) {
    return readOutbox(db, this.setting.identity.userId);
  }

  /** The items that the server has not accepted, without their payloads. */
  unsent() {
    return this.db
      .selectFrom('outbox')
      .select(['recordId', 'state'])
      .where('userId', '=', this.setting.identity.userId)
      .where('state', '!=', 'accepted')
      .$narrowType<{ state: 'waiting' | 'failed' }>()
      .execute();
  }

  cursor() {
    return readCursor(this.db);
  }

  /** Applies edits and queues them, all or none. Throws the `Refusal` of a rule that says no. */
  save(edits: Edit[]) {
    return this.commit(async (db) => {
      const tables: TableName[] = [];
      for (const edit of edits) {
        const viewer = directoryTables.some((table) => tables.includes(table))
          ? await loadViewer(db, this.setting.identity)
          : this.viewer;
        if (!viewer) throw invalid('Your organisation is still loading. Try again in a moment.');
        tables.push(...(await this.enqueue(db, viewer, edit)));
      }
      return tables;
    });
  }

  takePage(page: SyncPage) {
    return this.commit((db) => takePage(db, this.setting.identity, page));
  }

  /** Small differences are left alone: they are mostly the time that the answer took to arrive. */
  async correctClock(serverTime: string) {
    const offset = Date.parse(serverTime) - this.setting.clock();
    if (Math.abs(offset - this.clockOffset) < 2000) return;
    this.clockOffset = offset;
    await writeNote(this.db, 'clockOffset', offset);
  }

  async countAttempt(items: OutboxItem[]) {
    await this.db
      .updateTable('outbox')
      .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
      .where(
        'id',
        'in',
        items.map(({ id }) => id),
      )
      .execute();
  }

  takeOutcomes(outcomes: Outcome[]) {
    return this.commit(async (db) => {
      await db
        .updateTable('outbox')
        .set({ state: 'accepted' })
        .where(
          'id',
          'in',
          outcomes.filter(({ ok }) => ok).map(({ id }) => id),
        )
        .execute();
      for (const outcome of outcomes) {
        if (outcome.ok || outcome.code === 'blocked') continue;
        await db
          .updateTable('outbox')
          .set({ state: 'failed', reason: outcome.reason })
          .where('id', '=', outcome.id)
          .execute();
      }
      return [];
    });
  }

  retry(itemId: string) {
    return this.rebase((db) => requeue(db, itemId, this.setting.newId()));
  }

  /** Drops a failed item and everything that depends on it, and undoes them on this phone. */
  discard(itemId: string) {
    return this.rebase(async (db) => {
      const outbox = await this.outbox(db);
      if (outbox.find(({ id }) => id === itemId)?.state !== 'failed') return;
      await db
        .deleteFrom('outbox')
        .where('id', 'in', listOf([itemId, ...dependentsOf(outbox, [itemId]).map(({ id }) => id)]))
        .execute();
    });
  }

  wipe({ keepOutbox, nextUserId = null }: { keepOutbox: boolean; nextUserId?: string | null }) {
    return this.commit(async (db) => {
      await dropRecords(db);
      await db.deleteFrom('notes').execute();
      await writeNote(db, 'userId', nextUserId);
      await db.deleteFrom('outbox').where('state', '=', 'accepted').execute();
      if (!keepOutbox) await db.deleteFrom('outbox').where('userId', '=', this.setting.identity.userId).execute();
      return tableNames;
    });
  }

  private async enqueue(db: PhoneDatabase, viewer: Viewer, { table, id: recordId, payload, op }: Edit) {
    const seen = await db.selectFrom(table).select('updatedAt').where('id', '=', recordId).executeTakeFirst();
    // An edit must beat every value that its author had seen, whatever her clock says.
    const updatedAt = new Date(Math.max(this.now().getTime(), seen ? Date.parse(seen.updatedAt) + 1 : 0)).toISOString();
    const stored = JSON.stringify({ ...payload, updatedAt });
    const item: OutboxItem = {
      id: this.setting.newId(),
      table,
      recordId,
      op: op ?? 'upsert',
      payload: JSON.parse(stored) as OutboxItem['payload'],
    };
    if (bytesOf(item) > ITEM_BYTES_LIMIT) throw invalid('This is too large to save. An edit can be at most 1 MB.');
    const change = await applyLocally(db, viewer, item);
    await correctFailed(db, viewer.user.id, item, this.setting.newId);
    const dependsOn = JSON.stringify(await dependenciesOf(db, viewer.user.id, item, change));
    await db
      .insertInto('outbox')
      .values({
        id: item.id,
        userId: viewer.user.id,
        tableName: table,
        recordId,
        op: item.op,
        payload: stored,
        creates: seen ? 0 : 1,
        dependsOn,
        attempts: 0,
        state: 'waiting',
      })
      .execute();
    return tablesWritten(change);
  }

  private rebase(alterOutbox: (db: PhoneDatabase) => Promise<void>) {
    return this.commit(async (db) => {
      await alterOutbox(db);
      return [...(await rewind(db)), ...(await replay(db, this.setting.identity, await this.outbox(db)))];
    });
  }

  private async commit(work: (db: PhoneDatabase) => Promise<TableName[]>) {
    const tables = await this.db.transaction().execute(async (db) => {
      const changed = [...new Set(await work(db))];
      if (changed.some((table) => directoryTables.includes(table)))
        this.viewer = await loadViewer(db, this.setting.identity);
      return changed;
    });
    await this.setting.onChange(tables);
  }
}
