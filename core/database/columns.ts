/** How a field is held in SQL. A `map` is a JSON object whose keys merge one by one in sync. */
type ColumnKind = 'plain' | 'bool' | 'json' | 'map' | 'money';

export interface Column<Value = unknown, Stored = unknown> {
  kind: ColumnKind;
  initial: Value;
  /** Worked out from other fields, so it has no history and no edit time of its own. */
  derived?: boolean;
  /** Carries the SQL type for the compiler; never set. */
  stored?: Stored;
}

const plain = <Value>(initial: Value): Column<Value, Value> => ({ kind: 'plain', initial });

export const column = {
  text: (initial = '') => plain(initial),
  optionalText: <Value extends string = string>() => plain<Value | null>(null),
  oneOf: <Value extends string>(initial: Value) => plain<Value>(initial),
  number: (initial = 0) => plain(initial),
  optionalNumber: () => plain<number | null>(null),
  bool: (initial = false): Column<boolean, number> => ({ kind: 'bool', initial }),
  json: <Value>(initial: Value): Column<Value, string> => ({ kind: 'json', initial }),
  map: <Value>(): Column<Record<string, Value>, string> => ({ kind: 'map', initial: {} }),
  /** A decimal string in code and on the wire, integer minor units in SQL. */
  money: (): Column<string, number> => ({ kind: 'money', initial: '0' }),
};

export const derived = <Value, Stored>(of: Column<Value, Stored>): Column<Value, Stored> => ({ ...of, derived: true });

const syncedColumns = {
  id: derived(column.text()),
  orgId: derived(column.text()),
  createdAt: derived(column.text()),
  updatedAt: derived(column.text()),
  deletedAt: column.optionalText(),
  /** The parent whose deletion hid this row; restoring that parent brings it back. */
  deletedWith: derived(column.optionalText()),
  /** When each field was last edited. A field not listed dates from `createdAt`. */
  fieldTimes: derived(column.json<Record<string, string>>({})),
};

export type Columns = Record<string, Column>;
export type ValuesOf<C extends Columns> = { [K in keyof C]: C[K]['initial'] };
export type StoredOf<C extends Columns> = { [K in keyof C]: Exclude<C[K]['stored'], undefined> };
export type SyncedFields = ValuesOf<typeof syncedColumns>;

/** Declares a synced table. `derive` fills its derived columns on every write. */
export function defineTable<Own extends Columns>(own: Own, derive?: (row: ValuesOf<Own>) => Partial<ValuesOf<Own>>) {
  return { columns: { ...syncedColumns, ...own }, derive };
}
