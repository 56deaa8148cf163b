import { item } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { expect, test } from '../support/browser';
import { openShop } from '../support/quoting';

const LONG_NAME = 'Müller Antriebstechnik und Sondermaschinenbau GmbH & Co. KGaA';
const inLeeds = { geolocation: { latitude: 53.8, longitude: -1.55, accuracy: 10 }, permissions: ['geolocation'] };
const on = ({ id }) => ({ relatedType: 'account', relatedId: id });

async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

async function openCustomer(app, name) {
  await app.tab('Customers');
  await app.tap(new RegExp(`^${name}`));
}

async function submit(app, values) {
  await app.fill(values);
  await app.tap('Save');
}

test('check 9: offline sync', async ({ firm, phoneOf }) => {
  await firm.rep.save('accounts', { name: 'Acme Tools', phone: '0113 496 0000' });
  const app = await phoneOf(firm.rep);
  await openCustomer(app, 'Acme Tools');
  await app.goOffline();
  await tapAll(app, 'More actions', 'Edit customer');
  await submit(app, { Phone: '0113 496 0999' });
  await app.tab('Info');
  await app.sees('0113 496 0999');
  await app.tap('Back');
  await app.sees('1 waiting');
  expect(await firm.rep.all('accounts')).toMatchObject([{ phone: '0113 496 0000' }]);
  await app.goOnline();
  expect(await firm.rep.all('accounts')).toMatchObject([{ phone: '0113 496 0999' }]);
});

test('check 10: rep visibility', async ({ firm, phoneOf }) => {
  await firm.rep.save('accounts', { name: 'Acme Tools' });
  const hidden = await firm.colleague.save('accounts', { name: 'Kestrel Foods' });
  const shared = await firm.colleague.save('accounts', { name: 'Quay Marine' });
  await firm.manager.save('deals', { accountId: shared.id, title: 'Winches', ownerId: firm.rep.id });
  const app = await phoneOf(firm.rep);
  await app.tab('Customers');
  await app.sees('Acme Tools', 'Customers · 1');
  await app.doesNotSee('Kestrel Foods');
  await app.doesNotSee('Quay Marine');
  await app.open(`customers/${hidden.id}`);
  await app.sees('This record is not on this phone');

  await app.open(`customers/${shared.id}`);
  await app.sees(/^Rep South looks after this customer/, 'Winches: Added in Prospect');
  await app.shot('customer-guest');
  for (const name of ['More actions', 'Log activity']) await expect(app.button(name)).toHaveCount(0);
  await app.tab('Contacts (0)');
  await expect(app.button('Add contact')).toHaveCount(0);
});

