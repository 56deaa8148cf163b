import { createSync } from './001-sync';
import { createAuth } from './002-auth';
import { createNotificationsAndPings } from './003-notifications';
import { createImports } from './009-imports';
import { holdNotifications } from './012-heldNotifications';

/** The server's own tables. A released migration is never edited. */
export const serverMigrations = {
  '001': createSync,
  '002': createAuth,
  '003': createNotificationsAndPings,
  '009': createImports,
  '012': holdNotifications,
};
