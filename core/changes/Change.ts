import { columnsOf } from '../database/codec';
import { RowStore } from '../database/rows';
import { definitionOf, type AnyRow, type Database, type Fields, type Row, type TableName } from '../database/tables';
import { roundMoney } from '../money/amounts';
import type { Viewer } from '../team/directory';
import { editTimeOf, mergeFields, splitByKey, type FieldEdit } from './fieldMerge';
import { Refusal } from './refusal';

export interface PushMessage {
  title: string;
  body: string;
  /** The record that a tap opens, where there is one. */
  data: { table?: TableName; id?: string };
  /** Messages of one series and sender that a user has not yet received become one, worded by `summary`. */
  series?: { key: string; senderId: string; summary(count: number): Omit<PushMessage, 'series'> };
}

/** What only the server may do. Its effects commit or roll back with the change. */
export interface Authority {
  notify(userIds: readonly string[], message: PushMessage): Promise<void>;
  /** The next value, from 1, of one of the organisation's gapless counters. */
  nextNumber(counter: string): Promise<number>;
}

/** One row that a change wrote. `before` is the row as the change found it, or null if it made it. */
export interface Write {
  table: TableName;
  before: AnyRow | null;
  after: AnyRow;
}

const blankRows: Partial<Record<TableName, AnyRow>> = {};

/** Copied whole, since an object that is given this many fields one by one becomes a slow hash table. */
const blankRow = (table: TableName) => ({
  ...(blankRows[table] ??= Object.fromEntries(columnsOf[table].map(({ name, initial }) => [name, initial])) as AnyRow),
});

interface ChangeSetting {
  db: Database;
  viewer: Viewer;
  itemId: string;
  at: string;
  now: string;
  authority: Authority | null;
}

/** One outbox item being applied, inside a transaction. Rules read and write records only through it. */
export class Change {
  readonly db: Database;
  readonly viewer: Viewer;
  readonly itemId: string;
  /** When the user made the edit. */
  readonly at: string;
  /** When it is being applied. */
  readonly now: string;
  /** Null on the phone. */
  readonly authority: Authority | null;

  readonly writes = new Map<string, Write>();
  readonly edits: FieldEdit[] = [];
  /** The ids of the rows it looked at, from which the phone learns what an item depends on. */
  readonly reads = new Set<string>();
  readonly store: RowStore;
  private readonly fetched = new Map<string, AnyRow | undefined>();

  constructor({ db, viewer, itemId, at, now, authority }: ChangeSetting) {
    this.db = db;
    this.viewer = viewer;
    this.itemId = itemId;
    this.at = at;
    this.now = now;
    this.authority = authority;
    this.store = new RowStore(db, viewer.org.currency);
  }

  /** A record of this organisation, deleted or not. Says nothing of who may see it. */
  async get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    const row = await this.find(table, id);
    if (row?.orgId !== this.viewer.org.id) return undefined;
    this.reads.add(id);
    return row as Row<T>;
  }

  /** This organisation's records with a value in an indexed column, deleted or not. */
  async where<T extends TableName>(table: T, field: keyof Row<T> & string, value: string): Promise<Row<T>[]> {
    const rows = await this.store.where(table, field, value);
    return rows.filter((row) => (row as AnyRow).orgId === this.viewer.org.id);
  }

  async insert<T extends TableName>(table: T, id: string, fields: Fields<T>): Promise<Row<T>> {
    if (await this.find(table, id)) throw new Refusal('not_found', 'This record is not available to you.');
    const row = blankRow(table);
    row.createdAt = this.at;
    const { columns, derive } = definitionOf(table);
    for (const name in fields) if (name in columns) row[name as string] = fields[name] ?? row[name];
    for (const { name, kind } of columnsOf[table])
      if (kind === 'money') row[name] = roundMoney(row[name] as string, this.store.currency);
    row.id = id;
    row.orgId = this.viewer.org.id;
    row.updatedAt = this.at;
    Object.assign(row, derive?.(row));
    await this.store.insert(table, row);
    this.writes.set(`${table}/${id}`, { table, before: null, after: row });
    return row as Row<T>;
  }

  /** Sets fields whatever their edit times. For what a user typed, call `edit`. */
  async update<T extends TableName>(table: T, record: Row<T>, fields: Fields<T>): Promise<Row<T>> {
    const { id } = record as AnyRow;
    const current = this.written(table, id) ?? (record as AnyRow);
    const { changed, edits } = mergeFields(table, current, fields, this.at, this.store.currency);
    if (Object.keys(changed).length === 0) return current as Row<T>;
    await this.store.update(table, id, changed);
    const after = { ...current, ...changed };
    const earlier = this.writes.get(`${table}/${id}`);
    this.writes.set(`${table}/${id}`, { table, before: earlier ? earlier.before : current, after });
    this.edits.push(...edits);
    return after as Row<T>;
  }

  /** Sets each field unless someone edited it later. */
  edit<T extends TableName>(table: T, record: Row<T>, fields: Fields<T>): Promise<Row<T>> {
    return this.update(table, record, this.winners(table, record, fields));
  }

  /** The fields that nobody edited later than this change. The others go to history as having lost. */
  winners<T extends TableName>(table: T, record: Row<T>, fields: Fields<T>): Fields<T> {
    const row = record as AnyRow;
    const kept: Record<string, unknown> = {};
    for (const { name, key, field, current, value } of splitByKey(table, row, fields)) {
      if (!this.wins(table, row, field, current, value)) continue;
      kept[name] = key === undefined ? value : { ...(kept[name] as object), [key]: value };
    }
    return kept as Fields<T>;
  }

  /** Last write wins for one field, or a part of one. A tie goes to the later arrival. */
  wins(table: TableName, row: AnyRow, field: string, current: unknown, value: unknown) {
    if (this.at >= editTimeOf(row, field)) return true;
    if (JSON.stringify(current) !== JSON.stringify(value)) {
      this.edits.push({ table, recordId: row.id, field, from: current, to: value, lost: true });
    }
    return false;
  }

  /** A row of any organisation, read at most once. */
  private async find(table: TableName, id: string) {
    const key = `${table}/${id}`;
    if (!this.writes.has(key) && !this.fetched.has(key)) this.fetched.set(key, await this.store.get(table, id));
    return this.written(table, id) ?? this.fetched.get(key);
  }

  private written(table: TableName, id: string) {
    return this.writes.get(`${table}/${id}`)?.after;
  }
}
