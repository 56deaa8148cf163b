import { seenOf } from '@sales-crm/core/quotes/approval';
import { previewReassignment } from '@sales-crm/core/reports/reassignment';
import { describe, expect, test } from 'vitest';
import { dateInDays, daysAgo } from '../../demo/firm';
import { lineOf, openShop } from '../support/quoting';
import { readingOf } from '../support/reading';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const newShop = async () => openShop(await server.firm());
const { admin, manager, otherManager, rep, colleague, draft, driver } = await newShop();

const ask = (user, { id }, status, more = {}) => user.save('quotes', { status, ...more }, id);
const pending = (owner = rep) => draft({ discountPct: '20' }, { status: 'sent' }, owner);
const sent = (fields = {}) => draft({}, { status: 'sent', ...fields });
const toldOf = async (user, { id }) =>
  (await user.call('GET', '/notifications')).notifications.filter(({ data }) => data.id === id);
const eventsOn = async ({ id }) =>
  (await rep.all('quoteEvents'))
    .filter(({ quoteId }) => quoteId === id)
    .map(({ event, userId, reason }) => [event, userId, reason]);

describe('nothing gets past approval', () => {
  test('exactly at the limit passes', async () => {
    expect(await draft({ discountPct: '15' }, { status: 'sent' })).toMatchObject({ status: 'sent', cleared: true });
  });

  test('a lowered price', async () => {
    expect(await draft({ unitPrice: '84.99' }, { status: 'sent' })).toMatchObject({
      status: 'pending_approval',
      cleared: false,
    });
  });

  test('a draft kept from before a price rise', async () => {
    const shop = await newShop();
    const quote = await shop.draft();
    await shop.admin.save('products', { unitPrice: '150' }, shop.driver.id);
    expect(await ask(shop.rep, quote, 'sent')).toMatchObject({
      status: 'pending_approval',
      lines: [{ listPrice: '150' }],
    });
  });

  test('a direct order', async () => {
    expect((await draft({}, { kind: 'order', status: 'confirmed' })).status).toBe('confirmed');
    const order = await draft({ discountPct: '20' }, { kind: 'order', status: 'confirmed' });
    expect(order.status).toBe('pending_approval');
    await expect(ask(rep, order, 'confirmed')).rejects.toThrow('waits for a decision');
    expect((await ask(manager, order, 'confirmed')).status).toBe('confirmed');
  });

  test('a forged list price, total, tax rate or number', async () => {
    for (const forged of [{ listPrice: '1' }, { lineTotal: '1' }])
      await expect(draft(forged)).rejects.toThrow('cannot be set');
    for (const forged of [{ total: '1' }, { taxRatePct: '0' }, { number: 'Q-1' }, { cleared: true }])
      await expect(draft({}, forged)).rejects.toThrow('cannot be set');
  });

  test('a forged status or kind', async () => {
    const quote = await draft({ discountPct: '20' });
    for (const status of ['accepted', 'confirmed', 'pending_approval', 'rejected'])
      await expect(ask(rep, quote, status)).rejects.toThrow('is a draft');
    await expect(rep.save('quotes', { kind: 'order' }, quote.id)).rejects.toThrow('keeps its kind');
    await ask(rep, quote, 'sent');
    await expect(ask(rep, quote, 'accepted')).rejects.toThrow('is waiting for approval');
    await expect(rep.save('quotes', { kind: 'order', sourceQuoteId: quote.id })).rejects.toThrow(
      'is waiting for approval',
    );
  });

  test('other lines on the order made from a quotation', async () => {
    const { id } = await ask(rep, await sent(), 'accepted');
    const lines = [lineOf(driver, { discountPct: '90' })];
    await expect(rep.save('quotes', { kind: 'order', sourceQuoteId: id, lines })).rejects.toThrow('takes its content');
    const order = await rep.save('quotes', { kind: 'order', sourceQuoteId: id });
    await expect(rep.save('quotes', { sourceQuoteId: id, lines }, order.id)).rejects.toThrow('no longer a draft');
  });

  test('an edit after sending, or one that arrives late from a second phone', async () => {
    const quote = await ask(rep, await draft({}, { updatedAt: daysAgo(2) }), 'sent');
    const lines = [{ id: quote.lines[0].id, discountPct: '50' }];
    for (const edit of [{ lines }, { lines, updatedAt: daysAgo(1) }, { lines, status: 'draft' }, { terms: 'Free' }]) {
      await expect(rep.save('quotes', edit, quote.id)).rejects.toThrow('no longer a draft');
    }
    expect(await rep.all('quotes')).toContainEqual(quote);
  });

  test('a rep, her colleague or another team’s manager deciding', async () => {
    const quote = await pending();
    await expect(ask(rep, quote, 'sent')).rejects.toThrow('waits for a decision');
    for (const user of [colleague, otherManager])
      await expect(ask(user, quote, 'sent')).rejects.toThrow('not available');
  });

  test('a manager deciding her own, even once she has given it to her rep', async () => {
    const quote = await pending(manager);
    expect(await toldOf(admin, quote)).toHaveLength(1);
    await expect(ask(manager, quote, 'sent')).rejects.toThrow('waits for a decision');
    await manager.save('quotes', { ownerId: rep.id }, quote.id);
    await expect(ask(manager, quote, 'sent')).rejects.toThrow('waits for a decision');
    expect((await ask(admin, quote, 'sent')).status).toBe('sent');
  });

  test('an admin’s own quote waits too, and she may decide it', async () => {
    const quote = await pending(admin);
    expect(quote.status).toBe('pending_approval');
    expect((await ask(admin, quote, 'sent')).status).toBe('sent');
  });

  test('an offline approval that lands after the quote was recalled and changed', async () => {
    const quote = await draft({ discountPct: '20' }, { status: 'sent', updatedAt: daysAgo(2) });
    const approveAsSeen = () => ask(manager, quote, 'sent', { seen: seenOf(quote) });
    await ask(rep, quote, 'draft');
    await expect(approveAsSeen()).rejects.toThrow('has changed since you saw it');
    await ask(rep, quote, 'sent', { lines: [{ id: quote.lines[0].id, discountPct: '60' }] });
    await expect(approveAsSeen()).rejects.toThrow('has changed since you saw it');
    await expect(ask(manager, quote, 'sent', { updatedAt: daysAgo(1) })).rejects.toThrow(
      'has changed since you saw it',
    );
  });

  test('a revision or copy of an approved quote', async () => {
    const { id } = await ask(manager, await pending(), 'sent');
    for (const source of [{ copyOfId: id }, { revisionOfId: id }]) {
      expect((await ask(rep, await rep.save('quotes', source), 'sent')).status).toBe('pending_approval');
    }
  });
});

