import './support/phoneSystem';
import { listPickable } from '@sales-crm/core/search/pickable';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { startContact } from '../components/contact/contactFlow';
import { ContactSheets } from '../components/contact/ContactSheets';
import { ConvertLeadScreen } from '../components/leads/ConvertLeadScreen';
import { TeamView } from '../components/oversight/TeamView';
import { CompanyProfileScreen } from '../components/quotes/CompanyProfileScreen';
import { NewQuoteScreen } from '../components/quotes/NewQuoteScreen';
import { QuoteScreen } from '../components/quotes/QuoteScreen';
import { SyncScreen } from '../components/sync/SyncScreen';
import { completeTask } from '../components/tasks/completion';
import { TaskFormScreen } from '../components/tasks/TaskFormScreen';
import { readNote, writeNote } from '../data/notes';
import { keptAttempt } from '../store/contact';
import { newId, save } from '../store/edits';
import { readQuote, takeStep } from '../store/quoteSteps';
import { readOnce } from '../store/readOnce';
import { openWorkspace, renderScreen } from './support/workspace';

const patiently = { timeout: 20_000 };
const sees = (text) => screen.findByText(text, {}, patiently);
const all = (table) => readOnce(({ db }) => db.selectFrom(table).selectAll().execute());
const pickable = (table) =>
  readOnce((reading) => listPickable(reading, { table, search: '' }, { limit: 9, offset: 0 }));
const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

beforeEach(() => jest.mocked(Linking.openURL).mockResolvedValue(true));

async function planCall(dueAt) {
  await openWorkspace();
  const leadId = await save('leads', { company: 'Acme Tools', phone: '0113 496 0100' });
  const call = { type: 'call', title: 'Ring Ann', notes: 'Ask about price', dueAt } as const;
  return { leadId, callId: await save('activities', { ...call, relatedType: 'lead', relatedId: leadId }) };
}

async function draftQuote() {
  const workspace = await openWorkspace({ user: { role: 'admin' } });
  const accountId = await save('accounts', { name: 'Acme Tools', phone: '0113 496 0100' });
  const productId = await save('products', { name: 'Drill', sku: 'D1', unitPrice: '100' });
  const lines = [{ id: newId(), productId, qty: '3', discountPct: '25' }];
  return { workspace, id: await save('quotes', { accountId, kind: 'quotation', lines }) };
}

test('a task calls its lead, and shows the notes that the outcome added', async () => {
  const { callId } = await planCall(inDays(3));
  const Both = (props) => (
    <>
      <TaskFormScreen {...props} />
      <ContactSheets />
    </>
  );
  renderScreen(Both, { id: callId });
  await sees('Open Acme Tools');
  await waitFor(() => expect(screen.getByLabelText('Text')).toBeEnabled(), patiently);
  fireEvent.press(screen.getAllByLabelText('Call')[0]);
  await sees('How did the call go?');
  fireEvent.changeText(screen.getAllByLabelText('Notes').at(-1), 'Agreed');
  fireEvent.press(screen.getAllByText('Save').at(-1));
  await sees('Mark as not done');
  expect(screen.getByLabelText('Notes').props.value).toBe('Ask about price\n\nAgreed');
});

test.each([
  ['call', -1, 'Ring Ann'],
  ['call', 3, 'nothing'],
  ['text', -1, 'nothing'],
] as const)('a %s from a lead whose call is due in %d days offers to finish %s', async (channel, days, title) => {
  const { leadId } = await planCall(inDays(days));
  await act(() => startContact({ table: 'leads', id: leadId }, channel));
  expect((await keptAttempt())!.task?.title ?? 'nothing').toBe(title);
});

