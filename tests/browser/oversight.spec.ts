import { randomUUID } from 'node:crypto';
import { targetId } from '@sales-crm/core/targets/schema';
import { periodRange } from '@sales-crm/core/time/calendar';
import { item } from '../../demo/client';
import { dateInDays, daysAgo } from '../../demo/firm';
import { expect, test } from '../support/browser';

const LONG_NAME = 'Rep West, Key Accounts for the Highlands and Western Islands';
const thisMonth = () => dateInDays(0).slice(0, 7);
const inboxOf = async (user) => (await user.call('GET', '/notifications')).notifications;

/** The firm's manager gains a sub-manager with a rep of her own, and every rep gets deals. */
async function growTeam(firm) {
  const { admin, manager, rep, colleague, outsider } = firm;
  const subManager = await admin.invite('manager', 'Area Manager', manager.id);
  const west = await subManager.invite('rep', LONG_NAME);
  const stage = Object.fromEntries((await admin.all('stages')).map(({ id, name }) => [name, id]));
  const accounts = new Map();
  async function deal(owner, title, amount, stageName, ...edits) {
    if (!accounts.has(owner))
      accounts.set(
        owner,
        await owner.save('accounts', {
          name: ['Acme Tools', 'Quay Marine', 'Kestrel Foods', 'Tern Aviation'][accounts.size],
        }),
      );
    const terms = { title, amount, stageId: stage[stageName], expectedClose: dateInDays(0), updatedAt: daysAgo(100) };
    const saved = await owner.save('deals', { accountId: accounts.get(owner).id, ...terms });
    for (const edit of edits) await owner.save('deals', edit, saved.id);
    return saved;
  }
  await deal(rep, 'Line upgrade', '18000', 'Proposal', { amount: '20000' });
  await deal(rep, 'Spare parts', '31200', 'Negotiation', { stageId: stage.Won });
  await deal(colleague, 'Annual service', '6000', 'Prospect', {
    stageId: stage.Qualified,
    expectedClose: dateInDays(40),
  });
  await deal(colleague, 'Dock cranes', '12000', 'Proposal', { stageId: stage.Lost, lostReason: 'Price' });
  await deal(west, 'Cold store racking', '42000', 'Prospect');
  await deal(outsider, 'Export hangar', '777000', 'Prospect');
  await rep.save('leads', { company: 'Orchard Supply' });
  await rep.save('activities', { type: 'call', title: 'Pricing call' });
  await rep.save('activities', { type: 'task', title: 'Send drawings', dueAt: daysAgo(2) });
  await rep.save('cases', { accountId: accounts.get(rep).id, subject: 'Conveyor stopped', priority: 'urgent' });
  await manager.save(
    'targets',
    { userId: colleague.id, month: thisMonth(), amount: '40000' },
    targetId(colleague.id, thisMonth()),
  );
  return { subManager, west, accounts };
}

async function openTeam(app) {
  await app.tab('Pipeline');
  await app.tab('Team');
}

/** How far along its track a row's bar reaches. */
const barShare = (app, name) =>
  app
    .button(name)
    .getByTestId('row-plot')
    .evaluate((track) => {
      const isFilled = (element) => globalThis.getComputedStyle(element).backgroundColor === 'rgb(133, 75, 218)';
      const bar = [...track.querySelectorAll('*')].find(isFilled);
      const { left, width } = track.getBoundingClientRect();
      return bar ? (bar.getBoundingClientRect().right - left) / width : 0;
    });

