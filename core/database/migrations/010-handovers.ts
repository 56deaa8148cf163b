import { createSyncedTable, type Migrating } from '../ddl';

export const createHandovers = (db: Migrating) =>
  createSyncedTable(
    db,
    'handovers',
    {
      dealId: 'text not null',
      userId: 'text not null',
      amount: 'bigint not null',
      madeAt: 'text',
      weekOpening: 'text',
      monthOpening: 'text',
      quarterOpening: 'text',
    },
    [['userId', 'createdAt']],
  );
