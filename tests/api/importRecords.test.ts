import { setTimeout as pause } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { Client } from '../../demo/client';
import { download, finish, importFile, uploadFile } from '../../demo/importing';
import { buildApp } from '../../server/app';
import { createServices } from '../../server/services';
import { OrgTransaction } from '../../server/sync/OrgTransaction';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();

const live = async (user, table) => (await user.all(table)).filter(({ deletedAt }) => !deletedAt);
const manyLeads = (count) => ['Company', ...Array.from({ length: count }, (_, n) => `Firm ${n}`)].join('\n');

test('a rep imports to herself, tagged; products are the admin’s; an import is its user’s alone', async () => {
  const { rep, colleague, manager } = await server.firm();
  const { id, tag } = await importFile(rep, 'leads', 'Company,Owner,Tags\nAcme,Rep South,"a, b"');
  expect(await rep.all('leads')).toMatchObject([{ company: 'Acme', ownerId: rep.id, tags: ['a', 'b', tag] }]);
  expect(await colleague.all('leads')).toEqual([]);
  await expect(uploadFile(manager, 'products', 'SKU,Name,Price\n1,A,2')).rejects.toThrow('Only an admin');
  for (const step of ['preview', 'start', 'continue', 'remove'])
    expect((await colleague.request('POST', `/imports/${id}/${step}`, {})).status, step).toBe(404);
  for (const path of ['', '/refused'])
    expect((await colleague.request('GET', `/imports/${id}${path}`)).status).toBe(404);
  expect(await colleague.call('GET', '/imports')).toEqual({ imports: [] });
});

test('a manager maps unknown owners and statuses, within her own team', async () => {
  const { manager, rep, colleague, outsider } = await server.firm();
  const file = 'Company,Owner,Status,Source\nA,Rep North,Simmering,Billboard\nB,Rep Export,new,web';
  const { id } = await uploadFile(manager, 'leads', file);
  const { questions } = await manager.call('POST', `/imports/${id}/preview`, {});
  expect(questions.map(({ key, answer }) => [key, answer])).toEqual([
    ['source:billboard', 'other'],
    ['status:simmering', null],
    ['owner:rep export', null],
  ]);
  const choose = (owner) => ({ answers: { 'status:simmering': 'qualified', 'owner:*': owner } });
  await expect(importFile(manager, 'leads', file, choose(outsider.id))).rejects.toThrow('Say what "Rep Export" means');
  await importFile(manager, 'leads', file, choose(colleague.id));
  expect(await manager.all('leads')).toMatchObject([
    { ownerId: rep.id, status: 'qualified', source: 'other' },
    { ownerId: colleague.id, status: 'new', source: 'web' },
  ]);
});

test('duplicates are skipped or updated; empty cells change nothing; a colleague’s record is left alone', async () => {
  const { rep, colleague } = await server.firm();
  await rep.save('leads', { company: 'Müller GmbH', contactName: 'Ann', phone: '1', jobTitle: 'Buyer' });
  await colleague.save('leads', { company: 'Quay', phone: '1' });
  const file = 'Company,Contact,Phone,Job title\nMULLER GMBH,ann,2,\nMüller GmbH,Bob,3,\nQuay,,2,';
  expect(await importFile(rep, 'leads', file)).toMatchObject({ created: 2, skipped: 1 });
  expect(await importFile(rep, 'leads', file, { duplicates: 'update' })).toMatchObject({
    created: 0,
    updated: 1,
    skipped: 2,
  });
  expect((await rep.all('leads')).find(({ contactName }) => contactName === 'ann')).toMatchObject({
    phone: '2',
    jobTitle: 'Buyer',
    tags: [],
  });
  expect(await colleague.all('leads')).toMatchObject([{ phone: '1' }]);
});

test('an id follows a renamed record, but row numbers of another file overwrite nothing', async () => {
  const { rep, colleague } = await server.firm();
  await importFile(rep, 'accounts', 'Id,Name\n1,Acme\n001Hs00003,Quay');
  const second = await importFile(rep, 'accounts', 'Id,Name\n1,Norte\n001Hs00003,Quay Marine', {
    duplicates: 'update',
  });
  expect(second).toMatchObject({
    updated: 1,
    problems: [{ row: 2, reason: expect.stringContaining('belongs to Acme') }],
  });
  expect((await importFile(colleague, 'accounts', 'Id,Name\n1,Acme')).problems[0].reason).toContain(
    'belongs to Rep North',
  );
  expect((await rep.all('accounts')).map(({ name }) => name)).toEqual(['Acme', 'Quay Marine']);
});