test('the manager is told of a request, and the rep of the answer', async () => {
  const quote = await pending();
  expect(await toldOf(manager, quote)).toMatchObject([{ body: 'Rep North offers Acme Tools more than 15% off.' }]);
  expect(await toldOf(admin, quote)).toEqual([]);
  await expect(ask(manager, quote, 'rejected', { statusReason: ' ' })).rejects.toThrow('Reason required');
  expect(await ask(manager, quote, 'rejected', { statusReason: 'Too low' })).toMatchObject({
    ending: 'not_approved',
    cleared: false,
  });
  expect(await toldOf(rep, quote)).toMatchObject([
    { title: `${quote.number} was not approved`, body: 'Sales Manager: Too low' },
  ]);
  expect(await eventsOn(quote)).toContainEqual(['not_approved', manager.id, 'Too low']);
});

test('a customer’s refusal is told apart from a manager’s', async () => {
  const quote = await ask(rep, await sent(), 'rejected', { statusReason: 'Bought elsewhere' });
  expect(quote).toMatchObject({ status: 'rejected', ending: 'declined', statusReason: 'Bought elsewhere' });
});

test('an empty quote cannot be sent', async () => {
  await expect(sent({ lines: [] })).rejects.toThrow('Add a product');
});

test('a quotation is valid through its last day, and is then revised before it can be accepted', async () => {
  expect((await ask(rep, await sent({ validUntil: dateInDays(0) }), 'accepted')).status).toBe('accepted');
  const expired = await sent({ updatedAt: daysAgo(31) });
  await expect(ask(rep, expired, 'accepted')).rejects.toThrow('has expired');
  const revision = await rep.save('quotes', { revisionOfId: expired.id });
  expect(revision).toMatchObject({
    status: 'draft',
    sourceQuoteId: expired.id,
    validUntil: dateInDays(30),
    total: expired.total,
  });
  expect(revision.number).not.toBe(expired.number);
  expect(await rep.all('quotes')).toContainEqual(
    expect.objectContaining({ id: expired.id, status: 'cancelled', ending: 'superseded', successorId: revision.id }),
  );
  await expect(rep.save('quotes', { revisionOfId: expired.id })).rejects.toThrow('replaced by a revision');
});

