import { dateInDays, daysAgo } from '../../demo/firm';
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
  await app.reloadAt('leads');
  await app.sees('Kestrel Foods', '1 waiting');
  await app.shot('leads-offline');
  await app.goOnline();
  expect(await firm.rep.all('leads')).toMatchObject([{ company: 'Kestrel Foods', email: 'buying@kestrel.example' }]);
});

test('check 2: lead conversion', async ({ firm: { rep }, phoneOf }) => {
  const lead = await rep.save('leads', { company: 'Acme Tools', status: 'qualified', phone: '+44 113 496 0100' });
  await rep.save('activities', { type: 'note', title: 'Met at the fair', relatedType: 'lead', relatedId: lead.id });
  const app = await phoneOf(rep);
  await app.tab('Leads');
  await app.tap(/^Acme Tools/);
  await app.tap('Convert to customer');
  await app.field('Create a deal').click();
  await app.shot('lead-convert');
  await app.button('Convert').dblclick();
  await app.sees('Converted');
  await app.doesNotSee('Convert to customer');
  await app.shot('lead-converted');
  await app.tap(/^Open the customer/);
  await app.sees(/Met at the fair/);
  await app.sync();
  const prospect = (await rep.all('stages')).find(({ name }) => name === 'Prospect');
  await expect.poll(() => rep.all('accounts')).toMatchObject([{ name: 'Acme Tools' }]);
  expect(await rep.all('contacts')).toMatchObject([{ name: 'Acme Tools', phone: '+44 113 496 0100' }]);
  expect(await rep.all('deals')).toMatchObject([
    { title: 'Acme Tools', amount: '0.00', stageId: prospect.id, expectedClose: dateInDays(30) },
  ]);
});

test('check 12: soft delete', async ({ firm: { rep }, phoneOf }) => {
  await rep.save('leads', { company: 'Acme Tools' });
  const app = await phoneOf(rep);
  await app.tab('Leads');
  await app.tap(/^Acme Tools/);
  await app.tap('More actions');
  await app.tap('Delete');
  await app.sees('No leads yet – add your first');
  await app.doesNotSee('Acme Tools');
  await expect.poll(() => rep.all('leads')).toMatchObject([{ deletedAt: expect.any(String) }]);
  await app.tap('Undo');
  await app.sees('Acme Tools');
  await expect.poll(() => rep.all('leads')).toMatchObject([{ deletedAt: null }]);
});

test('a lead is saved from Today in three taps, and the next ones keep their source', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep);
  await app.goOffline();
  await app.tap('Add');
  await app.tap('Lead');
  await expect(app.field('Company')).toBeFocused();
  await app.page.keyboard.type('Quay Marine');
  await app.tap('Save');
  await app.sees('1 waiting');
  expect(app.taps).toBe(3);

  await app.tap('Add');
  await app.tap('Lead');
  await app.tap('Event');
  await app.fill({ Company: 'Tern Aviation', Phone: '0113 496 0111', Tags: 'fair' });
  await app.tap('Save and add another');
  await app.sees('Tern Aviation saved');
  await expect(app.field('Company')).toBeFocused();
  await app.page.keyboard.type('Slate Quarries');
  await app.tap('Save');
  await app.sees('3 waiting');
  await app.goOnline();
  expect(await firm.rep.all('leads')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ company: 'Tern Aviation', source: 'event', phone: '0113 496 0111' }),
      expect.objectContaining({ company: 'Slate Quarries', source: 'event', tags: ['fair'], phone: null }),
    ]),
  );
});

test('the duplicate warning links to a match, names a colleague, and never blocks', async ({ firm, phoneOf }) => {
  await firm.rep.save('leads', { company: 'Müller Antriebe' });
  await firm.outsider.save('leads', { company: 'Secret Prospect', email: 'ann@acme.example' });
  const app = await phoneOf(firm.rep);
  await app.tab('Leads');
  await app.tap('New lead');
  await app.tap('Import from contacts');
  await app.sees('A browser cannot read your contacts');
  await app.tap('Enter a lead by hand');
  await app.fill({ Company: 'muller  antriebe', 'E-mail': ' Ann@ACME.example' });
  await app.sees('A lead has this name: Müller Antriebe', 'Rep Export already has a lead or customer like this');
  await app.shot('lead-form-duplicates');
  await app.tap(/Open it$/);
  await app.sees('Convert to customer');
  await app.tap('Back');
  await expect(app.field('Company')).toHaveValue('muller  antriebe');
  await app.tap('Save');
  await app.sees('Leads · 2');
});

test('a lead joins a suggested customer, with no signal', async ({ firm: { rep }, phoneOf }) => {
  const account = await rep.save('accounts', { name: 'Acme Holdings' });
  await rep.save('contacts', { accountId: account.id, name: 'Ann Lee', email: 'ann@acme.example' });
  const lead = await rep.save('leads', { company: 'Acme Tools', email: 'ANN@acme.example', jobTitle: 'Buyer' });
  const app = await phoneOf(rep);
  await app.open(`leads/${lead.id}`);
  await app.tap('Convert to customer');
  await app.goOffline();
  await app.tap(/^Acme Holdings/);
  await app.sees(/^Ann Lee is already a contact/);
  await app.field('Create a deal').click();
  await app.fill({ 'Deal title': '', 'Amount (USD)': '1200.50' });
  await app.tap('Convert');
  await app.sees('Title required');
  await app.shot('lead-convert-existing');
  await app.fill({ 'Deal title': 'Line upgrade' });
  await app.tap('Convert');
  await app.sees('Converted');
  await app.goOnline();
  await expect
    .poll(() => rep.all('deals'))
    .toMatchObject([{ title: 'Line upgrade', amount: '1200.50', accountId: account.id }]);
  expect(await rep.all('accounts')).toHaveLength(1);
  expect(await rep.all('contacts')).toMatchObject([{ name: 'Ann Lee', title: 'Buyer' }]);
});

