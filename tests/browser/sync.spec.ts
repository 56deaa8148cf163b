import { item } from '../../demo/client';
import { expect, test } from '../support/browser';
import { Phone } from '../support/Phone';
import { startStandIn } from '../support/standIn';

const withStandIn = test.extend({
  standIn: async ({ browserName: _ }, provide) => {
    const standIn = await startStandIn({ webRoot: `${process.cwd()}/dist/web` });
    await provide(standIn);
    await standIn.close();
  },
});

async function saveLead(app, company, id = undefined) {
  await app.open(id ? `lead-form?id=${id}` : 'lead-form');
  await app.fill({ Company: company });
  await app.tap('Save');
  await expect(app.field('Company')).toHaveCount(0);
}

withStandIn(
  'a refused edit shows its reason, and can be retried, corrected or discarded',
  async ({ standIn, phoneOf }) => {
    const { rep } = await standIn.firm();
    const companies = async () => (await rep.all('leads')).map(({ company }) => company).sort();
    const app = await phoneOf(rep, { viewport: { width: 320, height: 700 } });
    standIn.fail(422, { reason: 'This company is on the blocked list.' });
    await saveLead(app, 'Pinewod Labs');
    await app.sees('This company is on the blocked list.', '1 failed');
    await saveLead(app, 'Quay Marine');
    await app.sees('2 failed');
    await saveLead(app, 'Kestrel Foods and Cold Storage Logistics International Limited');
    await app.sees('3 failed');
    standIn.fail(null);
    await app.open('leads');
    await expect(app.button(/^Quay Marine/)).toContainText('Failed');
    await app.tap('3 failed');
    await app.sees('New lead: Pinewod Labs');
    await app.shot('sync-failed');

    await app.tap('Discard');
    await app.sees('Discard this edit?');
    await app.shot('sync-discard');
    await app.tap('Discard');
    await app.doesNotSee(/^New lead: Kestrel/);
    await app.tap('Retry');
    await app.doesNotSee('New lead: Quay Marine');
    await app.tap('Edit');
    await app.fill({ Company: 'Pinewood Labs' });
    await app.tap('Save');
    await app.sees('Every edit has reached the server');
    await app.shot('sync-empty');
    expect(await companies()).toEqual(['Pinewood Labs', 'Quay Marine']);
  },
);

withStandIn(
  'an ended session keeps unsent edits for their author, and for no one else',
  async ({ standIn, phoneOf }) => {
    const { rep, colleague, admin } = await standIn.firm();
    const app = await phoneOf(rep);
    await app.goOffline();
    await saveLead(app, 'Orchard Supply');
    standIn.fail(401);
    await app.page.context().unroute('**/*');
    await app.page.reload();
    await app.sees('Sign in again to continue.');
    standIn.fail(null);
    await app.signIn(colleague);
    await app.sync();
    expect(await admin.all('leads')).toEqual([]);
    await app.tap('Menu');
    await app.tap('Sign out');
    await app.sees('Forgot your password?');
    await app.signIn(rep);
    await expect.poll(() => admin.all('leads')).toMatchObject([{ company: 'Orchard Supply', ownerId: rep.id }]);
  },
);

test('check 9: offline sync', async ({ firm, phoneOf }) => {
  const { id } = await firm.rep.save('accounts', { name: 'Acme Tools', phone: '0113 496 0000' });
  const app = await phoneOf(firm.rep);
  await app.sync();
  await app.goOffline();
  await app.open(`customer-form?id=${id}`);
  await app.fill({ Phone: '0113 496 0999' });
  await app.tap('Save');
  await expect(app.field('Phone')).toHaveCount(0);
  await app.open();
  await app.tap('1 waiting');
  await app.sees('Edit customer: Acme Tools', 'Phone: 0113 496 0999', /^Last synced: Today/, /Your edits are safe/);
  await app.shot('sync-waiting');
  await app.tap('Back');
  await app.goOnline();
  await app.sees('1 waiting edit was sent');
  expect(await firm.rep.all('accounts')).toMatchObject([{ phone: '0113 496 0999' }]);
});

test('signing out warns about unsent edits, then wipes them', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep);
  await app.goOffline();
  await saveLead(app, 'Orchard Supply');
  await app.tap('Menu');
  await app.tap('Sign out');
  await app.sees('1 edit has not reached the server. Signing out deletes it from this phone.');
  await app.tap('Sign out');
  await app.sees('Forgot your password?');
  await app.page.context().unroute('**/*');
  await app.signIn(firm.rep);
  await app.sync();
  expect(await firm.rep.all('leads')).toEqual([]);
});

test('a first sync shows its progress, lets work start, and resumes after a reload', async ({ firm, phoneOf }) => {
  await firm.rep.saveAll(Array.from({ length: 87 }, (_, index) => item('leads', { company: `Lead ${index}` })));
  const app = await phoneOf();
  await app.page
    .context()
    .route(`${app.address}/sync*`, (route) =>
      route.request().url().includes('since=')
        ? route.abort()
        : route.continue({ url: `${app.address}/sync?limit=50` }),
    );
  await app.signIn(firm.rep);
  await app.tap('Loading 50%');
  await app.page.reload();
  await app.sees('Loading your records. You can already work.');
  await app.shot('sync-loading');
  await app.page.context().unrouteAll();
  await app.tap('Sync now');
  await app.sees(/^Last synced/);
});

test('an app that is too old says so and keeps its edits', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep);
  await app.page
    .context()
    .route(/\/(sync|outbox)/, (route) =>
      route.continue({ headers: { ...route.request().headers(), 'x-crm-protocol': '0' } }),
    );
  await saveLead(app, 'Orchard Supply');
  await app.tap('Update the app');
  await app.sees('New lead: Orchard Supply', /^Update the app to go on syncing/);
});

test('a second tab is told, and can take over', async ({ firm, phoneOf }) => {
  const first = await phoneOf(firm.rep);
  await first.goOffline();
  await saveLead(first, 'Orchard Supply');
  const second = new Phone(await first.page.context().newPage(), first.address);
  await second.open('leads');
  await second.sees('Already open in another tab');
  await second.shot('sync-second-tab');
  await second.tap('Use it here');
  await second.sees('Orchard Supply', '1 waiting');
  await first.sees('Already open in another tab');
});

test('a reload waits for the last page’s worker to let go of the store', async ({ firm, phoneOf }) => {
  const app = await phoneOf(firm.rep);
  await app.goOffline();
  await saveLead(app, 'Orchard Supply');
  const holdFile = async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const { value: file } = await folder.values().next();
    while (!(self.held = await file.createSyncAccessHandle().catch(() => null)));
    postMessage('held');
  };
  const other = await app.page.context().newPage();
  await other.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await other.goto(`${app.address}/blank`);
  await app.page.goto('about:blank');
  await other.evaluate((source) => {
    self.lingering = new Worker(URL.createObjectURL(new Blob([source])));
    return new Promise((resolve) => (self.lingering.onmessage = () => resolve(null)));
  }, `(${holdFile})()`);
  await app.open('leads');
  await app.sees('Loading');
  await app.page.waitForTimeout(1000);
  await other.close();
  await app.sees('Orchard Supply', '1 waiting');
});
