import type { Api } from '../data/Api';
import type { LocalStore } from '../data/LocalStore';
import type { SyncLoop } from '../data/SyncLoop';

/** What a signed-in user works with. */
export interface Workspace {
  store: LocalStore;
  api: Api;
  loop: SyncLoop;
  close(): Promise<void>;
}

let current: Workspace | null = null;

export function setWorkspace(workspace: Workspace | null) {
  current = workspace;
}

export function currentWorkspace() {
  if (!current) throw new Error('Nobody is signed in.');
  return current;
}