test('a position is updated when only half of it differs', async () => {
  const { rep } = await server.firm();
  await rep.save('accounts', { name: 'Acme', lat: 48.7, lng: 9.1 });
  await importFile(rep, 'accounts', 'Name;Latitude;Longitude\nAcme;48,7;9,182', { duplicates: 'update' });
  expect(await rep.all('accounts')).toMatchObject([{ lat: 48.7, lng: 9.182 }]);
});

test('deals find their customers by source id, and closed ones count when they closed', async () => {
  const { rep } = await server.firm({ timeZone: 'Pacific/Auckland' });
  const typed = await rep.save('accounts', { name: 'Acme' });
  await importFile(
    rep,
    'accounts',
    'ID,NAME,BILLINGSTREET,BILLINGCITY\nA1,Acme,,\nA2,Quay,1 Dock Rd,Hull\nA3,Quay,,Leeds',
  );
  const file = `ACCOUNTID,NAME,STAGENAME,AMOUNT,CLOSEDATE
A1,Renewal,Closed Won,100.50,2024-01-31
A1,Renewal,Closed Lost,200,2025-01-31
A2,Fleet,Needs Analysis,5,2030-01-01
A9,Orphan,Proposal,1,2030-01-01`;
  const choices = { answers: { 'stage:needs analysis': 'Qualified' } };
  expect(await importFile(rep, 'deals', file, choices)).toMatchObject({
    created: 3,
    problems: [{ row: 5, reason: 'No customer of yours has the id A9. Import the customers first.' }],
  });
  expect(await importFile(rep, 'deals', file, choices)).toMatchObject({ created: 0, skipped: 3 });
  const quay = (await rep.all('accounts')).find(({ address }) => address === '1 Dock Rd, Hull');
  expect(await rep.all('deals')).toMatchObject([
    { accountId: typed.id, amount: '100.50', closedAt: '2024-01-31T00:00:00.000Z' },
    { accountId: typed.id, lostReason: 'Not recorded' },
    {
      accountId: quay.id,
      closedAt: null,
      stageId: (await rep.all('stages')).find(({ name }) => name === 'Qualified').id,
    },
  ]);
  expect((await importFile(rep, 'deals', 'Deal,Customer\nMore,Quay')).problems[0].reason).toContain(
    'Several customers',
  );
});

test('a row is saved whole or not at all, and refused rows come back ready to correct', async () => {
  const { rep } = await server.firm();
  const file = 'Company,First name,Email\nAcme,Ann,ann@acme.example\nAcme,Bob,\n\n=Quay,Cy,cy at quay';
  const { id, created } = await importFile(rep, 'accounts', file);
  expect([created, (await rep.all('accounts')).length]).toEqual([2, 1]);
  expect(await rep.all('contacts')).toMatchObject([
    { name: 'Ann', isPrimary: true },
    { name: 'Bob', isPrimary: false },
  ]);
  const refused = await download(rep, `/imports/${id}/refused`);
  expect(refused).toContain("\r\n5,Enter an e-mail like name@company.com,'=Quay,Cy,cy at quay\r\n");
  expect(await importFile(rep, 'accounts', refused.replace('cy at quay', 'cy@quay.example'))).toMatchObject({
    created: 1,
  });
});

test('after a failure in mid-import, other processes finish it together with no row missed or repeated', async () => {
  const { rep } = await server.firm();
  const { id } = await uploadFile(rep, 'leads', manyLeads(1500));
  await rep.call('POST', `/imports/${id}/start`, {});
  const { change } = OrgTransaction.prototype;
  let saves = 0;
  const failing = vi.spyOn(OrgTransaction.prototype, 'change').mockImplementation(async function (...args) {
    if (++saves > 1200) throw new Error('The disk is full');
    // A slow row uses up its step, which then commits.
    if (saves === 1000) await pause(400);
    return change.apply(this, args);
  });
  await expect(finish(rep, id)).rejects.toThrow('could not do this just now');
  failing.mockRestore();
  const { created } = await rep.call('GET', `/imports/${id}`);
  expect(created).toBeGreaterThanOrEqual(1000);
  expect(await rep.all('leads')).toHaveLength(created);

  const other = await buildApp(createServices(server.services.engine, server.services.settings));
  const elsewhere = new Client(await other.listen({ port: 0, host: '127.0.0.1' }), rep.session);
  const [report] = await Promise.all([finish(elsewhere, id), finish(rep, id)]);
  await other.close();
  expect(report).toMatchObject({ status: 'done', created: 1500, skipped: 0, refused: 0 });
  expect(await rep.all('leads')).toHaveLength(1500);
});