describe('an acceptance that arrives after the last valid day', () => {
  const sentOn = (shop, age, lastDay) =>
    shop.draft({}, { status: 'sent', updatedAt: daysAgo(age), validUntil: dateInDays(-lastDay) });

  test('stands if it was noted in time on a phone that has been out of reach since', async () => {
    const shop = await newShop();
    const quote = await sentOn(shop, 20, 5);
    await server.services.db
      .updateTable('users')
      .set({ lastSyncAt: daysAgo(7) })
      .where('id', '=', shop.rep.id)
      .execute();
    expect((await ask(shop.rep, quote, 'accepted', { updatedAt: daysAgo(6) })).status).toBe('accepted');
  });

  test('is refused if its user has synced since', async () => {
    const shop = await newShop();
    const quote = await sentOn(shop, 20, 5);
    await shop.rep.sync();
    // Sync times are written a moment later, or when someone asks for them.
    await shop.manager.call('GET', '/presence');
    await expect(ask(shop.rep, quote, 'accepted', { updatedAt: daysAgo(6) })).rejects.toThrow('has expired');
  });

  test.each([
    ['before the quote was sent', 3, 5],
    ['further back than a phone stays offline', 40, 16],
  ])('is refused if it is dated %s', async (_, age, lastDay) => {
    const shop = await newShop();
    const quote = await sentOn(shop, age, lastDay);
    await expect(ask(shop.rep, quote, 'accepted', { updatedAt: daysAgo(lastDay + 1) })).rejects.toThrow('has expired');
  });
});

describe('a waiting quote that passes to another approver', () => {
  const titlesFor = async (user) => (await user.call('GET', '/notifications')).notifications.map(({ title }) => title);

  test.each([
    ['its own reassignment', ({ outsider }, quote) => ['quotes', { ownerId: outsider.id }, quote.id]],
    ['its deal’s', ({ outsider }, quote) => ['deals', { ownerId: outsider.id }, quote.dealId]],
    ['its customer’s', ({ outsider, account }) => ['accounts', { ownerId: outsider.id }, account.id]],
    ['a deactivation', ({ outsider, rep }) => ['users', { active: false, transferToId: outsider.id }, rep.id]],
    ['a new manager', ({ otherManager, rep }) => ['users', { managerId: otherManager.id }, rep.id]],
  ])('by %s is announced to her once', async (_, move) => {
    const shop = await newShop();
    const deal = await shop.rep.save('deals', { accountId: shop.account.id, title: 'Line upgrade' });
    await shop.draft({}, { dealId: deal.id });
    const quote = await shop.draft({ discountPct: '20' }, { status: 'sent', dealId: deal.id });
    await shop.admin.save(...move(shop, quote));
    for (const user of [shop.manager, shop.otherManager])
      expect(await titlesFor(user)).toEqual([`${quote.number} needs your approval`]);
  });

  test('is one message for several, and none within a team', async () => {
    const shop = await newShop();
    for (const discountPct of ['20', '30']) await shop.draft({ discountPct }, { status: 'sent' });
    await shop.manager.save('accounts', { ownerId: shop.colleague.id }, shop.account.id);
    expect(await titlesFor(shop.manager)).toHaveLength(2);
    await shop.admin.save('accounts', { ownerId: shop.outsider.id }, shop.account.id);
    expect(await titlesFor(shop.otherManager)).toEqual(['2 quotes need your approval']);
  });
});

