import { randomUUID } from 'node:crypto';
import { sumAmounts } from '@sales-crm/core/money/amounts';
import { expect, test } from 'vitest';
import { item } from '../../demo/client';
import { dateInDays, daysAgo } from '../../demo/firm';
import { loadNorthwind, samples } from '../support/northwind';
import { quoteExamples } from '../support/quoteExamples';
import { lineOf, openShop } from '../support/quoting';
import { startServer } from '../support/server';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const newShop = async (settings) => openShop(await server.firm(), settings);
const shared = await newShop();

test.each(quoteExamples)('$name', async ({ currency, taxRatePct, lines, totals }) => {
  const { draft, driver } = await openShop(await server.firm({ currency }), { taxRatePct });
  expect(await draft({}, { lines: lines.map((line) => lineOf(driver, line)) })).toMatchObject({ ...totals, lines });
});

test('a draft copies the catalogue, the tax rate and the terms, and is valid for 30 days', async () => {
  const { admin, rep, draft } = await newShop({ quoteTerms: 'Net 30' });
  const quote = await draft();
  expect(quote).toMatchObject({ status: 'draft', taxRatePct: '7', terms: 'Net 30', validUntil: dateInDays(30) });
  expect(quote.lines).toMatchObject([
    { name: 'Torque driver', sku: 'TD-40', listPrice: '100', unitPrice: '100', lineTotal: '100.00' },
  ]);
  await admin.save('organisations', { taxRatePct: '20' }, admin.orgId);
  expect((await rep.save('quotes', { notes: 'Urgent' }, quote.id)).total).toBe('107.00');
  expect((await rep.save('quotes', { refreshTax: true }, quote.id)).total).toBe('120.00');
  await expect(admin.save('organisations', { currency: 'EUR' }, admin.orgId)).rejects.toThrow('cannot change');
});

test('a draft moved to a tax-exempt customer loses its tax, deal and addressee', async () => {
  const { rep, draft, account } = shared;
  const deal = await rep.save('deals', { accountId: account.id, title: 'Upgrade' });
  const charity = await rep.save('accounts', { name: 'Charity', taxExempt: true });
  const { id } = await draft({}, { dealId: deal.id });
  expect(await rep.save('quotes', { accountId: charity.id }, id)).toMatchObject({ total: '100.00', dealId: null });
  await expect(rep.save('quotes', { dealId: deal.id }, id)).rejects.toThrow('this customer’s deals');
});

test('changing the quantity keeps a negotiated price', async () => {
  const { id, lines } = await shared.draft({ unitPrice: '91' });
  const saved = await shared.rep.save('quotes', { lines: [{ id: lines[0].id, qty: '3' }] }, id);
  expect(saved.lines).toMatchObject([{ unitPrice: '91', lineTotal: '273.00' }]);
});

test('an inactive product stays on its lines and in a revision, but is not added or duplicated', async () => {
  const { admin, rep, draft, driver, visit } = await newShop();
  const { id, lines } = await draft({}, { lines: [lineOf(driver), lineOf(visit)] });
  await admin.save('products', { active: false }, driver.id);
  await expect(draft()).rejects.toThrow('Torque driver is no longer sold');
  await rep.save('quotes', { lines: [{ id: lines[0].id, qty: '2' }], status: 'sent' }, id);
  expect(await rep.save('quotes', { copyOfId: id })).toMatchObject({ status: 'draft', lines: [{ sku: 'SRV-CAL' }] });
  expect((await rep.save('quotes', { revisionOfId: id })).lines).toHaveLength(2);
});

test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])(
  'edits from several phones merge by line and field, arriving as %j',
  async (arrival) => {
    const { rep, draft, driver, visit } = shared;
    const [a, b, c] = [lineOf(driver), lineOf(visit), lineOf(visit)];
    const { id } = await draft({}, { lines: [a, b, c], updatedAt: daysAgo(4) });
    const edits = [
      { lines: [{ id: a.id, qty: '2', discountPct: '5' }], lineOrder: [a.id, b.id, c.id], updatedAt: daysAgo(3) },
      {
        lines: [
          { id: a.id, qty: '7' },
          { id: b.id, deleted: true },
        ],
        lineOrder: [c.id, a.id],
        updatedAt: daysAgo(2),
      },
      { lines: [{ ...b, qty: '9' }], updatedAt: daysAgo(1) },
    ];
    let saved;
    for (const index of arrival) saved = await rep.save('quotes', edits[index], id);
    expect(saved).toMatchObject({ lines: [{ id: c.id }, { id: a.id, qty: '7', discountPct: '5' }], total: '1193.05' });
    expect(await rep.all('fieldChanges')).toContainEqual(
      expect.objectContaining({ field: `lines.${a.id}.qty`, toValue: '2' }),
    );
  },
);

