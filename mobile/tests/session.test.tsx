import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Change } from '@sales-crm/core/changes/Change';
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import { Provider } from 'react-redux';
import { EntranceScreen } from '../components/authentication/EntranceScreen';
import { CodeSheet } from '../components/team/CodeSheet';
import { save, syncNow } from '../store/edits';
import { signIn, signOut, start } from '../store/session';
import { reduxStore } from '../store/store';
import { currentWorkspace } from '../store/workspace';
import { openWorkspace, renderScreen } from './support/workspace';

const ADDRESS = 'https://crm.firm.example';
const user = { id: randomUUID(), orgId: randomUUID() };

/** Stands in for the network: no call leaves the test. */
const requests = jest.spyOn(axios, 'request');
const status = () => reduxStore.getState().session.status;
const until = (wanted) =>
  new Promise((resolve) => {
    const stop = reduxStore.subscribe(() => status() === wanted && resolve(stop()));
  });

beforeEach(() => {
  requests.mockReset().mockImplementation(async ({ url }) => {
    if (url !== '/auth/login') throw new AxiosError('offline');
    return { headers: {}, data: { accessToken: 'access', refreshToken: 'refresh', user } };
  });
});

/** Signs in, with one lead waiting. Returns how to count what the phone holds. */
async function signInWithAnEdit() {
  await signIn(ADDRESS, 'login', {});
  const { store } = currentWorkspace();
  const now = new Date().toISOString();
  const change = new Change({ db: store.db, viewer: { org: { id: user.orgId } }, at: now, now, authority: null });
  await change.insert('organisations', user.orgId, { currency: 'USD' });
  await change.insert('users', user.id, {});
  const rows = Object.fromEntries([...change.writes.values()].map(({ table, after }) => [table, [after]]));
  await store.takePage({ rows, removed: [], applied: [], since: '0.0_1', more: false, reset: true });
  await save('leads', { company: 'Acme Tools' });
  return async () => ({
    leads: (await store.db.selectFrom('leads').select('id').execute()).length,
    unsent: (await store.unsent()).length,
  });
}

test('tokens left in the secure store by an earlier install sign no one in', async () => {
  await SecureStore.setItemAsync('session', JSON.stringify({ address: ADDRESS, userId: user.id, orgId: user.orgId }));
  await start();
  expect(status()).toBe('signedOut');
});

test('signing out wipes records, edits and tokens, revokes the session, and remembers the server', async () => {
  const holdings = await signInWithAnEdit();
  expect(await holdings()).toEqual({ leads: 1, unsent: 1 });
  await signOut();
  expect(await holdings()).toEqual({ leads: 0, unsent: 0 });
  expect(await SecureStore.getItemAsync('session')).toBeNull();
  expect(requests).toHaveBeenCalledWith(
    expect.objectContaining({ url: '/auth/logout', data: { refreshToken: 'refresh' } }),
  );
  expect(reduxStore.getState().session.address).toBe(ADDRESS);
});

test('signing out deletes the files that were shared or imported, and no others', async () => {
  await signInWithAnEdit();
  const files = ['Q-1.pdf', 'Leads.csv', 'DocumentPicker/1.xlsx', 'font.ttf'].map(
    (name) => new File(Paths.cache, name),
  );
  for (const file of files) file.create({ intermediates: true });
  await signOut();
  expect(files.filter(({ exists }) => exists).map(({ name }) => name)).toEqual(['font.ttf']);
});

test('a deactivated user’s phone drops its records and keeps her unsent edits', async () => {
  const holdings = await signInWithAnEdit();
  const response = { status: 401, data: { code: 'deactivated', reason: 'Deactivated' } };
  requests.mockRejectedValue(new AxiosError('refused', undefined, undefined, undefined, response));
  await Promise.all([until('signedOut'), syncNow()]);
  expect(await holdings()).toEqual({ leads: 0, unsent: 1 });
});

test('a release app sends no password to an http:// server', async () => {
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  render(
    <Provider store={reduxStore}>
      <EntranceScreen />
    </Provider>,
  );
  fireEvent.changeText(screen.getByLabelText('Server address'), 'HTTP://crm.firm.example');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'rep@firm.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText(/^This address is not encrypted/, {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(requests).not.toHaveBeenCalled();
  release.restore();
});

test('an invite goes to the share sheet with its code and server', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  (await openWorkspace()).api.address = ADDRESS;
  const issued = { code: 'ABCD-EFGH-JKLM', expiresAt: '2030-01-01T00:00:00Z' };
  renderScreen(() => <CodeSheet kind="invite" issued={issued} onClose={() => {}} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  expect(share).toHaveBeenCalledWith({
    message: `Join Example Ltd on Sales CRM at ${ADDRESS}. Choose "I have an invite code" and enter ABCD-EFGH-JKLM`,
  });
});
