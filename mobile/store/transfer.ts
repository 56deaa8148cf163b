import {
  FILE_TOO_LARGE,
  IMPORT_BYTES_LIMIT,
  type ExportList,
  type ImportChoices,
  type ImportKind,
  type ImportPreview,
  type ImportProgress,
  type RefusedRow,
} from '@sales-crm/core/transfer/contract';
import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../data/Api';
import { offerCsv, pickSpreadsheet } from '../device/spreadsheets';
import { decimalToTyped } from '../i18n/format';
import { syncNow } from './edits';
import { currentWorkspace } from './workspace';

export type PickedFile = NonNullable<Awaited<ReturnType<typeof pickSpreadsheet>>>;
export type ImportReport = ImportProgress & { problems?: RefusedRow[] };

/** A whole file may cross a slow connection. */
const TIMEOUT_MS = 300_000;

const request = <Answer>(config: AxiosRequestConfig) =>
  currentWorkspace().api.request<Answer>({ timeout: TIMEOUT_MS, ...config });

const act = <Answer = ImportProgress>(id: string, action: string, data: object = {}) =>
  request<Answer>({ method: 'POST', url: `/imports/${id}/${action}`, data });

export async function uploadImport(kind: ImportKind, file: PickedFile, encoding?: string) {
  if (file.size > IMPORT_BYTES_LIMIT) throw new Error(FILE_TOO_LARGE);
  return request<ImportProgress>({
    method: 'POST',
    url: '/imports',
    params: { kind, fileName: file.name, encoding },
    headers: { 'Content-Type': 'application/octet-stream' },
    data: await file.read(),
  });
}

export const needsEncoding = (error: unknown) => error instanceof ApiError && error.code === 'encoding';

export const recentImports = async () => (await request<{ imports: ImportProgress[] }>({ url: '/imports' })).imports;
export const importReport = (id: string) => request<ImportReport>({ url: `/imports/${id}` });
export const previewImport = (id: string, choices: Omit<ImportChoices, 'duplicates'>) =>
  act<ImportPreview>(id, 'preview', choices);
export const startImport = (id: string, choices: ImportChoices) => act(id, 'start', choices);

export const isUnderWay = ({ status }: ImportProgress) => status === 'running' || status === 'removing';

/** Takes an import, or its removal, one step on. After the last it fetches the records and the full report. */
export async function advanceImport(id: string, action: 'continue' | 'remove'): Promise<ImportReport> {
  const progress = await act(id, action);
  if (isUnderWay(progress)) return progress;
  void syncNow();
  return importReport(id);
}

async function downloadCsv(url: string, name: string) {
  const text = await request<string>({ url, params: { decimal: decimalToTyped('.') } });
  // Excel needs the byte-order mark, which decoding the answer may have dropped.
  await offerCsv(`${name}.csv`, text.replace(/^\ufeff?/, '\ufeff'));
}

/** Sends waiting edits first, so that the file holds them. */
export async function exportList(list: ExportList, name: string) {
  await syncNow();
  await downloadCsv(`/exports/${list}`, name);
}

export const exportRefusedRows = ({ id, tag }: ImportProgress) =>
  downloadCsv(`/imports/${id}/refused`, `${tag}-refused`);
