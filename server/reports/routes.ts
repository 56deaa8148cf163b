import { sharedTables } from '@sales-crm/core/database/tables';
import { dashboard } from '@sales-crm/core/reports/dashboard';
import { lensInput } from '@sales-crm/core/reports/lens';
import type { Routes } from '../http/routes';

export const reportRoutes: Routes = (app, { engine, clock }) => {
  app.get('/reports', { schema: { querystring: lensInput } }, ({ caller, query }) =>
    engine.snapshot((db) => dashboard({ ...caller.viewer, db: sharedTables(db), now: clock() }, query)),
  );
};
