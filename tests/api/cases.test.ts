import type { Push } from '@sales-crm/core/notifications/gateway';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import { expect, test } from 'vitest';
import { Client, item } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();

const inboxOf = async (user: Client) =>
  (await user.call<{ notifications: Push[] }>('GET', '/notifications')).notifications;

async function openCase(owner: Client, fields = {}) {
  const updatedAt = daysAgo(30);
  const account = await owner.save('accounts', { name: 'Acme Tools', updatedAt });
  return owner.save('cases', { accountId: account.id, subject: 'Late delivery', updatedAt, ...fields });
}

async function caseResolvedAt(owner: Client, updatedAt: string) {
  const { id } = await openCase(owner);
  await owner.save('cases', { status: 'in_progress', updatedAt }, id);
  return owner.save('cases', { status: 'resolved', updatedAt }, id);
}

test('a case goes from open through waiting to closed, which is final', async () => {
  const { rep } = await server.firm();
  const { id, status } = await openCase(rep);
  expect(status).toBe('open');
  await expect(rep.save('cases', { status: 'resolved' }, id)).rejects.toThrow('is open cannot become resolved');
  for (const next of ['in_progress', 'waiting', 'in_progress', 'resolved', 'closed'] as const) {
    const saved = await rep.save('cases', { status: next }, id);
    expect([saved.status, saved.resolvedAt !== null]).toEqual([next, next === 'resolved' || next === 'closed']);
  }
  await expect(rep.save('cases', { status: 'in_progress' }, id)).rejects.toThrow('closed, which is final');
  await expect(rep.save('cases', { subject: 'Other' }, id)).rejects.toThrow('closed, which is final');
  await expect(openCase(rep, { status: 'closed' })).rejects.toThrow('A new case starts as open.');
});

test('check 11: case reopen window', async () => {
  const { rep } = await server.firm();
  const late = await caseResolvedAt(rep, daysAgo(15));
  await expect(rep.save('cases', { status: 'in_progress' }, late.id)).rejects.toThrow('reopened for 14 days');
  const backdated = rep.save('cases', { status: 'in_progress', updatedAt: daysAgo(10) }, late.id);
  await expect(backdated).rejects.toThrow('reopened for 14 days');

  const justInTime = await caseResolvedAt(rep, new Date(Date.now() - 14 * DAY_MS + 600_000).toISOString());
  expect(await rep.save('cases', { status: 'in_progress' }, justInTime.id)).toMatchObject({ resolvedAt: null });
});

test('an older status change that arrives late loses, and is not refused', async () => {
  const { rep } = await server.firm();
  const { id } = await caseResolvedAt(rep, daysAgo(1));
  expect(await rep.save('cases', { status: 'waiting', updatedAt: daysAgo(2) }, id)).toMatchObject({
    status: 'resolved',
  });
});

test('becoming urgent notifies the owner’s manager once', async () => {
  const { rep, manager, admin } = await server.firm();
  const { id } = await openCase(rep);
  const raise = item('cases', { priority: 'urgent' }, id);
  await rep.saveAll([raise, raise, item('cases', { priority: 'urgent', subject: 'Line stopped' }, id)]);
  expect(await inboxOf(manager)).toMatchObject([
    { title: 'Urgent case at Acme Tools', body: 'Late delivery', data: { table: 'cases', id } },
  ]);
  expect(await inboxOf(admin)).toEqual([]);
});

test('with no manager, an urgent case notifies the admins', async () => {
  const admin = await Client.register(server.address);
  await openCase(await admin.invite('rep', 'Rep'), { priority: 'urgent' });
  await openCase(admin, { priority: 'urgent' });
  expect(await inboxOf(admin)).toHaveLength(1);
});

test('a category is one of the admin’s, and a case keeps one that she removes', async () => {
  const { rep, admin } = await server.firm();
  await admin.save('organisations', { caseCategories: ['Billing', 'Delivery'] }, admin.orgId);
  await expect(openCase(rep, { category: 'Other' })).rejects.toThrow('Category must be one of: Billing, Delivery');
  const { id } = await openCase(rep, { category: 'Billing' });
  await admin.save('organisations', { caseCategories: ['Delivery'] }, admin.orgId);
  expect(await rep.save('cases', { category: 'Billing', priority: 'low' }, id)).toMatchObject({ category: 'Billing' });
});

test('comments follow their case and stay their author’s', async () => {
  const { rep, manager, colleague } = await server.firm();
  const { id: caseId, accountId } = await openCase(rep);
  const comment = await manager.save('caseComments', { caseId, body: 'Offer a refund' });
  expect(await rep.all('caseComments')).toMatchObject([{ userId: manager.id, body: 'Offer a refund' }]);
  expect(await colleague.all('caseComments')).toEqual([]);
  await expect(rep.save('caseComments', { body: 'No refund' }, comment.id)).rejects.toThrow('Only its author');
  await expect(rep.remove('caseComments', comment.id)).rejects.toThrow('Only its author');
  await expect(rep.save('caseComments', { caseId, body: ' ' })).rejects.toThrow('Comment required');
  await expect(colleague.save('caseComments', { caseId, body: 'Hello' })).rejects.toThrow('not available to you');
  await expect(colleague.save('cases', { accountId, subject: 'Hello' })).rejects.toThrow('not available to you');
});

test('a reassigned case takes its open tasks along', async () => {
  const { rep, manager, colleague } = await server.firm();
  const { id } = await openCase(rep);
  await rep.save('activities', { type: 'task', title: 'Send a spare', relatedType: 'case', relatedId: id });
  await manager.save('cases', { ownerId: colleague.id }, id);
  expect(await colleague.all('activities')).toMatchObject([{ userId: colleague.id }]);
});
