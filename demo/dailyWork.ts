import { daysAgo, type Firm } from './firm';

function dayAt(days: number, hour: number, minute = 0) {
  const moment = new Date(daysAgo(-days));
  moment.setHours(hour, minute, 0, 0);
  return moment.toISOString();
}

const AGENDA = [
  ['task', 'Return the signed NDA', 'Acme Tools', dayAt(-1, 16)],
  ['meeting', 'Site visit', 'Harbour Freight Lines', dayAt(0, 9, 30)],
  ['call', 'Call about renewal', 'Norte Packaging', dayAt(0, 11)],
  ['meeting', 'Demo for purchasing', 'Kestrel Foods', dayAt(0, 14, 30)],
  ['task', 'Confirm the service dates', 'Quay Marine', dayAt(1, 10)],
  ['meeting', 'Quarterly review', 'Müller Antriebe GmbH', dayAt(4, 13)],
] as const;

/** Each with the statuses it went through, and how many days ago. */
const CASES = [
  ['Acme Tools', 'Two torque drivers arrived damaged', 'urgent', ['in_progress'], 1],
  ['Kestrel Foods', 'Invoice shows the old address', 'low', [], 2],
  ['Quay Marine', 'Pump seal leaks under load', 'high', ['in_progress', 'waiting'], 6],
  ['Norte Packaging', 'Missing calibration certificate', 'medium', ['in_progress', 'resolved'], 4],
  ['Pinewood Labs', 'Wrong thread size delivered', 'medium', ['in_progress', 'resolved'], 20],
] as const;

export async function seedDailyWork({ admin, manager, rep, colleague }: Firm) {
  const accounts = await rep.all('accounts');
  const idOf = (name: string) => accounts.find((account) => account.name === name)?.id;
  for (const [type, title, customer, dueAt] of AGENDA) {
    const link = { relatedType: 'account', relatedId: idOf(customer) } as const;
    await rep.save('activities', { type, title, dueAt, remindMin: 15, ...link, updatedAt: daysAgo(3) });
  }
  await manager.save('activities', { type: 'meeting', title: 'Pipeline review', dueAt: dayAt(0, 16), remindMin: 15 });
  await manager.save('activities', {
    type: 'task',
    title: 'Update close dates',
    dueAt: dayAt(1, 9),
    userId: colleague.id,
  });

  for (const [customer, subject, priority, statuses, days] of CASES) {
    const updatedAt = daysAgo(days);
    const { id } = await rep.save('cases', { accountId: idOf(customer), subject, priority, updatedAt });
    for (const status of statuses) await rep.save('cases', { status, updatedAt }, id);
    if (statuses.length > 0)
      await rep.save('caseComments', {
        caseId: id,
        body: 'Asked purchasing for photos and the order number.',
        updatedAt,
      });
  }

  await admin.save('organisations', { trackingEnabled: true }, admin.orgId);
  await colleague.save('users', { locationConsent: true }, colleague.id);
  await colleague.call('POST', '/location-pings', { lat: 53.7946, lng: -1.5476, accuracyM: 18, at: daysAgo(0.01) });
}