test('a manager reviews her whole tree, approves and reassigns, and each phone follows', async ({ firm, phoneOf }) => {
  const { west, accounts } = await growTeam(firm);
  const product = await firm.admin.save('products', { name: 'Torque driver TD-40', sku: 'TD-40', unitPrice: '450' });
  const lines = [{ id: randomUUID(), productId: product.id, qty: '2', unitPrice: '450', discountPct: '20' }];
  const quote = await west.save('quotes', { accountId: accounts.get(west).id, kind: 'quotation', lines });
  await west.save('quotes', { status: 'sent' }, quote.id);
  const [app, north, south, westPhone] = [
    await phoneOf(firm.manager),
    await phoneOf(firm.rep),
    await phoneOf(firm.colleague),
    await phoneOf(west),
  ];

  await openTeam(app);
  await expect(app.button('Prospect: $42,000 · 1 deal')).toBeVisible();
  await app.shot('team');
  await app.tap('Whole team');
  await app.sees('Rep North', 'Rep South', 'Area Manager', LONG_NAME);
  await app.doesNotSee(/Export/);
  await app.tap('Area Manager’s team');
  await expect(app.button('Proposal: $0 · 0 deals')).toBeVisible();
  await app.sees('$42,000 open');
  await app.tap('Area Manager’s team');
  await app.tap('Whole team');

  await app.tap(/^1 quote waits for you/);
  await app.sees('Kestrel Foods', '$720.00', '$180.00 given away', '2 × $450.00 · 20% off');
  await app.shot('approvals');
  await app.tap('Approve');
  await app.sees('No quotes wait for you');
  await app.tap('Back');

  await app.tap('Proposal: $20,000 · 1 deal');
  await app.sees('1 deal · $20,000', 'Weighted $12,000');
  await app.tap('Select');
  await app.tap(/^Line upgrade/);
  await app.sees('1 selected');
  await app.tap('Reassign');
  await app.sees('What moves');
  await app.tap('Reassign');
  await app.sees('New owner required', '1 deal');
  await app.field('New owner').selectOption({ label: 'Rep South' });
  await app.shot('reassign');
  await app.tap('Reassign');
  await app.sees('Acme Tools · Rep South');
  await expect
    .poll(async () => (await firm.colleague.all('deals')).map(({ title }) => title))
    .toContain('Line upgrade');

  for (const phone of [north, south, westPhone]) await phone.sync();
  await south.open('report-records?figure=open&scope=self');
  await south.sees('Line upgrade', '2 deals · $26,000');
  await south.open('notifications');
  await south.sees('Sales Manager gave you a deal');
  await north.open('report-records?figure=open&scope=self');
  await north.sees('Nothing here');
  await westPhone.open('quotes');
  await expect(westPhone.button(/Kestrel Foods/)).toContainText('Sent');

  await firm.admin.save('accounts', { ownerId: firm.outsider.id }, accounts.get(west).id);
  await app.sync();
  await app.open('report-records?figure=step&part=movedOut&scope=team&period=quarter');
  await app.sees('Moved to another team', '1 deal · $42,000', 'A deal now with another team');
  await app.shot('moved-out');

  await north.open('report-records?figure=open&scope=team');
  await north.sees('These figures are not available to you');
  expect((await firm.rep.request('GET', '/reports?period=month&scope=team')).status).toBe(403);
});

test('a review on a train: targets, forecast, changes, losses and a rep’s page work offline', async ({
  firm,
  phoneOf,
}) => {
  await growTeam(firm);
  const app = await phoneOf(firm.manager);
  await openTeam(app);
  await app.sees('$31,200 won', 'of $40,000');
  await expect.poll(() => barShare(app, /^Prospect: /)).toBeCloseTo(1, 1);
  await expect.poll(() => barShare(app, /^Proposal: /)).toBeCloseTo(20_000 / 42_000, 1);
  await app.goOffline();

  await app.tap('Set targets');
  await app.tap(/^Rep North/);
  await app.fill({ 'Monthly target': '-5' });
  await app.tap('Save');
  await app.sees('Target cannot be negative');
  await app.fill({ 'Monthly target': '50000' });
  await app.tap('3 months');
  await app.shot('target-sheet');
  await app.tap('Save');
  await app.sees('Together $90,000');
  await app.tap('Back');

  await app.tab('Forecast');
  await app.sees('$42,600 short', '$47,400 expected · 1.1× coverage');
  await expect(app.page.getByTestId('column-plot')).toBeVisible();
  await app.shot('forecast');
  await app.tap('Open: $62,000 · This month');
  await app.sees('2 deals · $62,000', 'Weighted $16,200');
  await app.tap('Back');
  await app.tap('$42,600 short');
  await app.sees('3 deals · $93,200', '$47,400 expected');
  await app.tap('Back');
  await app.tap('Open deals');
  await app.sees('3 deals · $68,000');
  await app.tap('Back');

  await app.tap('What changed');
  for (const step of [
    'Opening pipeline · $109,200 · 5 deals',
    'Raised · +$2,000 · 1 deal',
    'Won · −$31,200 · 1 deal',
    'Lost · −$12,000 · 1 deal',
    'Pipeline today · $68,000 · 3 deals',
  ])
    await expect(app.button(step)).toBeVisible();
  await app.shot('what-changed');
  await app.tap(/^1 deal slipped/);
  await app.sees('Annual service', /Slipped from/);
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('Why we lose');
  await app.sees('50%', '100 days');
  await app.shot('why-we-lose');
  await app.tap('Price: $12,000 · 1 deal');
  await app.sees('Dock cranes');
  await app.tap('Back');
  await app.tap('Back');

  await app.tab('Team');
  await app.button(/^Rep South/).scrollIntoViewIfNeeded();
  await app.shot('team-people');
  await app.tap(/^Rep North/);
  await app.sees('100%', 'of $50,000', '1 overdue task', '1 urgent case', '1 lead never contacted');
  await app.shot('rep');
  await app.tap('Comment');
  await app.shot('records');
  await app.tap('Comment on Line upgrade');
  await app.fill({ Comment: 'Ask for the budget' });
  await app.tap('Close');
  await app.sees('What you typed here has not been saved.');
  await app.tap('Send comment');
  await app.tap('Back');
  await app.tab('Board');
  await app
    .text(/^Proposal/)
    .first()
    .scrollIntoViewIfNeeded();
  await app.sees('Line upgrade');
  await app.doesNotSee('Cold store racking');
  await app.tab('Overview');
  await app.tap('Assign task');
  await app.fill({ Title: 'Book the site visit' });
  await app.tap('Save');
  await app.tap('Back');
  await app.goOnline();
  expect((await inboxOf(firm.rep)).map(({ body }) => body).sort()).toEqual([
    'Ask for the budget',
    'Book the site visit',
  ]);

  const north = await phoneOf(firm.rep);
  await north.sees('$31,200 won', 'of $50,000');

  await app.open(`rep/${firm.rep.id}`);
  await app.tap('Reassign');
  await app.sees('1 lead', '1 customer', '1 deal', '1 case', '2 open tasks');
  await app.field('Who takes over').selectOption({ label: 'Rep South' });
  await app.tap('Reassign');
  await app.sees('Nothing needs attention.');
  expect(await inboxOf(firm.colleague)).toHaveLength(1);
});

