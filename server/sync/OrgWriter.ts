import { TransactionLostError, underSavepoint } from '@sales-crm/core/database/savepoint';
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
 * Runs every stamped write. Jobs that arrive together share one commit under their organisation's lock,
 * each under its own savepoint, and none is answered before that commit.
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
    const jobs = queue.splice(0, JOBS_PER_COMMIT);
    try {
      for (const answer of await this.commit(orgId, jobs)) answer();
    } catch (error) {
      for (const job of jobs) job.reject(error);
    }
    // Yielding between commits lets other requests in, and lets more jobs gather.
    if (queue.length > 0) setImmediate(() => void this.drain(orgId));
    else this.queues.delete(orgId);
  }

  private commit(orgId: string, jobs: Job[]) {
    return this.db.transaction().execute(async (db) => {
      const transaction = await OrgTransaction.lock(db, orgId, this.directories, this.clock);
      const answers: (() => void)[] = [];
      for (const job of jobs) {
        try {
          const result = await underSavepoint(transaction.db, () => job.work(transaction));
          answers.push(() => job.resolve(result));
        } catch (error) {
          if (error instanceof TransactionLostError) throw error;
          await transaction.recover();
          answers.push(() => job.reject(error));
        }
      }
      await transaction.finish();
      return answers;
    });
  }
}
