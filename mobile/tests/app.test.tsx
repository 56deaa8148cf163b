import { system, tapOn } from './support/phoneSystem';
import { randomUUID } from 'node:crypto';
import { Change } from '@sales-crm/core/changes/Change';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { AccessibilityInfo } from 'react-native';
import { App } from '../app/App';
// Compiled now, so that no test waits for it.
import '../app/screens';
import { save, syncNow } from '../store/edits';
import { signIn, signOut } from '../store/session';
import { reduxStore } from '../store/store';
import { showDone } from '../store/toasts';
import { currentWorkspace } from '../store/workspace';
import './support/workspace';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({ createURL: () => 'salescrm:///' }));
jest.mock('expo-contacts', () => ({ ContactField: {} }));

configure({ asyncUtilTimeout: 20_000 });

const ADDRESS = 'https://crm.firm.example';
const user = { id: randomUUID(), orgId: randomUUID() };

/** Stands in for the network: no call leaves the test. */
const requests = jest.spyOn(axios, 'request');

beforeEach(() => {
  requests.mockReset().mockImplementation(async ({ url }) => {
    if (url !== '/auth/login') throw new AxiosError('offline');
    return { headers: {}, data: { accessToken: 'access', refreshToken: 'refresh', user } };
  });
});

afterEach(() => act(async () => reduxStore.getState().session.status === 'signedIn' && signOut()));

/** Signs in a rep who shares her location and has a reminder. Returns the task's id. */
async function signInWithATask() {
  await signIn(ADDRESS, 'login', {});
  const { store } = currentWorkspace();
  const now = new Date().toISOString();
  const change = new Change({ db: store.db, viewer: { org: { id: user.orgId } }, at: now, now, authority: null });
  await change.insert('organisations', user.orgId, { currency: 'USD', trackingEnabled: true });
  await change.insert('users', user.id, { name: 'Rep North', locationConsent: true });
  const rows = Object.fromEntries([...change.writes.values()].map(({ table, after }) => [table, [after]]));
  await store.takePage({ rows, removed: [], applied: [], since: '0.0_1', more: false, reset: true });
  const dueAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
  return save('activities', { type: 'task', title: 'Send pricing', dueAt, remindMin: 5 });
}

const refusedWith = (code) => () => {
  const response = { status: 401, data: { code, reason: 'Sign in again' } };
  requests.mockRejectedValue(new AxiosError('refused', undefined, undefined, undefined, response));
  return syncNow();
};

test.each([
  ['signing out', signOut],
  ['being deactivated', refusedWith('deactivated')],
])('%s cancels reminders, removes shown alerts and stops tracking', async (_, leave) => {
  const running = () => ({ reminders: system.scheduled.size, tracking: system.tasks.size });
  render(<App />);
  await screen.findByLabelText('Server address');
  await act(signInWithATask);
  await waitFor(() => expect(running()).toEqual({ reminders: 1, tracking: 1 }));
  system.shown.push({ identifier: 'earlier', content: { title: 'Urgent case' } });

  await act(async () => void leave());
  await screen.findByLabelText('Server address');
  await waitFor(() => expect(running()).toEqual({ reminders: 0, tracking: 0 }));
  await waitFor(() => expect(system.shown).toEqual([]));
});

test('the tap that starts the app opens its task, with Today behind it', async () => {
  const id = await signInWithATask();
  system.launchingTap = tapOn({ identifier: 'reminder', content: { data: { table: 'activities', id } } });
  render(<App />);
  expect(await screen.findByDisplayValue('Send pricing')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test.each([
  ['America/Coyhaique', 'Etc/GMT+3'],
  ['Etc/Unknown', undefined],
])('a device in the zone %s can create an organisation', async (timeZone, sent) => {
  jest.spyOn(require('expo-localization'), 'getCalendars').mockReturnValue([{ timeZone }]);
  render(<App />);
  fireEvent.press(await screen.findByText('Create an organisation'));
  const typed = {
    'Server address': ADDRESS,
    'Organisation name': 'Example Ltd',
    'E-mail': 'admin@firm.example',
    Password: 'a password',
  };
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await screen.findByText(/cannot be reached/);
  expect(requests.mock.lastCall[0]).toMatchObject({ url: '/auth/register', data: { timeZone: sent } });
});

test('a screen reader is told of a form’s error and of a toast', async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Server address'), ADDRESS);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'rep@firm.example');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Password required'));
  act(() => showDone('Lead saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Lead saved');
});
