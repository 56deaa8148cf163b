import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Refusal } from '@sales-crm/core/changes/refusal';
import { dependentsOf } from '../../mobile/data/outbox';
import { registerOrganisation } from '../../server/auth/joining';
import { startSession } from '../../server/auth/sessions';
import { chooseAction, NothingToActOn } from './actions';
import { Dice } from './Dice';
import { entitlementOf, readTables } from './entitlement';
import { Ledger } from './Ledger';
import { SimulatedPhone } from './SimulatedPhone';

const STEPS = 60;

/** A few records that several phones hold from the start, so that edits collide. */
const OPENING = [
  'add a lead',
  'add a customer',
  'add a contact',
  'add a deal',
  'draft a quote',
  'open a case',
  'log an activity',
];

/** Name, role and manager. The first rep has two phones. */
const PEOPLE = [
  ['manager', 'manager', null],
  ['rep A', 'rep', 1],
  ['rep B', 'rep', 1],
  ['rep C', 'rep', null],
];
export const PHONE_USERS = [0, 1, 2, 2, 3, 4];

/** One organisation's history: its phones, the network between them and the server, and the checks at its end. */
export class World {
  readonly dice: Dice;
  readonly ledger = new Ledger();
  /** Requests that timed out but are still on their way. */
  readonly inFlight = [];
  readonly log = [];
  readonly users = [];
  phones = [];
  isHostile = false;

  constructor(
    private readonly bench,
    seed: number,
  ) {
    this.dice = new Dice(seed);
  }

  get now() {
    return this.bench.now;
  }

  count(event, result = undefined) {
    this.bench.counts[event] = (this.bench.counts[event] ?? 0) + 1;
    return result;
  }

  startSession(userId) {
    return startSession(this.bench.app, this.bench.services, { orgId: this.orgId, userId });
  }

  async deliver({ method, url, params = {}, data, headers }) {
    const { app, services, without } = this.bench;
    this.bench.now += 1;
    if (without === 'repeat detection' && data) await services.db.deleteFrom('verdicts').execute();
    const query = Object.fromEntries(Object.entries(params).filter(([, value]) => value));
    const reply = await app.inject({ method, url, query, payload: data, headers: headers.toJSON() });
    assert(reply.statusCode < 500, `The server failed on ${url}`);
    const body = reply.json();
    this.ledger.recordOutcomes(body.outcomes ?? []);
    this.log.push(
      `  ${url} ${reply.statusCode} ${(body.outcomes ?? []).map(({ reason }) => reason ?? 'ok').join(' | ')}`,
    );
    if (without === 'removals' && body.removed) body.removed = [];
    return { status: reply.statusCode, data: body, headers: {} };
  }

  async run() {
    await this.found();
    this.isHostile = true;
    for (let step = 0; step < STEPS; step++) await this.step();
    this.isHostile = false;
    await this.comeToRest();
    await this.check();
  }

  async step() {
    const { dice } = this;
    const phone = dice.pick(this.phones);
    this.bench.now += 1 + dice.below(dice.percent(20) ? 3_600_000 : 3000);
    const roll = dice.below(100);
    if (roll < 62) await this.act(phone);
    if (roll >= 52 && roll < 66) await this.dealWithFailure(phone);
    if (roll >= 66 && roll < 70) this.count('wrong clock', phone.resetClock());
    if (roll >= 70 && roll < 73) await this.inFlight.shift()?.();
    if (roll < 20 || roll >= 73) {
      this.log.push(`${phone.name} syncs`);
      await phone.sync();
    }
  }

