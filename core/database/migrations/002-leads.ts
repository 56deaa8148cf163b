import { createSyncedTable, type Migrating } from '../ddl';

export async function createLeads(db: Migrating) {
  await createSyncedTable(
    db,
    'leads',
    {
      ownerId: 'text not null',
      company: 'text not null',
      contactName: 'text not null',
      jobTitle: 'text',
      phone: 'text',
      email: 'text',
      source: 'text not null',
      status: 'text not null',
      disqualifiedReason: 'text',
      notes: 'text',
      tags: 'text not null',
      custom: 'text not null',
      doNotContact: 'integer not null',
      convertedAccountId: 'text',
      mergedIntoId: 'text',
      sourceId: 'text',
      lastContactAt: 'text',
      nextStepAt: 'text',
      nameKey: 'text not null',
      emailKey: 'text',
      phoneKey: 'text',
      search: 'text not null',
    },
    [
      ['ownerId', 'createdAt'],
      ['orgId', 'createdAt'],
      ['orgId', 'nameKey'],
      ['emailKey'],
      ['phoneKey'],
      ['convertedAccountId'],
    ],
  );
  await createSyncedTable(
    db,
    'templates',
    { channel: 'text not null', name: 'text not null', subject: 'text', body: 'text not null' },
    [['orgId']],
  );
}
