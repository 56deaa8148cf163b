import type { Reading } from '@sales-crm/core/database/reading';
import { trackedRead } from '../data/trackedRead';
import { currentWorkspace } from './workspace';

/** Runs a core query now, for an action that cannot go by what a screen last read. */
export const readOnce = async <Result>(query: (reading: Reading) => Promise<Result>) =>
  (await trackedRead(currentWorkspace().store, query)).result;
