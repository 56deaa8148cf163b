import type { Migrating } from '../ddl';

export const markMergedHistory = (db: Migrating) =>
  db.schema
    .alterTable('fieldChanges')
    .addColumn('fromDuplicate', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