test('all six tabs are filled and read with no signal', async ({ firm, phoneOf }) => {
  await openShop(firm);
  const app = await phoneOf(firm.colleague, inLeeds);
  await app.tab('Customers');
  await app.sees('No customers yet');
  await app.goOffline();
  await tapAll(app, 'Add customer', 'Save');
  await app.sees('Name required');
  await app.tap('Use my position');
  await app.sees('53.80000, -1.55000');
  await app.shot('customer-form');
  await submit(app, {
    Name: 'Kestrel Foods',
    Industry: 'Food',
    Phone: '+44 113 496 0101',
    Website: 'kestrel.example',
    'Payment terms': '30 days',
    'Pinned note': 'Sign in at gate 2.',
    Tags: 'key account, north',
  });
  await app.sees('Nothing logged yet', 'No next step', 'Sign in at gate 2.');
  await app.shot('customer-empty');

  await app.tab('Contacts (0)');
  await app.sees('No contacts yet');
  await app.tap('Add contact');
  await app.tap('Decision maker');
  await submit(app, { Name: 'Head Buyer', 'Job title': 'Purchasing', Mobile: '+44 7700 900123' });
  await app.sees('Ask for Head Buyer · Purchasing', 'Purchasing · Decision maker', 'Primary');
  await app.shot('customer-contacts');

  await app.tap('Log');
  await app.field('Contact').selectOption({ label: 'Head Buyer' });
  await app.tap('Tomorrow');
  await app.shot('log-activity');
  await submit(app, { Notes: 'Wants 40 units by March.', 'Next step': 'Send pricing' });
  await app.sees('Next: Send pricing', 'Today: Wants 40 units by March.');

  await app.tab('Deals (0)');
  await app.sees('No deals yet');
  await app.tap('Add deal');
  await submit(app, { Title: 'Line upgrade', 'Amount (USD)': '18400' });
  await app.tab('Deals (1)');
  await expect(app.button(/^Line upgrade/)).toContainText('$18,400');

  await app.tab('Quotes (0)');
  await app.sees('No quotations or orders yet');
  await tapAll(app, 'Add quote', 'Choose products', /^Torque driver/, 'Add 1 product');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Back');
  await app.tab('Quotes (1)');
  await app.sees('$107.00');
  await app.shot('customer-quotes');

  await app.tab('Cases (0)');
  await app.sees('No cases');
  await app.tap('Add case');
  await submit(app, { Subject: 'Late delivery' });
  await app.tab('Cases (1)');
  await app.sees('Late delivery');

  await app.reloadAt('customers/*');
  await app.sees('Call · Reached', 'Wants 40 units by March.', 'Case opened: Late delivery', '$18,400');
  await app.shot('customer-timeline');
  await app.tap(/^Call · Reached/);
  await app.tap('Visit');
  await submit(app, { Summary: 'Site visit', Notes: 'Wants 50 units by March.' });
  await app.tap('Search the timeline');
  await app.fill({ Search: '50 units' });
  await app.doesNotSee('Case opened: Late delivery');
  await app.sees('Site visit', 'Wants 50 units by March.');
  await app.tab('Info');
  await app.sees('kestrel.example', '30 days', 'key account', '53.80000, -1.55000');
  await app.shot('customer-info');

  await app.tap('Back');
  await app.goOnline();
  for (const [table, count] of Object.entries({
    accounts: 1,
    contacts: 1,
    activities: 2,
    deals: 1,
    quotes: 1,
    cases: 1,
  }))
    expect(await firm.colleague.all(table), table).toHaveLength(count);
});

test('the Quotes tab tells what a customer has bought, and at what price', async ({ firm, phoneOf }) => {
  const { rep, draft } = await openShop(firm);
  const order = await draft({ qty: '3', discountPct: '10' }, { kind: 'order' });
  await rep.save('quotes', { status: 'confirmed' }, order.id);
  const app = await phoneOf(rep);
  await openCustomer(app, 'Acme Tools');
  await tapAll(app, 'All kinds', 'Quotes and orders');
  await app.sees(`${order.number}: Order confirmed · $288.90`);
  await app.tab('Quotes (1)');
  await app.tap('Bought');
  await app.sees(/^\$90\.00 each/, 'TD-40 · 3 in all · $270.00');
  await app.shot('customer-bought');
  await tapAll(app, 'Back', 'New customer');
  await app.fill({ Name: 'ACME tools' });
  await expect(app.page.getByRole('alert')).toContainText('Acme Tools');
});

