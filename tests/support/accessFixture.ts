import { randomUUID } from 'node:crypto';
import { targetId } from '@sales-crm/core/targets/schema';
import { Client } from '../../demo/client';

/** The columns of the access tables, in order. */
export const CALLERS = ['rep', 'colleague', 'manager', 'otherManager', 'admin', 'foreigner', 'inactive', 'nobody'];

/** Those who must learn nothing of the rep's records, all of which hold this word. */
export const STRANGERS = ['colleague', 'otherManager', 'foreigner', 'inactive', 'nobody'];
export const SECRET = 'Confidential';

/** A firm in which one rep has a record in every table, and everyone who might come asking for them. */
export async function accessFixture(server) {
  const firm = await server.firm();
  const { admin, manager, rep } = firm;
  const inactive = await admin.invite('admin', 'Former Admin');
  await admin.save('users', { active: false }, inactive.id);
  const nobody = new Client(server.address, { ...rep.session, accessToken: '' });
  const callers = { ...firm, inactive, nobody, foreigner: await Client.register(server.address) };

  const ids = { organisations: admin.orgId, users: rep.id };
  /** What each record was made from, which is also a valid new record for anyone who may use its parents. */
  const payloads = {};
  async function add(user, table, payload, id = undefined) {
    payloads[table] = payload;
    ids[table] = (await user.save(table, payload, id)).id;
  }
  await admin.save('organisations', { logo: 'data:image/png;base64,AAAA', trackingEnabled: true }, admin.orgId);
  await rep.save('users', { locationConsent: true }, rep.id);
  await add(admin, 'stages', { name: 'Trial', probabilityPct: 50 });
  await add(admin, 'templates', { channel: 'text', name: 'Hello', body: 'Hello' });
  await add(admin, 'customFields', { tableName: 'leads', label: 'Region', type: 'text' });
  await add(admin, 'products', { name: 'Drill', sku: 'TD-40', unitPrice: '100' });
  await add(manager, 'targets', { userId: rep.id, month: '2030-01', amount: '500' }, targetId(rep.id, '2030-01'));
  await add(rep, 'leads', { company: SECRET, email: 'buyer@customer.example' });
  await add(rep, 'accounts', { name: SECRET });
  const accountId = ids.accounts;
  await add(rep, 'contacts', { accountId, name: SECRET });
  await add(rep, 'deals', { accountId, title: SECRET, amount: '987654' });
  const lines = [{ id: randomUUID(), productId: ids.products, qty: '1' }];
  await add(rep, 'quotes', { accountId, notes: SECRET, lines });
  await rep.save('quotes', { accountId, lines, status: 'sent' });
  await add(rep, 'cases', { accountId, subject: SECRET, priority: 'urgent' });
  await add(rep, 'caseComments', { caseId: ids.cases, body: SECRET });
  await add(rep, 'activities', { type: 'call', title: SECRET, relatedType: 'account', relatedId: accountId });
  await rep.save('accounts', { address: SECRET }, accountId);
  await manager.save('deals', { ownerId: manager.id }, (await rep.save('deals', payloads.deals)).id);
  const { rows } = await rep.sync();
  for (const table of ['stageChanges', 'handovers', 'quoteEvents', 'logos']) ids[table] = rows[table][0].id;
  ids.fieldChanges = rows.fieldChanges.find(({ recordId }) => recordId === accountId).id;
  return { callers, ids, payloads };
}
