import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { Client, PASSWORD, request } from '../demo/client';
import { LocalStore } from '../mobile/data/LocalStore';
import { openPhoneDatabase } from '../mobile/data/phoneTables';
import { buildApp } from '../server/app';
import { restore, verifyBackup } from '../server/backup/restore';
import { migrated } from '../server/database/open';
import { connectSqlite, sqliteEngine } from '../server/database/sqlite';
import { createServices } from '../server/services';
import { readSettings } from '../server/settings';
import { scratchFolder } from './support/processes';
import { storeOnServer } from './support/storeOnServer';

const releases = readdirSync('tests/fixtures').filter((name) => /^\d/.test(name));

async function signInTo(engine, email) {
  const app = await buildApp(createServices(await migrated(engine), readSettings({})));
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close().then(() => engine.db.destroy()));
  return new Client(address, (await request(address, 'POST', '/auth/login', { email, password: PASSWORD })).body);
}

describe.each(releases)('what release %s stored', (release) => {
  const kept = (name) => join('tests/fixtures', release, name);
  function unpacked(name) {
    const file = join(scratchFolder(), name);
    writeFileSync(file, gunzipSync(readFileSync(kept(`${name}.gz`))));
    return file;
  }

  async function expectEveryRow(engine) {
    const admin = await signInTo(engine, 'admin@demo.example');
    for (const [table, rows] of Object.entries(JSON.parse(readFileSync(unpacked('rows.json'), 'utf8')))) {
      const now = new Map((await admin.all(table)).map((row) => [row.id, row]));
      for (const { lastSyncAt: _, ...row } of rows) expect(now.get(row.id), table).toMatchObject(row);
    }
  }

  test('the server database opens whole', () => expectEveryRow(sqliteEngine(unpacked('crm.sqlite'))));

  test('the backup restores whole', async () => {
    const engine = sqliteEngine(':memory:');
    await restore(engine, kept('crm.backup'), await verifyBackup(kept('crm.backup')), 0);
    await expectEveryRow(engine);
  });

  test("the phone's store opens with no signal, and its waiting edits then reach the server", async () => {
    const rep = await signInTo(sqliteEngine(unpacked('crm.sqlite')), 'rep@demo.example');
    const file = unpacked('phone.sqlite');
    const db = await openPhoneDatabase(connectSqlite(file));
    const identity = { orgId: rep.orgId, userId: rep.id };
    const store = await LocalStore.open({ db, identity, clock: Date.now, newId: randomUUID, onChange() {} });
    expect(await store.outbox()).toMatchObject([{ state: 'waiting' }, { state: 'waiting' }, { state: 'waiting' }]);
    expect((await db.selectFrom('accounts').select('name').execute()).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Acme Tools', 'Waiting Works']),
    );
    await db.destroy();

    expect(await (await storeOnServer(rep, file)).store.outbox()).toEqual([]);
    expect((await rep.all('accounts')).find(({ name }) => name === 'Waiting Works')).toMatchObject({
      phone: '+44 113 496 0999',
    });
  });
});
