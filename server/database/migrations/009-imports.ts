import { createTable, type Migrating } from '@sales-crm/core/database/ddl';
import { sql } from 'kysely';

export async function createImports(db: Migrating) {
  await createTable(db, 'imports', {
    columns: {
      id: 'text not null',
      orgId: 'text not null',
      userId: 'text not null',
      kind: 'text not null',
      fileName: 'text not null',
      tag: 'text not null',
      createdAt: 'text not null',
      status: 'text not null',
      head: 'text not null',
      plan: 'text',
      removedUpTo: 'text',
      total: 'integer not null',
      created: 'integer not null',
      updated: 'integer not null',
      skipped: 'integer not null',
      refused: 'integer not null',
      removed: 'integer not null',
      kept: 'integer not null',
    },
    indexes: [['userId', 'createdAt']],
  });
  await createTable(db, 'importChunks', {
    columns: { importId: 'text not null', position: 'integer not null', rows: 'text not null' },
    primaryKey: ['importId', 'position'],
  });
  await createTable(db, 'importRefusals', {
    columns: { importId: 'text not null', row: 'integer not null', reason: 'text not null', cells: 'text not null' },
    primaryKey: ['importId', 'row'],
  });
  // Only imports look records up this way, so phones do without, and a record typed by hand has no entry.
  for (const table of ['leads', 'accounts', 'deals']) {
    await db.schema
      .createIndex(`${table}BySourceId`)
      .on(table)
      .column('sourceId')
      .where(sql.ref('sourceId'), 'is not', null)
      .execute();
  }
}
