import { expect, test } from 'vitest';
import { daysAgo } from '../../demo/firm';
import { prune } from '../../server/prune';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const countOf = async (table) => (await server.services.db.selectFrom(table).selectAll().execute()).length;

test('tokens and invites are pruned once they expire, and not before', async () => {
  const { admin } = await server.firm();
  await admin.call('POST', '/invites', { role: 'rep' });
  await prune(server.services);
  expect([await countOf('refreshTokens'), await countOf('invites')]).toEqual([6, 1]);
  server.setClock(daysAgo(-400));
  await prune(server.services);
  expect([await countOf('refreshTokens'), await countOf('invites')]).toEqual([0, 0]);
});
