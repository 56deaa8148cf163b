import * as inputs from '@sales-crm/core/changes/inputs';
import { sharedTables } from '@sales-crm/core/database/tables';
import { dashboard } from '@sales-crm/core/reports/dashboard';
import { lensInput } from '@sales-crm/core/reports/lens';
import { waterfall } from '@sales-crm/core/reports/waterfall';
import type { Routes } from '../http/routes';

const reportQuery = lensInput.extend({ include: inputs.oneOf('include', ['changes']).optional() });

export const reportRoutes: Routes = (app, { engine, clock }) => {
  app.get('/reports', { schema: { querystring: reportQuery } }, ({ caller, query: { include, ...lens } }) =>
    engine.snapshot(async (db) => {
      const reading = { ...caller.viewer, db: sharedTables(db), now: clock() };
      return { ...(await dashboard(reading, lens)), changes: include && (await waterfall(reading, lens)) };
    }),
  );
};
