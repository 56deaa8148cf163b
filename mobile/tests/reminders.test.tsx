import { PERMISSIONS, system, tapNotification, tapOn } from './support/phoneSystem';
import { useNavigation } from '@react-navigation/native';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { Alerts } from '../components/notifications/Alerts';
import { TaskFormScreen } from '../components/tasks/TaskFormScreen';
import { TodayScreen } from '../components/today/TodayScreen';
import { scheduleAlerts } from '../device/alerts';
import { newId, save, saveAll } from '../store/edits';
import { sessionSlice, syncSlice } from '../store/slices';
import { reduxStore } from '../store/store';
import { openWorkspace, renderScreen } from './support/workspace';

configure({ asyncUtilTimeout: 20_000 });

const MINUTE = 60_000;
const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toISOString();
const task = (fields = {}) => ({ type: 'task', title: 'Send pricing', dueAt: inMinutes(10), remindMin: 5, ...fields });
const fireTimes = () => [...system.scheduled.values()].map(({ trigger }) => trigger.timestamp).sort();
const setStatus = (status) => act(() => void reduxStore.dispatch(sessionSlice.actions.changed({ status })));

const Day = () => (
  <>
    <TodayScreen />
    <Alerts />
  </>
);

let workspace;
beforeEach(async () => {
  workspace = await openWorkspace({ user: { role: 'admin' } });
  reduxStore.dispatch(syncSlice.actions.cleared());
  setStatus('signedIn');
});

test('check 7: reminder', async () => {
  renderScreen(Alerts);
  const fields = task();
  const id = await act(() => save('activities', fields));
  await waitFor(() => expect(fireTimes()).toEqual([Date.parse(fields.dueAt) - 5 * MINUTE]));
  expect([...system.scheduled.values()]).toMatchObject([
    { content: { title: 'Send pricing', data: { table: 'activities', id } }, trigger: { type: 'date' } },
  ]);
  expect(system.shown).toEqual([]);
});

test('a reminder moves with an edit, and is cancelled when done, deleted or reassigned', async () => {
  const { db, viewer } = workspace.store;
  const colleague = { ...(await db.selectFrom('users').selectAll().executeTakeFirst()), id: newId(), role: 'rep' };
  await db.insertInto('users').values(colleague).execute();
  await save('users', { name: 'Admin' }, viewer.user.id);
  renderScreen(Alerts);
  const id = await act(() => save('activities', task()));
  await waitFor(() => expect(fireTimes()).toHaveLength(1));
  const dueAt = inMinutes(120);
  const moved = [Date.parse(dueAt) - 30 * MINUTE];
  for (const [edit, expected] of [
    [{ dueAt, remindMin: 30 }, moved],
    [{ done: true }, []],
    [{ done: false }, moved],
    [{ deletedAt: inMinutes(0) }, []],
    [{ deletedAt: null }, moved],
    [{ userId: colleague.id }, []],
  ]) {
    await act(() => save('activities', edit, id));
    await waitFor(() => expect(fireTimes()).toEqual(expected));
  }
});

test('of 100 reminders the soonest 60 are scheduled, and the next moves up', async () => {
  // The later a task is due, the sooner its reminder.
  const edits = Array.from({ length: 100 }, (_, index) => ({
    table: 'activities',
    id: newId(),
    payload: task({ dueAt: inMinutes(1000 - index), remindMin: 500 - 2 * index }),
  }));
  const times = edits.map(({ payload }) => Date.parse(payload.dueAt) - payload.remindMin * MINUTE);
  await saveAll(edits);
  renderScreen(Alerts);
  await waitFor(() => expect(fireTimes()).toEqual(times.slice(0, 60)));
  await act(() => save('activities', { done: true }, edits[0].id));
  await waitFor(() => expect(fireTimes()).toEqual(times.slice(1, 61)));
});

test('a reminder that the system is late with is neither cancelled nor repeated', async () => {
  await save('activities', task());
  const first = renderScreen(Alerts);
  await waitFor(() => expect(fireTimes()).toHaveLength(1));
  first.unmount();
  jest.useFakeTimers({ now: Date.now() + 6 * MINUTE, advanceTimers: true });
  await save('activities', task({ dueAt: inMinutes(60) }));
  await save('activities', task({ dueAt: inMinutes(1) }));
  renderScreen(Alerts);
  await waitFor(() => expect(fireTimes()).toHaveLength(2));
  expect(fireTimes()[0]).toBeLessThan(Date.now());
  expect(system.shown).toEqual([]);
  jest.useRealTimers();
});

