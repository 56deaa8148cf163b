import { loadDirectory, viewerOf } from '@sales-crm/core/team/directory';

export const firstPage = { limit: 100, offset: 0 };

/** What a core query needs to run as a user, on the server's database or on a phone's. */
export async function readingOf(db, { orgId, id }) {
  return { ...viewerOf(await loadDirectory(db, orgId), id), db, now: new Date() };
}
