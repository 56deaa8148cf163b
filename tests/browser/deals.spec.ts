import { dateInDays, daysAgo } from '../../demo/firm';
import { seedDemo } from '../../demo/seed';
import { expect, test } from '../support/browser';
import { centreOf, Finger } from '../support/Finger';
import { pipelineOf } from '../support/pipeline';

const column = (app, name) => app.page.getByRole('group', { name, exact: true });
const card = (app, title) => app.button(new RegExp(`^${title}`));
const overlay = (app) => app.page.getByTestId('dragOverlay');

async function lift(app, title) {
  await card(app, title).scrollIntoViewIfNeeded();
  const finger = await Finger.touch(app.page, await centreOf(card(app, title)));
  await expect(overlay(app)).toBeVisible();
  return finger;
}

async function swipeTo(app, name) {
  await column(app, name).evaluate((element) => element.scrollIntoView({ inline: 'start' }));
}

test('check 3: lost reason required, by drag, by the menu and by the deal’s button', async ({ firm, phoneOf }) => {
  const { stage, addDeal, stored } = await pipelineOf(firm);
  await firm.admin.save('organisations', { lostReasons: ['Price', 'No budget'] }, firm.admin.orgId);
  const deal = await addDeal('Line upgrade', 'Proposal', { amount: '18400' });
  const app = await phoneOf(firm.rep);
  await app.tab('Pipeline');
  await app.sees('$18,400 open');
  await swipeTo(app, 'Proposal');
  async function isBlocked() {
    await app.tap('Mark as lost');
    await app.sees('Reason required');
    await app.shot('deal-lost');
    await app.tap('Close');
  }

  const finger = await lift(app, 'Line upgrade');
  await finger.slideTo(await centreOf(overlay(app).getByText('Lost')));
  await finger.release();
  await isBlocked();

  await app.tap('Move Line upgrade');
  await app.tap('Lost');
  await isBlocked();

  await card(app, 'Line upgrade').click();
  await app.tap('Lost');
  await isBlocked();
  await app.sync();
  expect(await stored(deal)).toMatchObject({ stageId: stage.Proposal });

  await app.tap('Lost');
  await app.tap('No budget');
  await app.tap('Mark as lost');
  await app.sees(/^Lost · /, 'No budget');
  await app.tap('Reopen in Proposal');
  await app.sees('Moved to Proposal');
  await app.sync();
  expect(await stored(deal)).toMatchObject({ stageId: stage.Proposal, closedAt: null, lostReason: null });
});

test('check 4: weighted value', async ({ firm, phoneOf }) => {
  const { addDeal } = await pipelineOf(firm);
  await addDeal('Spare parts', 'Qualified', { amount: '1000' });
  await addDeal('Line upgrade', 'Proposal', { amount: '2000' });
  const app = await phoneOf(firm.rep);
  await app.tab('Pipeline');
  await app.sees('$3,000 open', 'Weighted $1,500');
  await app.fill({ Search: 'spare' });
  await app.sees('$1,000 open', 'Weighted $300');
});

test('a touch drag reaches a column that starts off screen, offline, and can be undone', async ({ firm, phoneOf }) => {
  const { stage, addDeal, stored } = await pipelineOf(firm);
  const deal = await addDeal('Line upgrade', 'Prospect', { amount: '1000', updatedAt: daysAgo(5) });
  const app = await phoneOf(firm.rep);
  await app.tab('Pipeline');
  await app.sees('Weighted $100');
  await app.goOffline();
  await expect(column(app, 'Proposal')).not.toBeInViewport();
  const finger = await lift(app, 'Line upgrade');
  await finger.slideTo({ x: 380 });
  await expect(column(app, 'Proposal')).toBeInViewport({ ratio: 0.5 });
  await finger.slideTo({ x: 220, y: 420 }, 1);
  await expect(column(app, 'Proposal')).toBeInViewport({ ratio: 0.99 });
  await app.shot('deals-drag');
  await finger.release();
  await app.sees('Moved to Proposal', 'Weighted $600');
  await expect(column(app, 'Proposal')).toContainText('Line upgrade');
  await app.tap('Undo');
  await app.sees('Weighted $100', '2 waiting');
  await app.goOnline();
  expect(await stored(deal)).toMatchObject({ stageId: stage.Prospect, stageEnteredAt: deal.stageEnteredAt });
});

