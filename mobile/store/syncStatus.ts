import type { TableName } from '@sales-crm/core/database/tables';
import type { Outcome, SyncPage } from '@sales-crm/core/sync/contract';
import type { LocalStore } from '../data/LocalStore';
import { queries } from './queries';
import { sessionSlice, syncSlice, type SyncMark } from './slices';
import { reduxStore } from './store';
import { showProblem } from './toasts';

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
}

export function publishPage({ rows, total, more, now }: SyncPage) {
  const before = total ? { done: 0, total } : getState().sync.loading;
  const loading = more && before ? { ...before, done: before.done + Object.values(rows).flat().length } : null;
  dispatch(syncSlice.actions.changed(more ? { loading } : { loading, lastSyncAt: now, problem: null }));
}
