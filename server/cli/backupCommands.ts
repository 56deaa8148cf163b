import { backUp } from '../backup/backup';
import { restore, verifyBackup } from '../backup/restore';
import { connectEngine } from '../database/open';
import type { Settings } from '../settings';

/** The database is not migrated, so a new release can back it up before an upgrade. */
export async function backupCommand(settings: Settings, file: string) {
  const engine = await connectEngine(settings, { mustExist: true });
  const rowCount = await backUp(engine, file).finally(() => engine.db.destroy());
  console.log(`Backed up ${rowCount} rows to ${file}.`);
}

export async function restoreCommand(settings: Settings, file: string, skipNumbers: string) {
  if (!/^\d{1,6}$/.test(skipNumbers)) throw new Error('--skip-numbers must be a whole number from 0 to 999999.');
  const header = await verifyBackup(file);
  const engine = await connectEngine(settings);
  await restore(engine, file, header, Number(skipNumbers)).finally(() => engine.db.destroy());
  console.log(`Restored the backup of ${header.createdAt}. Phones will reload and keep their unsent edits.`);
  console.log(
    `Quotation and order numbers skip ${skipNumbers} ahead, so that none issued since the backup is used again.`,
  );
}
