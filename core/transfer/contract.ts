import { z } from 'zod';
import * as inputs from '../changes/inputs';

export const importKinds = ['leads', 'accounts', 'deals', 'products'] as const;
export type ImportKind = (typeof importKinds)[number];

export const exportLists = [...importKinds, 'quotes'] as const;
export type ExportList = (typeof exportLists)[number];

export const IMPORT_BYTES_LIMIT = 20 * 1024 * 1024;
export const IMPORT_ROWS_LIMIT = 100_000;
export const FILE_TOO_LARGE = 'This file is larger than 20 MB. Split it and import each part.';

export const importChoices = z.strictObject({
  /** Corrections to the guessed columns: a field's key, or null to leave the column out, by position from 0. */
  columns: z.record(z.string().regex(/^\d{1,3}$/), inputs.text('Field').nullable()).default({}),
  /** By the `key` of each question. */
  answers: z.record(inputs.text('Question', 300), inputs.text('Answer', 300)).default({}),
  duplicates: inputs.oneOf('duplicates', ['skip', 'update']).default('skip'),
});
export type ImportChoices = z.output<typeof importChoices>;

export interface ImportOption {
  value: string;
  label: string;
}

export type FormatTopic = 'decimal' | 'dates';
export type ValueTopic = 'stage' | 'status' | 'source' | 'owner' | 'role';

/** Stands for every unknown value that has no answer of its own. */
export const OTHER_VALUES = '*';

/** Something that the file alone does not settle. The import waits until each has an answer. */
export interface ImportQuestion {
  key: string;
  topic: FormatTopic | ValueTopic;
  /** The first cell that raised it. */
  column: string;
  row: number;
  value: string;
  options: ImportOption[];
  answer: string | null;
}

export interface RefusedRow {
  row: number;
  reason: string;
}

export interface ImportPreview {
  sheet: string | null;
  headerRow: number;
  /** A field with `several` can take more than one column. */
  fields: (ImportOption & { several: boolean })[];
  /** A `spare` column is read only where the field's other columns are empty. */
  columns: { header: string; example: string; field: string | null; spare: boolean }[];
  /** The labels of required fields that no column fills. */
  missing: string[];
  questions: ImportQuestion[];
  /** Null until nothing is missing and every question has an answer. */
  outlook: { firstRows: { label: string; value: string }[][]; unreadable: number; problems: RefusedRow[] } | null;
}

export type ImportStatus = 'uploaded' | 'running' | 'done' | 'removing' | 'removed';

export interface ImportProgress {
  id: string;
  kind: ImportKind;
  fileName: string;
  /** Given to every lead, customer and deal that the import makes. */
  tag: string;
  createdAt: string;
  status: ImportStatus;
  /** These count the file's rows. */
  total: number;
  created: number;
  updated: number;
  skipped: number;
  refused: number;
  /** These count records, once the import is being deleted. A rule keeps one that is in use. */
  removed: number;
  kept: number;
}

export const rowsDone = ({ created, updated, skipped, refused }: ImportProgress) =>
  created + updated + skipped + refused;
