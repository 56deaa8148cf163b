import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { Client, PASSWORD } from '../../demo/client';
import { buildApp } from '../../server/app';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer({ environment: { CRM_TRUST_PROXY: 'loopback' } });
const { db } = server.services;

afterEach(() => {
  vi.useRealTimers();
  server.setClock(Date.now());
});

/** A call as the proxy passes it on from a client at `from`. */
async function post(url, payload, from = '127.0.0.1', app = server.app) {
  const headers = { 'x-forwarded-for': from, 'x-forwarded-proto': 'https' };
  const reply = await app.inject({ method: 'POST', url, payload, headers });
  return { status: reply.statusCode, body: reply.json(), headers: reply.headers };
}

const emailOf = (user) => user.session.user.email;
const newEmail = () => `${randomUUID()}@firm.example`;
const login = (user, password = PASSWORD, from = undefined) =>
  post('/auth/login', { email: emailOf(user), password }, from);
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
const join = (code, from = undefined) =>
  post('/auth/accept-invite', { code, name: 'Newcomer', email: newEmail(), password: PASSWORD }, from);

describe('sessions', () => {
  test('a wrong password and an unknown e-mail get the same answer', async () => {
    const admin = await Client.register(server.address);
    const [wrong, unknown] = [
      await login(admin, 'guess'),
      await post('/auth/login', { email: newEmail(), password: 'x' }),
    ];
    expect(wrong.status).toBe(401);
    expect(unknown.body).toEqual(wrong.body);
    expect((await post('/auth/login', { email: ` ${emailOf(admin).toUpperCase()}`, password: PASSWORD })).status).toBe(
      200,
    );
  });

  test('passwords are stored as argon2id, and tokens and codes only as hashes', async () => {
    const admin = await Client.register(server.address);
    const { code } = await admin.call('POST', '/invites', { role: 'rep' });
    const reset = await admin.call('POST', `/users/${admin.id}/reset-code`);
    const tables = ['credentials', 'refreshTokens', 'invites', 'resetCodes'];
    const stored = await Promise.all(
      tables.map((table) =>
        db.selectFrom(table).selectAll().where('orgId', '=', admin.orgId).executeTakeFirstOrThrow(),
      ),
    );
    expect(stored[0].passwordHash).toMatch(/^\$argon2id\$/);
    for (const secret of [PASSWORD, admin.session.refreshToken, code.slice(-4), reset.code.slice(-4)])
      expect(JSON.stringify(stored)).not.toContain(secret);
  });

  test('a refresh token survives a lost reply, and ends once its successor is used', async () => {
    const first = (await Client.register(server.address)).session.refreshToken;
    const lost = (await refresh(first)).body.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    expect((await refresh(second)).status).toBe(200);
    expect([(await refresh(first)).status, (await refresh(lost)).status]).toEqual([401, 401]);
  });

  test('an access token lasts 15 minutes and an unused refresh token 60 days', async () => {
    const admin = await Client.register(server.address);
    await admin.sync();
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
    expect((await admin.request('GET', '/sync')).status).toBe(401);
    vi.useRealTimers();
    server.setClock(Date.now() + 61 * DAY_MS);
    expect((await refresh(admin.session.refreshToken)).status).toBe(401);
  });

  test('signing out revokes that session and no other', async () => {
    const admin = await Client.register(server.address);
    const other = (await login(admin)).body.refreshToken;
    const current = (await refresh(admin.session.refreshToken)).body.refreshToken;
    await post('/auth/logout', { refreshToken: current });
    const statuses = [];
    for (const token of [admin.session.refreshToken, current, other]) statuses.push((await refresh(token)).status);
    expect(statuses).toEqual([401, 401, 200]);
  });
});

describe('passwords', () => {
  test('a change needs the current password and ends every other session at once', async () => {
    const admin = await Client.register(server.address);
    const change = (currentPassword) =>
      admin.request('PUT', '/users/me/password', { currentPassword, password: 'a new password' });
    expect(await change('guess')).toMatchObject({ status: 422, body: { reason: 'Your current password is wrong.' } });
    const renewed = new Client(server.address, (await change(PASSWORD)).body);
    expect((await renewed.request('GET', '/sync')).status).toBe(200);
    expect((await admin.request('GET', '/sync')).status).toBe(401);
    expect((await refresh(admin.session.refreshToken)).status).toBe(401);
    expect([(await login(admin)).status, (await login(admin, 'a new password')).status]).toEqual([401, 200]);
  });

  test('a reset code works once, for its own user, for a day, and lifts a lock-out', async () => {
    const { admin, rep, colleague } = await server.firm();
    const reset = async (user, code) =>
      (await post('/auth/reset-password', { email: emailOf(user), code, password: 'a new password' })).status;
    for (let guess = 0; guess < 11; guess++) await login(rep, 'guess');
    const { code } = await admin.call('POST', `/users/${rep.id}/reset-code`);
    expect([await reset(colleague, code), await reset(rep, code.toLowerCase()), await reset(rep, code)]).toEqual([
      422, 200, 422,
    ]);
    expect((await login(rep, 'a new password')).status).toBe(200);
    expect((await rep.request('GET', '/sync')).status).toBe(401);
    const late = await admin.call('POST', `/users/${rep.id}/reset-code`);
    server.setClock(Date.now() + DAY_MS + 1000);
    expect(await reset(rep, late.code)).toBe(422);
  });
});

