import type { AnyRow } from './tables';

/** The column by which users know each kind of record. */
export const nameColumns = {
  leads: 'company',
  accounts: 'name',
  contacts: 'name',
  deals: 'title',
  quotes: 'number',
  cases: 'subject',
  activities: 'title',
} as const;

export type NamedTable = keyof typeof nameColumns;

/** Empty for a quote that has no number yet. */
export const recordName = (table: NamedTable, row: AnyRow) => (row[nameColumns[table]] as string | null) ?? '';
