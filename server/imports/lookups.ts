import type { Write } from '@sales-crm/core/changes/Change';
import { runPrepared } from '@sales-crm/core/database/prepared';
import { untyped, type RowStore } from '@sales-crm/core/database/rows';
import type { AnyRow, TableName } from '@sales-crm/core/database/tables';
import type { Fields } from './drafts';

/** A way to tell apart the records that share the value of an indexed column, such as one customer's contacts. */
export interface Lookup {
  table: TableName;
  column: string;
  /** The column's index begins with `orgId`. Naming the organisation elsewhere would lead SQLite to a worse index. */
  isIndexedByOrg?: true;
  /** The text columns that `keysOf` reads. */
  reads: string[];
  keysOf(record: Fields): string[];
}

type IdsByKey = Map<string, Set<string>>;
export type Groups = Map<Lookup, Map<unknown, IdsByKey>>;

function file(group: IdsByKey, lookup: Lookup, record: Fields) {
  for (const key of lookup.keysOf(record)) group.set(key, (group.get(key) ?? new Set()).add(record.id as string));
}

/**
 * Reads each group's keys once, so that a customer's thousand contacts are not compared again for each of her rows.
 * It must be told of every write.
 */
export class Lookups {
  constructor(
    readonly store: RowStore,
    private readonly orgId: string,
    readonly groups: Groups = new Map(),
  ) {}

  /** The records, deleted or not and of any organisation, that have `value` in the lookup's column and any of the keys. */
  async find(lookup: Lookup, value: string, keys: string[]) {
    const group = await this.group(lookup, value);
    const found: AnyRow[] = [];
    for (const id of new Set(keys.flatMap((key) => [...(group.get(key) ?? [])]))) {
      const record = (await this.store.get(lookup.table, id)) as AnyRow;
      // A record stays filed under what it held before an update.
      if (record[lookup.column] === value && lookup.keysOf(record).some((key) => keys.includes(key)))
        found.push(record);
    }
    return found;
  }

  learn(writes: Pick<Write, 'table' | 'after'>[]) {
    for (const { table, after } of writes)
      for (const [lookup, groups] of this.groups) {
        const group = lookup.table === table && groups.get(after[lookup.column]);
        if (group) file(group, lookup, after);
      }
  }

  private async group(lookup: Lookup, value: string) {
    const groups = this.groups.get(lookup) ?? new Map<unknown, IdsByKey>();
    this.groups.set(lookup, groups);
    let group = groups.get(value);
    if (group) return group;
    groups.set(value, (group = new Map()));
    const { table, column, reads, isIndexedByOrg = false } = lookup;
    const build = () =>
      untyped(this.store.db)
        .selectFrom<string>(table)
        .select(['id', ...reads])
        .where(column, '=', value)
        .$if(isIndexedByOrg, (query) => query.where('orgId', '=', this.orgId));
    const parameters = isIndexedByOrg ? [value, this.orgId] : [value];
    for (const record of await runPrepared(this.store.db, `look up ${table} ${column}`, build, parameters))
      file(group, lookup, record);
    return group;
  }
}
