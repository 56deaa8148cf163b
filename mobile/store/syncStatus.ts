import type { TableName } from '@sales-crm/core/database/tables';
import type { Outcome, SyncPage } from '@sales-crm/core/sync/contract';
import type { LocalStore } from '../data/LocalStore';
import { readNote, writeNote } from '../data/notes';
import { t } from '../i18n/i18n';
import { queries } from './queries';
import { sessionSlice, syncSlice, type SyncMark } from './slices';
import { reduxStore } from './store';
import { showDone, showProblem } from './toasts';

const { dispatch, getState } = reduxStore;

/** Tells the screens what a commit changed. */
export async function publishChange(store: LocalStore, tables: TableName[]) {
  const hasNewViewer = getState().session.viewer !== store.viewer;
  if (hasNewViewer) dispatch(sessionSlice.actions.changed({ viewer: store.viewer }));
  if (store.viewer && (hasNewViewer || tables.length > 0))
    dispatch(queries.util.invalidateTags(hasNewViewer ? ['everything'] : tables));
  const unsent = await store.unsent();
  const marks: Record<string, SyncMark> = {};
  for (const { recordId, state } of unsent) if (marks[recordId] !== 'failed') marks[recordId] = state;
  const failed = unsent.filter(({ state }) => state === 'failed').length;
  dispatch(syncSlice.actions.changed({ waiting: unsent.length - failed, failed, marks }));
}

export function publishOutcomes(outcomes: Outcome[]) {
  const refusal = outcomes.find((outcome) => !outcome.ok && outcome.code !== 'blocked');
  if (refusal && !refusal.ok) showProblem(refusal.reason);
  // Edits sent as they are made need no word; those that waited out a spell offline do.
  else if (getState().sync.problem) showDone(t('sync.caughtUp', { count: outcomes.length }));
}

const minuteOf = (instant: string | null) => instant?.slice(0, 16);

export async function publishPage(store: LocalStore, { rows, total, more, now }: SyncPage) {
  const before = getState().sync;
  const begun = total ? { done: 0, total } : before.loading;
  const loading = more && begun ? { ...begun, done: begun.done + Object.values(rows).flat().length } : null;
  const progress = { loading, lastSyncAt: more ? before.lastSyncAt : now };
  dispatch(syncSlice.actions.changed({ ...progress, problem: null }));
  // Not on every idle poll, which would keep the phone's storage awake.
  if (loading || before.loading || minuteOf(progress.lastSyncAt) !== minuteOf(before.lastSyncAt))
    await writeNote(store.db, 'progress', progress);
}

/** Shows when the last sync was, and how far a full load had come, before the app was closed. */
export async function restoreProgress(store: LocalStore) {
  dispatch(syncSlice.actions.changed((await readNote<object>(store.db, 'progress')) ?? {}));
}
