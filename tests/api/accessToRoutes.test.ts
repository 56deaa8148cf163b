import { randomUUID } from 'node:crypto';
import { exportLists } from '@sales-crm/core/transfer/contract';
import { expect, test } from 'vitest';
import { item } from '../../demo/client';
import { accessFixture, CALLERS, SECRET, STRANGERS } from '../support/accessFixture';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const { callers, ids } = await accessFixture(server);
const { rep, manager } = callers;

const LATITUDE = 53.123456;
await rep.call('POST', '/location-pings', { lat: LATITUDE, lng: -1.5 });

function call(caller, method, url, payload = undefined) {
  const headers = { authorization: `Bearer ${caller.session.accessToken}` };
  if (Buffer.isBuffer(payload)) headers['content-type'] = 'application/octet-stream';
  return server.app.inject({ method, url, payload, headers });
}

const csv = Buffer.from(`Company\n${SECRET}\n`);
const edit = () => item('leads', { notes: 'Edited' }, ids.leads);

/** An import of the rep's, taken through some steps, for the route's own step to be tried on. */
const repsImport =
  (step, ...earlier) =>
  async () => {
    const { id } = (await call(rep, 'POST', '/imports?kind=leads', csv)).json();
    for (const done of earlier) await call(rep, 'POST', `/imports/${id}/${done}`, {});
    return [`/imports/${id}${step}`, {}];
  };

/** Open to anyone: each checks a password, code or token of its own, or tells nothing. */
const PUBLIC = [
  'GET /health',
  ...['register', 'login', 'accept-invite', 'reset-password', 'refresh', 'logout'].map((way) => `POST /auth/${way}`),
];

/** The status that each caller gets, with the calls to make where they are not just the route. */
// prettier-ignore
const ROUTES = {
  //                                  rep colleague manager otherManager admin foreigner inactive nobody
  'GET /sync':                       ['200 200 200 200 200 200 401 401'],
  'POST /outbox':                    ['200 422 200 422 200 422 401 401', () => ['/outbox', edit()]],
  'POST /outbox/batch':              ['200 200 200 200 200 200 401 401', () => ['/outbox/batch', { items: [edit()] }]],
  'POST /invites':                   ['403 403 200 422 200 422 401 401', () => ['/invites', { role: 'rep', managerId: manager.id }]],
  'GET /invites':                    ['403 403 200 200 200 200 401 401'],
  'DELETE /invites/{id}':            ['403 403 200 404 200 404 401 401', async () => [`/invites/${(await manager.call('POST', '/invites', { role: 'rep' })).id}`]],
  'PUT /users/me/password':          ['422 422 422 422 422 422 401 401', () => ['/users/me/password', { currentPassword: 'wrong', password: 'a new password' }]],
  'POST /users/{id}/reset-code':     ['403 403 403 403 200 404 401 401', () => [`/users/${rep.id}/reset-code`]],
  'PUT /users/me/push-token':        ['200 200 200 200 200 200 401 401', () => ['/users/me/push-token', { pushToken: 'token' }]],
  'GET /notifications':              ['200 200 200 200 200 200 401 401'],
  'POST /notifications/acknowledge': ['200 200 200 200 200 200 401 401', () => ['/notifications/acknowledge', { ids: [randomUUID()] }]],
  'POST /location-pings':            ['200 403 403 403 403 403 401 401', () => ['/location-pings', { lat: LATITUDE, lng: -1.5 }]],
  'GET /presence':                   ['200 200 200 200 200 200 401 401'],
  'POST /duplicates':                ['200 200 200 200 200 200 401 401', () => ['/duplicates', { email: 'buyer@customer.example' }]],
  'GET /reports':                    ['200 403 200 403 200 403 401 401', () => [`/reports?scope=user:${rep.id}`]],
  'GET /exports/{list}':             ['200 200 200 200 200 200 401 401', ...exportLists.map((list) => () => [`/exports/${list}`])],
  'POST /imports':                   ['403 403 403 403 200 200 401 401', () => ['/imports?kind=products', Buffer.from('Name,SKU,Price\nSaw,S,1\n')]],
  'GET /imports':                    ['200 200 200 200 200 200 401 401'],
  'GET /imports/{id}':               ['200 404 404 404 404 404 401 401', repsImport('')],
  'POST /imports/{id}/preview':      ['200 404 404 404 404 404 401 401', repsImport('/preview')],
  'POST /imports/{id}/start':        ['200 404 404 404 404 404 401 401', repsImport('/start')],
  'POST /imports/{id}/continue':     ['200 404 404 404 404 404 401 401', repsImport('/continue', 'start')],
  'POST /imports/{id}/remove':       ['200 404 404 404 404 404 401 401', repsImport('/remove', 'start', 'continue')],
  'GET /imports/{id}/refused':       ['200 404 404 404 404 404 401 401', repsImport('/refused', 'start', 'continue')],
};

test('every route has its row here', () => {
  const served = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect([...PUBLIC, ...Object.keys(ROUTES)].sort()).toEqual(served.sort());
});

test.each(Object.entries(ROUTES))('%s', async (route, [statuses, ...calls]) => {
  const [method, path] = route.split(' ');
  for (const prepare of calls.length > 0 ? calls : [() => [path]]) {
    const answered = [];
    for (const name of CALLERS) {
      const [url, payload] = await prepare();
      const { statusCode, body } = await call(callers[name], method, url, method === 'GET' ? undefined : payload);
      answered.push(statusCode);
      const secrets = STRANGERS.includes(name) ? [SECRET, '987654', String(LATITUDE), ids.leads, ids.accounts] : [];
      for (const secret of secrets) expect(body, name).not.toContain(secret);
    }
    expect(answered.join(' ')).toBe(statuses);
  }
});
