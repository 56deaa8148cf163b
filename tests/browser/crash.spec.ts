import { expect, test } from '../support/browser';

// Runs in the page. While `isBroken` is set, writing a number throws, as a fault in a screen's own code would.
function breakableNumbers() {
  const format = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format').get;
  Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
    get() {
      if (globalThis.isBroken) throw new Error('Broken on purpose');
      return format.call(this);
    },
  });
}

test('a crash in one screen shows a way back and loses nothing', async ({ phoneOf, faults, firm: { rep } }) => {
  await rep.save('accounts', { name: 'Acme Tools' });
  const app = await phoneOf();
  const { page } = app;
  await page.addInitScript(breakableNumbers);
  await app.signIn(rep);
  await app.goOffline();
  await app.tab('Leads');
  await app.tap('New lead');
  await app.fill({ Company: 'Kestrel Foods' });
  await app.tap('Save');
  await app.sees('1 waiting');
  await app.tab('Customers');
  await app.tap(/^Acme Tools/);
  await app.sees('Open deals');
  await app.tap('Back');

  await page.evaluate('isBroken = true');
  await app.tap(/^Acme Tools/);
  await app.sees('This screen ran into a problem', 'Everything you saved is safe.');
  await app.shot('crash');
  await page.evaluate('isBroken = false');
  await app.tap('Back');
  await app.tab('Leads');
  await app.sees('Kestrel Foods', '1 waiting');
  await app.goOnline();
  expect(await rep.all('leads')).toMatchObject([{ company: 'Kestrel Foods' }]);
  expect(faults.splice(0).filter((fault) => !fault.includes('Broken on purpose'))).toEqual([]);
});

test('a journey notices a console error, an uncaught error and a call to another host', async ({ phoneOf, faults }) => {
  const { page, address } = await phoneOf(undefined, { bypassCSP: true });
  // Our own server under another name, answered here.
  const elsewhere = `${address.replace('127.0.0.1', 'localhost')}/elsewhere`;
  await page.route(elsewhere, (route) => route.fulfill({ body: '' }));
  await page.evaluate(`console.error('Logged'); queueMicrotask(() => { throw new Error('Uncaught'); })`);
  await page.evaluate((url) => fetch(url, { mode: 'no-cors' }).then(() => undefined), elsewhere);
  await expect.poll(() => faults).toEqual(['Logged', expect.stringContaining('Uncaught'), elsewhere]);
  faults.length = 0;
});
