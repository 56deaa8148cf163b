import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Viewer } from '@sales-crm/core/team/directory';

interface SessionState {
  /** `elsewhere`: another browser tab has the database. */
  status: 'starting' | 'elsewhere' | 'signedOut' | 'signedIn';
  /** Null until the organisation's settings have reached this phone. */
  viewer: Viewer | null;
  /** Why the user is back at sign-in, or why the app could not start. */
  notice: string | null;
  /** The server to offer at sign-in. */
  address: string;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', viewer: null, notice: null, address: '' } as SessionState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<SessionState>>) =>
      ({ ...(state as SessionState), ...payload }) as never,
  },
});

export type SyncMark = 'waiting' | 'failed';

interface SyncState {
  waiting: number;
  failed: number;
  /** By record id. */
  marks: Record<string, SyncMark>;
  lastSyncAt: string | null;
  /** Why the last round failed. */
  problem: string | null;
  /** The server no longer serves this version of the app. */
  isOutdated: boolean;
  /** How far a full load has come. */
  loading: { done: number; total: number } | null;
}

const idle: SyncState = {
  waiting: 0,
  failed: 0,
  marks: {},
  lastSyncAt: null,
  problem: null,
  isOutdated: false,
  loading: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: idle,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({ ...state, ...payload }),
    cleared: () => idle,
  },
});

export const filtersSlice = createSlice({
  name: 'filters',
  initialState: {} as Record<string, object>,
  reducers: {
    changed(state, { payload }: PayloadAction<{ list: string; values: object }>) {
      state[payload.list] = { ...state[payload.list], ...payload.values };
    },
    replaced: (_, { payload }: PayloadAction<Record<string, object>>) => payload,
  },
});
