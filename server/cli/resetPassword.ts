import { credentialsOf, issueResetCode } from '../auth/passwords';
import { openEngine } from '../database/open';
import { createServices } from '../services';
import type { Settings } from '../settings';

/** Prints a one-time code rather than taking a password, which would stay in the shell's history. */
export async function resetPassword(settings: Settings, email: string) {
  const services = createServices(await openEngine(settings), settings);
  try {
    const known = await credentialsOf(services, email.trim().toLowerCase());
    if (!known) throw new Error(`No user has the e-mail ${email}. Check it, and CRM_DATA_DIR or DATABASE_URL.`);
    const { code } = await issueResetCode(services, known);
    console.log(`Reset code: ${code}\nWithin 24 hours, choose "Forgot your password?" in the app and enter it.`);
  } finally {
    await services.db.destroy();
  }
}
