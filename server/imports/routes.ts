import * as inputs from '@sales-crm/core/changes/inputs';
import { FILE_TOO_LARGE, IMPORT_BYTES_LIMIT, importChoices, importKinds } from '@sales-crm/core/transfer/contract';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import { csvQuery, sendCsv } from '../exports/csv';
import { answerError, HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { fieldsFor, findJob, progressOf, recentImports, stageImport } from './jobs';
import { previewImport } from './preview';
import { readTable } from './readTable';
import { refusalsAfter, refusedRows } from './refusals';
import { removeImport } from './removal';
import { continueImport, startImport } from './run';

const SHOWN_REFUSALS = 20;

const uploadQuery = z.object({
  kind: inputs.oneOf('kind', importKinds),
  fileName: inputs.text('File name', 300).default(''),
  encoding: inputs.requiredText('Encoding', 40).optional(),
  sheet: inputs.text('Sheet').optional(),
});
const params = z.object({ id: inputs.id('Import id') });

export const importRoutes: Routes = (app, services) => {
  const { db } = services;
  const jobOf = ({ caller, params }: { caller: Caller; params: { id: string } }) =>
    findJob(db, caller.viewer, params.id);

  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  app.post(
    '/imports',
    {
      schema: { querystring: uploadQuery },
      bodyLimit: IMPORT_BYTES_LIMIT,
      errorHandler(error, request, reply) {
        const tooLarge = new HttpError(413, 'too_large', FILE_TOO_LARGE);
        void answerError(error.statusCode === 413 ? tooLarge : error, request, reply);
      },
    },
    async ({ caller: { viewer }, query: { kind, fileName, ...options }, body }) => {
      if (!Buffer.isBuffer(body))
        throw new HttpError(415, 'bad_request', 'Send the file as the body, typed application/octet-stream.');
      const table = await readTable(await fieldsFor(db, viewer, kind), body, options);
      return progressOf(await stageImport(services, viewer, { kind, fileName }, table));
    },
  );

  app.get('/imports', async ({ caller }) => ({ imports: await recentImports(db, caller.viewer) }));

  app.get('/imports/:id', { schema: { params } }, async (request) => {
    const job = await jobOf(request);
    const refusals = await refusalsAfter(db, job, 0, SHOWN_REFUSALS);
    return { ...progressOf(job), problems: refusals.map(({ row, reason }) => ({ row, reason })) };
  });

  app.post('/imports/:id/preview', { schema: { params, body: importChoices } }, async (request) =>
    previewImport(db, request.caller.viewer, await jobOf(request), request.body),
  );

  app.post('/imports/:id/start', { schema: { params, body: importChoices } }, async (request) => {
    await startImport(db, request.caller.viewer, await jobOf(request), request.body);
    return progressOf(await jobOf(request));
  });

  app.post('/imports/:id/continue', { schema: { params } }, async ({ caller, params }) =>
    progressOf(await continueImport(services, caller.viewer, params.id)),
  );

  app.post('/imports/:id/remove', { schema: { params } }, async (request) =>
    progressOf(await removeImport(services, request.caller.viewer, await jobOf(request))),
  );

  app.get('/imports/:id/refused', { schema: { params, querystring: csvQuery } }, async (request, reply) =>
    sendCsv(reply, 'refused-rows', request.query.decimal, refusedRows(db, await jobOf(request))),
  );
};
