import { test } from '../support/browser';

test('the browser version reopens with no network at all', async ({ firm, phoneOf }) => {
  await firm.rep.save('leads', { company: 'Acme Tools' });
  const app = await phoneOf(firm.rep, { serviceWorkers: 'allow' });
  await app.page.evaluate('navigator.serviceWorker.ready');
  await app.page.context().setOffline(true);
  await app.open('leads');
  await app.sees('Acme Tools');
});
