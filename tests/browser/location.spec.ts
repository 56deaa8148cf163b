import { expect, test } from '../support/browser';

const at = (latitude, accuracy) => ({
  permissions: ['geolocation'],
  geolocation: { latitude, longitude: -1.55, accuracy },
});

test('check 8: location denied', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep, { permissions: [] });
  await app.tap('Check in');
  await app.sees('Location permission is off for this app.');
  await expect(app.button('Check in')).toBeDisabled();
  await app.shot('check-in-denied');
  await app.page.getByRole('link', { name: 'Open settings' }).click();
  await app.sees(/Site settings, and set Location to Allow/);
});

test('check-in finds the nearest customer, offline and with tracking off', async ({ firm: { rep }, phoneOf }) => {
  await rep.save('accounts', { name: 'Further Off', lat: 53.802, lng: -1.55 });
  const acme = await rep.save('accounts', { name: 'Acme Tools', lat: 53.80036, lng: -1.55 });
  const app = await phoneOf(rep, at(53.8, 12));
  await app.sync();
  await app.goOffline();
  await app.tap('Check in');
  await app.sees('53.80000, -1.55000', 'Acme Tools', '40 m away');
  await app.shot('check-in');
  await app.button('Check in').dblclick();
  await app.sees('Checked in at Acme Tools', '1 waiting');
  await app.goOnline();
  expect(await rep.all('activities')).toMatchObject([
    { type: 'visit', done: true, relatedId: acme.id, lat: 53.8, lng: -1.55, accuracyM: 12 },
  ]);
});

test('with no customer within 300 m she picks one and saves its position', async ({ firm: { rep }, phoneOf }) => {
  await rep.save('accounts', { name: 'Just Beyond', lat: 53.80272, lng: -1.55 });
  const { id } = await rep.save('accounts', { name: 'Kestrel Foods' });
  const app = await phoneOf(rep, at(53.8, 150));
  await app.tap('Check in');
  await app.sees('No customer within 300 m', 'Poor accuracy');
  await expect(app.button('Check in')).toBeDisabled();
  await app.tap('Choose a customer');
  await app.tap('Kestrel Foods');
  await app.field('Save this position as the customer’s').click();
  await app.shot('check-in-picked');
  await app.tap('Check in');
  await expect
    .poll(() => rep.all('activities'))
    .toMatchObject([{ relatedId: id, accuracyM: 150, title: 'Checked in · Poor accuracy' }]);
  await expect.poll(async () => (await rep.all('accounts')).find((account) => account.id === id)?.lat).toBe(53.8);
});

test('sharing needs her consent, reaches her manager and stops with the switch', async ({ firm, phoneOf }) => {
  const { rep, manager, admin } = firm;
  await admin.save('organisations', { trackingEnabled: true }, admin.orgId);
  const lastLat = async () => (await manager.call('GET', '/presence')).presence[rep.id].lastLat;
  const app = await phoneOf(rep, at(53.8, 12));
  await app.tap(/^Share your position with your manager/);
  await app.sees('Sharing is off');
  await app.goOffline();
  await app.tap('Agree and share my position');
  await app.sees('Sharing is on', 'Sharing your position');
  await app.shot('location-sharing');
  expect(await lastLat()).toBeNull();
  await app.goOnline();
  await expect.poll(lastLat).toBe(53.8);
  const desk = await phoneOf(manager);
  await desk.open(`rep/${rep.id}`);
  await desk.sees('53.80000, -1.55000');

  await admin.save('organisations', { trackingEnabled: false }, admin.orgId);
  await app.sync();
  await app.sees('Your organisation has tracking off');
  await app.doesNotSee('Sharing your position');
});
