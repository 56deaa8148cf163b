import { BATCH_LIMIT, outboxItem, type Outcome } from '@sales-crm/core/sync/contract';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { pull } from './pull';
import { push } from './push';

const PAGE_ROWS = 2000;

const pullQuery = z.object({
  since: z.string().max(100).optional(),
  awaiting: z
    .string()
    .default('')
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(z.array(z.guid()).max(BATCH_LIMIT)),
  limit: z.coerce.number().int().min(1).max(PAGE_ROWS).default(PAGE_ROWS),
});

const batch = z.object({
  items: z.array(outboxItem).max(BATCH_LIMIT, `A batch holds at most ${BATCH_LIMIT} items`),
  more: z.boolean().optional(),
});

export const syncRoutes: Routes = (app, services) => {
  app.get('/sync', { schema: { querystring: pullQuery } }, (request) => pull(services, request.caller, request.query));

  app.post('/outbox', { schema: { body: outboxItem } }, async (request, reply) => {
    const [outcome] = (await push(services, request.caller.viewer, [request.body])) as [Outcome];
    return outcome.ok
      ? { row: outcome.row, rows: outcome.rows }
      : reply.code(422).send({ code: outcome.code, reason: outcome.reason });
  });

  app.post('/outbox/batch', { schema: { body: batch } }, async (request) => ({
    outcomes: await push(services, request.caller.viewer, request.body.items, request.body.more),
  }));
};
