import { readFileSync } from 'node:fs';
import { uploadFile } from '../../demo/importing';
import { expect, test } from '../support/browser';

async function pick(app, button, name, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function downloaded(app, button) {
  const download = app.page.waitForEvent('download');
  await app.tap(button);
  return readFileSync(await (await download).path(), 'utf8');
}

test('a rep imports leads, gets the refused rows, exports them and deletes the import', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep);
  await app.tap('Menu');
  await app.tap('Import and export');
  await app.doesNotSee('Import products');
  await app.shot('transfer-menu');
  const file =
    'Trade fair\nBedrijf;First name;Last name;E-mail;Fax\nMüller Antriebe;Jo;Müller;jo@m.example;1\nQuay Marine;Al;Day;al at quay;2';
  await pick(app, 'Import leads', 'trade fair.csv', Buffer.from(file, 'latin1'));
  await app.sees('trade fair.csv was not imported');
  await app.shot('transfer-not-read');
  await app.tap('Choose its encoding');
  await app.tap(/^Western European/);
  await app.sees('Choose the column that holds: Company');
  await expect(app.button('Next')).toBeDisabled();
  await expect(app.button(/^Fax/)).toContainText('Left out');
  await app.shot('transfer-columns');
  await app.tap(/^Bedrijf/);
  await app.tap('Company');
  await app.tap('Next');
  await app.sees('1 row will be refused', 'Müller Antriebe', 'Jo Müller');
  await app.shot('transfer-preview');
  await app.tap('Import 1 row');
  await app.sees('Import finished', 'Row 4: Enter an e-mail like name@company.com');
  await app.shot('transfer-done');
  expect(await downloaded(app, 'Get the refused rows')).toContain('Quay Marine,Al,Day,al at quay');
  await app.tap('Done');
  await app.tab('Export');
  expect(await downloaded(app, 'Export leads')).toMatch(/^\ufeffLead id,Company.*\r\n.*,Müller Antriebe,Jo Müller,/);
  await app.shot('transfer-export');

  await app.open('leads');
  await app.fill({ Search: (await firm.rep.all('leads'))[0].tags[0] });
  await app.sees('Müller Antriebe');
  await app.open('import-export');
  await app.tap(/^trade fair.csv/);
  await app.tap('Delete what it added');
  await app.tap('Delete');
  await app.sees('Import deleted');
  expect(await firm.rep.all('leads')).toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('a manager answers what a file of deals leaves open, on a small phone', async ({ firm, phoneOf }) => {
  const account = await firm.rep.save('accounts', { name: 'Acme' });
  await firm.rep.save('deals', { accountId: account.id, title: 'Fleet', expectedClose: '2031-04-03' });
  const app = await phoneOf(firm.manager, { viewport: { width: 320, height: 640 } });
  await app.open('import-export');
  const name = 'Opportunities exported from the previous system, all regions (2).csv';
  await pick(
    app,
    'Import deals',
    name,
    'Deal;Customer;Amount;Close date;Stage;Owner\nFleet;Acme;1,234;03/04/2031;Needs Analysis;Former colleague',
  );
  await app.tap('Next');
  await app.sees('Answer 4 questions to go on');
  await app.shot('transfer-questions-320');
  await app.tap('Update them');
  await app.tap('1,234 (thousands)');
  await app.tap('Apr 3, 2031');
  await app.tap(/^Needs Analysis/);
  await app.tap('Proposal');
  await app.tap(/^Former colleague/);
  await app.tap('Rep South');
  await app.tap('Import 1 row');
  await app.sees('Import finished');
  await expect(app.page.getByTestId('import-updated')).toHaveText('1');
  await app.shot('transfer-done-320');
  expect(await firm.manager.all('deals')).toMatchObject([{ amount: '1234.00', ownerId: firm.colleague.id }]);
});

test('an import that loses the server says so, and goes on where it stopped', async ({ firm, phoneOf }) => {
  const file = ['Company', ...Array.from({ length: 300 }, (_, n) => `Firm ${n}`)].join('\n');
  const { id } = await uploadFile(firm.rep, 'leads', file, { fileName: 'firms.csv' });
  await firm.rep.call('POST', `/imports/${id}/start`, {});
  const app = await phoneOf(firm.rep);
  await app.tab('Leads');
  await app.tap('Import from a spreadsheet');
  await expect(app.button(/^firms.csv/)).toContainText('Paused');
  await app.page.route('**/continue', (route) => route.abort());
  await app.tap(/^firms.csv/);
  await app.sees('0 of 300 rows', /^The server cannot be reached/);
  await app.shot('transfer-interrupted');
  await app.page.unroute('**/continue');
  await app.tap('Try again');
  await app.sees('Import finished');
  await expect(app.page.getByTestId('import-created')).toHaveText('300');

  await app.goOffline();
  await app.tap('Done');
  await app.sees(/^The server cannot be reached/);
  await app.shot('transfer-offline');
});
