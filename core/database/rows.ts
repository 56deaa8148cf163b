import type { Kysely } from 'kysely';
import { columnsOf, decodeRow, encodeRow, encodeValue } from './codec';
import { runPrepared } from './prepared';
import type { AnyRow, Database, Row, TableName } from './tables';

/** For SQL whose table and columns are known only at run time. */
export const untyped = (db: Database) => db as unknown as Kysely<Record<string, Record<string, unknown>>>;

/** Reads and writes whole records by id. Only the write path and sync may write. */
export class RowStore {
  constructor(
    readonly db: Database,
    readonly currency: string,
  ) {}

  async get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    return (await this.where(table, 'id', id))[0];
  }

  async where<T extends TableName>(table: T, field: string, value: string): Promise<Row<T>[]> {
    const build = () => untyped(this.db).selectFrom<string>(table).selectAll().where(field, '=', value);
    return this.decode(table, await runPrepared(this.db, `select ${table} ${field}`, build, [value]));
  }

  async getMany<T extends TableName>(table: T, ids: readonly string[]): Promise<Row<T>[]> {
    if (ids.length === 0) return [];
    return this.decode(
      table,
      await untyped(this.db).selectFrom<string>(table).selectAll().where('id', 'in', ids).execute(),
    );
  }

  async insert(table: TableName, row: AnyRow) {
    const columns = columnsOf[table];
    const build = () =>
      untyped(this.db)
        .insertInto(table)
        .values(Object.fromEntries(columns.map(({ name }) => [name, null])));
    const values = columns.map(({ name, kind }) => encodeValue(kind, row[name], this.currency));
    await runPrepared(this.db, `insert ${table}`, build, values);
  }

  async update(table: TableName, id: string, fields: Record<string, unknown>) {
    const stored = encodeRow(table, fields, this.currency);
    const build = () => untyped(this.db).updateTable<string>(table).set(stored).where('id', '=', id);
    await runPrepared(this.db, `update ${table} ${Object.keys(stored).join()}`, build, [...Object.values(stored), id]);
  }

  private decode<T extends TableName>(table: T, stored: object[]) {
    return stored.map((row) => decodeRow(table, row, this.currency) as unknown as Row<T>);
  }
}
