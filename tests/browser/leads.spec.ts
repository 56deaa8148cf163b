import { expect, test } from '../support/browser';

test('check 1: lead creation', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep);
  await app.tab('Leads');
  await app.sees('No leads yet – add your first');
  await app.shot('leads-empty');
  await app.tap('Add lead');
  await app.fill({ Company: 'Acme Tools' });
  await app.tap('Save');
  await expect(app.button(/^Acme Tools/)).toContainText('New');
  await app.doesNotSee('No leads yet – add your first');
});

test('a lead added offline survives a reload and reaches the server', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep);
  await app.goOffline();
  await app.tab('Leads');
  await app.tap('New lead');
  await app.fill({ Company: 'Kestrel Foods', 'E-mail': 'buying@kestrel' });
  await app.tap('Save');
  await app.sees('Enter an e-mail like name@company.com');
  await app.shot('lead-form-error');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.fill({ 'E-mail': 'buying@kestrel.example' });
  await app.tap('Save');
  await app.sees('1 waiting');
  await app.page.reload();
  await app.sees('Kestrel Foods', '1 waiting');
  await app.shot('leads-offline');
  await app.goOnline();
  expect(await firm.rep.all('leads')).toMatchObject([{ company: 'Kestrel Foods', email: 'buying@kestrel.example' }]);
});
