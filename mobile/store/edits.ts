import { timeOrderedId } from '@sales-crm/core/changes/ids';
import type { Payload, WritableTable } from '@sales-crm/core/changes/registry';
import { getRandomValues } from 'expo-crypto';
import type { Edit } from '../data/LocalStore';
import { showDone } from './toasts';
import { currentWorkspace } from './workspace';

const SEND_DELAY_MS = 150;

export const newId = () => timeOrderedId(getRandomValues(new Uint8Array(16)));

/** Saves edits on the phone, all or none, and sends them when it can. Throws the `Refusal` of a rule that says no. */
export async function saveAll(edits: Edit[]) {
  const { store, loop } = currentWorkspace();
  await store.save(edits);
  // The store has one connection, and the screen's own queries should have it first.
  setTimeout(() => loop.nudge(), SEND_DELAY_MS);
}

/** Edits a record or, with no id, creates one. Returns its id. */
export async function save<T extends WritableTable>(table: T, payload: Payload<T>, id: string = newId()) {
  await saveAll([{ table, id, payload } as Edit]);
  return id;
}

export const restore = (table: WritableTable, ids: string[]) =>
  saveAll(ids.map((id) => ({ table, id, payload: { deletedAt: null } })));

export async function removeWithUndo(table: WritableTable, ids: string[], message: string) {
  await saveAll(ids.map((id) => ({ table, id, payload: {}, op: 'delete' })));
  showDone(message, () => restore(table, ids));
}

export const syncNow = () => currentWorkspace().loop.syncNow();
