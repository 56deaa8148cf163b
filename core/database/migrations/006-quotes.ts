import { createSyncedTable, type Migrating } from '../ddl';

export async function createQuotes(db: Migrating) {
  await createSyncedTable(
    db,
    'products',
    {
      name: 'text not null',
      sku: 'text not null',
      unitPrice: 'text not null',
      active: 'integer not null',
      skuKey: 'text not null',
      search: 'text not null',
    },
    [
      ['orgId', 'skuKey'],
      // Holds all that a search tests, so that only the rows it finds are read.
      ['orgId', 'search', 'active', 'deletedAt'],
    ],
  );
  await createSyncedTable(
    db,
    'quotes',
    {
      ownerId: 'text not null',
      createdBy: 'text not null',
      accountId: 'text not null',
      dealId: 'text',
      contactId: 'text',
      number: 'text',
      kind: 'text not null',
      status: 'text not null',
      statusReason: 'text',
      statusAt: 'text not null',
      validUntil: 'text',
      statusChecked: 'integer not null',
      cleared: 'integer not null',
      ending: 'text',
      requesterId: 'text',
      sourceQuoteId: 'text',
      successorId: 'text',
      customerReference: 'text',
      notes: 'text',
      terms: 'text',
      parties: 'text not null',
      lines: 'text not null',
      taxRatePct: 'text not null',
      subtotal: 'bigint not null',
      discountTotal: 'bigint not null',
      tax: 'bigint not null',
      total: 'bigint not null',
      search: 'text not null',
    },
    [
      ['accountId'],
      ['dealId'],
      ['ownerId', 'status'],
      ['orgId', 'createdAt', 'number', 'deletedAt', 'ownerId', 'accountId', 'kind', 'search'],
      ['orgId', 'status', 'createdAt'],
    ],
  );
  await createSyncedTable(
    db,
    'quoteEvents',
    { quoteId: 'text not null', event: 'text not null', reason: 'text', userId: 'text not null', at: 'text not null' },
    [['quoteId', 'at']],
  );
  await createSyncedTable(db, 'logos', { picture: 'text not null' }, []);
}
