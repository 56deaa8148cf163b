import { expect, test } from '../support/browser';
import { Phone } from '../support/Phone';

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

// `phoneOf` would fail the test on the error that React logs.
test('a crash in one screen shows a way back and loses nothing', async ({ page, firm: { rep } }) => {
  await rep.save('accounts', { name: 'Acme Tools' });
  await page.addInitScript(breakableNumbers);
  const app = new Phone(page, rep.address);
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
});
