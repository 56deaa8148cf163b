import { Change, type Authority } from '@sales-crm/core/changes/Change';
import { runPrepared } from '@sales-crm/core/database/prepared';
import { sharedTables } from '@sales-crm/core/database/tables';
import { askNewApprovers } from '@sales-crm/core/quotes/newApprovers';
import { directoryTables, type Viewer } from '@sales-crm/core/team/directory';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';
import { queueNotifications } from '../notifications/queue';
import { recordHandovers } from '../reports/handovers';
import { loadRoster, type Directories, type OrgState, type Roster } from './Directories';
import { writeHistory } from './history';
import { stampReaders } from './readers';

/** An open transaction that holds an organisation's lock, and so hands out its stamps in commit order. */
export class OrgTransaction {
  /** The time by the organisation's stamps, which never runs backwards even if a server's clock does. */
  readonly now: string;

  private constructor(
    readonly db: ServerDatabase,
    private readonly state: OrgState,
    private roster: Roster,
  ) {
    this.now = new Date(state.stamp / 1000).toISOString();
  }

  static async lock(db: ServerDatabase, orgId: string, directories: Directories, clock: () => Date) {
    // An upsert locks the row on both engines, and gives a new organisation its first stamp.
    const build = () =>
      db
        .insertInto('orgStates')
        .values({ orgId, stamp: sql.lit(0), directoryStamp: sql.lit(0), epoch: sql.lit(0) })
        .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ epoch: sql.ref('orgStates.epoch') }))
        .returningAll();
    const [state] = (await runPrepared(db, 'lock org', build, [orgId])) as [OrgState];
    state.stamp = Math.max(state.stamp, clock().getTime() * 1000);
    return new OrgTransaction(db, state, await directories.roster(db, state));
  }

  get lastStamp() {
    return this.state.stamp;
  }

  readonly nextStamp = () => ++this.state.stamp;

  viewer(userId: string) {
    return this.roster.viewer(userId);
  }

  /** Runs `work` as one change, then records its history and who may read each row that it wrote. */
  async change(viewer: Viewer, itemId: string, at: string, work: (change: Change) => Promise<unknown>) {
    const change = new Change({
      db: sharedTables(this.db),
      viewer,
      itemId,
      at,
      now: this.now,
      authority: this.authority(),
    });
    await work(change);
    await askNewApprovers(change);
    await writeHistory(change);
    await recordHandovers(change);
    const published = await stampReaders(this.db, change, this.nextStamp);
    if (published.some(({ table }) => directoryTables.includes(table))) {
      this.state.directoryStamp = this.state.stamp;
      this.roster = await loadRoster(this.db, this.state.orgId);
    }
    return published;
  }

  async finish() {
    const { orgId, stamp, directoryStamp } = this.state;
    const build = () => this.db.updateTable('orgStates').set({ stamp, directoryStamp }).where('orgId', '=', orgId);
    await runPrepared(this.db, 'save org state', build, [stamp, directoryStamp, orgId]);
  }

  private authority(): Authority {
    const { orgId } = this.state;
    return {
      notify: (userIds, message) => queueNotifications(this.db, { orgId, userIds, message, now: this.now }),
      nextNumber: async (name) => {
        const { value } = await this.db
          .insertInto('counters')
          .values({ orgId, name, value: 1 })
          .onConflict((conflict) =>
            conflict.columns(['orgId', 'name']).doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })),
          )
          .returning('value')
          .executeTakeFirstOrThrow();
        return value;
      },
    };
  }
}
