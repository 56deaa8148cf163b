import { LRUCache } from 'lru-cache';
import type { Services } from '../services';

const RECORD_EVERY_MS = 60_000;
const GATHER_MS = 2000;
const USERS_PER_STATEMENT = 1000;

/** Records when each user last synced: at most once a minute, many users to a commit, and never inside a request. */
export class SyncTimes {
  private readonly recordedAt = new LRUCache<string, number>({ max: 100_000 });
  private gathered: string[] = [];
  private timer: NodeJS.Timeout | undefined;
  private writing = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly onError: (error: unknown) => void,
  ) {}

  note(userId: string) {
    const now = this.services.clock().getTime();
    if (Math.abs(now - (this.recordedAt.get(userId) ?? 0)) < RECORD_EVERY_MS) return;
    this.recordedAt.set(userId, now);
    this.gathered.push(userId);
    this.timer ??= setTimeout(() => void this.flush(), GATHER_MS).unref();
  }

  /** Resolves once every sync noted so far is in the database. */
  flush() {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.writing = this.writing.then(() => this.write()).catch(this.onError));
  }

  private async write() {
    const { db, clock } = this.services;
    while (this.gathered.length > 0) {
      const ids = this.gathered.splice(0, USERS_PER_STATEMENT);
      await db.updateTable('users').set({ lastSyncAt: clock().toISOString() }).where('id', 'in', ids).execute();
    }
  }
}
