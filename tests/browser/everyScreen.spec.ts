import AxeBuilder from '@axe-core/playwright';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { uploadFile } from '../../demo/importing';
import { seedDemo } from '../../demo/seed';
import { expect, test } from '../support/browser';

// mobile/ is CommonJS, which Playwright compiles only when it is required.
const { stackLinks, tabLinks } = createRequire(import.meta.url)('../../mobile/app/links.ts');

const LONG_NAME = 'Internationale Spezialmaschinenbaugesellschaft Süd-West GmbH';
const WIDTHS = [320, 1280, 390];
const TABLES = {
  leads: 'leads',
  customers: 'accounts',
  contacts: 'contacts',
  deals: 'deals',
  quotes: 'quotes',
  cases: 'cases',
};

/** Each screen's link, pointed at a record with a 60-character name where it needs one. */
async function linksInto({ admin, rep }) {
  const upload = await uploadFile(admin, 'leads', `Company,Phone\n${LONG_NAME},+49 711 555 0100\n`);
  const ids = { rep: rep.id, member: rep.id, imports: upload.id };
  for (const [path, table] of Object.entries(TABLES)) {
    const live = (await rep.all(table)).filter((row) => !row.deletedAt && !row.closedAt && row.status !== 'converted');
    const record = live.find(({ status }) => status === 'draft') ?? live[0];
    const field = ['company', 'name', 'subject', 'title'].find((name) => name in record);
    if (field) await admin.save(table, { [field]: LONG_NAME }, record.id);
    ids[path] = record.id;
  }
  const queries = {
    'report-records': '?figure=open&scope=team&period=month&offset=0',
    'log-activity': `?relatedType=account&relatedId=${ids.customers}`,
    'contact-form': `?accountId=${ids.customers}`,
  };
  return Object.entries({ ...tabLinks, ...stackLinks }).map(([name, link]) => {
    const path = link.replace(':table', 'accounts').replace(':id', ids[link.split('/')[0]] ?? ids.customers);
    return [name, path + (queries[link] ?? '')];
  });
}

// Runs in the page: text that reaches past the window with nothing to scroll it into view.
function clippedText() {
  const scrolls = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrolls(node.parentElement));
  return [...document.querySelectorAll('[dir]:not([aria-hidden="true"] *)')]
    .filter((node) => node.checkVisibility() && node.getBoundingClientRect().right > innerWidth + 1 && !scrolls(node))
    .map((node) => node.textContent);
}

const LANDMARK_RULES = ['landmark-one-main', 'landmark-no-duplicate-main', 'region'];

async function faultsOf(app, name, link, state) {
  await app.open(link);
  return faultsInFront(app, name, state);
}

async function faultsInFront(app, name, state, widths = WIDTHS) {
  const faults = [];
  await expect(app.page.getByRole('heading', { level: 1 }).last()).not.toHaveText(/^Loading/);
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await app.doesNotSee('This screen ran into a problem');
  for (const width of widths) {
    await app.page.setViewportSize({ width, height: 844 });
    await app.page.waitForTimeout(150);
    await app.shot(`every-screen/${state}-${width}-${name}`);
    faults.push(...(await app.page.evaluate(clippedText)).map((text) => `${name} at ${width}: "${text}" is clipped`));
  }
  const { violations } = await new AxeBuilder({ page: app.page }).analyze();
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical' && !LANDMARK_RULES.includes(id)) continue;
    faults.push(...nodes.map(({ html, failureSummary }) => `${name}: ${id} ${html.slice(0, 120)} ${failureSummary}`));
  }
  return faults;
}

const PARTS = 4;

for (let part = 0; part < PARTS; part++) {
  test(`full screens fit every width and pass axe, part ${part + 1}`, async ({ server, phoneOf }) => {
    test.slow();
    const firm = await seedDemo(server.address, `${randomUUID()}.example`);
    const links = (await linksInto(firm)).filter((_, index) => index % PARTS === part);
    const app = await phoneOf(firm.admin);
    await app.sync();
    const faults = [];
    for (const [name, link] of links) faults.push(...(await faultsOf(app, name, link, 'full')));
    expect(faults).toEqual([]);
  });
}

/** One of each kind of sheet: the screen, and the taps that open it. */
const SHEETS = {
  actions: ['Lead', 'More actions'],
  reason: ['Deal', 'Lost'],
  products: ['Quote', 'Add product'],
  record: ['DealForm', 'Customer'],
  invite: ['Team', 'Invite someone'],
  question: ['LeadForm', 'Event', 'Back'],
};

test('the ways in, the manager’s views and the sheets fit and pass axe', async ({ server, phoneOf }) => {
  test.slow();
  const firm = await seedDemo(server.address, `${randomUUID()}.example`);
  const links = Object.fromEntries(await linksInto(firm));
  const app = await phoneOf();
  const faults = [];
  const check = async (name, widths = [320]) => faults.push(...(await faultsInFront(app, name, 'full', widths)));
  for (const way of [
    'Create an organisation',
    'I have an invite code',
    'Forgot your password?',
    'I already have an account',
  ]) {
    await app.tap(way);
    await check(way.replace('?', ''));
  }
  await app.signIn(firm.admin);
  await app.sync();
  await app.tab('Pipeline');
  for (const [view, chart] of Object.entries({ Team: 'Pipeline by stage', Forecast: 'By closing month' })) {
    await app.tab(view);
    await app.sees(chart);
    await check(`Pipeline-${view}`, [1280, 320]);
  }
  for (const [name, [screen, ...taps]] of Object.entries(SHEETS)) {
    await app.open(links[screen]);
    for (const button of taps) await app.tap(button);
    await expect(app.page.getByRole('dialog')).toBeVisible();
    await check(`sheet-${name}`);
  }
  expect(faults).toEqual([]);
});

test('the screens of an empty organisation open offline, fit every width and pass axe', async ({ firm, phoneOf }) => {
  test.slow();
  const app = await phoneOf(firm.admin);
  await app.goOffline();
  const { Reports, Cases, Products, Team, Sync, Notifications, ImportExport, RecentlyDeleted, Approvals, Losses } =
    stackLinks;
  const lists = {
    ...tabLinks,
    Reports,
    Cases,
    Products,
    Team,
    Sync,
    Notifications,
    ImportExport,
    RecentlyDeleted,
    Approvals,
    Losses,
  };
  const faults = [];
  for (const [name, link] of Object.entries({ ...lists, Missing: `deals/${randomUUID()}` }))
    faults.push(...(await faultsOf(app, name, link, 'empty')));
  expect(faults).toEqual([]);
});
