import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { times } from '../../bench/generator';
import { Client, item } from '../../demo/client';
import { scratchFolder, serverProcess } from '../support/processes';

/** Declares a huge body and sends none of it, so that only a refusal made without reading it can come back. */
const declare = ({ address, session }, path, type, bytes) =>
  new Promise((resolve, reject) => {
    const headers = { authorization: `Bearer ${session.accessToken}`, 'content-type': type, 'content-length': bytes };
    const call = request(address + path, { method: 'POST', headers }, (response) => {
      response.on('data', (body) => (resolve({ status: response.statusCode, ...JSON.parse(body) }), call.destroy()));
    });
    call.on('error', reject).flushHeaders();
  });

test('each stated limit is refused, with its cause, by a server held to 128 MB of heap', async () => {
  const { address } = await serverProcess({ CRM_DATA_DIR: scratchFolder(), NODE_OPTIONS: '--max-old-space-size=128' });
  const admin = await Client.register(address);
  const account = await admin.save('accounts', { name: 'Acme' });
  const product = await admin.save('products', { name: 'Bolt', sku: 'B', unitPrice: '1' });
  const lines = (count) =>
    times(count, () => ({ id: randomUUID(), productId: product.id, qty: '1', unitPrice: '1', discountPct: '0' }));

  expect(await declare(admin, '/outbox', 'application/json', 2 ** 30)).toMatchObject({
    status: 413,
    reason: expect.stringContaining('1 MB'),
  });
  await expect(
    admin.call('POST', '/outbox/batch', { items: times(101, () => item('leads', { company: 'A' })) }),
  ).rejects.toThrow('at most 100');
  const upload = '/imports?kind=leads';
  expect(await declare(admin, upload, 'application/octet-stream', 2 ** 30)).toMatchObject({
    status: 413,
    reason: expect.stringContaining('20 MB'),
  });
  const headers = { authorization: `Bearer ${admin.session.accessToken}`, 'content-type': 'application/octet-stream' };
  const tooLong = await fetch(address + upload, {
    method: 'POST',
    headers,
    body: `Company\n${'Acme\n'.repeat(3_000_000)}`,
  });
  expect((await tooLong.json()).reason).toContain('100,000');
  await expect(admin.save('quotes', { accountId: account.id, lines: lines(501) })).rejects.toThrow('500');
  await expect(admin.save('activities', { type: 'note', title: 'A', notes: 'x'.repeat(20_001) })).rejects.toThrow(
    '20000',
  );
  await expect(admin.save('deals', { accountId: account.id, title: 'A', amount: '1000000000000' })).rejects.toThrow(
    'below 1,000,000,000,000',
  );

  expect((await admin.save('quotes', { accountId: account.id, lines: lines(500) })).total).toBe('500.00');
});
