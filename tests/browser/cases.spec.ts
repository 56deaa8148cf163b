import { daysAgo } from '../../demo/firm';
import { expect, test } from '../support/browser';

test('a rep handles an urgent case offline, and her manager is told', async ({ firm, phoneOf }) => {
  const { rep, manager, admin } = firm;
  await admin.save('organisations', { caseCategories: ['Billing', 'Delivery'] }, admin.orgId);
  await rep.save('accounts', { name: 'Acme Tools' });
  const app = await phoneOf(rep);
  await app.goOffline();
  await app.tap('Cases');
  await app.tap('Log a case');
  await app.tap('Save');
  await app.sees('Customer required', 'Subject required');
  await app.tap('Customer');
  await app.tap('Acme Tools');
  await app.fill({
    Subject: 'Two torque drivers arrived damaged',
    Description: 'The crate was crushed at one corner.',
  });
  await app.field('Category').selectOption({ label: 'Delivery' });
  await app.tap('Urgent');
  await app.shot('case-form');
  await app.tap('Save');
  await app.sees('Urgent · Acme Tools · Today');
  await app.shot('cases');
  await app.tap(/^Two torque drivers/);
  await app.fill({ Comment: 'Asked for photos' });
  await app.tap('Add comment');
  await expect(app.field('Comment')).toHaveValue('');
  await app.tap('Start work');
  await app.sees('In progress', 'Asked for photos');
  await app.shot('case');
  for (const move of ['Mark as waiting', 'Resume work', 'Resolve', 'Reopen', 'Resolve']) await app.tap(move);
  await app.sees('Resolved');
  await app.goOnline();
  await expect.poll(() => rep.all('cases')).toMatchObject([{ status: 'resolved', category: 'Delivery' }]);

  const desk = await phoneOf(manager);
  await desk.tap(/Urgent case at Acme Tools.*Today/);
  await desk.sees('Asked for photos');
  await desk.tap('Close case');
  await desk.sees('Close this case?');
  await desk.tap('Close case');
  await expect.poll(() => rep.all('cases')).toMatchObject([{ status: 'closed' }]);
});

test('check 11: case reopen window', async ({ firm: { rep }, phoneOf }) => {
  const { id: accountId } = await rep.save('accounts', { name: 'Acme Tools' });
  for (const days of [13, 15]) {
    const updatedAt = daysAgo(days);
    const { id } = await rep.save('cases', { accountId, subject: `Resolved ${days} days ago`, updatedAt });
    for (const status of ['in_progress', 'resolved']) await rep.save('cases', { status, updatedAt }, id);
  }
  const app = await phoneOf(rep, { viewport: { width: 320, height: 640 } });
  await app.tap('Cases');
  await app.tap(/^Resolved 13/);
  await app.sees('Reopen');
  await app.tap('Back');
  await app.fill({ Search: 'days 15' });
  await app.doesNotSee('Resolved 13 days ago');
  await app.tap(/^Resolved 15/);
  await app.sees(/can no longer be reopened/, 'Close case');
  await app.doesNotSee('Reopen');
  await app.shot('case-too-late');
});