test('reports stay readable with no data, one rep and fifty, on a small phone', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.otherManager, { viewport: { width: 320, height: 640 } });
  await app.open('reports');
  await expect(app.button('This month: – · 0 of 0 new leads converted')).toBeAttached();
  await app.shot('reports-empty');

  const stages = await firm.admin.all('stages');
  const stageId = stages.find(({ kind }) => kind === 'won').id;
  const account = await firm.outsider.save('accounts', { name: 'Tern Aviation' });
  const lastMonth = periodRange('month', new Date(), 'UTC', -1).start;
  await firm.outsider.save('deals', {
    accountId: account.id,
    title: 'Hangar',
    amount: '1250000',
    stageId,
    updatedAt: lastMonth,
  });
  await firm.outsider.save('deals', { accountId: account.id, title: 'Doors', amount: '800000', stageId });
  await firm.outsider.save('cases', { accountId: account.id, subject: 'Door sticks', priority: 'high' });
  await app.sync();
  await app.tap('Won · Last month · $1,250,000');
  await app.sees('Hangar');
  await app.tap('Back');
  await app.shot('reports-one');
  await app.tab('Me');
  await expect(app.button('Won · Last month · $0')).toBeVisible();
  await app.tab('Team');

  const reps = [];
  for (let index = 1; index < 50; index++)
    reps.push(await firm.otherManager.invite('rep', index === 49 ? LONG_NAME : `Rep ${index}`));
  await firm.otherManager.saveAll(
    reps.flatMap(({ id }, index) => [
      item('deals', {
        accountId: account.id,
        ownerId: id,
        title: 'Fleet',
        amount: `${index}234567`,
        expectedClose: dateInDays(index * 3),
      }),
      ...Array.from({ length: index % 7 }, () => item('activities', { type: 'visit', title: 'Visit', userId: id })),
    ]),
  );
  await app.sync();
  await app.button('Show all 51').scrollIntoViewIfNeeded();
  await app.shot('reports-busiest');
  await app.tap('Show all 51');
  await app.button('Rep 7: 6 · Last month: 0').scrollIntoViewIfNeeded();
  await expect(app.page.getByRole('button', { name: /^Rep .*Last month/ })).toHaveCount(50);
  await app.shot('reports-fifty');
  await app.tap('Back');
  await openTeam(app);
  await app.sees('Pipeline by stage');
  await app.shot('team-small');
  await app.tab('Forecast');
  await app.sees('By closing month');
  await app.shot('forecast-small');
});
