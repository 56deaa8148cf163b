import { randomUUID } from 'node:crypto';
import { applyChange, editTime } from '@sales-crm/core/changes/applyChange';
import type { Write } from '@sales-crm/core/changes/Change';
import { invalid, Refusal } from '@sales-crm/core/changes/refusal';
import { underSavepoint } from '@sales-crm/core/database/savepoint';
import type { Viewer } from '@sales-crm/core/team/directory';
import { rowsDone, type ImportChoices } from '@sales-crm/core/transfer/contract';
import type { ServerDatabase, ServerTables } from '../database/tables';
import type { Services } from '../services';
import { carryLookups, resumeLookups } from './carriedLookups';
import { missingFields, type Mapping } from './columns';
import { draftOf } from './drafts';
import { RowEdits, type EditSetting } from './edits';
import { CHUNK_ROWS, chunksOf, idPrefixOf, readChunk, recordIdOf, sourceOf, updateJob, type Job } from './jobs';
import { layoutOf } from './layout';
import { Matcher } from './matching';
import { readRow } from './rows';
import { advance, type Step } from './steps';
import { survey, type Conventions } from './survey';
import type { SheetRow } from './table';

/** Fixed at the start, so that every row is read alike. */
interface Plan extends Pick<ImportChoices, 'answers' | 'duplicates'> {
  mapping: Mapping;
  conventions: Conventions;
}

/** Fixes the choices and lets the import run. Refused while anything about the file is unsettled. */
export async function startImport(db: ServerDatabase, viewer: Viewer, job: Job, choices: ImportChoices) {
  if (job.status !== 'uploaded') return;
  const layout = layoutOf(await sourceOf(db, viewer, job), choices, viewer);
  const missing = missingFields(layout.kind, layout.fields, layout.mapping);
  if (missing.length > 0) throw invalid(`This file has no column for: ${missing.join(', ')}.`);
  const { conventions, questions } = await survey(layout, chunksOf(db, job));
  const open = questions.find(({ answer }) => !answer);
  if (open) throw invalid(`Say what "${open.value}" means, in row ${open.row} of the column ${open.column}.`);
  const plan: Plan = { answers: choices.answers, duplicates: choices.duplicates, mapping: layout.mapping, conventions };
  await db
    .updateTable('imports')
    .set({ status: 'running', plan: JSON.stringify(plan) })
    .where('id', '=', job.id)
    .where('status', '=', 'uploaded')
    .execute();
}

/** A row was refused after part of it was written, with no savepoint of its own to go back to. */
class HalfSavedRow extends Error {}

/** One row's edits are one change, saved whole or not at all. Gives what it wrote. */
async function save({ transaction, viewer }: Step, { edits, at }: RowEdits, withSavepoint: boolean) {
  const id = randomUUID();
  const time = at ? editTime({ payload: { updatedAt: at } }, transaction.now) : transaction.now;
  let written: Write[] = [];
  const work = () =>
    transaction.change(viewer, id, time, async (change) => {
      try {
        for (const { table, recordId, payload } of edits)
          await applyChange(change, { id, op: 'upsert', table, recordId, payload });
      } catch (error) {
        throw error instanceof Refusal && !withSavepoint && change.writes.size > 0 ? new HalfSavedRow() : error;
      }
      written = [...change.writes.values()];
    });
  await (withSavepoint ? underSavepoint(transaction.db, work) : work());
  return written;
}

async function importSomeRows(step: Step, withSavepoints: boolean) {
  const { transaction, viewer, job, hasTime } = step;
  const { db } = transaction;
  const { mapping, conventions, answers, duplicates } = JSON.parse(job.plan as string) as Plan;
  const layout = { ...layoutOf(await sourceOf(db, viewer, job), { columns: {}, answers }, viewer), mapping };
  const lookups = await resumeLookups(step);
  const setting: EditSetting = {
    viewer,
    duplicates,
    tag: job.tag,
    matcher: new Matcher(lookups, viewer, (id) => id.startsWith(idPrefixOf(job))),
    newId: (row, table) => recordIdOf(job, row, table),
  };
  const counts = { created: job.created, updated: job.updated, skipped: job.skipped, refused: job.refused };
  const refusals: ServerTables['importRefusals'][] = [];

  async function importRow(row: SheetRow) {
    try {
      const edits = await RowEdits.of(setting, job.kind, row.row, draftOf(job.kind, readRow(layout, conventions, row)));
      if (edits.edits.length > 0) lookups.learn(await save(step, edits, withSavepoints));
      return edits.outcome;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push({ importId: job.id, row: row.row, reason: error.reason, cells: JSON.stringify(row.cells) });
      return 'refused';
    }
  }

  let done = rowsDone(job);
  do {
    const chunk = await readChunk(db, job, Math.floor(done / CHUNK_ROWS));
    for (const row of chunk.slice(done % CHUNK_ROWS)) {
      counts[await importRow(row)] += 1;
      done += 1;
      if (!hasTime()) break;
    }
    if (refusals.length > 0) await db.insertInto('importRefusals').values(refusals.splice(0)).execute();
  } while (done < job.total && hasTime());
  const isDone = done === job.total;
  if (isDone) await db.deleteFrom('importChunks').where('importId', '=', job.id).execute();
  else carryLookups(step, done, lookups);
  return updateJob(db, job, { ...counts, status: isDone ? 'done' : 'running' });
}

/**
 * Imports rows for about a second. Call it until the status is no longer `running`. A savepoint costs as much as
 * its row, so rows get one each only after a refusal has had to undo a whole step.
 */
export const continueImport = (services: Services, viewer: Viewer, id: string) =>
  advance(services, viewer, id, 'running', (step) => importSomeRows(step, false)).catch((error: unknown) => {
    if (!(error instanceof HalfSavedRow)) throw error;
    return advance(services, viewer, id, 'running', (step) => importSomeRows(step, true));
  });