test('a cancelled drag changes nothing, and a swipe over cards scrolls', async ({ firm, phoneOf }) => {
  const { addDeal } = await pipelineOf(firm);
  for (let day = 1; day <= 40; day++) await addDeal(`Order ${day}.`, 'Prospect', { expectedClose: dateInDays(day) });
  const app = await phoneOf(firm.rep);
  await app.tab('Pipeline');
  await app.goOffline();
  const cancellations = [
    async (finger) => (await finger.slideTo({ x: 120, y: 600 }), finger.release()),
    async (finger) => (await finger.slideTo({ y: 40 }), finger.release()),
    async (finger) => (await finger.slideTo({ x: 300, y: 730 }), finger.cancel()),
    (finger) => finger.release(),
  ];
  for (const cancel of cancellations) {
    await cancel(await lift(app, 'Order 2\\.'));
    await expect(overlay(app)).toBeHidden();
    await expect(card(app, 'Order 1\\.')).toBeInViewport({ ratio: 1 });
  }

  for (const [to, gone] of [
    [{ y: 220 }, card(app, 'Order 1\\.')],
    [{ x: 10 }, column(app, 'Prospect').getByRole('heading')],
  ]) {
    const finger = await Finger.touch(app.page, { x: 270, y: 640 });
    await finger.slideTo(to);
    await expect(overlay(app)).toBeHidden();
    await finger.release();
    await expect(gone).not.toBeInViewport({ ratio: 0.2 });
  }
  await app.sees('40 deals · $0');
  await app.doesNotSee(/waiting$|^Mark as/);
});

test('a rep adds a deal, clears its risks, wins it at another amount and undoes that', async ({ firm, phoneOf }) => {
  await pipelineOf(firm);
  const app = await phoneOf(firm.rep);
  await app.tab('Pipeline');
  await app.sees('No open deals yet');
  await app.shot('deals-empty');
  await app.tap('Add deal');
  await app.tap('Save');
  await app.sees('Customer required', 'Title required');
  await app.tap('Customer');
  await app.tap('Acme Tools');
  await app.fill({ Title: 'Line upgrade', 'Amount (USD)': '18,400', 'Expected close': dateInDays(-2) });
  await app.shot('deal-form');
  await app.tap('Save');
  await app.sees('Close date passed +1');
  await card(app, 'Line upgrade').click();
  await app.tap('Set a new date');
  await app.tap(/^In two weeks/);
  await app.doesNotSee('Close date passed');
  await app.tap('Plan a step');
  await app.fill({ Title: 'Send pricing' });
  await app.tap('Save');
  await app.sees(/^Next: /);
  await app.doesNotSee('No next step');
  await app.tap('Move to Negotiation');
  await app.sees('80%', '$14,720');
  await app.tap('Won');
  await app.fill({ 'Final amount (USD)': '17900.50' });
  await app.tap('Mark as won');
  await app.sees(/^Won · /, '$17,900.50', 'Moved to Won');
  await app.shot('deal-won');
  await app.tap('Undo');
  await app.sees('$18,400', '80%');
  await expect(column(app, 'Stage history')).not.toContainText('Won');
  await app.sync();
  expect(await firm.rep.all('deals')).toMatchObject([{ amount: '18400.00', closedAt: null }]);
});

test('a colleague’s deal on one’s own customer is read-only and not on the board', async ({ firm, phoneOf }) => {
  const { addDeal } = await pipelineOf(firm);
  const deal = await addDeal('Theirs', 'Prospect', { ownerId: firm.colleague.id, amount: '5' }, firm.manager);
  const app = await phoneOf(firm.rep);
  await app.tab('Pipeline');
  await app.sync();
  await app.sees('$0 open');
  await app.open(`deals/${deal.id}`);
  await app.sees('This is Rep South’s deal, so you can only read it.');
  await expect(app.button(/^(Won|Lost|Move to .*|Plan a step)$/)).toHaveCount(0);
});

