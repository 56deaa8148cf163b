import { randomUUID } from 'node:crypto';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Change } from '@sales-crm/core/changes/Change';
import { defaultStages } from '@sales-crm/core/deals/schema';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { LocalStore } from '../../data/LocalStore';
import { writeNote } from '../../data/notes';
import { openPhoneDatabase } from '../../data/phoneTables';
import { connectPhoneSqlite } from '../../device/sqlite';
import { ViewerContext } from '../../store/hooks';
import { queries } from '../../store/queries';
import { reduxStore, useAppSelector } from '../../store/store';
import { publishChange } from '../../store/syncStatus';
import { setWorkspace } from '../../store/workspace';

/** A signed-in phone with no signal: the real store and rules over a new organisation. `api.request` is a mock. */
export async function openWorkspace({ org = {}, user = {} } = {}) {
  const identity = { orgId: randomUUID(), userId: randomUUID() };
  const db = await openPhoneDatabase(await connectPhoneSqlite());
  const now = new Date().toISOString();
  const change = new Change({
    db,
    viewer: { org: { id: identity.orgId, currency: 'USD' } },
    itemId: '',
    at: now,
    now,
    authority: null,
  });
  await change.insert('organisations', identity.orgId, { name: 'Example Ltd', currency: 'USD', ...org });
  await change.insert('users', identity.userId, { name: 'Rep North', email: 'rep@firm.example', ...user });
  for (const [order, stage] of defaultStages.entries())
    await change.insert('stages', randomUUID(), { ...stage, order });
  await writeNote(db, 'userId', identity.userId);
  const store = await LocalStore.open({
    db,
    identity,
    clock: () => Date.now(),
    newId: randomUUID,
    onChange: (tables) => publishChange(store, tables),
  });
  const workspace = {
    store,
    api: { request: jest.fn() },
    loop: { nudge() {}, syncNow: async () => {} },
    close: async () => {},
  };
  setWorkspace(workspace);
  reduxStore.dispatch(queries.util.resetApiState());
  await publishChange(store, []);
  return workspace;
}

// Drops the cache's timers, which would keep Jest running.
afterAll(() => reduxStore.dispatch(queries.util.resetApiState()));

const Stack = createStackNavigator();

function Shown({ screen, params }) {
  return (
    <ViewerContext value={useAppSelector(({ session }) => session.viewer)}>
      <NavigationContainer onUnhandledAction={() => {}}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Shown" component={screen} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </ViewerContext>
  );
}

/** Renders one screen in the workspace that `openWorkspace` made. */
export const renderScreen = (screen, params = undefined) =>
  render(
    <Provider store={reduxStore}>
      <Shown screen={screen} params={params} />
    </Provider>,
  );
