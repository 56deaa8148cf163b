import { outcomeEdits, type Attempt } from '@sales-crm/core/contact/outcome';
import { findDueCall, findReach, type ContactSubject } from '@sales-crm/core/contact/reach';
import { listTemplates } from '@sales-crm/core/contact/templates';
import { endOfDay } from 'date-fns/endOfDay';
import { readNote, writeNote } from '../data/notes';
import { saveAll } from './edits';
import { readOnce } from './readOnce';
import { currentWorkspace } from './workspace';

const ATTEMPT = 'contactAttempt';

/** Read at the moment of the tap, so that a flag set a second ago is respected. */
export const readReach = (subject: ContactSubject) =>
  readOnce(async (reading) => {
    const reach = await findReach(reading, subject);
    const link = subject.table === 'activities' ? null : reach?.link;
    return {
      viewer: { user: reading.user, org: reading.org },
      reach,
      dueCall: link ? await findDueCall(reading, link, endOfDay(reading.now).toISOString()) : undefined,
      templates: await listTemplates(reading),
    };
  });

/** Kept in the database, since the phone may close the app during a call. */
export const keepAttempt = (attempt: Attempt | null) => writeNote(currentWorkspace().store.db, ATTEMPT, attempt);

export const keptAttempt = () => readNote<Attempt>(currentWorkspace().store.db, ATTEMPT);

export async function logAttempt(...details: Parameters<typeof outcomeEdits>) {
  await saveAll(outcomeEdits(...details));
  await keepAttempt(null);
}
