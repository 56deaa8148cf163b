import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { invalid, Refusal } from '@sales-crm/core/changes/refusal';
import type { Viewer } from '@sales-crm/core/team/directory';
import { emailKey } from '@sales-crm/core/text/search';
import { rowsDone, type ImportKind, type RefusedRow } from '@sales-crm/core/transfer/contract';
import { openEngine } from '../database/open';
import { missingFields } from '../imports/columns';
import { builtInFields, type Field } from '../imports/fields';
import { fieldsFor, stageImport } from '../imports/jobs';
import { columnsOf, layoutOf } from '../imports/layout';
import { checkRows } from '../imports/preview';
import { readTable, refuseIfTooLarge } from '../imports/readTable';
import { refusalsAfter } from '../imports/refusals';
import { continueImport, startImport } from '../imports/run';
import { survey } from '../imports/survey';
import { createServices, type Services } from '../services';
import { readSettings } from '../settings';
import { adviceFor, choicesOf, type ImportOptions } from './importOptions';

/** Long enough for a running server, which polls for SQLite's write lock, to take its turn. */
const SERVER_TURN_MS = 120;

/** Reads a file up to the point where nothing about it is in doubt. */
async function settle(kind: ImportKind, path: string, options: ImportOptions, fields: Field[], viewer: Viewer | null) {
  refuseIfTooLarge((await stat(path)).size);
  const table = await readTable(fields, await readFile(path), options).catch((error: unknown) => {
    if (!(error instanceof Refusal) || error.code !== 'encoding') throw error;
    throw invalid(`${error.reason} Pass --encoding windows-1252 for Excel's plain CSV, or --encoding utf-16.`);
  });
  const choices = choicesOf(table.headers, options);
  const layout = layoutOf({ kind, head: table, fields }, choices, viewer);
  const leftOut = columnsOf(layout).filter(({ header, field }) => header && !field);
  if (table.sheet) console.error(`Sheet: ${table.sheet} (choose another with --sheet)`);
  if (leftOut.length > 0) console.error(`Columns left out: ${leftOut.map(({ header }) => header).join(', ')}`);
  const missing = fields.filter(({ label }) => missingFields(kind, fields, layout.mapping).includes(label));
  const advice = missing.map(({ key, label }) => `No column holds "${label}". Name it with --column 'HEADER=${key}'.`);
  if (advice.length > 0) throw invalid(advice.join('\n'));
  const { conventions, questions } = await survey(layout, [table.rows]);
  const open = questions.filter(({ answer }) => !answer);
  if (open.length > 0) throw invalid(open.map(adviceFor).join('\n'));
  for (const { topic, value, answer } of questions)
    if (topic === 'source') console.error(`The source "${value}" is read as ${answer}.`);
  return { table, choices, layout, conventions };
}

function reportRefused({ row, reason }: RefusedRow) {
  console.error(`Row ${row} refused: ${reason}`);
  process.exitCode = 1;
}

async function dryRun(kind: ImportKind, path: string, options: ImportOptions) {
  const { table, layout, conventions } = await settle(kind, path, options, builtInFields(kind), null);
  const records = [];
  for (const { record, problem } of checkRows(layout, conventions, table.rows)) {
    if (problem) reportRefused(problem);
    else records.push(record);
  }
  console.log(JSON.stringify(records, null, 2));
}

async function viewerByEmail({ db, directories }: Services, email: string) {
  const login = await db
    .selectFrom('credentials')
    .select(['orgId', 'userId'])
    .where('email', '=', emailKey(email))
    .executeTakeFirst();
  const caller = login && (await directories.find(db, login.orgId, login.userId));
  if (!caller?.viewer.user.active) throw invalid(`No active user has the e-mail ${email}.`);
  return caller.viewer;
}

async function importAs(services: Services, viewer: Viewer, kind: ImportKind, path: string, options: ImportOptions) {
  const { db } = services;
  const { table, choices } = await settle(kind, path, options, await fieldsFor(db, viewer, kind), viewer);
  let job = await stageImport(services, viewer, { kind, fileName: basename(path) }, table);
  await startImport(db, viewer, job, choices);
  while ((job = await continueImport(services, viewer, job.id)).status === 'running') {
    console.error(`${rowsDone(job)} of ${job.total} rows`);
    await pause(SERVER_TURN_MS);
  }
  (await refusalsAfter(db, job, 0, job.total)).forEach(reportRefused);
  console.log(`${job.created} added, ${job.updated} updated, ${job.skipped} already there, ${job.refused} refused.`);
  if (job.created > 0 && kind !== 'products') console.log(`The new records are tagged ${job.tag}.`);
}

export async function importFile(kind: ImportKind, path: string, options: ImportOptions) {
  if (options.dryRun) return dryRun(kind, path, options);
  if (!options.as) throw invalid('Say who is importing with --as EMAIL, or pass --dry-run.');
  const settings = readSettings(process.env);
  const services = createServices(await openEngine(settings), settings);
  try {
    await importAs(services, await viewerByEmail(services, options.as), kind, path, options);
  } finally {
    await services.db.destroy();
  }
}