describe('invites', () => {
  test('a code gives its role and manager to exactly one of two who race for it', async () => {
    const { admin, manager } = await server.firm();
    const { code } = await admin.call('POST', '/invites', { role: 'manager', managerId: manager.id });
    const answers = (await Promise.all([join(code), join(code)])).sort((a, b) => a.status - b.status);
    expect(answers).toMatchObject([{ body: { user: { role: 'manager', managerId: manager.id } } }, { status: 422 }]);
    expect(await admin.call('GET', '/invites')).toEqual({ invites: [] });
  });

  test('a taken e-mail does not use the code up', async () => {
    const { admin } = await server.firm();
    const { code } = await admin.call('POST', '/invites', { role: 'rep' });
    const taken = await post('/auth/accept-invite', { code, name: 'A', email: emailOf(admin), password: PASSWORD });
    expect([taken.status, (await join(code)).status]).toEqual([409, 200]);
  });

  test('a code is dead once revoked, expired, or beyond what its maker may now offer', async () => {
    const { admin, manager } = await server.firm();
    const invite = (user) => user.call('POST', '/invites', { role: 'rep' });
    const [revoked, demoted, expired] = [await invite(manager), await invite(manager), await invite(admin)];
    await manager.call('DELETE', `/invites/${revoked.id}`);
    expect((await join(revoked.code)).status).toBe(422);
    await admin.save('users', { role: 'rep' }, manager.id);
    expect((await join(demoted.code)).status).toBe(422);
    server.setClock(Date.now() + 7 * DAY_MS + 1000);
    expect((await join(expired.code)).status).toBe(422);
  });

  test('a manager invites only reps, and only to her own team', async () => {
    const { manager, otherManager } = await server.firm();
    expect((await manager.request('POST', '/invites', { role: 'admin' })).status).toBe(403);
    expect((await manager.request('POST', '/invites', { role: 'rep', managerId: otherManager.id })).status).toBe(422);
  });
});

describe('limits', () => {
  test('guessing locks that account at that address, on every process, for 15 minutes', async () => {
    const { rep, colleague } = await server.firm();
    const office = '192.0.2.1';
    const guesses = await Promise.all(Array.from({ length: 14 }, () => login(rep, 'guess', office)));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    const secondProcess = await buildApp(server.services);
    const locked = await post('/auth/login', { email: emailOf(rep), password: PASSWORD }, office, secondProcess);
    expect(locked).toMatchObject({ status: 429, body: { reason: 'Too many attempts. Try again in 15 minutes.' } });
    expect(Number(locked.headers['retry-after'])).toBeGreaterThan(800);
    expect((await login(colleague, PASSWORD, office)).status).toBe(200);
    expect((await login(rep, PASSWORD, '192.0.2.2')).status).toBe(200);
    server.setClock(Date.now() + 15 * 60_000 + 1000);
    expect((await login(rep, PASSWORD, office)).status).toBe(200);
  });

  test('an address that tries many accounts is slowed, and its office still signs in', async () => {
    const { rep, colleague } = await server.firm();
    const office = '192.0.2.3';
    await Promise.all(
      Array.from({ length: 100 }, () => post('/auth/login', { email: newEmail(), password: 'x' }, office)),
    );
    const statuses = [];
    for (let guess = 0; guess < 3; guess++) statuses.push((await login(rep, 'guess', office)).status);
    expect(statuses).toEqual([401, 401, 429]);
    expect((await login(colleague, PASSWORD, office)).status).toBe(200);
  });

  test('wrong codes and registrations are limited by address', async () => {
    const office = '192.0.2.4';
    for (let guess = 0; guess < 50; guess++) expect((await join('AAAA-AAAA-AAAA', office)).status).toBe(422);
    expect((await join('AAAA-AAAA-AAAA', office)).status).toBe(429);
    const register = () =>
      post('/auth/register', { organisationName: 'A', currency: 'USD', email: newEmail(), password: PASSWORD }, office);
    const answers = await Promise.all(Array.from({ length: 11 }, register));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429]);
  });
});
