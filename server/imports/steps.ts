import { setImmediate as breathe } from 'node:timers/promises';
import type { Viewer } from '@sales-crm/core/team/directory';
import { deactivated } from '../auth/caller';
import type { Services } from '../services';
import type { OrgTransaction } from '../sync/OrgTransaction';
import { findJob, type Job } from './jobs';

/** How long one transaction holds the organisation's lock, and so how long a colleague's edit may wait. */
const TRANSACTION_MS = 400;
/** Turns of the event loop between steps: enough for an edit that waited for one to commit before the next. */
const COLLEAGUES_TURNS = 5;
/** How long one call works before it answers with its progress. */
const CALL_MS = 1000;

export interface Step {
  transaction: OrgTransaction;
  viewer: Viewer;
  job: Job;
  hasTime(): boolean;
}

/**
 * Advances an import while it has a status. Each step reads and saves the import's place under the organisation's
 * lock, with the records it writes, so neither a crash nor a second caller can repeat or miss a row.
 */
export async function advance(
  { writer }: Services,
  { org, user }: Viewer,
  id: string,
  status: Job['status'],
  step: (step: Step) => Promise<Job>,
) {
  const answerBy = performance.now() + CALL_MS;
  for (;;) {
    const job = await writer.submit(org.id, async (transaction) => {
      const commitBy = performance.now() + TRANSACTION_MS;
      const viewer = transaction.viewer(user.id);
      if (!viewer?.user.active) throw deactivated();
      const job = await findJob(transaction.db, viewer, id);
      return job.status === status
        ? step({ transaction, viewer, job, hasTime: () => performance.now() < commitBy })
        : job;
    });
    if (job.status !== status || performance.now() > answerBy) return job;
    for (let turn = 0; turn < COLLEAGUES_TURNS; turn++) await breathe();
  }
}
