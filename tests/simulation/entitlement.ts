import { tableNames } from '@sales-crm/core/database/tables';

/**
 * Who sees what, stated afresh from the manual over plain rows. It shares no code with the product's access rules,
 * so the two can only agree by both being right.
 */

/** Every synced table's stored rows, as `{table: Map(id → row)}`. A user's last sync time travels outside sync. */
export async function readTables(db, orgId) {
  const tables = {};
  for (const table of tableNames) {
    const rows = await db.selectFrom(table).selectAll().where('orgId', '=', orgId).execute();
    tables[table] = new Map(rows.map((row) => [row.id, { ...row, lastSyncAt: undefined }]));
  }
  return tables;
}

const LINKED = { lead: 'leads', account: 'accounts', deal: 'deals', case: 'cases' };

/** The rows of `tables` that a user may see. */
export function entitlementOf(tables, userId) {
  const { role } = tables.users.get(userId);
  const isBelowHer = (id) => id !== null && (id === userId || isBelowHer(tables.users.get(id).managerId));
  const answersFor = (id) => role === 'admin' || id === userId || (role === 'manager' && isBelowHer(id));

  const holds = (table, id) => rules[table](tables[table].get(id));
  const everyone = () => true;
  const ownedOrOnHerCustomer = (row) => answersFor(row.ownerId) || holds('accounts', row.accountId);
  const rules = {
    organisations: everyone,
    users: everyone,
    stages: everyone,
    templates: everyone,
    customFields: everyone,
    products: everyone,
    logos: everyone,
    targets: (row) => answersFor(row.userId),
    handovers: (row) => answersFor(row.userId),
    leads: (row) => answersFor(row.ownerId),
    accounts: (row) => answersFor(row.ownerId),
    contacts: (row) => holds('accounts', row.accountId),
    deals: ownedOrOnHerCustomer,
    quotes: ownedOrOnHerCustomer,
    cases: ownedOrOnHerCustomer,
    stageChanges: (row) => holds('deals', row.dealId),
    quoteEvents: (row) => holds('quotes', row.quoteId),
    caseComments: (row) => holds('cases', row.caseId),
    activities: (row) =>
      answersFor(row.userId) ||
      answersFor(row.createdBy) ||
      (row.relatedId !== null && holds(LINKED[row.relatedType], row.relatedId)),
    fieldChanges: (row) => holds(row.tableName, row.recordId),
  };

  // Work on a colleague's customer opens that customer and its contacts, and nothing else under it.
  const visited = new Set(
    [...tables.deals.values(), ...tables.quotes.values(), ...tables.cases.values()]
      .filter((row) => answersFor(row.ownerId) && (row.deletedAt === null || row.deletedWith !== null))
      .map((row) => row.accountId),
  );
  const visits = (table, row) =>
    (table === 'accounts' && visited.has(row.id)) || (table === 'contacts' && visited.has(row.accountId));

  return Object.fromEntries(
    tableNames.map((table) => [
      table,
      new Map([...tables[table]].filter(([, row]) => rules[table](row) || visits(table, row))),
    ]),
  );
}
