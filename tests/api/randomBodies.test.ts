import { rulesFor } from '@sales-crm/core/changes/registry';
import { tableNames } from '@sales-crm/core/database/tables';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { item } from '../../demo/client';
import { seedDemo } from '../../demo/seed';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const { admin } = await seedDemo(server.address);
const { rows } = await admin.sync();

const awkward = fc.constantFrom(
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  "'",
  '0',
  '-1',
  '1e999',
  '999999999999.999',
  '0000-00-00',
  '9999-12-31',
  '2027-02-30T25:00:00Z',
  '2999-12-31T23:59:59+14:00',
  'x'.repeat(3000),
  2 ** 31,
  2 ** 53,
  -0.5,
  [],
  {},
  [null],
  null,
);
const knownId = fc.constantFrom(...Object.values(rows).flatMap((table) => table.slice(0, 5).map(({ id }) => id)));
const anything = fc.oneof(awkward, knownId, fc.jsonValue({ maxDepth: 2 }));
const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 11, numRuns });

test('no route answers a random request with a server error', async () => {
  const { paths } = await admin.call('GET', '/openapi.json');
  expect(Object.keys(paths).length).toBeGreaterThan(15);
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { requestBody, parameters = [] }] of Object.entries(methods)) {
      const names = [
        ...Object.keys(requestBody?.content['application/json']?.schema.properties ?? {}),
        ...parameters.map(({ name }) => name),
      ];
      const fields = fc.record(Object.fromEntries(names.map((name) => [name, anything])));
      for (const [values, stray] of sample(fc.tuple(fields, fc.option(anything, { freq: 2 })), 16)) {
        const spelled = (value) =>
          encodeURIComponent(`${typeof value === 'string' ? value : JSON.stringify(value)}`.toWellFormed());
        const query = parameters.map(({ name }) => `${name}=${spelled(values[name])}`).join('&');
        const url = `${path.replace(/\{(\w+)\}/g, (_, name) => spelled(values[name]))}?${query}`;
        const response = await server.app.inject({
          method,
          url,
          payload: method === 'get' ? undefined : JSON.stringify(stray ?? values),
          headers: { authorization: `Bearer ${admin.session.accessToken}`, 'content-type': 'application/json' },
        });
        expect(response.statusCode, `${method} ${url} ${JSON.stringify(stray ?? values).slice(0, 500)}`).toBeLessThan(
          500,
        );
      }
    }
  }
});

test.each(tableNames.filter(rulesFor))('no value in any field of %s gives a server error', async (table) => {
  const names = [...Object.keys(rulesFor(table).input.shape), 'ownerId', 'deletedAt', 'updatedAt'];
  // The admin herself is left alone, so that she can go on writing.
  const records = rows[table].filter(({ id }) => id !== admin.id);
  const valueElsewhere = (name) => fc.constantFrom(...records.map((record) => record[name] ?? null));
  const edit = fc
    .constantFrom(...names)
    .chain((name) =>
      fc.tuple(fc.constantFrom(...records), fc.constant(name), fc.oneof(anything, valueElsewhere(name)), fc.boolean()),
    );
  const items = sample(edit, 100).map(([record, name, value, isNew]) => {
    const copied = Object.fromEntries(
      names.filter((field) => record[field] != null).map((field) => [field, record[field]]),
    );
    return isNew ? item(table, { ...copied, [name]: value }) : item(table, { [name]: value }, record.id);
  });
  const { status, body } = await admin.request('POST', '/outbox/batch', { items });
  expect(status).toBe(200);
  expect(body.outcomes).toHaveLength(100);
});