test('a manager searches, filters and sorts the list on a small phone', async ({ firm, phoneOf }) => {
  const { rep, colleague, manager } = firm;
  const far = await rep.save('accounts', {
    name: 'Acme Tools',
    industry: 'Tools',
    lat: 51.5,
    lng: -0.1,
    tags: ['key'],
  });
  const near = await colleague.save('accounts', { name: LONG_NAME, lat: 53.81, lng: -1.55 });
  await colleague.save('contacts', { accountId: near.id, name: 'Zoë Buyer', isPrimary: true });
  await colleague.save('deals', { accountId: near.id, title: 'Gearboxes', amount: '1250000' });
  await rep.saveAll(
    Array.from({ length: 45 }, (_, day) =>
      item('activities', { ...on(far), type: 'call', title: `Call ${day}`, updatedAt: daysAgo(day + 2) }),
    ),
  );
  const app = await phoneOf(manager, { ...inLeeds, viewport: { width: 320, height: 640 } });
  await app.tab('Customers');
  await app.sees('Customers · 2');
  await tapAll(app, 'Sort', 'Nearest');
  // Rows are recycled, so their order shows only in where they are drawn.
  const top = async (name) => (await app.button(name).boundingBox()).y;
  await expect.poll(async () => (await top(/1\.1 km/)) < (await top(/274 km/))).toBe(true);
  await app.shot('customers-320');
  await tapAll(app, 'No contact', 'No contact for 30 days');
  await app.doesNotSee('Acme Tools');
  await app.fill({ Search: 'zoe' });
  await expect(app.button(/^Müller/)).toContainText('Zoë Buyer');
  await app.tap(/^Müller/);
  await app.sees('Ask for Zoë Buyer');
  await app.shot('customer-320');

  await app.open(`customers/${far.id}`);
  await app.sees('Call 0');
  await expect(async () => {
    await app.page.mouse.move(160, 500);
    await app.page.mouse.wheel(0, 1500);
    await expect(app.text('Call 44')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a merge on one phone takes in an offline edit from another', async ({ firm, phoneOf }) => {
  const { rep, manager } = firm;
  const kept = await rep.save('accounts', { name: 'Acme Tools', phone: '0113 496 0001', industry: 'Tools' });
  const twin = await rep.save('accounts', { name: 'ACME Tools Ltd', phone: '0113 496 0001', industry: 'Hardware' });
  for (const title of ['First note', 'Second note']) await rep.save('activities', { ...on(kept), type: 'note', title });
  await rep.save('activities', { ...on(twin), type: 'task', title: 'Send samples' });
  await rep.save('deals', { accountId: twin.id, title: 'Line upgrade' });
  const away = await phoneOf(rep);
  await openCustomer(away, 'ACME Tools Ltd');
  await away.goOffline();
  await tapAll(away, 'More actions', 'Edit customer');
  await submit(away, { Website: 'acme.example' });

  const app = await phoneOf(manager);
  await openCustomer(app, 'Acme Tools');
  await tapAll(app, 'More actions', 'Merge with a duplicate', 'ACME Tools Ltd Looks like a duplicate');
  await app.page.getByRole('radio', { name: 'Industry: Hardware' }).click();
  await app.shot('merge');
  await app.tap('Merge');
  await app.sees('Merge ACME Tools Ltd into Acme Tools?');
  await app.tap('Merge');
  await app.sees('Merged');
  await expect.poll(async () => (await rep.all('accounts')).filter(({ mergedIntoId }) => mergedIntoId)).toHaveLength(1);
  await away.goOnline();
  await expect
    .poll(async () => (await rep.all('accounts')).find(({ id }) => id === kept.id).website)
    .toBe('acme.example');
  await app.sync();
  for (const phone of [app, away]) {
    await phone.sees(
      'Acme Tools',
      /^Hardware · /,
      'First note',
      'Second note',
      'Send samples',
      'Line upgrade: Added in Prospect',
    );
    await phone.tab('Info');
    await phone.sees('acme.example');
  }
});

test('an admin’s custom fields are filled in, checked and kept in history', async ({ firm, phoneOf }) => {
  const { admin, rep } = firm;
  const { id } = await rep.save('accounts', { name: 'Acme Tools', updatedAt: daysAgo(5) });
  await admin.save('accounts', { industry: 'Tools', updatedAt: daysAgo(1) }, id);
  await rep.save('accounts', { industry: 'Hardware', updatedAt: daysAgo(2) }, id);
  for (const [label, type] of [
    ['Fleet size', 'number'],
    ['Renewal', 'date'],
    ['Reseller', 'yesNo'],
  ])
    await admin.save('customFields', { tableName: 'accounts', label, type });
  const app = await phoneOf(admin);
  await app.open('custom-fields');
  await tapAll(app, 'Add field', 'Choice');
  await submit(app, { Label: 'Tier' });
  await app.sees('Give at least one choice');
  await app.page.getByRole('checkbox', { name: 'Also add to customers' }).click();
  await app.shot('custom-field');
  await submit(app, { Choices: 'Gold\nSilver' });
  await app.sees('Choice · Gold, Silver');

  await app.open(`customers/${id}`);
  await app.tab('Info');
  await tapAll(app, 'Edit details', 'Yes');
  await app.field('Tier').selectOption({ label: 'Gold' });
  await submit(app, { 'Fleet size': 'many', Renewal: '2031-03-01' });
  await app.sees('Fleet size must be a number');
  await submit(app, { 'Fleet size': '1200' });
  await app.sees('1,200', 'Gold', 'Yes', /2031$/);
  await tapAll(app, 'More actions', 'Field history');
  await app.sees('(empty) → Gold', '(empty) → Yes', 'Hardware was not kept, because a later edit won.');
  await app.shot('field-history');
});

test('a contact moves, and a deleted customer is restored with what it held', async ({ firm, phoneOf }) => {
  const { rep } = firm;
  const busy = await rep.save('accounts', { name: 'Acme Tools' });
  await rep.save('accounts', { name: 'Kestrel Foods' });
  await rep.save('contacts', { accountId: busy.id, name: 'Head Buyer', email: 'buyer@acme.example' });
  await rep.save('deals', { accountId: busy.id, title: 'Line upgrade' });
  const app = await phoneOf(rep);
  await openCustomer(app, 'Acme Tools');
  await tapAll(app, 'More actions', 'Delete customer');
  await app.sees('This customer cannot be deleted while it has 1 open deal.');
  await app.tab('Contacts (1)');
  await app.tap(/^Head Buyer/);
  await app.sees('E-mail');
  await tapAll(app, 'More actions', 'Move to another customer', 'Kestrel Foods');
  await app.sees('Contact moved');
  await app.shot('contact');

  await app.open('customers');
  await tapAll(app, /^Kestrel Foods/, 'More actions', 'Delete customer');
  await app.sees('Customers · 1');
  await tapAll(app, 'Menu', 'Recently deleted');
  await app.sees('Kestrel Foods');
  await app.shot('recently-deleted');
  await app.doesNotSee('Head Buyer');
  await app.tap('Restore Kestrel Foods');
  await app.sees('Nothing has been deleted');
  await app.open('customers');
  await app.tap(/^Kestrel Foods/);
  await app.tab('Contacts (1)');
  await app.sees('Head Buyer');
});

test('an admin hands out all that a search finds, and then the rest as far as the limit', async ({ firm, phoneOf }) => {
  const { admin, rep, colleague } = firm;
  await admin.saveAll(
    Array.from({ length: 550 }, (_, n) => item('accounts', { name: `Firm ${n}`, address: n < 40 ? 'Leeds' : 'York' })),
  );
  const app = await phoneOf(admin);
  async function reassignTo(name, count) {
    await app.tap('Reassign');
    await app.field('New owner').selectOption({ label: name });
    await app.sees(`${count} customers`);
    await app.tap('Reassign');
    await expect(app.button('Stop selecting')).toBeHidden({ timeout: 60_000 });
    await app.sync();
  }
  await app.tab('Customers');
  await app.fill({ Search: 'leeds' });
  await app.sees('Customers · 40');
  await tapAll(app, 'Select', 'Select all');
  await app.sees('40 selected');
  await app.field('Select Firm 0').click();
  await app.shot('customers-selecting');
  await reassignTo('Rep North', 39);
  expect(await rep.all('accounts')).toHaveLength(39);

  await app.fill({ Search: 'york' });
  await app.sees('Customers · 510');
  await tapAll(app, 'Select', 'Select all');
  await app.sees('500 selected, the most at one time');
  await reassignTo('Rep South', 500);
  await expect
    .poll(() => colleague.call('GET', '/notifications'))
    .toMatchObject({ notifications: [{ title: 'Admin gave you 500 customers' }] });
  expect(await colleague.all('accounts')).toHaveLength(500);
});
