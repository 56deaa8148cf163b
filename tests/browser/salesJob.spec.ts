import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../demo/client';
import { expect, test } from '../support/browser';

async function openDealIn(app, stage) {
  const column = app.page.getByRole('group', { name: stage, exact: true });
  await column.scrollIntoViewIfNeeded();
  await column.getByRole('button', { name: /^Line upgrade/ }).click();
}

test('the whole sales job, from a new organisation through a day offline to an order', async ({ phoneOf }) => {
  const signIn = { 'E-mail': `${randomUUID()}@firm.example`, Password: PASSWORD };
  const app = await phoneOf();
  await app.fill({ 'E-mail': 'half-typed' });
  await app.tap('Create an organisation');
  await expect(app.field('E-mail')).toHaveValue('half-typed');
  await app.tap('Create organisation');
  await expect(app.field('Organisation name')).toBeFocused();
  await app.fill({ 'Organisation name': 'Example Ltd', ...signIn });
  await app.tap('Create organisation');
  await app.tap('Menu');
  await app.tap('Products');
  await app.tap('Add product');
  await app.fill({ Name: 'Torque driver', SKU: 'TD-40', 'Unit price': '100' });
  await app.tap('Save');
  await app.sees('Products · 1');
  await app.tap('Back');
  await app.tap('Back');
  await app.sync();

  await app.goOffline();
  await app.tab('Leads');
  await app.tap('Add lead');
  await app.fill({ Company: 'Acme Tools', 'Contact name': 'Purchasing Desk' });
  await app.tap('Save');
  await app.tap(/^Acme Tools/);
  await app.tap('Convert to customer');
  await app.field('Create a deal').click();
  await app.fill({ 'Deal title': 'Line upgrade' });
  await app.tap('Convert');
  await app.sees('Converted');
  await app.tap('Back');
  await app.tab('Pipeline');
  await app.tap('Move Line upgrade');
  await app.tap(/^Proposal/);
  await openDealIn(app, 'Proposal');
  await app.tap('Quote');
  await app.tap('Choose products');
  await app.tap(/^Torque driver/);
  await app.tap('Add 1 product');
  await app.fill({ Quantity: '2', 'Discount %': '10' });
  await app.sees('New quotation', '$180.00');
  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Quotes');
  await expect(app.button(/^Acme Tools/)).toContainText('$180.00');

  await app.reloadAt('quotes');
  await app.sees(/^\d+ waiting$/);
  await app.tab('Customers');
  await app.sees('Acme Tools');
  await app.tab('Pipeline');
  await openDealIn(app, 'Proposal');
  await app.sees('60%');
  await app.tap('Back');
  await app.tab('Quotes');
  await expect(app.button(/^Acme Tools/)).toContainText(/New quotation.*\$180\.00/);

  await app.goOnline();
  await app.tap(/^Acme Tools.*Q-\d{4}-0001/);
  await app.tap('Send');
  await app.sees('Share PDF', 'Purchasing Desk');
  await app.tap('Mark accepted');
  await app.tap('Update deal');
  await app.tap('Convert to order');
  await app.sees(/^SO-\d{4}-0001$/, 'Confirmed');

  const second = await phoneOf();
  await second.fill(signIn);
  await second.tap('Sign in');
  await second.tab('Quotes');
  await expect(second.button(/Q-\d{4}-0001/)).toContainText('$180.00Ordered');
  await expect(second.button(/SO-\d{4}-0001/)).toContainText('$180.00Confirmed');
  await second.tab('Leads');
  await second.tap('Converted');
  await second.tap(/^Acme Tools/);
  await second.tap(/^Open the customer/);
  await second.sees(/Prospect → Proposal/, /Proposal → Won/);
  await second.shot('sales-job-customer');
});
