import { relatedTables, type RelatedType } from '../activities/schema';
import type { AnyRow, TableName } from '../database/tables';

export interface RecordRef {
  table: TableName;
  id: string;
}

interface Filing {
  /** What users call one of its records. */
  noun: string;
  /** The columns naming the users it belongs to. With none and no parent, the whole organisation reads it. */
  holders?: string[];
  /** The column naming the record it is filed under, and the tables that record may be in. */
  parent?: { column: string; tables: TableName[] | 'any'; tableOf?: (row: AnyRow) => TableName };
}

const under = (table: TableName, column: string) => ({ column, tables: [table] });
const ownedUnderAccount = { holders: ['ownerId'], parent: under('accounts', 'accountId') };

/** Whom each record belongs to and what it is filed under. Visibility, deletion and sync all follow from this. */
export const filing: Record<TableName, Filing> = {
  organisations: { noun: 'organisation' },
  users: { noun: 'user' },
  stages: { noun: 'stage' },
  templates: { noun: 'template' },
  customFields: { noun: 'custom field' },
  products: { noun: 'product' },
  targets: { noun: 'target', holders: ['userId'] },
  leads: { noun: 'lead', holders: ['ownerId'] },
  accounts: { noun: 'customer', holders: ['ownerId'] },
  contacts: { noun: 'contact', parent: under('accounts', 'accountId') },
  deals: { noun: 'deal', ...ownedUnderAccount },
  stageChanges: { noun: 'stage change', parent: under('deals', 'dealId') },
  handovers: { noun: 'handover', holders: ['userId'] },
  quotes: { noun: 'quote', ...ownedUnderAccount },
  quoteEvents: { noun: 'quote event', parent: under('quotes', 'quoteId') },
  logos: { noun: 'logo' },
  cases: { noun: 'case', ...ownedUnderAccount },
  caseComments: { noun: 'comment', parent: under('cases', 'caseId') },
  activities: {
    noun: 'activity',
    holders: ['userId', 'createdBy'],
    parent: {
      column: 'relatedId',
      tables: Object.values(relatedTables),
      tableOf: (row) => relatedTables[row.relatedType as RelatedType],
    },
  },
  fieldChanges: {
    noun: 'history entry',
    parent: { column: 'recordId', tables: 'any', tableOf: (row) => row.tableName as TableName },
  },
};

/** The tables whose owners read the customer, and its contacts, that their record is filed under. */
export const guestTables = ['deals', 'quotes', 'cases'] as const;

export const isOwned = (table: TableName) => filing[table].holders?.[0] === 'ownerId';

export const isReadByEveryone = (table: TableName) => !filing[table].holders && !filing[table].parent;

export const holdersOf = (table: TableName, row: AnyRow) =>
  (filing[table].holders ?? []).map((column) => row[column] as string);

export function parentOf(table: TableName, row: AnyRow): RecordRef | null {
  const { parent } = filing[table];
  const id = parent && (row[parent.column] as string | null);
  return id ? { table: parent.tableOf?.(row) ?? (parent.tables[0] as TableName), id } : null;
}

/** The tables that can be filed under a table, each with the column that points at it. */
export const childLinksOf = (table: TableName) =>
  (Object.entries(filing) as [TableName, Filing][]).flatMap(([child, { parent }]) =>
    parent && child !== table && (parent.tables === 'any' || parent.tables.includes(table))
      ? [{ table: child, column: parent.column }]
      : [],
  );
