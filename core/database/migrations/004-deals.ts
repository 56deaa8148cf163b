import { createSyncedTable, type Migrating } from '../ddl';

const riskColumns = ['stageEnteredAt', 'lastContactAt', 'nextStepAt', 'closeDatePushes'];

export async function createDeals(db: Migrating) {
  await createSyncedTable(
    db,
    'stages',
    {
      name: 'text not null',
      order: 'integer not null',
      probabilityPct: 'integer not null',
      kind: 'text not null',
      idleDays: 'integer',
      replacedById: 'text',
    },
    [['orgId']],
  );
  await createSyncedTable(
    db,
    'deals',
    {
      accountId: 'text not null',
      ownerId: 'text not null',
      contactId: 'text',
      title: 'text not null',
      amount: 'bigint not null',
      stageId: 'text not null',
      expectedClose: 'text not null',
      lostReason: 'text',
      closedAt: 'text',
      tags: 'text not null',
      custom: 'text not null',
      sourceId: 'text',
      stageEnteredAt: 'text not null',
      lastOpenStageId: 'text',
      closeDatePushes: 'integer not null',
      lastContactAt: 'text',
      nextStepAt: 'text',
      search: 'text not null',
    },
    [
      ['accountId'],
      // Holds all that the reports add up, so they never read the deals themselves.
      ['ownerId', 'closedAt', 'stageId', 'deletedAt', 'amount', 'expectedClose', 'lostReason', ...riskColumns],
      // Orders a column of the board, and adds it up without reading the deals themselves.
      ['stageId', 'closedAt', 'expectedClose', 'deletedAt', 'ownerId', 'amount'],
    ],
  );
  await createSyncedTable(
    db,
    'stageChanges',
    {
      dealId: 'text not null',
      fromStageId: 'text',
      toStageId: 'text not null',
      userId: 'text not null',
      at: 'text not null',
      previous: 'text not null',
    },
    [['dealId', 'at']],
  );
}
