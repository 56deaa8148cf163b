import * as inputs from '@sales-crm/core/changes/inputs';
import { sharedTables } from '@sales-crm/core/database/tables';
import { exportLists } from '@sales-crm/core/transfer/contract';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { csvQuery, sendCsv } from './csv';
import { exportPages } from './lists';

const params = z.object({ list: inputs.oneOf('The list', exportLists) });

export const exportRoutes: Routes = (app, { db }) => {
  app.get('/exports/:list', { schema: { params, querystring: csvQuery } }, ({ caller, params, query }, reply) =>
    sendCsv(reply, params.list, query.decimal, exportPages(sharedTables(db), caller.viewer, params.list)),
  );
};