  /** Its people join by a short cut, since hashing their passwords would take longer than the history. */
  private async found() {
    const { services, storages } = this.bench;
    const form = { organisationName: 'Firm', currency: 'USD', email: `${randomUUID()}@firm.example`, password: '-' };
    const { orgId, userId } = await registerOrganisation(services, form);
    this.orgId = orgId;
    this.users.push(userId);
    await services.writer.submit(orgId, (transaction) =>
      transaction.change(transaction.viewer(userId), randomUUID(), transaction.now, async (change) => {
        for (const [name, role, above] of PEOPLE)
          this.users.push(
            (await change.insert('users', this.dice.id(), { name, role, managerId: this.users[above] })).id,
          );
        await change.insert('products', this.dice.id(), { name: 'Drill', sku: 'D', unitPrice: '64.22' });
        await change.insert('customFields', this.dice.id(), { tableName: 'accounts', label: 'Region' });
      }),
    );
    this.phones = PHONE_USERS.map(
      (user, index) => new SimulatedPhone(this, `phone ${index}`, this.users[user], storages[index]),
    );
    for (const phone of this.phones) {
      await phone.storage.db.deleteFrom('outbox').execute();
      phone.resetClock();
      await phone.signIn();
      await phone.sync();
    }
    for (const action of OPENING) await this.act(this.phones[2], action);
    await this.act(this.phones[4], 'add a customer');
    for (const index of [2, 4, 0, 1, 3]) await this.phones[index].sync();
  }

  /** Notes what the Sync screen now shows as failed, or as waiting for something that has. */
  private async failuresOn({ store }) {
    const outbox = await store.outbox();
    const failed = outbox.filter(({ state }) => state === 'failed');
    this.ledger.recordFailed([
      ...failed,
      ...dependentsOf(
        outbox,
        failed.map(({ id }) => id),
      ),
    ]);
    return failed;
  }

  private async act(phone, only = undefined, triesLeft = 5) {
    if (!phone.store.viewer || phone.storage.statementsLeft !== Infinity || triesLeft === 0) return;
    try {
      const { name, edit } = await chooseAction(phone, only);
      const failed = await this.failuresOn(phone);
      await phone.store.save([edit]);
      this.ledger.recordEdit(edit, failed);
      this.log.push(
        `${phone.name} at ${phone.store.now().toISOString()}: ${this.count(name, name)} ${JSON.stringify(edit)}`,
      );
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof NothingToActOn)) throw error;
      await this.act(phone, only, triesLeft - 1);
    }
  }

  private async dealWithFailure(phone) {
    const item = phone.storage.statementsLeft === Infinity && this.dice.pick(await this.failuresOn(phone));
    if (!item) return;
    const remedy = this.dice.pick(['retry', 'discard']);
    this.log.push(`${phone.name}: ${remedy} ${JSON.stringify(item.payload)}`);
    await this.count(remedy, phone.store[remedy](item.id));
  }

  private async syncAll() {
    for (const phone of [...this.phones, ...this.phones]) await phone.sync();
  }

  /** The network heals, everyone is let back in, and each user discards what failed. */
  private async comeToRest() {
    const { db, writer } = this.bench.services;
    const isAnyoneOut = () =>
      db.selectFrom('users').select('id').where('orgId', '=', this.orgId).where('active', '=', 0).executeTakeFirst();
    for (const deliver of this.inFlight) await deliver();
    await this.syncAll();
    while (await isAnyoneOut()) {
      await writer.submit(this.orgId, (transaction) => {
        const viewer = transaction.viewer(this.users[0]);
        return transaction.change(viewer, randomUUID(), transaction.now, async (change) => {
          for (const user of viewer.users.values()) await change.update('users', user, { active: true });
        });
      });
      await this.syncAll();
    }
    for (const phone of this.phones) for (const { id } of await this.failuresOn(phone)) await phone.store.discard(id);
  }

  private async check() {
    const onServer = await readTables(this.bench.services.db, this.orgId);
    for (const { name, store, userId } of this.phones) {
      assert.deepEqual(await store.outbox(), [], `Stuck: ${name} has items left`);
      const [held, entitled] = [await readTables(store.db, this.orgId), entitlementOf(onServer, userId)];
      for (const table in entitled) {
        for (const [id, row] of held[table])
          assert(entitled[table].has(id), `Leaked: ${name} holds ${table} ${JSON.stringify(row)}`);
        for (const [id, row] of entitled[table])
          assert.deepEqual(held[table].get(id), row, `Diverged: ${table} ${id} on ${name}`);
      }
    }
    this.ledger.check(onServer, (fate) => this.count(fate));
  }
}
