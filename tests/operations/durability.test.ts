import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Generator, times } from '../../bench/generator';
import { Client } from '../../demo/client';
import { scratchFolder, serverProcess } from '../support/processes';

const at = (server, { session }) => new Client(server.address, session);
const idsOf = (rows) => new Set(rows.map(({ id }) => id));

/** Adds and converts leads until the server stops answering, noting what it acknowledged. */
async function writeUntilCutOff(user, acknowledged, firstAnswer) {
  for (let count = 0; count < 2000; count++) {
    const conversion = { accountId: randomUUID(), contactId: randomUUID(), dealId: randomUUID() };
    const { id } = await user.save('leads', { company: 'Acme Tools' });
    acknowledged.leads.push(id);
    firstAnswer();
    await user.save('leads', { status: 'converted', conversion }, id);
    acknowledged.accounts.push(conversion.accountId);
  }
}

async function expectWhole(user, acknowledged) {
  const [leads, accounts, contacts, deals] = await Promise.all(
    ['leads', 'accounts', 'contacts', 'deals'].map((table) => user.all(table)),
  );
  const [leadIds, accountIds] = [idsOf(leads), idsOf(accounts)];
  expect(acknowledged.leads.filter((id) => !leadIds.has(id))).toEqual([]);
  expect(acknowledged.accounts.filter((id) => !accountIds.has(id))).toEqual([]);
  const converted = leads
    .filter(({ status }) => status === 'converted')
    .map((lead) => lead.convertedAccountId)
    .sort();
  expect(converted.length).toBeGreaterThan(0);
  expect([...accountIds].sort()).toEqual(converted);
  expect(contacts.map(({ accountId }) => accountId).sort()).toEqual(converted);
  expect(deals.map(({ accountId }) => accountId).sort()).toEqual(converted);
}

async function underLoad(server, user, acknowledged, interrupt) {
  let writers;
  await new Promise((firstAnswer) => {
    writers = Promise.allSettled(times(8, () => writeUntilCutOff(at(server, user), acknowledged, firstAnswer)));
  });
  const result = await interrupt();
  return { result, endings: await writers };
}

test('50 rounds of kill -9 under load lose no acknowledged write and leave no half-made conversion', async () => {
  const environment = { CRM_DATA_DIR: scratchFolder() };
  const acknowledged = { leads: [], accounts: [] };
  const generator = new Generator(9);
  let server = await serverProcess(environment);
  const user = await Client.register(server.address);
  for (let round = 0; round < 50; round++) {
    await underLoad(server, user, acknowledged, () => pause(generator.below(150)).then(() => server.stop()));
    server = await serverProcess(environment);
  }
  await expectWhole(at(server, user), acknowledged);
});

test('on a full disk nothing is acknowledged that was not stored', async () => {
  const environment = { CRM_DATA_DIR: scratchFolder() };
  const acknowledged = { leads: [], accounts: [] };
  const cramped = await serverProcess(environment, 'ulimit -f 16000');
  const user = await Client.register(cramped.address);
  const { endings } = await underLoad(cramped, user, acknowledged, async () => {});
  for (const { reason } of endings) expect(reason.message).toContain('The server could not do this just now');
  await cramped.stop();
  await expectWhole(at(await serverProcess(environment), user), acknowledged);
});

test('SIGTERM under load finishes what was started and exits cleanly', async () => {
  const environment = { CRM_DATA_DIR: scratchFolder() };
  const acknowledged = { leads: [], accounts: [] };
  const server = await serverProcess(environment);
  const user = await Client.register(server.address);
  const { result } = await underLoad(server, user, acknowledged, () => pause(500).then(() => server.stop('SIGTERM')));
  expect(result).toBe(0);
  const restarted = at(await serverProcess(environment), user);
  await expectWhole(restarted, acknowledged);
  expect(await restarted.all('leads')).toHaveLength(acknowledged.leads.length);
});
