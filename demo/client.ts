import { randomUUID } from 'node:crypto';
import { timeOrderedId } from '@sales-crm/core/changes/ids';
import type { Payload, WritableTable } from '@sales-crm/core/changes/registry';
import type { AnyRow, Row, TableName } from '@sales-crm/core/database/tables';
import { BATCH_LIMIT, type OutboxItem, type Outcome, type SyncPage } from '@sales-crm/core/sync/contract';
import type { SessionAnswer } from '@sales-crm/core/team/credentials';
import type { Role } from '@sales-crm/core/team/schema';

export const PASSWORD = 'demo-password';

type Timed<T extends WritableTable> = Payload<T> & { updatedAt?: string };

export const item = <T extends WritableTable>(
  table: T,
  payload: Timed<T>,
  recordId: string = timeOrderedId(),
): OutboxItem => ({
  id: timeOrderedId(),
  table,
  recordId,
  op: 'upsert',
  payload,
});

export async function request(address: string, method: string, path: string, body?: unknown, token?: string) {
  const headers = {
    ...(body !== undefined && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await fetch(address + path, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
}

async function answerOf<Answer>(reply: ReturnType<typeof request>): Promise<Answer> {
  const { status, body } = await reply;
  if (status >= 300) throw new Error(body.reason);
  return body;
}

/** One signed-in user of the HTTP API. The demo, the tests and the benchmarks all write through it. */
export class Client {
  constructor(
    readonly address: string,
    readonly session: SessionAnswer,
  ) {}

  static async register(address: string, details: Record<string, string> = {}) {
    const form = {
      organisationName: 'Example Ltd',
      currency: 'USD',
      name: 'Admin',
      email: `${randomUUID()}@firm.example`,
      password: PASSWORD,
      ...details,
    };
    return new Client(address, await answerOf(request(address, 'POST', '/auth/register', form)));
  }

  get id() {
    return this.session.user.id;
  }

  get orgId() {
    return this.session.user.orgId;
  }

  request(method: string, path: string, body?: unknown) {
    return request(this.address, method, path, body, this.session.accessToken);
  }

  /** Like `request`, but gives the body and throws the reason of a refusal. */
  call<Answer>(method: string, path: string, body?: unknown) {
    return answerOf<Answer>(this.request(method, path, body));
  }

  async invite(role: Role, name: string, managerId?: string, email = `${randomUUID()}@firm.example`) {
    const { code } = await this.call<{ code: string }>('POST', '/invites', { role, managerId });
    return new Client(
      this.address,
      await answerOf(request(this.address, 'POST', '/auth/accept-invite', { code, name, email, password: PASSWORD })),
    );
  }

  /** Creates a record or, given an id, edits one. Throws the reason of a refusal. */
  async save<T extends WritableTable>(table: T, payload: Timed<T>, recordId?: string) {
    return (await this.call<{ row: Row<T> }>('POST', '/outbox', item(table, payload, recordId))).row;
  }

  async remove(table: WritableTable, recordId: string) {
    await this.call('POST', '/outbox', { ...item(table, {}, recordId), op: 'delete' });
  }

  async saveAll(items: OutboxItem[]) {
    for (let start = 0; start < items.length; start += BATCH_LIMIT) {
      const { outcomes } = await this.call<{ outcomes: Outcome[] }>('POST', '/outbox/batch', {
        items: items.slice(start, start + BATCH_LIMIT),
      });
      for (const outcome of outcomes) if (!outcome.ok) throw new Error(outcome.reason);
    }
  }

  sync(since = '') {
    return this.call<SyncPage>('GET', `/sync?since=${encodeURIComponent(since)}`);
  }

  /** Every record of a table that this user may see, deleted ones included. */
  async all<T extends TableName>(table: T) {
    const rows = new Map<string, AnyRow>();
    let page: SyncPage | undefined;
    do {
      page = await this.sync(page?.since);
      for (const row of page.rows[table] ?? []) rows.set(row.id, row);
    } while (page.more);
    return [...rows.values()] as Row<T>[];
  }
}
