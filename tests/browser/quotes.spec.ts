import { dateInDays, daysAgo } from '../../demo/firm';
import { expect, test } from '../support/browser';
import { loadNorthwind, samples } from '../support/northwind';
import { lineOf, openShop } from '../support/quoting';

const group = (app, name) => app.page.getByRole('group', { name, exact: true });
const figure = (app, product, label) => group(app, product).getByLabel(label, { exact: true });
const storedQuote = async (user, id) => (await user.all('quotes')).find((quote) => quote.id === id);

async function choose(app, ...products) {
  for (const product of products) await app.tap(new RegExp(`^${product}`));
  await app.tap(/^Add \d+ products?$/);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

async function fromMenu(app, action) {
  await app.tap('More actions');
  await app.tap(action);
}

test('check 5: quote maths', async ({ firm, phoneOf }) => {
  await openShop(firm);
  const app = await phoneOf(firm.rep);
  await app.tab('Quotes');
  await app.sees('No quotes yet');
  await app.shot('quotes-empty');
  await app.tap('New quote');
  await app.tap('Choose products');
  await app.sees('Customer required');
  await app.tap('Customer');
  await app.tap(/^Acme Tools/);
  await app.shot('quote-new');
  await app.tap('Choose products');
  await choose(app, 'Torque driver');
  await app.tap('One more');
  await app.fill({ 'Discount %': '10' });
  await expect(group(app, 'Totals')).toHaveText('Subtotal$200.00Discount−$20.00Tax 7%$12.60Total$192.60');
  await app.tap('Back');
  await expect(app.button(/^Acme Tools/)).toContainText('$192.60');
  await app.sync();
  expect(await firm.rep.all('quotes')).toMatchObject([
    { subtotal: '200.00', discountTotal: '20.00', tax: '12.60', total: '192.60' },
  ]);
});

test('check 6: discount approval', async ({ firm, phoneOf }) => {
  const { id, number } = await (await openShop(firm)).draft();
  const app = await phoneOf(firm.rep);
  await app.open(`quotes/${id}`);
  await app.fill({ 'Discount %': '20' });
  await app.sees('Above the 15% limit: needs approval');
  await app.tap('Send for approval');
  await app.sees('Pending approval', 'Waiting for Sales Manager to approve it.');
  await app.doesNotSee('Approve');
  expect(await storedQuote(firm.rep, id)).toMatchObject({ status: 'pending_approval', total: '85.60' });
  const { notifications } = await firm.manager.call('GET', '/notifications');
  expect(notifications).toMatchObject([{ title: `${number} needs your approval`, data: { table: 'quotes', id } }]);

  const boss = await phoneOf(firm.manager);
  await boss.tab('Quotes');
  await boss.tap('For me to approve · 1');
  await boss.sees('Quotes · 1');
  await boss.tap(/^Notifications/);
  await boss.tap(new RegExp(`^${number} needs your approval`));
  await boss.sees('Rep North asks you to approve the marked lines.');
  await boss.shot('quote-to-approve');
  await boss.tap('Reject');
  await boss.tap('Reject');
  await boss.sees('Reason required');
  await boss.fill({ Reason: '18% at most' });
  await boss.tap('Reject');
  await boss.sees('Not approved');
  await boss.sync();

  await app.sync();
  await app.sees('Not approved', '18% at most');
  await app.tap('Revise');
  await app.sees(`Revise ${number}?`);
  await app.tap('Revise');
  await app.fill({ 'Discount %': '18' });
  await app.tap('Send for approval');
  await app.sees('Pending approval');
  await boss.sync();
  await boss.tap(/^Replaced by Q-/);
  await boss.tap('Approve');
  await boss.sees('Share PDF');
  await app.sync();
  await app.sees('Sent', 'Approved', 'Share PDF');
  await app.shot('quote-sent');
});

test('a draft is edited offline, saves itself, and its sending waits for the server', async ({ firm, phoneOf }) => {
  const shop = await openShop(firm);
  await firm.admin.save('products', {
    name: 'Stainless steel conveyor belt with food-grade coating, 600 mm',
    sku: 'CB-600',
    unitPrice: '12064.225',
  });
  await shop.draft({ unitPrice: '92' }, { kind: 'order', status: 'confirmed' });
  const { id } = await shop.draft();
  const app = await phoneOf(firm.rep);
  await app.open(`quotes/${id}`);
  await app.sees(/^Last paid \$92\.00 on /);
  await app.goOffline();

  await app.tap('Add product');
  await app.fill({ Search: 'srv-cal' });
  await app.doesNotSee('TD-40 · $100.00 · Already on this quote');
  await app.tap(/^Calibration visit/);
  await app.fill({ Search: '' });
  await app.sees('TD-40 · $100.00 · Already on this quote');
  await app.shot('quote-picker');
  await choose(app, 'Stainless');
  await figure(app, 'Torque driver', 'Unit price').fill('84,99');
  await app.sees('More than 15% below list: needs approval');
  await figure(app, 'Torque driver', 'Quantity').fill('0');
  await app.sees('Quantity must be more than 0');
  await app.shot('quote-editor');
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.shot('quote-editor-narrow');
  await app.page.setViewportSize({ width: 390, height: 844 });
  await app.tap('Back');
  await app.tap('Keep editing');
  await figure(app, 'Torque driver', 'Quantity').fill('3');
  await figure(app, 'Torque driver', 'Unit price').fill('95');

  await app.tap(/^Actions for Stainless/);
  await app.tap('Remove');
  await app.tap('Undo');
  await app.sees('CB-600');
  await app.tap(/^Actions for Stainless/);
  await app.tap('Remove');
  await app.doesNotSee('CB-600');
  await app.tap('Actions for Calibration visit');
  await app.tap('Move up');
  await app.tap('Actions for Calibration visit');
  await app.tap('Add a description');
  await app.fill({ Description: 'On site' });
  await fromMenu(app, 'Discount all lines');
  await app.fill({ 'Discount %': '5' });
  await app.tap('Apply');
  await app.tap(/^Acme Tools/);
  await app.fill({ 'Customer’s reference': 'PO 4471', Notes: 'Delivery in May' });
  await app.shot('quote-details');
  await app.tap('Save');
  await app.sees('$747.13');
  await app.reloadAt(`quotes/${id}`);
  await app.sees('$747.13');
  await app.button('Send').click({ clickCount: 2, delay: 100, position: { x: 300, y: 20 } });
  await app.sees('Sent · waiting');
  await app.shot('quote-waiting');
  await app.goOnline();
  await app.sees('Sent', 'Share PDF');
  expect(await storedQuote(firm.rep, id)).toMatchObject({
    status: 'sent',
    total: '747.13',
    customerReference: 'PO 4471',
    lines: [
      { sku: 'SRV-CAL', description: 'On site', discountPct: '5' },
      { sku: 'TD-40', qty: '3', unitPrice: '95', discountPct: '5' },
    ],
  });
});

test('an offline approval fails once the quote was recalled and changed', async ({ firm, phoneOf }) => {
  const { id, lines } = await (await openShop(firm)).draft({ discountPct: '20' }, { status: 'sent' });
  const boss = await phoneOf(firm.manager);
  await boss.open(`quotes/${id}`);
  await boss.sees('Pending approval');
  await boss.goOffline();
  await boss.tap('Approve');
  await boss.sees('Sent · waiting');
  await firm.rep.save('quotes', { status: 'draft' }, id);
  await firm.rep.save('quotes', { lines: [{ id: lines[0].id, discountPct: '60' }], status: 'sent' }, id);
  await boss.goOnline();
  await boss.sees('Not saved: tap for the reason', 'Pending approval', '$42.80');
  await boss.shot('quote-failed');
  expect((await storedQuote(firm.rep, id)).status).toBe('pending_approval');
});

test('the list filters, an expired quotation offers only what is allowed, and acceptance wins the deal', async ({
  firm,
  phoneOf,
}) => {
  const { draft, account, visit } = await openShop(firm);
  const deal = await firm.rep.save('deals', { accountId: account.id, title: 'Line upgrade', amount: '5000' });
  const other = await firm.rep.save('accounts', {
    name: 'Müller Antriebe und Fördertechnik Gesellschaft mbH & Co. KG',
  });
  const expired = await draft({}, { status: 'sent', updatedAt: daysAgo(40) });
  const closing = await draft({ qty: '2' }, { status: 'sent', validUntil: dateInDays(3), dealId: deal.id });
  await draft({}, { accountId: other.id, lines: [lineOf(visit, { qty: '2500', discountPct: '30' })], status: 'sent' });
  const app = await phoneOf(firm.rep);
  await app.tab('Quotes');
  await app.sees('Quotes · 3');
  await app.shot('quotes-list');
  await app.fill({ Search: 'muller' });
  await app.sees('Quotes · 1', '$842,625.00');
  await app.fill({ Search: expired.number });
  await app.tap(/^Acme Tools.*Expired/);
  await app.sees('Revise it to offer it again with a new date.');
  await app.doesNotSee('Mark accepted');
  await fromMenu(app, 'Duplicate');
  await app.sees('Draft');
  await fromMenu(app, 'Delete');
  await app.sees('Quote deleted', 'Expired');
  await app.tap('Back');
  await app.fill({ Search: '' });
  await app.tap('Expiring soon');
  await app.sees('Quotes · 1');
  await app.tap(new RegExp(closing.number));
  await app.tap('Mark accepted');
  await app.sees('Set its amount to $200.00');
  await app.shot('quote-win');
  await app.tap('Update deal');
  await app.tap('Convert to order');
  await app.sees(/^SO-\d{4}-0001$/, 'Confirmed');
  await app.shot('quote-order');
  expect(await firm.rep.all('deals')).toMatchObject([
    { amount: '200.00', closedAt: expect.any(String), lostReason: null },
  ]);
});

test('a direct order made from a customer is recalled, corrected, confirmed and cancelled', async ({
  firm,
  phoneOf,
}) => {
  await openShop(firm);
  const app = await phoneOf(firm.rep);
  await app.tab('Customers');
  await app.tap(/^Acme Tools/);
  await app.tap('Quote');
  await app.tap('Order');
  await app.tap('Choose products');
  await choose(app, 'Torque driver');
  await app.sees(/^SO-\d{4}-0001$/);
  await app.field('Unit price').fill('');
  await app.field('Unit price').pressSequentially('80.50', { delay: 250 });
  await expect(app.field('Unit price')).toHaveValue('80.50');
  await app.shot('quote-editor-order');
  await app.tap('Send for approval');
  await app.sees('Pending approval');
  await firm.admin.save('organisations', { taxRatePct: '20' }, firm.admin.orgId);
  await app.tap('Recall to edit');
  await app.tap(/^The tax rate is now 20%/);
  await app.fill({ 'Unit price': '85' });
  await app.tap('Confirm order');
  await app.sees('Confirmed', 'Recalled', '$102.00');
  await fromMenu(app, 'Cancel this quote');
  await app.tap('Cancel this quote');
  await expect
    .poll(() => firm.rep.all('quotes'))
    .toMatchObject([{ kind: 'order', status: 'cancelled', total: '102.00' }]);
});

test('an admin keeps the catalogue', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.admin);
  await app.tap('Menu');
  await app.tap('Products');
  await app.tap('Add product');
  await app.fill({ Name: 'Hex bolt', SKU: 'HB-8', 'Unit price': '0.02925' });
  await app.tap('Save and add another');
  await expect(app.field('SKU')).toHaveValue('');
  await app.fill({ Name: 'Freight', SKU: 'hb-8', 'Unit price': '0' });
  await app.tap('Save');
  await app.sees('Hex bolt already has the SKU hb-8.');
  await app.fill({ SKU: 'FREIGHT' });
  await app.tap('Save');
  await app.sees('Products · 2', '$0.02925');
  await app.tap(/^Freight/);
  await app.page.getByRole('checkbox', { name: 'Active' }).click();
  await app.tap('Save');
  await expect(app.button(/^Freight/)).toContainText('Inactive');
  await app.sync();
  await app.shot('products');
  expect((await firm.rep.all('products')).map(({ sku, active }) => `${sku} ${active}`).sort()).toEqual([
    'FREIGHT false',
    'HB-8 true',
  ]);
});

if (samples) {
  test('Northwind can be browsed', async ({ firm, phoneOf }) => {
    await loadNorthwind(firm);
    const app = await phoneOf(firm.manager);
    await app.tab('Quotes');
    await app.sees('Quotes · 830', 'For me to approve · 355');
    await app.shot('northwind-quotes');
    await app.fill({ Search: '10248' });
    await app.tap(/^Alfreds Futterkiste.*\$440\.00/);
    await app.sees('Queso Cabrales', 'SKU 11 · 12 × $14.00 · list $21.00', 'Approve');
    await app.open();
    await app.tab('Customers');
    await app.sees('Customers · 91');
    const admins = await phoneOf(firm.admin);
    await admins.open('products');
    await admins.sees('Products · 77');
  });
}
