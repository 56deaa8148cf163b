import { buildApp } from '../../server/app';
import { migrated } from '../../server/database/open';
import { sqliteEngine } from '../../server/database/sqlite';
import { createServices } from '../../server/services';
import { readSettings } from '../../server/settings';
import { openStorage } from './SimulatedPhone';
import { PHONE_USERS, World } from './World';

const START = Date.parse('2030-01-07T09:00:00Z');

/**
 * Runs one history per seed, and returns how often each action, fault and fate occurred. Throws at the first that
 * breaks a promise, with its steps as `log`. `without` takes out 'removals' or 'repeat detection'.
 */
export async function simulate(firstSeed: number, histories: number, without = undefined) {
  const bench = { now: START, counts: {}, without, storages: await Promise.all(PHONE_USERS.map(openStorage)) };
  bench.services = createServices(
    await migrated(sqliteEngine(':memory:')),
    readSettings({}),
    () => new Date(bench.now),
  );
  bench.app = await buildApp(bench.services, { logger: { level: 'error' } });
  try {
    for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
      bench.now = START;
      const world = new World(bench, seed);
      await world.run().catch((cause) => {
        throw Object.assign(new Error(`Seed ${seed}: ${cause.message}`, { cause }), { log: world.log });
      });
    }
    return bench.counts;
  } finally {
    await bench.app.close();
    for (const { db } of [bench.services, ...bench.storages]) await db.destroy();
  }
}
