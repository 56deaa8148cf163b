import type { ServerDatabase } from '../database/tables';
import type { Directories } from './Directories';
import { OrgTransaction } from './OrgTransaction';

interface Job {
  work(transaction: OrgTransaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const JOBS_PER_COMMIT = 200;

/**
 * Runs every stamped write. Jobs that arrive together share one commit under their organisation's lock, and none is
 * answered before that commit. A job may be run again, so it must have no effect outside its transaction.
 */
export class OrgWriter {
  private readonly queues = new Map<string, Job[]>();

  constructor(
    private readonly db: ServerDatabase,
    private readonly directories: Directories,
    private readonly clock: () => Date,
  ) {}

  submit<Result>(orgId: string, work: (transaction: OrgTransaction) => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      const queue = this.queues.get(orgId);
      if (queue) return void queue.push({ work, resolve, reject });
      this.queues.set(orgId, [{ work, resolve, reject }]);
      setImmediate(() => void this.drain(orgId));
    });
  }

  private async drain(orgId: string) {
    const queue = this.queues.get(orgId) ?? [];
    await this.commit(orgId, queue.splice(0, JOBS_PER_COMMIT));
    // Yielding between commits lets other requests in, and lets more jobs gather.
    if (queue.length > 0) setImmediate(() => void this.drain(orgId));
    else this.queues.delete(orgId);
  }

  /** A savepoint for each job would cost more than repeating the others on the rare occasion that one fails. */
  private async commit(orgId: string, jobs: Job[]) {
    if (jobs.length === 0) return;
    const results: unknown[] = [];
    let running: Job | undefined;
    try {
      await this.db.transaction().execute(async (db) => {
        const transaction = await OrgTransaction.lock(db, orgId, this.directories, this.clock);
        for (running of jobs) results.push(await running.work(transaction));
        running = undefined;
        await transaction.finish();
      });
      jobs.forEach((job, position) => job.resolve(results[position]));
    } catch (error) {
      if (!running) return jobs.forEach((job) => job.reject(error));
      await this.commit(orgId, jobs.slice(0, results.length));
      running.reject(error);
      await this.commit(orgId, jobs.slice(results.length + 1));
    }
  }
}
