import type { PhoneDatabase } from './phoneTables';

/** Reads a value that belongs to the signed-in user's records, and is wiped with them. */
export async function readNote<Value>(db: PhoneDatabase, name: string): Promise<Value | null> {
  const note = await db.selectFrom('notes').select('value').where('name', '=', name).executeTakeFirst();
  return note ? (JSON.parse(note.value) as Value) : null;
}

export async function writeNote(db: PhoneDatabase, name: string, value: unknown) {
  await db
    .replaceInto('notes')
    .values({ name, value: JSON.stringify(value) })
    .execute();
}
