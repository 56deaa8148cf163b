import { randomUUID } from 'node:crypto';
import { Api, sessionFrom } from '../../mobile/data/Api';
import { exchange } from '../../mobile/data/exchange';
import { LocalStore } from '../../mobile/data/LocalStore';
import { openPhoneDatabase } from '../../mobile/data/phoneTables';
import { connectSqlite } from '../../server/database/sqlite';

/** The app's real store for a user, in a file or in memory. `sync` is one push and pull, with any server's address. */
export async function storeOnServer(client, file = ':memory:') {
  let session = sessionFrom(client.address, client.session);
  const db = await openPhoneDatabase(connectSqlite(file));
  const store = await LocalStore.open({ db, identity: session, clock: Date.now, newId: randomUUID, onChange() {} });
  async function sync(address = client.address) {
    const api = new Api({ session: { ...session, address }, saveSession: async (renewed) => void (session = renewed) });
    await exchange(store, api);
  }
  await sync();
  const addLead = (company) => store.save([{ table: 'leads', id: randomUUID(), payload: { company } }]);
  const companies = async () =>
    (await db.selectFrom('leads').select('company').orderBy('company').execute()).map(({ company }) => company);
  return { store, sync, addLead, companies };
}