test.each([
  [{ qty: '0' }, 'Quantity must be more than 0'],
  [{ qty: '1.00001' }, 'at most 4 decimal places'],
  [{ unitPrice: '-1' }, 'Unit price cannot be negative'],
  [{ unitPrice: 100 }, 'must be a number written as text'],
  [{ discountPct: '100.5' }, 'between 0 and 100'],
  [{ productId: randomUUID() }, 'needs a product from the catalogue'],
  [{ qty: '999999999', unitPrice: '999999999' }, 'must total less than'],
])('a line with %j is refused', async (values, reason) => {
  await expect(shared.draft(values)).rejects.toThrow(reason);
});

test('a price typed before the customer was reassigned is kept, but its sending is not', async () => {
  const { rep, colleague, manager, account, draft } = await newShop();
  const { id, lines } = await draft({}, { updatedAt: daysAgo(2) });
  await manager.save('accounts', { ownerId: colleague.id }, account.id);
  await rep.save('quotes', { lines: [{ id: lines[0].id, unitPrice: '90' }], updatedAt: daysAgo(1) }, id);
  await expect(rep.save('quotes', { status: 'sent', updatedAt: daysAgo(1) }, id)).rejects.toThrow('not available');
  expect(await colleague.all('quotes')).toMatchObject([{ status: 'draft', subtotal: '90.00' }]);
});

test('a quote holds 500 lines and no more', async () => {
  const { rep, draft, driver } = shared;
  const { id, subtotal } = await draft({}, { lines: Array.from({ length: 500 }, () => lineOf(driver)) });
  expect(subtotal).toBe('50000.00');
  await expect(rep.save('quotes', { lines: [lineOf(driver)] }, id)).rejects.toThrow('at most 500 lines');
});

test('50 quotes made at once get 50 consecutive numbers, and a refused one uses none', async () => {
  const { rep, manager, draft } = await newShop();
  const refused = expect(draft({}, { status: 'accepted' })).rejects.toThrow('is a draft');
  const quotes = await Promise.all(Array.from({ length: 50 }, (_, n) => draft({}, {}, n % 2 ? rep : manager)));
  await refused;
  const year = dateInDays(0).slice(0, 4);
  expect(quotes.map(({ number }) => number).sort()).toEqual(
    quotes.map((_, n) => `Q-${year}-${String(n + 1).padStart(4, '0')}`),
  );
  expect((await draft({}, { kind: 'order' })).number).toBe(`SO-${year}-0001`);
});

test('numbers grow past 9999', async () => {
  const { admin, draft } = await newShop();
  await draft();
  await server.services.db.updateTable('counters').set({ value: 9999 }).where('orgId', '=', admin.orgId).execute();
  expect((await draft()).number).toMatch(/^Q-\d{4}-10000$/);
});

test('numbers start again at the organisation’s own new year', async () => {
  const own = await startServer();
  const year = new Date().getFullYear() + 1;
  own.setClock(`${year}-12-31T23:58:00+13:00`);
  const { draft } = await openShop(await own.firm({ timeZone: 'Pacific/Auckland' }));
  const before = await draft();
  own.setClock(`${year + 1}-01-01T00:05:00+13:00`);
  const after = await draft();
  await own.close();
  expect([before.number, after.number]).toEqual([`Q-${year}-0001`, `Q-${year + 1}-0001`]);
});

test('repeated requests give one quote, one notification and one order', async () => {
  const { rep, manager, account, driver } = await newShop();
  const thrice = (request) => Promise.all([1, 2, 3].map(() => rep.call('POST', '/outbox', request)));
  const made = item('quotes', { accountId: account.id, lines: [lineOf(driver, { discountPct: '20' })] });
  await thrice(made);
  await thrice(item('quotes', { status: 'sent' }, made.recordId));
  await manager.save('quotes', { status: 'sent' }, made.recordId);
  await rep.save('quotes', { status: 'accepted' }, made.recordId);
  const order = item('quotes', { kind: 'order', sourceQuoteId: made.recordId });
  await thrice(order);
  await manager.save('quotes', order.payload, order.recordId);
  await expect(rep.save('quotes', order.payload)).rejects.toThrow('has already become an order');
  expect((await rep.all('quotes')).map(({ kind }) => kind).sort()).toEqual(['order', 'quotation']);
  expect((await manager.call('GET', '/notifications')).notifications).toHaveLength(1);
});

if (samples) {
  test('Northwind’s 830 orders total 1,265,793.29, and 355 need approval', { timeout: 180_000 }, async () => {
    const firm = await server.firm();
    await loadNorthwind(firm);
    const quotes = await firm.rep.all('quotes');
    const sum = (field) =>
      sumAmounts(
        quotes.map((quote) => quote[field]),
        'USD',
      );
    expect({
      customers: (await firm.rep.all('accounts')).length,
      products: (await firm.rep.all('products')).length,
      quotes: quotes.length,
      subtotal: sum('subtotal'),
      total: sum('total'),
      pending: quotes.filter(({ status }) => status === 'pending_approval').length,
    }).toEqual({ customers: 91, products: 77, quotes: 830, subtotal: '1354458.59', total: '1265793.29', pending: 355 });
  });
}