test('a manager’s filters are remembered, and she reassigns and deletes a deal', async ({ server, phoneOf }) => {
  const firm = await seedDemo(server.address, `${crypto.randomUUID()}.example`);
  const app = await phoneOf(firm.manager);
  await app.tab('Pipeline');
  await app.sees('Second warehouse', /· Rep North$/, /· Rep South$/);
  await app.shot('deals-board');
  await app.tap('Show as a list');
  await app.tap('Whole team');
  await app.tap('Rep South');
  await app.tap('Risk');
  await app.tap('Close date passed');
  await app.sees('$12,750 open', 'Conveyor belts');
  await app.page.reload();
  await app.sees('$12,750 open', 'Conveyor belts');
  await expect(app.button('Show as a board')).toBeVisible();
  await app.shot('deals-list');
  await card(app, 'Conveyor belts').click();
  await app.sees('No move or contact for 41 days; Qualified allows 21.', '41 days so far', '29 days');
  await app.shot('deal');
  await column(app, 'Stage history').scrollIntoViewIfNeeded();
  await app.shot('deal-history');

  const stored = async () => (await firm.manager.all('deals')).find(({ title }) => title === 'Conveyor belts');
  await app.tap('More actions');
  await app.tap('Reassign');
  await app.field('New owner').selectOption({ label: 'Rep North' });
  await app.shot('deal-reassign');
  await app.tap('Reassign');
  await app.sees('Reassigned to Rep North');
  await expect.poll(stored).toMatchObject({ ownerId: firm.rep.id });
  await app.shot('deal-reassigned');
  await app.tap('More actions');
  await app.tap('Delete');
  await app.sees('Deal deleted');
  await app.shot('deal-deleted');
  await expect.poll(stored).toMatchObject({ deletedAt: expect.any(String) });
  await app.tap('Undo');
  await expect.poll(stored).toMatchObject({ deletedAt: null });
});

test('long names fit a narrow phone, and a wide window drags with a mouse', async ({ firm, phoneOf }) => {
  const { stage, addDeal, stored } = await pipelineOf(firm);
  const title = 'Replacement of the entire northern cold store racking system';
  const deal = await addDeal(title, 'Prospect', { amount: '987654321.99', expectedClose: dateInDays(-400) });
  const app = await phoneOf(firm.manager, { viewport: { width: 320, height: 640 } });
  await app.tab('Pipeline');
  await expect(card(app, title)).toBeInViewport({ ratio: 1 });
  await app.shot('deals-narrow');
  await card(app, title).click();
  await expect(app.button('Won')).toBeInViewport({ ratio: 1 });
  await app.shot('deal-narrow');
  await app.tap('Back');

  await app.page.setViewportSize({ width: 1280, height: 640 });
  await expect(column(app, 'Negotiation')).toBeInViewport({ ratio: 0.99 });
  await card(app, title).hover();
  await app.page.mouse.down();
  await expect(overlay(app)).toBeVisible();
  const { x, y } = await centreOf(column(app, 'Negotiation'));
  await app.page.mouse.move(x, y, { steps: 6 });
  await app.page.mouse.up();
  await expect(column(app, 'Negotiation')).toContainText(title);
  await app.shot('deals-wide');
  await app.sync();
  expect(await stored(deal)).toMatchObject({ stageId: stage.Negotiation });
});

test('an admin adds, renames, reorders and removes stages, and lists lost reasons', async ({ firm, phoneOf }) => {
  const { addDeal } = await pipelineOf(firm);
  await addDeal('Line upgrade', 'Prospect', { amount: '1000' });
  const app = await phoneOf(firm.admin);
  await app.open('stages');
  await app.tap('Add stage');
  await app.fill({ Name: 'proposal', 'Probability (%)': '45' });
  await app.tap('Save');
  await app.sees('There is already a stage called proposal.');
  await app.shot('stage-form');
  await app.fill({ Name: 'Site survey' });
  await app.tap('Save');
  await app.tap('Move Site survey up');
  await app.tap(/^Qualified/);
  await app.fill({ Name: 'Discovery' });
  await app.tap('Save');
  await app.tap(/^Prospect/);
  await app.tap('Remove stage');
  await app.sees(/^It holds 1 deal\./);
  await app.tap('Remove stage');
  await app.sees('Destination required');
  await app.tap('Site survey');
  await app.tap('Remove stage');
  await app.fill({ 'New reason': 'Price' });
  await app.tap('Add reason');
  await app.sees('Price');
  await app.shot('stages');
  await app.tap('Back');
  await app.tab('Pipeline');
  await app.sees('Weighted $450');
  await expect(app.page.getByRole('group').getByRole('heading')).toHaveText([
    'Discovery · 30%',
    /^Proposal/,
    'Site survey · 45%',
    /^Negotiation/,
    'Won · This month',
    'Lost · This month',
  ]);
  await app.sync();
  expect(await firm.rep.all('organisations')).toMatchObject([{ lostReasons: ['Price'] }]);
});
