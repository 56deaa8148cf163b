import { dropOldPingsAndNotifications } from './location/retention';
import type { Services } from './services';

/** Deletes what has expired. Any process may run it at any time. */
export async function prune({ db, clock }: Services) {
  const now = clock();
  for (const table of ['refreshTokens', 'invites', 'resetCodes'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', now.toISOString()).execute();
  }
  await dropOldPingsAndNotifications({ db, clock });
}
