import type { SessionAnswer } from '@sales-crm/core/team/credentials';
import { randomUUID } from 'expo-crypto';
import { Api, ApiError, send, sessionFrom, type Session } from '../data/Api';
import { pullChanges, pushOutbox } from '../data/exchange';
import { LocalStore } from '../data/LocalStore';
import { openPhoneDatabase, type PhoneDatabase } from '../data/phoneTables';
import { SyncLoop } from '../data/SyncLoop';
import { connectPhoneSqlite } from '../device/sqlite';
import { vault } from '../device/vault';
import { onWakeUp } from '../device/wakeUps';
import { forgetFilters, restoreFilters } from './filters';
import { queries } from './queries';
import { sessionSlice, syncSlice } from './slices';
import { reduxStore } from './store';
import { publishChange, publishOutcomes, publishPage } from './syncStatus';
import { reasonOf } from './toasts';
import { currentWorkspace, setWorkspace } from './workspace';

const { dispatch } = reduxStore;

let database: Promise<PhoneDatabase> | undefined;
const phoneDatabase = () => (database ??= connectPhoneSqlite().then(openPhoneDatabase));

const saveSession = (session: Session) => vault.write(JSON.stringify(session));

async function leave({ wipe, notice }: { wipe: 'everything' | 'records' | 'nothing'; notice: string | null }) {
  const workspace = currentWorkspace();
  dispatch(sessionSlice.actions.changed({ status: 'starting', notice: null }));
  await workspace.close();
  await vault.clear();
  if (wipe !== 'nothing') await workspace.store.wipe({ keepOutbox: wipe === 'records' });
  await forgetFilters();
  setWorkspace(null);
  dispatch(queries.util.resetApiState());
  dispatch(syncSlice.actions.cleared());
  dispatch(sessionSlice.actions.changed({ status: 'signedOut', viewer: null, notice }));
}

function onSyncFailure(error: unknown) {
  dispatch(syncSlice.actions.changed({ problem: reasonOf(error) }));
  if (!(error instanceof ApiError) || error.status !== 401) return;
  void leave({ wipe: error.code === 'deactivated' ? 'records' : 'nothing', notice: error.reason });
}

async function enter(session: Session) {
  let opened: LocalStore | undefined = undefined;
  const onChange: Parameters<typeof LocalStore.open>[0]['onChange'] = (tables) =>
    opened && publishChange(opened, tables);
  const store = (opened = await LocalStore.open({
    db: await phoneDatabase(),
    identity: session,
    clock: Date.now,
    newId: randomUUID,
    onChange,
  }));
  const api = new Api({ session, saveSession });
  const loop = new SyncLoop({
    async round() {
      await pushOutbox(store, api, publishOutcomes);
      await pullChanges(store, api, publishPage);
    },
    onFailure: onSyncFailure,
  });
  const stopWaking = onWakeUp(loop.syncNow);
  setWorkspace({ store, api, loop, close: () => (stopWaking(), loop.stop()) });
  await publishChange(store, []);
  dispatch(sessionSlice.actions.changed({ status: 'signedIn', notice: null }));
  void loop.syncNow();
}

/** Opens the store and resumes the last session, without waiting for the network. */
export async function start() {
  try {
    const [saved] = await Promise.all([vault.read(), phoneDatabase(), restoreFilters()]);
    if (saved) await enter(JSON.parse(saved) as Session);
    else dispatch(sessionSlice.actions.changed({ status: 'signedOut', notice: null }));
  } catch (error) {
    dispatch(sessionSlice.actions.changed({ notice: reasonOf(error) }));
  }
}

export async function signIn(address: string, way: 'login' | 'register' | 'accept-invite', form: object) {
  const session = sessionFrom(
    address,
    await send<SessionAnswer>(address, { method: 'POST', url: `/auth/${way}`, data: form }),
  );
  await saveSession(session);
  await enter(session);
}

export const signOut = () => leave({ wipe: 'everything', notice: null });
