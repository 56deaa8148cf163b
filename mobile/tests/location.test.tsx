import { deliverFixes, fixAt, PERMISSIONS, system } from './support/phoneSystem';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { CheckInScreen } from '../components/location/CheckInScreen';
import { LocationSharingScreen } from '../components/location/LocationSharingScreen';
import { Tracking } from '../components/location/Tracking';
import { ApiError } from '../data/Api';
import { currentPosition } from '../device/position';
import { save } from '../store/edits';
import { refreshPermissions } from '../store/permissions';
import { sessionSlice, syncSlice } from '../store/slices';
import { reduxStore } from '../store/store';
import { openWorkspace, renderScreen } from './support/workspace';

configure({ asyncUtilTimeout: 20_000 });

const checkInButton = () => screen.getByRole('button', { name: 'Check in' });

describe('check-in', () => {
  beforeEach(() => openWorkspace());

  test('check 8: location denied', async () => {
    system.location = PERMISSIONS.denied;
    renderScreen(CheckInScreen);
    expect(await screen.findByText('Location permission is off for this app.')).toBeOnTheScreen();
    expect(checkInButton()).toBeDisabled();
    fireEvent.press(screen.getByRole('link', { name: 'Open settings' }));
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

    system.location = PERMISSIONS.granted;
    system.fix = Promise.resolve(fixAt(53.8, -1.55));
    await act(async () => refreshPermissions());
    expect(await screen.findByText('53.80000, -1.55000')).toBeOnTheScreen();
  });

  test('location services being off is told apart from a refusal', async () => {
    system.servicesOn = false;
    renderScreen(CheckInScreen);
    expect(await screen.findByText('Location is turned off on this phone.')).toBeOnTheScreen();
    expect(checkInButton()).toBeDisabled();
  });

  test.each([3000, null, -1])('it asks for permission, and flags an accuracy of %s', async (accuracy) => {
    system.location = PERMISSIONS.unasked;
    system.fix = Promise.resolve(fixAt(53.8, -1.55, { accuracy }));
    await save('accounts', { name: 'Acme Tools', lat: 53.801, lng: -1.55 });
    renderScreen(CheckInScreen);
    expect(await screen.findByText('Acme Tools')).toBeOnTheScreen();
    expect(screen.getByText('Poor accuracy')).toBeOnTheScreen();
    expect(checkInButton()).toBeEnabled();
  });

  test('it gives up on a fix that never comes', async () => {
    jest.useFakeTimers();
    const outcome = currentPosition().catch(({ problem }) => problem);
    await jest.advanceTimersByTimeAsync(20_000);
    jest.useRealTimers();
    expect(await outcome).toBe('noFix');
  });
});

describe('tracking', () => {
  const Sharing = () => (
    <>
      <LocationSharingScreen />
      <Tracking />
    </>
  );
  const isTracking = (expected) => waitFor(() => expect(system.tasks.size > 0).toBe(expected));

  async function open(user = { locationConsent: true }) {
    const workspace = await openWorkspace({ org: { trackingEnabled: true }, user: { role: 'admin', ...user } });
    workspace.api.request.mockResolvedValue({ presence: {} });
    reduxStore.dispatch(sessionSlice.actions.changed({ status: 'signedIn' }));
    return { ...workspace, ...workspace.store.viewer, shown: renderScreen(Sharing) };
  }

  test('it starts only with consent, under a visible notice, and stops when consent ends', async () => {
    system.location = system.notifications = PERMISSIONS.unasked;
    await open({});
    expect(await screen.findByText('Sharing is off')).toBeOnTheScreen();
    await act(async () => refreshPermissions());
    await isTracking(false);
    fireEvent.press(screen.getByText('Agree and share my position'));
    await isTracking(true);
    expect([...system.tasks.values()]).toMatchObject([
      {
        timeInterval: 30_000,
        distanceInterval: 0,
        showsBackgroundLocationIndicator: true,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Sharing your position' },
      },
    ]);
    fireEvent.press(screen.getByText('Stop sharing'));
    await isTracking(false);
  });

  test.each([
    ['the organisation’s switch goes off', ({ org }) => save('organisations', { trackingEnabled: false }, org.id)],
    ['the permission is withdrawn', () => void (system.location = PERMISSIONS.denied)],
    ['the user signs out', ({ shown }) => shown.unmount()],
  ])('it stops when %s', async (_, end) => {
    const opened = await open();
    await isTracking(true);
    await act(async () => (await end(opened), refreshPermissions()));
    await isTracking(false);
  });

  test.each([
    ['are denied', () => (system.notifications = PERMISSIONS.denied)],
    [
      'of its channel are off',
      () => system.channels.set('', { id: 'app:location-sharing', importance: AndroidImportance.NONE }),
    ],
  ])('on Android alone, it stops in the background once notifications %s', async (_, hide) => {
    await open();
    await isTracking(true);
    hide();
    await act(() => deliverFixes([fixAt(53.8, -1.55)]));
    await isTracking(Platform.OS === 'ios');
  });

  test('it waits for the foreground before starting', async () => {
    AppState.currentState = 'background';
    await open();
    expect(await screen.findByText('Sharing is on')).toBeOnTheScreen();
    await isTracking(false);
    AppState.currentState = 'active';
    await act(async () => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
    await isTracking(true);
  });

  test('pings queue offline, outside the pending badge, and are sent once after a sync', async () => {
    const { api } = await open();
    await isTracking(true);
    api.request.mockRejectedValue(new ApiError(0, 'unreachable', 'No signal'));
    const at = (seconds) => ({ timestamp: Date.now() + seconds * 1000 });
    await act(() => deliverFixes([fixAt(53.8, -1.55, at(0)), fixAt(53.8001, -1.55, at(30))]));
    await act(() => deliverFixes([fixAt(53.81, -1.55, at(60))]));
    expect(reduxStore.getState().sync.waiting).toBe(0);

    api.request.mockReset().mockResolvedValue({});
    await act(
      async () => void reduxStore.dispatch(syncSlice.actions.changed({ lastSyncAt: new Date().toISOString() })),
    );
    await waitFor(() => expect(api.request).toHaveBeenCalled());
    await act(() => deliverFixes([fixAt(53.82, -1.55, at(90))]));
    const sent = api.request.mock.calls.map(([{ url, data }]) => [url, data.pings.map(({ lat }) => lat)]);
    expect(sent).toEqual([
      ['/location-pings', [53.8, 53.81]],
      ['/location-pings', [53.82]],
    ]);
  });
});
