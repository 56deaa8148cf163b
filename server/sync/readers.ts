import { childrenOf, guestsOf, hostAccountOf, inheritedReaders } from '@sales-crm/core/changes/access';
import type { Change, Write } from '@sales-crm/core/changes/Change';
import { filing, guestTables, holdersOf, parentOf } from '@sales-crm/core/changes/filing';
import { notFound } from '@sales-crm/core/changes/refusal';
import { runPrepared } from '@sales-crm/core/database/prepared';
import type { AnyRow, TableName } from '@sales-crm/core/database/tables';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';

interface Entry {
  table: TableName;
  row: AnyRow;
}

/** A row that a change wrote, with those who read it directly. */
export interface Published extends Entry {
  readers: string[];
}

const keyOf = ({ table, row }: Entry) => `${table}/${row.id}`;

const placeOf = (table: TableName, row: AnyRow) => [...holdersOf(table, row), parentOf(table, row)?.id].join();

const hasMoved = ({ table, before, after }: Write) =>
  before !== null && placeOf(table, before) !== placeOf(table, after);

/** The customers whose guests this write may have changed. */
async function revisitedAccounts(change: Change, write: Write) {
  const { table, before, after } = write;
  if (!(guestTables as readonly TableName[]).includes(table)) return [];
  if (before && !hasMoved(write) && before.deletedAt === after.deletedAt) return [];
  const accounts: AnyRow[] = [];
  for (const version of before ? [before, after] : [after]) {
    const account = await change.get('accounts', version.accountId as string);
    if (account && account.ownerId !== version.ownerId) accounts.push(account);
  }
  return accounts;
}

/** The rows whose readers must be worked out again. */
async function findUnsettled(change: Change) {
  const unsettled = new Map<string, Entry>();
  const addTree = async (entry: Entry) => {
    if (unsettled.has(keyOf(entry))) return;
    unsettled.set(keyOf(entry), entry);
    if (entry.table === 'fieldChanges') return;
    for (const child of await childrenOf(change, entry.table, entry.row.id)) await addTree(child);
  };
  const writes = [...change.writes.values()];
  for (const write of writes.filter(hasMoved)) await addTree({ table: write.table, row: write.after });
  for (const write of writes) {
    for (const row of await revisitedAccounts(change, write)) {
      if (unsettled.has(`accounts/${row.id}`)) continue;
      unsettled.set(`accounts/${row.id}`, { table: 'accounts', row });
      for (const contact of await change.where('contacts', 'accountId', row.id))
        unsettled.set(`contacts/${contact.id}`, { table: 'contacts', row: contact });
    }
  }
  return unsettled;
}

/** The `readers` table, as one change sees it. */
class ReaderLedger {
  private readonly guests = new Map<string, string[]>();

  constructor(
    private readonly db: ServerDatabase,
    private readonly change: Change,
    private readonly nextStamp: () => number,
  ) {}

  async readersOf({ table, row }: Entry) {
    const host = hostAccountOf(table, row);
    if (host && !this.guests.has(host)) this.guests.set(host, await guestsOf(this.change, host));
    return [...new Set([...(await inheritedReaders(this.change, table, row)), ...(this.guests.get(host ?? '') ?? [])])];
  }

  /** Activities and history name their record by id, so a lead with a customer's id would stand in for that customer. */
  async requireFreeId({ table, row }: Entry) {
    if (!filing[table].holders) return;
    const build = () => this.db.selectFrom('readers').select('stamp').where('recordId', '=', row.id);
    if ((await runPrepared(this.db, 'id in use', build, [row.id])).length > 0) throw notFound('record');
  }

  async add({ table, row }: Entry, readers: string[], stamp = this.nextStamp()) {
    for (const userId of readers) {
      const values = { recordId: row.id, tableName: table, userId, orgId: row.orgId, stamp };
      const build = () =>
        this.db
          .insertInto('readers')
          .values({ ...values, current: sql.lit(1) })
          .onConflict((conflict) =>
            conflict
              .columns(['recordId', 'tableName', 'userId'])
              .doUpdateSet({ stamp: sql.ref('excluded.stamp'), current: sql.lit(1) }),
          );
      await runPrepared(this.db, 'add reader', build, Object.values(values));
    }
    return readers;
  }

  /** Restamps the present readers' entries, leaving them current or marking them former. */
  async restamp({ table, row }: Entry, current: 0 | 1, stamp = this.nextStamp()) {
    const build = () =>
      this.db
        .updateTable('readers')
        .set({ stamp, current })
        .where('recordId', '=', row.id)
        .where('tableName', '=', table)
        .where('current', '=', sql.lit(1))
        .returning('userId');
    return (await runPrepared(this.db, 'restamp readers', build, [stamp, current, row.id, table])).map(
      ({ userId }) => userId,
    );
  }

  async replace(entry: Entry) {
    const stamp = this.nextStamp();
    await this.restamp(entry, 0, stamp);
    return this.add(entry, await this.readersOf(entry), stamp);
  }
}

/**
 * Stamps every row that a change wrote or whose readers it altered, so that pulls find it. No two records
 * share a stamp, which lets a cursor be a single number.
 */
export async function stampReaders(db: ServerDatabase, change: Change, nextStamp: () => number) {
  const ledger = new ReaderLedger(db, change, nextStamp);
  const unsettled = await findUnsettled(change);
  const published: Published[] = [];
  for (const [key, { table, before, after: row }] of change.writes) {
    const entry = { table, row };
    if (!before) await ledger.requireFreeId(entry);
    const isUnsettled = unsettled.delete(key);
    const readers = !before
      ? await ledger.add(entry, await ledger.readersOf(entry))
      : isUnsettled
        ? await ledger.replace(entry)
        : await ledger.restamp(entry, 1);
    published.push({ table, row, readers });
  }
  for (const entry of unsettled.values()) await ledger.replace(entry);
  return published;
}
