import { applyChange, editTime } from '@sales-crm/core/changes/applyChange';
import type { RecordRef } from '@sales-crm/core/changes/filing';
import { Refusal } from '@sales-crm/core/changes/refusal';
import { runPrepared } from '@sales-crm/core/database/prepared';
import { underSavepoint } from '@sales-crm/core/database/savepoint';
import type { OutboxItem, Outcome, RowsByTable } from '@sales-crm/core/sync/contract';
import type { Viewer } from '@sales-crm/core/team/directory';
import { deactivated } from '../auth/caller';
import type { ServerDatabase, ServerTables } from '../database/tables';
import { holdSeries, releaseSeries } from '../notifications/queue';
import type { Services } from '../services';
import { fetchRows, isReader, redacted, stillVisible } from './audience';
import type { OrgTransaction } from './OrgTransaction';

type Verdict = ServerTables['verdicts'];

/** A reply lists at most this many of the rows that an item changed; pulls bring them all. */
const REPLY_ROWS = 100;

async function findVerdict(db: ServerDatabase, userId: string, id: string): Promise<Verdict | undefined> {
  const build = () => db.selectFrom('verdicts').selectAll().where('userId', '=', userId).where('id', '=', id);
  return (await runPrepared(db, 'find verdict', build, [userId, id]))[0];
}

async function saveVerdict(
  transaction: OrgTransaction,
  userId: string,
  id: string,
  refusal: Refusal | null,
  written: RecordRef[],
) {
  const verdict: Verdict = {
    userId,
    id,
    stamp: transaction.nextStamp(),
    code: refusal?.code ?? null,
    reason: refusal?.reason ?? null,
    written: JSON.stringify(written),
  };
  await runPrepared(
    transaction.db,
    'save verdict',
    () => transaction.db.insertInto('verdicts').values(verdict),
    Object.values(verdict),
  );
}

function accepted({ id, table, recordId }: OutboxItem, rows: RowsByTable): Outcome {
  return { id, ok: true, row: rows[table]?.find((row) => row.id === recordId) ?? null, rows };
}

const visibleRows = async (db: ServerDatabase, viewer: Viewer, records: RecordRef[]) =>
  fetchRows(db, viewer, await stillVisible(db, viewer, records));

async function apply(transaction: OrgTransaction, viewer: Viewer, item: OutboxItem) {
  const published = await transaction.change(viewer, item.id, editTime(item, transaction.now), (change) =>
    applyChange(change, item),
  );
  const isSubject = ({ table, row }: (typeof published)[number]) => table === item.table && row.id === item.recordId;
  const subject = published.filter(isSubject);
  const others = published.filter((entry) => !isSubject(entry) && entry.table !== 'fieldChanges').slice(0, REPLY_ROWS);
  const record = { table: item.table, id: item.recordId };
  await saveVerdict(transaction, viewer.user.id, item.id, null, [
    record,
    ...others.map(({ table, row }) => ({ table, id: row.id })),
  ]);
  // An edit that changed nothing still answers with its record.
  const rows = subject.length > 0 ? {} : await visibleRows(transaction.db, viewer, [record]);
  for (const { table, row, readers } of [...subject, ...others]) {
    if (readers.some((reader) => isReader(viewer, reader))) (rows[table] ??= []).push(redacted(viewer, table, row));
  }
  return accepted(item, rows);
}

async function isBlocked(db: ServerDatabase, userId: string, { dependsOn = [] }: OutboxItem) {
  for (const id of dependsOn) if ((await findVerdict(db, userId, id))?.code !== null) return true;
  return false;
}

/** Applies an item exactly once: its verdict commits with its effect, and a repeat is given that verdict. */
async function settle(transaction: OrgTransaction, userId: string, item: OutboxItem): Promise<Outcome> {
  const { db } = transaction;
  const { id } = item;
  const viewer = transaction.viewer(userId);
  // An earlier item of this batch deactivated her. Throwing would undo that item, and the batch could never pass.
  if (!viewer?.user.active) return { id, ok: false, code: 'blocked', reason: deactivated().message };
  const earlier = await findVerdict(db, userId, id);
  if (earlier?.code) return { id, ok: false, code: earlier.code, reason: earlier.reason ?? '' };
  if (earlier) return accepted(item, await visibleRows(db, viewer, JSON.parse(earlier.written) as RecordRef[]));
  // No verdict is kept, so that the item can go through once what it waits for has.
  if (await isBlocked(db, userId, item))
    return { id, ok: false, code: 'blocked', reason: 'This depends on an earlier edit that was not saved.' };
  try {
    return await underSavepoint(db, () => apply(transaction, viewer, item));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await saveVerdict(transaction, userId, id, error, []);
    return { id, ok: false, code: error.code, reason: error.reason };
  }
}

/** Applies a user's items in order, and resolves once their outcomes are durable. `more` says whether another batch follows. */
export const push = ({ writer }: Services, { org, user }: Viewer, items: OutboxItem[], more?: boolean) =>
  writer.submit(org.id, async (transaction) => {
    if (!transaction.viewer(user.id)?.user.active) throw deactivated();
    const outcomes: Outcome[] = [];
    for (const item of items) outcomes.push(await settle(transaction, user.id, item));
    if (more) await holdSeries(transaction.db, user.id, transaction.now);
    if (more === false) await releaseSeries(transaction.db, user.id);
    return outcomes;
  });
