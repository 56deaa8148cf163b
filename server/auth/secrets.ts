import { createHash, randomBytes, randomInt } from 'node:crypto';
import type { ServerDatabase } from '../database/tables';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Tokens and codes are random, so a fast hash is enough to keep a stolen database from yielding them. */
export const digest = (secret: string) => createHash('sha256').update(secret).digest('base64url');

// No 0, O, 1 or I, since codes are read aloud and typed.
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const randomGroup = () => Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

/** A one-time code of 60 bits. */
export const randomCode = () => [randomGroup(), randomGroup(), randomGroup()].join('-');

export const codeDigest = (code: string) => digest(code.toUpperCase().replace(/[\s-]/g, ''));

/** The key that signs access tokens: made on first start, and shared by every process through the database. */
export async function signingKey(db: ServerDatabase) {
  await db
    .insertInto('secrets')
    .values({ name: 'signingKey', value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signingKey')
    .executeTakeFirstOrThrow();
  return value;
}
