import { randomUUID } from 'node:crypto';
import { applyChange } from '@sales-crm/core/changes/applyChange';
import { Refusal } from '@sales-crm/core/changes/refusal';
import { underSavepoint } from '@sales-crm/core/database/savepoint';
import type { Viewer } from '@sales-crm/core/team/directory';
import type { Services } from '../services';
import { idPrefixOf, updateJob, type Job } from './jobs';
import { advance, type Step } from './steps';

/** Deals go before their customers, which an open deal would hold. A customer takes its contacts along. */
const TABLES = ['deals', 'accounts', 'contacts', 'leads', 'products'] as const;
const RECORDS_PER_STEP = 500;

interface Cursor {
  tableIndex: number;
  after: string;
}

async function removeSomeRecords({ transaction, viewer, job, hasTime }: Step) {
  const { db } = transaction;
  const start = idPrefixOf(job) + '0'.repeat(12);
  const cursor: Cursor = job.removedUpTo ? JSON.parse(job.removedUpTo) : { tableIndex: 0, after: start };
  const table = TABLES[cursor.tableIndex];
  if (!table) {
    await db.deleteFrom('importChunks').where('importId', '=', job.id).execute();
    return updateJob(db, job, { status: 'removed' });
  }
  const records = await db
    .selectFrom(table)
    .select(['id', 'deletedAt'])
    .where('id', '>', cursor.after)
    .where('id', '<=', idPrefixOf(job) + 'f'.repeat(12))
    .orderBy('id')
    .limit(RECORDS_PER_STEP)
    .execute();
  let { removed, kept } = job;
  for (const { id: recordId, deletedAt } of records) {
    cursor.after = recordId;
    if (deletedAt) continue;
    // A customer that had to stay keeps its contacts.
    if (table === 'contacts' && (await isUnderOwnCustomer(recordId))) continue;
    const item = { id: randomUUID(), table, recordId, op: 'delete', payload: {} } as const;
    try {
      await underSavepoint(db, () =>
        transaction.change(viewer, item.id, transaction.now, (change) => applyChange(change, item)),
      );
      removed += 1;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      kept += 1;
    }
    if (!hasTime()) break;
  }
  const next: Cursor = records.length > 0 ? cursor : { tableIndex: cursor.tableIndex + 1, after: start };
  return updateJob(db, job, { removed, kept, removedUpTo: JSON.stringify(next) });

  async function isUnderOwnCustomer(id: string) {
    const contact = await db.selectFrom('contacts').select('accountId').where('id', '=', id).executeTakeFirstOrThrow();
    return contact.accountId.startsWith(idPrefixOf(job));
  }
}

/** Deletes what an import made, by the usual rules, for about a second. Call it until the status is `removed`. */
export async function removeImport(services: Services, viewer: Viewer, job: Job) {
  if (job.status !== 'removing' && job.status !== 'removed')
    await services.writer.submit(job.orgId, ({ db }) => updateJob(db, job, { status: 'removing' }));
  return advance(services, viewer, job.id, 'removing', removeSomeRecords);
}
