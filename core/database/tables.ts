import type { Kysely } from 'kysely';
import { accounts, contacts } from '../accounts/schema';
import { activities } from '../activities/schema';
import { caseComments, cases } from '../cases/schema';
import { templates } from '../contact/schema';
import { customFields } from '../customFields/schema';
import { deals, handovers, stageChanges, stages } from '../deals/schema';
import { fieldChanges } from '../history/schema';
import { leads } from '../leads/schema';
import { products } from '../products/schema';
import { logos, quoteEvents, quotes } from '../quotes/schema';
import { targets } from '../targets/schema';
import { organisations, users } from '../team/schema';
import type { Columns, StoredOf, SyncedFields, ValuesOf } from './columns';

/** Every table that both the server and the phone hold. */
const tables = {
  organisations,
  users,
  stages,
  templates,
  customFields,
  products,
  targets,
  leads,
  accounts,
  contacts,
  deals,
  stageChanges,
  handovers,
  quotes,
  quoteEvents,
  logos,
  cases,
  caseComments,
  activities,
  fieldChanges,
};

export type TableName = keyof typeof tables;
export const tableNames = Object.keys(tables) as TableName[];

/** A record as rules, screens and the wire see it. */
export type Row<T extends TableName> = ValuesOf<(typeof tables)[T]['columns']>;
/** Some of a record's fields. An undefined field is left alone. */
export type Fields<T extends TableName> = Partial<Row<T>>;
/** A record of a table that is known only at run time. */
export type AnyRow = SyncedFields & Record<string, unknown>;

/** The tables as SQL sees them. */
export type Tables = { [T in TableName]: StoredOf<(typeof tables)[T]['columns']> };
export type Database = Kysely<Tables>;

/** Narrows a side's own database to the tables that both sides hold. */
export const sharedTables = <Own extends Tables>(db: Kysely<Own>) => db as unknown as Database;

interface TableDefinition {
  columns: Columns;
  derive?: (row: AnyRow) => Record<string, unknown>;
}

export const definitionOf = (table: TableName) => tables[table] as unknown as TableDefinition;
