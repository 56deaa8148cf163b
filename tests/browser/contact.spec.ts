import { daysAgo } from '../../demo/firm';
import { expect, test } from '../support/browser';

/** Notes the links that the app hands over, in place of the browser's own handlers. */
async function watchLinks({ page }) {
  await page.evaluate('window.links = []; window.open = (url) => void window.links.push(url); undefined');
  return () => page.evaluate('window.links');
}

test('a call, its outcome and a follow-up take four taps from the list', async ({ firm: { rep }, phoneOf }) => {
  await rep.save('leads', { company: 'Acme Tools', contactName: 'Ann Lee', phone: '+49 (0711) 1234567' });
  const app = await phoneOf(rep);
  const links = await watchLinks(app);
  await app.tab('Leads');
  await app.sees('Not contacted yet');
  await app.goOffline();
  app.taps = 0;
  await app.tap('Call Acme Tools');
  await app.tap('Reached');
  await app.tap('Tomorrow');
  await app.shot('contact-outcome');
  await app.tap('Save');
  await expect(app.button(/^Acme Tools/)).toContainText('ContactedNext: Tomorrow 9:00');
  expect(app.taps).toBe(4);
  expect(await links()).toEqual(['tel:+497111234567']);
  await app.goOnline();
  const activities = (await rep.all('activities')).sort((a, b) => a.title.localeCompare(b.title));
  expect(activities).toMatchObject([
    { type: 'call', outcome: 'reached', done: true, title: 'Call to Ann Lee' },
    { type: 'call', done: false, title: 'Follow up with Ann Lee', dueAt: `${daysAgo(-1).slice(0, 10)}T09:00:00.000Z` },
  ]);
});

test('the outcome sheet and its notes survive the app closing, and dismissing it logs nothing', async ({
  firm: { rep },
  phoneOf,
}) => {
  await rep.save('leads', { company: 'Acme Tools', phone: '0113 496 0100' });
  const app = await phoneOf(rep);
  await watchLinks(app);
  await app.tab('Leads');
  await app.tap('Call Acme Tools');
  await app.sees('How did the call go?');
  await app.page.reload();
  await app.fill({ Notes: 'Half a thought' });
  await app.reload();
  await expect(app.field('Notes')).toHaveValue('Half a thought');
  await app.tap('Close');
  await app.sees('What you typed here has not been saved.');
  await app.tap('Discard');
  await app.doesNotSee('How did the call go?');
  await app.page.reload();
  await app.sees('Not contacted yet');
  await app.doesNotSee('How did the call go?');
  await app.sync();
  expect(await rep.all('activities')).toEqual([]);
});

test('an admin’s template fills an e-mail to the chosen person', async ({ firm: { admin }, phoneOf }) => {
  const account = await admin.save('accounts', { name: 'R&D? Ltd', address: '1 Mill Road, Leeds' });
  for (const [name, doNotContact] of [
    ['Ann Lee', false],
    ['Bo Berg', true],
  ]) {
    const email = `${name.split(' ')[0].toLowerCase()}@rd.example`;
    await admin.save('contacts', { accountId: account.id, name, email, doNotContact });
  }
  const app = await phoneOf(admin);
  await app.open('templates');
  await app.tap('Add template');
  await app.fill({ Name: 'Thanks', Subject: 'For {company}', Message: 'Dear {nmae}' });
  await app.tap('Save');
  await app.sees(/^Only these can be filled in/);
  await app.fill({ Message: 'Dear ' });
  await app.tap('First name');
  await app.sees('Dear Ann');
  await app.shot('template-form');
  await app.tap('Save');
  await app.sees('Thanks', 'For {company}');

  await app.open('search');
  await app.fill({ Search: 'r&d' });
  await app.tap(/^R&D\? Ltd/);
  const links = await watchLinks(app);
  await app.tap('Directions');
  await app.tap('E-mail');
  await app.sees('E-mail whom?');
  await app.shot('contact-choose');
  await app.tap(/Bo Berg ?Do not contact$/);
  await app.sees('Bo Berg is marked “Do not contact”.');
  await app.tap('E-mail');
  await app.tap(/Ann Lee ?ann@rd.example$/);
  await app.tap('Thanks');
  await app.sees('Did you send the e-mail?');
  await app.tap('Save');
  expect(await links()).toEqual([
    'https://www.openstreetmap.org/search?query=1%20Mill%20Road%2C%20Leeds',
    'mailto:ann@rd.example?subject=For%20R%26D%3F%20Ltd&body=Dear%20Ann',
  ]);
  await expect
    .poll(() => admin.all('activities'))
    .toMatchObject([{ type: 'email', outcome: 'sent', notes: 'Dear Ann', accountId: account.id }]);
});

test('a held button copies the number, until the lead is marked do not contact', async ({ firm: { rep }, phoneOf }) => {
  await rep.save('leads', { company: 'Acme Tools', phone: '0113 496 0100', email: 'ann@acme.example' });
  const app = await phoneOf(rep, { permissions: ['clipboard-read', 'clipboard-write'] });
  const links = await watchLinks(app);
  await app.tab('Leads');
  await app.tap(/^Acme Tools/);
  await app.button('Call').click({ delay: 700 });
  await app.sees('Copied 0113 496 0100');
  expect(await app.page.evaluate('navigator.clipboard.readText()')).toBe('0113 496 0100');
  await app.tap('More actions');
  await app.tap('Do not contact');
  await app.sees('Do not contact');
  for (const action of ['Call', 'Text', 'E-mail']) await app.tap(action);
  await app.sees('Acme Tools is marked “Do not contact”.');
  await app.shot('lead-barred');
  expect(await links()).toEqual([]);
});

test('one search says whose number it is, and finds deals and quotes', async ({ firm: { rep }, phoneOf }) => {
  const account = await rep.save('accounts', { name: 'Müller Antriebe' });
  await rep.save('contacts', { accountId: account.id, name: 'Jo Müller', mobile: '0171 2345678' });
  await rep.save('deals', { accountId: account.id, title: 'Müller line upgrade' });
  await rep.save('leads', { company: 'Müller Logistik', phone: '+49 711 1234567' });
  const { number } = await rep.save('quotes', { accountId: account.id, kind: 'quotation' });
  const app = await phoneOf(rep);
  await app.tap('Menu');
  await app.tap('Search everything');
  await app.fill({ Search: 'muller' });
  await app.sees('Müller Antriebe', 'Jo Müller', 'Müller Logistik', 'Müller line upgrade');
  await app.shot('search');
  await app.fill({ Search: '+49 171 2345678' });
  await app.doesNotSee('Müller Logistik');
  await app.sees('Jo Müller', 'Müller Antriebe · 0171 2345678');
  await app.fill({ Search: number.toLowerCase() });
  await app.sees(number);
});