test('two leads merge with no signal, and their custom values carry over on conversion', async ({ firm, phoneOf }) => {
  const { rep, admin } = firm;
  for (const tableName of ['leads', 'accounts', 'deals'])
    await admin.save('customFields', { tableName, label: 'Region', type: 'text' });
  const region = (await rep.all('customFields')).find(({ tableName }) => tableName === 'leads');
  const kept = await rep.save('leads', { company: 'Acme Tools', source: 'web', custom: { [region.id]: 'South' } });
  const twin = await rep.save('leads', { company: 'ACME tools', status: 'qualified', phone: '0113 496 0100' });
  await rep.save('leads', { custom: { [region.id]: 'North' } }, twin.id);
  await rep.save('activities', { type: 'note', title: 'Met at the fair', relatedType: 'lead', relatedId: twin.id });
  const app = await phoneOf(rep);
  await app.open(`leads/${kept.id}`);
  await app.tap('More actions');
  await app.goOffline();
  await app.tap('Merge with a duplicate');
  await app.tap(/^ACME tools.*Looks like a duplicate/);
  for (const name of ['Status: Qualified', 'Region: North']) await app.page.getByRole('radio', { name }).click();
  await app.shot('lead-merge');
  await app.tap('Merge');
  await app.sees('Merge ACME tools into Acme Tools?');
  await app.tap('Merge');
  await app.sees('0113 496 0100', 'North', 'Met at the fair');
  await expect(app.button('Qualified')).toHaveAttribute('aria-pressed', 'true');
  await app.tap('More actions');
  await app.tap('Field history');
  await app.sees('(empty) → North', /On a merged duplicate$/);
  await app.shot('lead-merged-history');
  await app.tap('Back');

  await app.tap('Convert to customer');
  await app.field('Create a deal').click();
  await app.tap('Convert');
  await app.tap(/^Open the customer/);
  await app.tab('Info');
  await app.sees('Region', 'North');
  await app.shot('lead-converted-custom');
  await app.goOnline();
  const valuesOn = async (table) => (await rep.all(table)).map(({ custom }) => Object.values(custom));
  await expect.poll(() => valuesOn('deals')).toEqual([['North']]);
  expect(await valuesOn('accounts')).toEqual([['North']]);
});

test('a manager filters, disqualifies, reassigns and deletes several leads', async ({ firm, phoneOf }) => {
  const { rep, colleague, manager } = firm;
  const longName = 'Internationale Maschinenbau- und Anlagentechnik Süd GmbH & Co';
  const person = { contactName: 'Ann Lee', jobTitle: 'Head of Purchasing', email: 'ann@sued.example' };
  await rep.save('leads', {
    company: longName,
    ...person,
    phone: '+49 711 1234567',
    source: 'event',
    updatedAt: daysAgo(4),
  });
  const due = await rep.save('leads', { company: 'Müller Antriebe', status: 'qualified', phone: '0113 496 0100' });
  await rep.save('activities', {
    type: 'task',
    title: 'Call',
    dueAt: daysAgo(1),
    relatedType: 'lead',
    relatedId: due.id,
  });
  await colleague.save('leads', { company: 'Quay Marine', status: 'contacted', source: 'web' });
  const app = await phoneOf(manager);
  await app.tab('Leads');
  await app.sees('Leads · 3', 'Not contacted yet · 4 days', 'No next step', /^Overdue: Yesterday/);
  await app.shot('leads-full');
  await app.fill({ Search: 'muller' });
  await app.sees('Leads · 1', 'Müller Antriebe');
  await app.fill({ Search: '' });
  await app.tap('Owner');
  await app.tap('Rep North');
  await app.sees('Leads · 2');

  await app.tap(/^Internationale/);
  await app.tap('Qualified');
  await expect(app.button('Qualified')).toHaveAttribute('aria-pressed', 'true');
  await app.shot('lead-record');
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.shot('lead-record-320');
  await app.tap('Back');

  await app.tap('Select');
  await app.tap(/^Internationale/);
  await app.tap(/^Müller/);
  await app.sees('2 selected');
  await app.shot('leads-selecting-320');
  await app.tap('Reassign');
  await app.field('New owner').selectOption({ label: 'Rep South' });
  await app.tap('Reassign');
  await app.tap('Clear the filters');
  await expect.poll(async () => (await colleague.all('leads')).length).toBe(3);

  await app.button(/^Quay Marine/).click({ delay: 700 });
  await app.tap('Status');
  await app.tap('Disqualified');
  await app.tap('Disqualify');
  await app.sees('Reason required');
  await app.tap('No budget');
  await app.tap('Disqualify');
  await expect(app.button(/^Quay Marine/)).toContainText('DisqualifiedNo budget');

  await app.tap('Select');
  await app.tap(/^Quay Marine/);
  await app.tap(/^Müller/);
  await app.tap('Delete');
  await app.sees('2 leads deleted', 'Leads · 1');
});
