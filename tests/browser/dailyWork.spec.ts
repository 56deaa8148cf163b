import { targetId } from '@sales-crm/core/targets/schema';
import { Client } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { expect, test } from '../support/browser';

const MINUTE = 60_000;
const mayNotify = { permissions: ['notifications'] };
const todayAt = (time, days = 0) => `${daysAgo(-days).slice(0, 10)}T${time}:00.000Z`;

test('Today lists the day in time order, and a tick completes an item', async ({ firm: { rep, manager }, phoneOf }) => {
  const { id: relatedId } = await rep.save('accounts', { name: 'Acme Tools', phone: '+44 113 496 0100' });
  const month = daysAgo(0).slice(0, 7);
  await manager.save('targets', { userId: rep.id, month, amount: '50000' }, targetId(rep.id, month));
  for (const [type, title, dueAt] of [
    ['meeting', 'Demo for purchasing', todayAt('14:30')],
    ['meeting', 'Quarterly review of every open order, with the heads of purchasing and finance', todayAt('09:00', 3)],
    ['task', 'Send revised pricing', todayAt('16:00', -1)],
    ['call', 'Call about renewal', todayAt('11:00')],
    ['meeting', 'Site visit', todayAt('09:30')],
  ])
    await rep.save('activities', { type, title, dueAt, relatedType: 'account', relatedId });
  const app = await phoneOf(undefined, mayNotify);
  await app.page.clock.install({ time: todayAt('08:00') });
  await app.signIn(rep);
  await app.sees('Good morning', 'Overdue', /^Quarterly review/);
  await expect(app.page.getByRole('button', { name: /· Acme Tools$/ })).toHaveText([
    /Send revised pricing/,
    /Site visit/,
    /Call about renewal/,
    /Demo for purchasing/,
    /Quarterly review/,
  ]);
  await expect(app.text('Yesterday 4:00 PM')).toHaveCSS('color', 'rgb(180, 35, 24)');
  await app.shot('today');
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.shot('today-narrow');

  await app.page.getByRole('checkbox', { name: 'Done: Send revised pricing' }).click();
  await app.doesNotSee('Overdue');
  await app.tap('Undo');
  await app.sees('Overdue');
  await app.page.clock.fastForward('02:00:00');
  await app.sees('Was due 9:30 AM');
});

test('far west of her organisation, Today goes by the phone’s day and a date stays as typed', async ({
  firm: { rep },
  phoneOf,
}) => {
  const { id: accountId } = await rep.save('accounts', { name: 'Acme Tools' });
  const deal = await rep.save('deals', { accountId, title: 'Line upgrade', expectedClose: '2040-03-01' });
  for (const time of ['09:30', '10:30'])
    await rep.save('activities', { type: 'task', title: 'Ring', dueAt: todayAt(time) });
  const app = await phoneOf(undefined, { timezoneId: 'Pacific/Honolulu' });
  await app.page.clock.install({ time: todayAt('02:00') });
  await app.signIn(rep);
  await app.sees('Good afternoon', '11:30 PM', 'Tomorrow', '12:30 AM');
  await app.open(`deals/${deal.id}`);
  await app.sees(/closes Mar 1, 2040$/);
  await app.tap('More actions');
  await app.tap('Edit');
  await expect(app.field('Expected close')).toHaveValue('2040-03-01');
});

test('a new admin is shown her next steps, and saves a lead in 3 taps', async ({ server, phoneOf }) => {
  const admin = await Client.register(server.address);
  const app = await phoneOf(admin);
  await app.sees('Add your products', 'Fill in your company details', 'Invite your team', 'Import leads and customers');
  await app.sees('Notifications are off', 'Nothing planned for today');
  await app.shot('today-new');
  await app.tap('Add');
  await app.tap('Lead');
  await app.fill({ Company: 'Acme Tools' });
  await app.tap('Save');
  await expect.poll(() => admin.all('leads')).toMatchObject([{ company: 'Acme Tools' }]);
  expect(app.taps).toBe(3);
  await app.open();
  await app.sees('Invite your team');
  await app.doesNotSee('Import leads and customers');
  await app.tap('Hide these steps');
  await app.doesNotSee('Invite your team');
});

test('a long backlog is folded so that today stays in view', async ({ firm: { rep }, phoneOf }) => {
  for (let day = 1; day <= 8; day++)
    await rep.save('activities', { type: 'task', title: `Late ${day}`, dueAt: daysAgo(day) });
  const app = await phoneOf(rep, mayNotify);
  await app.sees('Late 5');
  await app.doesNotSee('Late 6');
  await app.tap('Show 3 more overdue');
  await app.sees('Late 8');
});

test('check 7: reminder', async ({ firm: { rep }, phoneOf }) => {
  const app = await phoneOf(undefined, mayNotify);
  const { page } = app;
  const start = Math.ceil(Date.now() / MINUTE) * MINUTE;
  await page.clock.install({ time: start });
  await page.addInitScript(`window.shown = []; window.Notification = new Proxy(Notification, {
    construct: (Real, [title, options]) => (shown.push(title), new Real(title, options)) })`);
  await app.signIn(rep);
  await app.goOffline();
  await app.tap('Plan a task');
  await app.fill({ Title: 'Send pricing', Due: new Date(start + 10 * MINUTE).toISOString().slice(0, 16) });
  await app.field('Reminder').selectOption({ label: '5 min before' });
  await app.tap('Save');
  await expect(page.getByRole('checkbox', { name: 'Done: Send pricing' })).toBeVisible();

  await page.clock.pauseAt(start + 5 * MINUTE - 1000);
  expect(await page.evaluate('shown')).toEqual([]);
  await page.clock.runFor(1100);
  await expect.poll(() => page.evaluate('shown')).toEqual(['Send pricing']);
  await page.clock.resume();
  await app.sees(/^Send pricing · Due /);
  await app.tap('View');
  await app.tap('Mark as done');
  await app.sees('Nothing planned for today');
});

test('a task given to a rep reaches her as a push that stays until she opens it', async ({ firm, phoneOf }) => {
  const { rep, manager } = firm;
  await rep.save('accounts', { name: 'Acme Tools' });
  const desk = await phoneOf(manager);
  await desk.tap('Add');
  await desk.tap('Meeting');
  await desk.field('Assignee').selectOption({ label: 'Rep North' });
  await desk.fill({ Title: 'Site visit' });
  await desk.tap('Customer');
  await desk.tap('Save');
  await desk.sees('Choose the record to link.');
  await desk.shot('task-form');
  await desk.tap('Customer');
  await desk.tap('Acme Tools');
  await desk.tap('Save');
  await expect.poll(() => rep.all('activities')).toMatchObject([{ type: 'meeting', userId: rep.id, remindMin: 15 }]);

  const app = await phoneOf(rep);
  const queued = async () => (await rep.call('GET', '/notifications')).notifications;
  await app.sees('Sales Manager assigned you a meeting');
  await app.sees('Sales Manager assigned you a meeting · Site visit');
  await app.shot('today-push');
  expect(await queued()).toHaveLength(1);
  await app.goOffline();
  await app.page.reload();
  await app.tap('Notifications');
  await app.sees('1 unread');
  await app.shot('notifications');
  await app.tap(/Sales Manager assigned you a meeting/);
  await app.sees('From Sales Manager', 'Open Acme Tools');
  await app.shot('task');
  await app.goOnline();
  await expect.poll(queued).toEqual([]);
});
