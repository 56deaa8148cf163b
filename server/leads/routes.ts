import { sharedTables } from '@sales-crm/core/database/tables';
import { candidateInput, findDuplicateOwners } from '@sales-crm/core/leads/duplicates';
import type { Routes } from '../http/routes';

export const leadRoutes: Routes = (app, { db, clock }) => {
  // A POST, so that names and numbers stay out of access logs.
  app.post('/duplicates', { schema: { body: candidateInput } }, async ({ caller, body }) => ({
    owners: await findDuplicateOwners({ ...caller.viewer, db: sharedTables(db), now: clock() }, body),
  }));
};
