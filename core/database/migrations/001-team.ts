import { createSyncedTable, type Migrating } from '../ddl';

export async function createTeam(db: Migrating) {
  await createSyncedTable(
    db,
    'organisations',
    {
      name: 'text not null',
      currency: 'text not null',
      timeZone: 'text not null',
      taxRatePct: 'text not null',
      discountApprovalPct: 'text not null',
      trackingEnabled: 'integer not null',
      caseCategories: 'text not null',
      lostReasons: 'text not null',
      address: 'text',
      phone: 'text',
      email: 'text',
      taxNumber: 'text',
      logo: 'text',
      quoteTerms: 'text',
      paperSize: 'text not null',
    },
    [],
  );
  await createSyncedTable(
    db,
    'users',
    {
      name: 'text not null',
      email: 'text not null',
      phone: 'text',
      role: 'text not null',
      managerId: 'text',
      active: 'integer not null',
      locationConsent: 'integer not null',
      accessGeneration: 'integer not null',
      passwordGeneration: 'integer not null',
      lastLat: 'double precision',
      lastLng: 'double precision',
      lastLocationAt: 'text',
      lastSyncAt: 'text',
    },
    [['orgId']],
  );
  await createSyncedTable(
    db,
    'fieldChanges',
    {
      tableName: 'text not null',
      recordId: 'text not null',
      field: 'text not null',
      fromValue: 'text',
      toValue: 'text',
      userId: 'text not null',
      at: 'text not null',
      lost: 'integer not null',
    },
    [['recordId', 'at']],
  );
}
