import { invalid, Refusal } from '@sales-crm/core/changes/refusal';
import type { Viewer } from '@sales-crm/core/team/directory';
import type { ImportChoices, ImportPreview, RefusedRow, ValueTopic } from '@sales-crm/core/transfer/contract';
import type { ServerDatabase } from '../database/tables';
import { missingFields } from './columns';
import { checkDraft, draftOf } from './drafts';
import { chunksOf, readChunk, sourceOf, type Job } from './jobs';
import { columnsOf, layoutOf, type Layout } from './layout';
import { readRow, type Values } from './rows';
import { survey, type Conventions } from './survey';
import type { SheetRow } from './table';

const SHOWN_ROWS = 3;
const SHOWN_PROBLEMS = 5;
const SHOWN_CHARACTERS = 200;

/** Each row as it would be saved, or the reason why it would not. */
export function* checkRows(layout: Layout, conventions: Conventions, rows: SheetRow[]) {
  for (const row of rows) {
    try {
      const values = readRow(layout, conventions, row);
      yield { values, record: checkDraft(layout.kind, draftOf(layout.kind, values)) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      yield { problem: { row: row.row, reason: error.reason } };
    }
  }
}

const shown = ({ fields, vocabularies }: Layout, values: Values) =>
  fields.flatMap(({ key, label, type }) => {
    const value = values[key];
    if (value === undefined) return [];
    const option = vocabularies[type as ValueTopic]?.options.find((each) => each.value === value);
    const text = typeof value === 'boolean' ? (value ? 'Yes' : 'No') : [value].flat().join(', ');
    return [{ label, value: option?.label ?? text.slice(0, SHOWN_CHARACTERS) }];
  });

async function outlookOf(layout: Layout, conventions: Conventions, chunks: AsyncIterable<SheetRow[]>) {
  const firstRows = [];
  const problems: RefusedRow[] = [];
  for await (const rows of chunks) {
    for (const { values, problem } of checkRows(layout, conventions, rows)) {
      if (problem) problems.push(problem);
      else if (firstRows.length < SHOWN_ROWS) firstRows.push(shown(layout, values));
    }
  }
  return { firstRows, unreadable: problems.length, problems: problems.slice(0, SHOWN_PROBLEMS) };
}

export async function previewImport(db: ServerDatabase, viewer: Viewer, job: Job, choices: ImportChoices) {
  if (job.status !== 'uploaded') throw invalid('This import has already started.');
  const layout = layoutOf(await sourceOf(db, viewer, job), choices, viewer);
  const { conventions, questions } = await survey(layout, chunksOf(db, job));
  const missing = missingFields(layout.kind, layout.fields, layout.mapping);
  const isSettled = missing.length === 0 && questions.every(({ answer }) => answer);
  const top = await readChunk(db, job, 0);
  const exampleAt = (position: number) => top.find(({ cells }) => (cells[position] ?? '') !== '')?.cells[position];
  return {
    sheet: layout.head.sheet,
    headerRow: layout.head.headerRow,
    fields: layout.fields.map(({ key, label, several }) => ({ value: key, label, several: several !== undefined })),
    columns: columnsOf(layout).map(({ header, field, spare }, position) => ({
      header: header.slice(0, SHOWN_CHARACTERS),
      example: String(exampleAt(position) ?? '').slice(0, SHOWN_CHARACTERS),
      field: field?.key ?? null,
      spare,
    })),
    missing,
    questions,
    outlook: isSettled ? await outlookOf(layout, conventions, chunksOf(db, job)) : null,
  } satisfies ImportPreview;
}
