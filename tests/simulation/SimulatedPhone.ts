import { DAY_MS } from '@sales-crm/core/time/calendar';
import { AxiosError } from 'axios';
import { Api, ApiError, sessionFrom } from '../../mobile/data/Api';
import { exchange, pullChanges } from '../../mobile/data/exchange';
import { LocalStore } from '../../mobile/data/LocalStore';
import { openPhoneDatabase } from '../../mobile/data/phoneTables';
import { connectSqlite } from '../../server/database/sqlite';

/** A phone's database, whose power can be cut at any statement. One serves many histories, since opening is slow. */
export async function openStorage() {
  const sqlite = connectSqlite(':memory:');
  const storage = { statementsLeft: Infinity, db: null };
  storage.db = await openPhoneDatabase({
    close: sqlite.close,
    query(sql, parameters) {
      if (storage.statementsLeft-- > 0 || sql === 'rollback') return sqlite.query(sql, parameters);
      throw new Error('Power cut');
    },
  });
  return storage;
}

/** The app's real data layer, over a bad network, with a bad clock and a bad battery. */
export class SimulatedPhone {
  clockError = 0;
  isSyncing = false;
  store: LocalStore;
  api: Api;

  constructor(
    readonly world,
    readonly name: string,
    readonly userId: string,
    readonly storage,
  ) {}

  async signIn() {
    this.session = sessionFrom('', await this.world.startSession(this.userId));
    await this.restart();
  }

  async restart() {
    const { world, storage, session } = this;
    this.store = await LocalStore.open({
      db: storage.db,
      identity: session,
      clock: () => world.now + this.clockError,
      newId: world.dice.id,
      onChange() {},
    });
    const saveSession = async (renewed) => void (this.session = renewed);
    this.api = new Api({ session, saveSession, defaults: { adapter: (request) => this.transmit(request) } });
  }

  resetClock() {
    this.clockError = this.world.dice.pick([-DAY_MS, 0, DAY_MS]);
  }

  /** One round, as the app's loop runs it. Returns whether it ran to its end. */
  async sync() {
    const { dice, isHostile } = this.world;
    if (this.isSyncing) return false;
    this.isSyncing = true;
    if (isHostile && dice.percent(12)) this.storage.statementsLeft = dice.below(80);
    try {
      // Pulling alone is what a round comes to when the server cannot write.
      await (isHostile && dice.percent(15) ? pullChanges : exchange)(this.store, this.api);
      return true;
    } catch (error) {
      const lostPower = this.storage.statementsLeft < 0;
      this.storage.statementsLeft = Infinity;
      if (lostPower) await this.world.count('restart in mid-sync', this.restart());
      else if (error.code === 'deactivated') await this.world.count('wipe', this.store.wipe({ keepOutbox: true }));
      else if (!(error instanceof ApiError && error.status === 0)) throw error;
      return false;
    } finally {
      this.storage.statementsLeft = Infinity;
      this.isSyncing = false;
    }
  }

  private async transmit(request) {
    const { world } = this;
    const fault = (name, chance) => world.isHostile && world.dice.percent(chance) && (world.count(name), true);
    const deliver = () => world.deliver(request);
    if (fault('lost request', 8)) throw new AxiosError('lost');
    if (fault('late request', 4)) {
      world.inFlight.push(deliver);
      throw new AxiosError('timeout');
    }
    if (request.url === '/sync' && fault('short page', 35)) request.params.limit = 1 + world.dice.below(12);
    if (fault('repeat', 10)) await deliver();
    const response = await deliver();
    if (fault('work in mid-sync', 15)) await world.step();
    if (fault('lost reply', 10)) throw new AxiosError('lost');
    if (response.status >= 300) throw new AxiosError('refused', undefined, request, null, response);
    return response;
  }
}