test('reminders outlive closing the app, but not signing out', async () => {
  await save('activities', task());
  const closed = renderScreen(Alerts);
  await waitFor(() => expect(fireTimes()).toHaveLength(1));
  closed.unmount();
  const reopened = renderScreen(Alerts);
  await act(() => workspace.store.unsent());
  expect(fireTimes()).toHaveLength(1);
  setStatus('starting');
  reopened.unmount();
  await waitFor(() => expect(fireTimes()).toEqual([]));
});

const alertAt = (id, fireAt) => ({ id, title: 'Send pricing', body: '', data: {}, fireAt });
const appStateListeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);

test('a reminder whose alarm Android removed, and still lists, is set again on return to the app', async () => {
  const alerts = [alertAt('later', Date.now() + MINUTE)];
  await scheduleAlerts(alerts);
  system.scheduled.get('later').hasAlarm = false;
  await scheduleAlerts(alerts);
  expect(system.scheduled.get('later').hasAlarm).toBe(false);
  for (const listener of appStateListeners) listener('active');
  await scheduleAlerts(alerts);
  expect(system.scheduled.get('later').hasAlarm).toBe(true);
});

test('a reminder due within this second does not hold up the later ones', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2030-01-01T09:00:00.100Z'));
  await scheduleAlerts([alertAt('now', Date.now() + 500), alertAt('later', Date.now() + MINUTE)]).finally(() =>
    clock.mockRestore(),
  );
  expect([...system.scheduled.keys()]).toEqual(['later']);
});

test('before permission is given Today asks, and then schedules', async () => {
  system.notifications = PERMISSIONS.unasked;
  await save('activities', task());
  renderScreen(Day);
  const turnOn = await screen.findByText('Turn on');
  expect(fireTimes()).toEqual([]);
  fireEvent.press(turnOn);
  await waitFor(() => expect(fireTimes()).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('saving a first reminder asks for permission', async () => {
  system.notifications = PERMISSIONS.unasked;
  renderScreen((props) => (
    <>
      <TaskFormScreen {...props} />
      <Day />
    </>
  ));
  await screen.findByText('Turn on');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Send pricing');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(fireTimes()).toHaveLength(1));
});

test('with notifications denied Today shows a banner, and still the item', async () => {
  system.notifications = PERMISSIONS.denied;
  await save('activities', task());
  renderScreen(Day);
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(await screen.findByText('Send pricing')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Open settings'));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(fireTimes()).toEqual([]);
});

describe('pushes', () => {
  const push = { id: newId(), title: 'Urgent case', body: 'Line stopped', data: { table: 'cases', id: newId() } };
  const sync = (minute) =>
    act(async () => void reduxStore.dispatch(syncSlice.actions.changed({ lastSyncAt: inMinutes(minute) })));
  const callsTo = (url) => workspace.api.request.mock.calls.map(([call]) => call).filter((call) => call.url === url);
  const navigate = jest.fn();
  beforeEach(() => void navigate.mockClear());

  function Watched() {
    jest.spyOn(useNavigation(), 'navigate').mockImplementation(navigate);
    return <Day />;
  }

  test('one is shown once, stays on Today until it is tapped, and is then acknowledged', async () => {
    workspace.api.request.mockResolvedValue({ notifications: [{ ...push, createdAt: inMinutes(0) }] });
    renderScreen(Watched);
    await sync(1);
    expect(await screen.findByText('Line stopped')).toBeOnTheScreen();
    await sync(2);
    await waitFor(() => expect(callsTo('/notifications')).toHaveLength(2));
    expect(system.shown).toMatchObject([{ content: { title: 'Urgent case' } }]);
    expect(callsTo('/users/me/push-token')).toMatchObject([{ method: 'PUT', data: { pushToken: expect.any(String) } }]);
    expect(callsTo('/notifications/acknowledge')).toEqual([]);

    await act(async () => tapNotification(system.shown[0]));
    expect(navigate).toHaveBeenCalledWith('Case', { id: push.data.id });
    await waitFor(() => expect(screen.queryByText('Line stopped')).toBeNull());
    await sync(3);
    await waitFor(() => expect(callsTo('/notifications/acknowledge')).toMatchObject([{ data: { ids: [push.id] } }]));
  });

  test('the tap that launched the app opens its record, once', async () => {
    system.launchingTap = tapOn({ identifier: push.id, content: push });
    renderScreen(Watched);
    await waitFor(() => expect(navigate).toHaveBeenCalledWith('Case', { id: push.data.id }));
    expect(system.launchingTap).toBeNull();
  });
});
