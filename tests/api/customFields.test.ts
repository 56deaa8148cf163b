import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { daysAgo } from '../../demo/firm';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const define = async (admin, tableName, label, type, choices = undefined) =>
  (await admin.save('customFields', { tableName, label, type, choices })).id;

test('only an admin defines fields, each with its own label and a fixed type', async () => {
  const { admin, manager } = await server.firm();
  await expect(define(manager, 'leads', 'Tier', 'text')).rejects.toThrow('Only an admin');
  await expect(define(admin, 'leads', 'Tier', 'choice')).rejects.toThrow('at least one choice');
  const id = await define(admin, 'leads', 'Tier', 'text');
  await expect(define(admin, 'leads', ' TIER ', 'number')).rejects.toThrow('has this label');
  await expect(admin.save('customFields', { type: 'number' }, id)).rejects.toThrow('keeps its type');
  await admin.remove('customFields', id);
  await define(admin, 'leads', 'Tier', 'number');
  await expect(admin.save('customFields', { deletedAt: null }, id)).rejects.toThrow('has this label');
});

test.each([
  ['text', '<b>', true, 'cannot be yes or no'],
  ['number', '-12.5', '12 kg', 'must be a number'],
  ['date', '2028-02-29', '2027-02-29', 'must be a date'],
  ['choice', 'Gold', 'gold', 'must be one of: Gold'],
  ['yesNo', false, 'no', 'must be yes or no'],
])('a %s field takes only its own kind of value, on each table', async (type, good, bad, reason) => {
  const { admin, rep } = await server.firm();
  const account = await rep.save('accounts', { name: 'Acme' });
  const required = { leads: { company: 'A' }, accounts: { name: 'A' }, deals: { accountId: account.id, title: 'A' } };
  for (const [table, fields] of Object.entries(required)) {
    const id = await define(admin, table, 'Field', type, ['Gold']);
    await expect(rep.save(table, { ...fields, custom: { [id]: bad } }), table).rejects.toThrow(`Field ${reason}`);
    const row = await rep.save(table, { ...fields, custom: { [id]: good } });
    expect(row.custom).toEqual({ [id]: good });
    await expect(rep.save(table, { custom: { [id]: bad } }, row.id), table).rejects.toThrow(`Field ${reason}`);
    await expect(rep.save(table, { custom: { [randomUUID()]: good } }, row.id)).rejects.toThrow('no such custom field');
    expect((await rep.save(table, { custom: { [id]: '' } }, row.id)).custom).toEqual({ [id]: null });
  }
});

test('values merge field by field, and one typed before its field was removed is kept', async () => {
  const { admin, manager, rep } = await server.firm();
  const [a, b] = [await define(admin, 'accounts', 'A', 'text'), await define(admin, 'accounts', 'B', 'text')];
  const { id } = await rep.save('accounts', { name: 'Acme', updatedAt: daysAgo(9) });
  await manager.save('accounts', { custom: { [a]: 'newer' }, updatedAt: daysAgo(1) }, id);
  await admin.remove('customFields', b);
  const merged = await rep.save('accounts', { custom: { [a]: 'older', [b]: 'only' }, updatedAt: daysAgo(2) }, id);
  expect(merged.custom).toEqual({ [a]: 'newer', [b]: 'only' });
});

test('conversion carries a value to the fields with the same label and type', async () => {
  const { admin, rep } = await server.firm();
  const tier = await define(admin, 'leads', 'Tier', 'choice', ['Gold']);
  const size = await define(admin, 'leads', 'Fleet size', 'number');
  const customerTier = await define(admin, 'accounts', 'tier', 'choice', ['Gold']);
  await define(admin, 'accounts', 'Fleet size', 'date');
  await define(admin, 'deals', 'Tier', 'choice', ['Silver']);
  const dealSize = await define(admin, 'deals', 'Fleet size', 'number');
  const lead = await rep.save('leads', { company: 'Acme', custom: { [tier]: 'Gold', [size]: '12' } });
  const conversion = { accountId: randomUUID(), contactId: randomUUID(), dealId: randomUUID() };
  await rep.save('leads', { status: 'converted', conversion }, lead.id);
  expect((await rep.all('accounts'))[0].custom).toEqual({ [customerTier]: 'Gold' });
  expect((await rep.all('deals'))[0].custom).toEqual({ [dealSize]: '12' });
});
