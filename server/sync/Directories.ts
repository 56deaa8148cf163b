import { setImmediate as othersArrived } from 'node:timers/promises';
import { runPrepared } from '@sales-crm/core/database/prepared';
import { sharedTables } from '@sales-crm/core/database/tables';
import { loadDirectory, viewerOf, type Directory, type Viewer } from '@sales-crm/core/team/directory';
import { LRUCache } from 'lru-cache';
import type { ServerDatabase, ServerTables } from '../database/tables';

export type OrgState = ServerTables['orgStates'];

/** A directory that works out each user's team once. */
export class Roster {
  private readonly viewers = new Map<string, Viewer | null>();

  constructor(private readonly directory: Directory | null) {}

  viewer(userId: string) {
    if (!this.viewers.has(userId)) this.viewers.set(userId, this.directory && viewerOf(this.directory, userId));
    return this.viewers.get(userId) ?? null;
  }
}

export const loadRoster = async (db: ServerDatabase, orgId: string) =>
  new Roster(await loadDirectory(sharedTables(db), orgId));

async function readState(db: ServerDatabase, orgId: string) {
  const build = () => db.selectFrom('orgStates').selectAll().where('orgId', '=', orgId);
  return (await runPrepared(db, 'org state', build, [orgId]))[0];
}

/** Caches directories under their stamp, which every request reads afresh, so no process can act on a stale one. */
export class Directories {
  private readonly cache = new LRUCache<string, { version: string; roster: Roster }>({ max: 200 });
  private readonly nextReads = new Map<string, Promise<OrgState | undefined>>();

  async roster(db: ServerDatabase, { orgId, directoryStamp, epoch }: OrgState) {
    const version = `${epoch}.${directoryStamp}`;
    const cached = this.cache.get(orgId);
    if (cached?.version === version) return cached.roster;
    const roster = await loadRoster(db, orgId);
    this.cache.set(orgId, { version, roster });
    return roster;
  }

  /** A user as the database has her now, whether or not she is active. */
  async find(db: ServerDatabase, orgId: string, userId: string) {
    return this.userIn(db, await readState(db, orgId), userId);
  }

  /** The same, outside a transaction. Requests that arrive together share one read, which begins after the last. */
  async findTogether(db: ServerDatabase, orgId: string, userId: string) {
    let read = this.nextReads.get(orgId);
    if (!read) {
      read = othersArrived().then(() => {
        this.nextReads.delete(orgId);
        return readState(db, orgId);
      });
      this.nextReads.set(orgId, read);
    }
    return this.userIn(db, await read, userId);
  }

  private async userIn(db: ServerDatabase, state: OrgState | undefined, userId: string) {
    const viewer = state && (await this.roster(db, state)).viewer(userId);
    return state && viewer ? { state, viewer } : null;
  }
}
