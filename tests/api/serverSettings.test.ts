import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { sql } from 'kysely';
import { generate } from 'selfsigned';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { Client, PASSWORD, request } from '../../demo/client';
import { buildApp } from '../../server/app';
import { resetPassword } from '../../server/cli/resetPassword';
import { serve } from '../../server/cli/serve';
import { refusePlainListener } from '../../server/http/encryption';
import { readSettings } from '../../server/settings';
import { startServer } from '../support/server';

const folder = mkdtempSync(join(tmpdir(), 'crm-settings-'));
afterAll(() => rmSync(folder, { recursive: true }));

const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const tls = { CRM_TLS_CERT: join(folder, 'cert.pem'), CRM_TLS_KEY: join(folder, 'key.pem') };
writeFileSync(tls.CRM_TLS_CERT, pems.cert);
writeFileSync(tls.CRM_TLS_KEY, pems.private);

async function started(environment = {}, webRoot = undefined) {
  const server = await startServer({ environment, webRoot });
  onTestFinished(() => server.close());
  return server;
}

test.each([
  [{ PORT: 'eighty' }, /^PORT/],
  [{ CRM_REGISTRATION: 'maybe' }, /^CRM_REGISTRATION: must be open or closed/],
  [{ CRM_TRUST_PROXY: 'my-proxy' }, /^CRM_TRUST_PROXY/],
  [{ CRM_TLS_CERT: tls.CRM_TLS_CERT }, /set both or neither/],
  [{ ...tls, CRM_TLS_KEY: join(folder, 'missing.pem') }, /^CRM_TLS_KEY: ENOENT/],
  [{ ...tls, CRM_TLS_KEY: tls.CRM_TLS_CERT }, /not a PEM certificate with its key/],
])('a bad setting is named: %j', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('the server listens beyond loopback only with a certificate or a declared proxy', () => {
  const check = (environment) => () => refusePlainListener(readSettings({ HOST: '0.0.0.0', ...environment }));
  expect(check({})).toThrow(/^HOST: 0.0.0.0 .* needs HTTPS/);
  expect(check({ HOST: '127.0.0.1.example' })).toThrow(/needs HTTPS/);
  for (const allowed of [tls, { CRM_TRUST_PROXY: 'true' }, { HOST: '::1' }]) expect(check(allowed)).not.toThrow();
});

test('with a certificate it speaks HTTPS, under a strict content policy', async () => {
  const { address } = await started(tls);
  expect(address).toMatch(/^https:/);
  const { headers } = await axios.get(`${address}/health`, { proxy: false, httpsAgent: new Agent({ ca: pems.cert }) });
  expect(headers['strict-transport-security']).toContain('max-age=');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

test('no cache may keep an answer of the API, and any may keep the app’s own files', async () => {
  const script = `index-${'0'.repeat(32)}.js`;
  for (const name of ['index.html', script]) writeFileSync(join(folder, name), '');
  const { app, address } = await started({}, folder);
  const headers = { authorization: `Bearer ${(await Client.register(address)).session.accessToken}` };
  async function answerTo(url) {
    const reply = await app.inject({ url, headers });
    return `${reply.statusCode} ${reply.headers['cache-control']}`;
  }
  expect(await answerTo('/sync')).toBe('200 no-store');
  expect(await answerTo('/exports/leads')).toBe('200 no-store');
  expect(await answerTo('/app/leads')).toBe('200 no-cache');
  expect(await answerTo(`/${script}`)).toBe('200 public, max-age=31536000, immutable');
});

test.each([
  ['192.0.2.10', 'https', 401],
  ['192.0.2.10', 'http', 403],
  ['192.0.2.99', 'https', 403],
])('behind a declared proxy, a call from %s that claims %s is answered %i', async (remoteAddress, scheme, status) => {
  const { app } = await started({ CRM_TRUST_PROXY: '192.0.2.10' });
  const headers = { 'x-forwarded-proto': scheme, 'x-forwarded-for': '198.51.100.1' };
  expect((await app.inject({ url: '/sync', remoteAddress, headers })).statusCode).toBe(status);
  expect((await app.inject({ url: '/health', remoteAddress })).statusCode).toBe(200);
});

test('closed registration takes no new organisation', async () => {
  const { address } = await started({ CRM_REGISTRATION: 'closed' });
  await expect(Client.register(address)).rejects.toThrow('This server takes no new organisations.');
});

test('each server signs with a key of its own', async () => {
  const [first, second] = [await started(), await started()];
  const { id, orgId } = await Client.register(first.address);
  const statusWith = async ({ app }) =>
    (await request(first.address, 'GET', '/sync', undefined, app.jwt.sign({ sub: id, org: orgId, gen: 0 }))).status;
  expect([await statusWith(first), await statusWith(second)]).toEqual([200, 401]);
});

test('a failure is logged without what the user sent', async () => {
  const { services, address } = await started();
  const { session } = await Client.register(address);
  let log = '';
  const app = await buildApp(services, { logger: { level: 'warn', stream: { write: (line) => (log += line) } } });
  await sql`drop table ${sql.id('refreshTokens')}`.execute(services.db);
  const payload = { email: session.user.email, password: PASSWORD };
  expect((await app.inject({ method: 'POST', url: '/auth/login?who=Acme', payload })).statusCode).toBe(500);
  expect(log).toContain('refreshTokens');
  for (const secret of [payload.email, PASSWORD, 'Acme']) expect(log).not.toContain(secret);
});

test('reset-password lets a lone admin back in', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const settings = readSettings({ PORT: '0', CRM_DATA_DIR: join(folder, 'data') });
  const { app, address } = await serve(settings, folder);
  onTestFinished(() => app.close());
  const { email } = (await Client.register(address)).session.user;
  await expect(resetPassword(settings, 'nobody@firm.example')).rejects.toThrow('No user has the e-mail');
  await resetPassword(settings, email.toUpperCase());
  const [, code] = /Reset code: (\S+)/.exec(printed.mock.lastCall[0]);
  const answer = await request(address, 'POST', '/auth/reset-password', { email, code, password: 'a new password' });
  expect(answer).toMatchObject({ status: 200, body: { user: { email, role: 'admin' } } });
});