test('a row finds a deal that a colleague added or renamed while the import ran', async () => {
  const { rep, manager } = await server.firm();
  const account = await rep.save('accounts', { name: 'Walk-in' });
  const old = await rep.save('deals', { title: 'Old name', accountId: account.id });
  const titles = [
    ...Array.from({ length: 300 }, (_, index) => `Order ${index}`),
    'Order 7',
    'Added',
    'New name',
    'Old name',
  ];
  const { id } = await uploadFile(
    rep,
    'deals',
    ['Customer,Deal', ...titles.map((title) => `Walk-in,${title}`)].join('\n'),
  );
  await rep.call('POST', `/imports/${id}/start`, {});
  const { change } = OrgTransaction.prototype;
  let saves = 0;
  const slowed = vi.spyOn(OrgTransaction.prototype, 'change').mockImplementation(async function (...args) {
    // A slow row uses up the whole call.
    if (++saves === 250) await pause(1000);
    return change.apply(this, args);
  });
  while (saves < 250) await rep.call('POST', `/imports/${id}/continue`);
  slowed.mockRestore();
  await manager.save('deals', { title: 'Added', accountId: account.id, ownerId: rep.id });
  await manager.save('deals', { title: 'New name' }, old.id);
  expect(await finish(rep, id)).toMatchObject({ created: 301, skipped: 3 });
});

test('names with wildcards in them find their own contacts and deals again, and no others', async () => {
  const { rep } = await server.firm();
  const names = ['100% Ann', 'A_n', 'Ann', 'Back\\', 'Ünal 🙂 Öz'];
  const file = (header) => [header, ...names.map((name) => `Acme,${name}`)].join('\n');
  for (const [kind, header] of [
    ['accounts', 'Customer,Contact'],
    ['deals', 'Customer,Deal'],
  ]) {
    expect(await importFile(rep, kind, file(header))).toMatchObject({ created: names.length });
    expect(await importFile(rep, kind, file(header).toUpperCase())).toMatchObject({ skipped: names.length });
  }
});

test('a row finds what earlier rows of its file made or renamed', async () => {
  const { rep } = await server.firm();
  const update = { duplicates: 'update' };
  const contacts = [
    'Customer,Contact id,Contact',
    'Acme,c-1,Ann',
    'Acme,,ANN',
    'Acme,c-1,Bob',
    'Acme,,bob',
    'Acme,,Ann',
  ];
  await importFile(rep, 'accounts', contacts.join('\n'), update);
  expect((await rep.all('contacts')).map(({ name, sourceId }) => [name, sourceId]).sort()).toEqual([
    ['Ann', null],
    ['bob', 'c-1'],
  ]);
  const leads = [
    'Company,Contact,E-mail',
    'Acme,Zoë,',
    'ACME,zoe,',
    'Birch,,all@b.example',
    'Cobalt,,all@b.example',
    'birch,Kim,all@b.example',
  ];
  expect(await importFile(rep, 'leads', leads.join('\n'))).toMatchObject({ created: 3, skipped: 2 });
  const deals = [
    'Customer,Deal,Close date',
    'Acme,Renewal,2027-05-01',
    'Acme,Renewal,2028-05-01',
    'Acme,renewal,2027-05-01',
    'Acme,Renewal,',
  ];
  expect(await importFile(rep, 'deals', deals.join('\n'))).toMatchObject({ created: 2, skipped: 2 });
});

test('deleting an import removes what it added, apart from what is now in use', async () => {
  const { rep } = await server.firm();
  await rep.save('accounts', { name: 'Old' });
  const { id } = await importFile(rep, 'accounts', 'Company,Contact\nOld,Ann\nWrong,Bob\nBusy,Cy');
  await rep.save('deals', {
    title: 'Live',
    accountId: (await rep.all('accounts')).find(({ name }) => name === 'Busy').id,
  });
  expect(await finish(rep, id, 'remove')).toMatchObject({ status: 'removed', removed: 2, kept: 1 });
  expect((await live(rep, 'accounts')).map(({ name }) => name).sort()).toEqual(['Busy', 'Old']);
  expect(await live(rep, 'contacts')).toMatchObject([{ name: 'Cy' }]);

  const deals = await importFile(rep, 'deals', 'Deal,Customer\nFirst,Brand new');
  expect(await finish(rep, deals.id, 'remove')).toMatchObject({ removed: 2, kept: 0 });
});