test('a conversion joins the customer of the same name, and its deal takes the next step', async () => {
  const dueAt = inDays(1);
  const { leadId } = await planCall(dueAt);
  const accountId = await save('accounts', { name: 'ACME tools' });
  renderScreen(ConvertLeadScreen, { id: leadId });
  await sees('ACME tools');
  fireEvent.press(screen.getByText('Create a deal'));
  fireEvent.press(screen.getByText('Convert'));
  await waitFor(async () => expect(await all('deals')).toMatchObject([{ accountId, nextStepAt: dueAt }]), patiently);
  expect(await all('accounts')).toMatchObject([{ id: accountId, nextStepAt: dueAt }]);
  expect(await pickable('leads')).toEqual([]);
});

test.each([1, 2])('a quote for a customer with %d open deals is linked only to a sole one', async (count) => {
  await openWorkspace({ user: { role: 'admin' } });
  const accountId = await save('accounts', { name: 'Acme Tools' });
  await save('products', { name: 'Drill', sku: 'D1', unitPrice: '100' });
  const dealIds = await Promise.all(
    ['Drills', 'Saws'].slice(0, count).map((title) => save('deals', { accountId, title })),
  );
  renderScreen(NewQuoteScreen, { accountId });
  await sees('Deal');
  fireEvent.press(screen.getByText('Choose products'));
  fireEvent.press(await sees('Drill'));
  fireEvent.press(await sees('Add 1 product'));
  const dealId = count === 1 ? dealIds[0] : null;
  await waitFor(async () => expect(await all('quotes')).toMatchObject([{ dealId }]), patiently);
});

test('a picker tells namesakes apart', async () => {
  await openWorkspace();
  await save('leads', { company: 'Acme', contactName: 'Ann Lee' });
  const accountId = await save('accounts', { name: 'Acme Tools', address: '1 Mill Road' });
  await save('deals', { accountId, title: 'Renewal' });
  await save('cases', { accountId, subject: 'Late', category: 'Delivery' });
  const details = { leads: 'Ann Lee', accounts: '1 Mill Road', deals: 'Acme Tools', cases: 'Acme Tools' };
  for (const [table, detail] of Object.entries(details)) expect(await pickable(table)).toMatchObject([{ detail }]);
});

test('a revision shows why the last version was not approved', async () => {
  const { id } = await draftQuote();
  await takeStep(await readQuote(id), 'send');
  await takeStep(await readQuote(id), 'reject', 'At most 18%');
  renderScreen(QuoteScreen, { id: await takeStep(await readQuote(id), 'revise') });
  expect(await sees('At most 18%')).toBeVisible();
});

test('acting on a quote or a task marks its messages read, and no others', async () => {
  const { workspace, id } = await draftQuote();
  const taskId = await save('activities', { type: 'task', title: 'Send samples' });
  const messages = [id, taskId, newId()].map((about) => ({ id: newId(), data: { id: about }, isRead: false }));
  await writeNote(workspace.store.db, 'inbox', messages);
  await takeStep(await readQuote(id), 'send');
  await completeTask(taskId);
  expect(await readNote(workspace.store.db, 'inbox')).toMatchObject([true, true, false].map((isRead) => ({ isRead })));
});

test('the Sync screen says whom an unsent quote is for and what it holds', async () => {
  await draftQuote();
  renderScreen(SyncScreen);
  expect(await sees(/Customer: Acme Tools/)).toHaveTextContent(/Drill · Quantity: 3 · 25% off/);
});

test('the company details set the tax rate', async () => {
  await openWorkspace({ user: { role: 'admin' } });
  renderScreen(CompanyProfileScreen);
  fireEvent.changeText(screen.getByLabelText('Tax rate %'), '19');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(async () => expect(await all('organisations')).toMatchObject([{ taxRatePct: '19' }]), patiently);
});

test('a manager with no reps is led to invite them', async () => {
  const { api } = await openWorkspace({ user: { role: 'manager' } });
  api.request.mockResolvedValue({ presence: {} });
  renderScreen(TeamView);
  expect(await sees('Invite people')).toBeVisible();
});
