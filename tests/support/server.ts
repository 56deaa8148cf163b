import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createFirm } from '../../demo/firm';
import { buildApp } from '../../server/app';
import { migrated } from '../../server/database/open';
import { postgresEngine } from '../../server/database/postgres';
import { sqliteEngine } from '../../server/database/sqlite';
import { createServices } from '../../server/services';
import { readSettings } from '../../server/settings';

/** A new, empty database in the PostgreSQL cluster that `npm run test:postgres` starts. */
export async function createPostgresDatabase(clusterUrl = process.env.TEST_DATABASE_URL) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}

/** The real server on a loopback port, over an empty database of the engine under test. */
export async function startServer({ webRoot = undefined, environment = {}, prepare = (_app) => {} } = {}) {
  const engine = await migrated(
    process.env.TEST_DATABASE_URL ? postgresEngine(await createPostgresDatabase()) : sqliteEngine(':memory:'),
  );
  let clockShift = 0;
  const services = createServices(engine, readSettings(environment), () => new Date(Date.now() + clockShift));
  const app = await buildApp(services, { webRoot, logger: { level: 'error' } });
  prepare(app);
  const address = await app.listen({ port: 0, host: '127.0.0.1' });
  return {
    app,
    services,
    address,
    /** A new organisation with two teams; see `createFirm`. */
    firm: (details = {}) => createFirm(address, `${randomUUID()}.example`, details),
    /** Sets the server's clock, which then runs on. An organisation's time never goes back. */
    setClock: (instant) => void (clockShift = new Date(instant).getTime() - Date.now()),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await engine.db.destroy();
    },
  };
}