test('an order keeps what the customer accepted, whatever has changed since', async () => {
  const shop = await newShop();
  const quote = await ask(shop.rep, await shop.draft({ qty: '2', discountPct: '10' }, { status: 'sent' }), 'accepted');
  await shop.admin.save('organisations', { taxRatePct: '20', name: 'Renamed' }, shop.admin.orgId);
  await shop.admin.save('products', { name: 'Renamed', unitPrice: '900', active: false }, shop.driver.id);
  await shop.rep.save('accounts', { name: 'Renamed' }, shop.account.id);
  expect(await shop.manager.save('quotes', { kind: 'order', sourceQuoteId: quote.id })).toMatchObject({
    status: 'confirmed',
    ownerId: shop.rep.id,
    total: '192.60',
    lines: [{ name: 'Torque driver', listPrice: '100', qty: '2' }],
    parties: { seller: { name: 'Example Ltd' }, customer: { name: 'Acme Tools' } },
  });
  await expect(ask(shop.rep, quote, 'cancelled')).rejects.toThrow('already become an order');
});

test('a quote that the customer holds is cancelled before it can be deleted, and stays cancelled', async () => {
  const quote = await sent();
  await expect(rep.remove('quotes', quote.id)).rejects.toThrow('Only a draft');
  await ask(rep, quote, 'cancelled');
  for (const status of ['draft', 'sent', 'accepted'])
    await expect(ask(rep, quote, status)).rejects.toThrow('was cancelled');
  await rep.remove('quotes', quote.id);
  expect((await rep.all('quotes')).find(({ id }) => id === quote.id).deletedAt).not.toBeNull();
});

test('a colleague’s quote cannot be copied, revised or converted', async () => {
  const { id } = await ask(rep, await sent(), 'accepted');
  for (const payload of [{ copyOfId: id }, { revisionOfId: id }, { kind: 'order', sourceQuoteId: id }]) {
    await expect(colleague.save('quotes', payload)).rejects.toThrow('not available');
  }
});

test('a request goes to the owner’s manager, unless she made it herself', async () => {
  const reviseAndSend = async (user) =>
    ask(user, await user.save('quotes', { revisionOfId: (await ask(manager, await pending(), 'sent')).id }), 'sent');
  const timesTold = async (quote) => [(await toldOf(manager, quote)).length, (await toldOf(admin, quote)).length];
  expect(await timesTold(await reviseAndSend(admin))).toEqual([1, 0]);
  expect(await timesTold(await reviseAndSend(manager))).toEqual([0, 1]);
});

test('an accepted quotation is live until its order is made', async () => {
  const shop = await newShop();
  const accepted = async () => ask(shop.rep, await shop.draft({}, { status: 'sent' }), 'accepted');
  const [waiting, ordered] = [await accepted(), await accepted()];
  await shop.rep.save('quotes', { kind: 'order', sourceQuoteId: ordered.id });
  await expect(shop.rep.remove('accounts', shop.account.id)).rejects.toThrow('while it has 1 live quote.');
  const moving = { table: 'accounts', ids: [shop.account.id], toId: shop.colleague.id };
  expect(await previewReassignment(await readingOf(server.services.db, shop.admin), moving)).toMatchObject({
    quotes: 1,
  });

  await shop.admin.save('accounts', { ownerId: shop.colleague.id }, shop.account.id);
  const order = await shop.colleague.save('quotes', { kind: 'order', sourceQuoteId: waiting.id });
  expect(order).toMatchObject({ status: 'confirmed', ownerId: shop.colleague.id });
  expect((await shop.admin.all('quotes')).find(({ id }) => id === ordered.id).ownerId).toBe(shop.rep.id);
});
