import type { SessionAnswer } from '@sales-crm/core/team/credentials';
import { randomUUID } from 'expo-crypto';
import { Api, ApiError, send, sessionFrom, type Session } from '../data/Api';
import { exchange } from '../data/exchange';
import { LocalStore } from '../data/LocalStore';
import { readNote } from '../data/notes';
import { openPhoneDatabase, type PhoneDatabase } from '../data/phoneTables';
import { SyncLoop } from '../data/SyncLoop';
import { forgetFiles } from '../device/leftFiles';
import { claimDatabase } from '../device/soleUse';
import { connectPhoneSqlite } from '../device/sqlite';
import { vault } from '../device/vault';
import { onWakeUp } from '../device/wakeUps';
import { forgetFilters, restoreFilters } from './filters';
import { queries } from './queries';
import { lastServerAddress, rememberServerAddress } from './serverAddress';
import { sessionSlice, syncSlice } from './slices';
import { reduxStore } from './store';
import { publishChange, publishOutcomes, publishPage, restoreProgress } from './syncStatus';
import { reasonOf } from './toasts';
import { currentWorkspace, setWorkspace } from './workspace';

const { dispatch, getState } = reduxStore;

let database: PhoneDatabase | undefined;
const phoneDatabase = async () => (database ??= await openPhoneDatabase(await connectPhoneSqlite()));

const saveSession = (session: Session) => vault.write(JSON.stringify(session));

async function showSignIn(notice: string | null) {
  const address = await lastServerAddress();
  dispatch(sessionSlice.actions.changed({ status: 'signedOut', viewer: null, notice, address }));
}

async function leave({ wipe, notice }: { wipe: 'everything' | 'records' | 'nothing'; notice: string | null }) {
  if (getState().session.status !== 'signedIn') return;
  const workspace = currentWorkspace();
  // This unmounts every screen and companion, which is what stops reminders and tracking.
  dispatch(sessionSlice.actions.changed({ status: 'starting', notice: null }));
  await workspace.close();
  // Records go first: cut short after this, the app finds no store to resume and asks for a sign-in.
  if (wipe !== 'nothing') await workspace.store.wipe({ keepOutbox: wipe === 'records' });
  await vault.clear();
  await forgetFilters();
  setWorkspace(null);
  dispatch(queries.util.resetApiState());
  dispatch(syncSlice.actions.cleared());
  await showSignIn(notice);
  forgetFiles();
}

function onSyncFailure(error: unknown) {
  const refusal = error instanceof ApiError ? error : null;
  dispatch(syncSlice.actions.changed({ problem: reasonOf(error), isOutdated: refusal?.status === 426 }));
  if (refusal?.status === 401)
    void leave({ wipe: refusal.code === 'deactivated' ? 'records' : 'nothing', notice: refusal.reason });
}

async function enter(session: Session) {
  let opened: LocalStore | undefined = undefined;
  const store = (opened = await LocalStore.open({
    db: await phoneDatabase(),
    identity: session,
    clock: Date.now,
    newId: randomUUID,
    onChange: (tables): Promise<void> | undefined => opened && publishChange(opened, tables),
  }));
  const closing = new AbortController();
  const api = new Api({ session, saveSession, defaults: { signal: closing.signal } });
  const loop = new SyncLoop({
    round: () => exchange(store, api, { onOutcomes: publishOutcomes, onPage: (page) => publishPage(store, page) }),
    onFailure: (error) => closing.signal.aborted || onSyncFailure(error),
  });
  const stopWaking = onWakeUp(loop.syncNow);
  setWorkspace({ store, api, loop, close: () => (stopWaking(), closing.abort(), loop.stop()) });
  await restoreProgress(store);
  await publishChange(store, []);
  dispatch(sessionSlice.actions.changed({ status: 'signedIn', notice: null }));
  void loop.syncNow();
}

/** Opens the store and resumes the last session, without waiting for the network. */
export async function start({ takeOver = false } = {}) {
  try {
    if (!(await claimDatabase({ takeOver })))
      return void dispatch(sessionSlice.actions.changed({ status: 'elsewhere' }));
    dispatch(sessionSlice.actions.changed({ status: 'starting', notice: null }));
    const [saved, db] = await Promise.all([vault.read(), phoneDatabase(), restoreFilters()]);
    const session = saved ? (JSON.parse(saved) as Session) : null;
    // On iOS the secure store outlives an uninstall, which must not sign the phone's next owner in.
    if (session && session.userId === (await readNote(db, 'userId'))) await enter(session);
    else await showSignIn(null);
  } catch (error) {
    dispatch(sessionSlice.actions.changed({ notice: reasonOf(error) }));
  }
}

export type WayIn = 'login' | 'register' | 'accept-invite' | 'reset-password';

export async function signIn(address: string, way: WayIn, form: object) {
  const session = sessionFrom(
    address,
    await send<SessionAnswer>(address, { method: 'POST', url: `/auth/${way}`, data: form }),
  );
  await rememberServerAddress(address);
  await saveSession(session);
  await enter(session);
}

export function signOut() {
  // With no signal the token cannot be revoked, but this phone's only copy of it is still destroyed.
  currentWorkspace()
    .api.revoke()
    .catch(() => undefined);
  return leave({ wipe: 'everything', notice: null });
}
