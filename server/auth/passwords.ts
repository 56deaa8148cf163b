import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { forbidden, invalid, notFound } from '@sales-crm/core/changes/refusal';
import type { passwordChange, passwordReset, signIn } from '@sales-crm/core/team/credentials';
import type { Viewer } from '@sales-crm/core/team/directory';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { OrgTransaction } from '../sync/OrgTransaction';
import { signedOut } from './caller';
import { limitGuesses } from './limits';
import { codeDigest, randomCode, randomToken } from './secrets';
import type { Identity } from './sessions';

export const credentialsOf = ({ db }: Services, email: string) =>
  db
    .selectFrom('credentials')
    .select(['userId', 'orgId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();

// Checked in place of a missing account's hash, so that the time taken does not tell which e-mails have one.
let decoyHash: Promise<string> | undefined;

export async function checkPassword(
  services: Services,
  address: string,
  { email, password }: z.output<typeof signIn>,
  wrong: Error = new HttpError(401, 'bad_credentials', 'The e-mail or password is wrong.'),
): Promise<Identity> {
  const known = await credentialsOf(services, email);
  return limitGuesses(services, { secret: 'password', address, email, userId: known?.userId }, async () => {
    const matches = await verify(known?.passwordHash ?? (await (decoyHash ??= hash(randomToken()))), password);
    if (!known || !matches) throw wrong;
    return known;
  });
}

/** Stores a new password and ends every session that the old one opened. */
async function replacePassword(transaction: OrgTransaction, userId: string, passwordHash: string) {
  const { db } = transaction;
  const viewer = transaction.viewer(userId);
  if (!viewer) throw signedOut();
  await db.updateTable('credentials').set({ passwordHash }).where('userId', '=', userId).execute();
  for (const table of ['refreshTokens', 'resetCodes', 'attempts'] as const)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  await transaction.change(viewer, randomUUID(), transaction.now, (change) =>
    change.update('users', viewer.user, { passwordGeneration: viewer.user.passwordGeneration + 1 }),
  );
}

export async function changePassword(
  services: Services,
  address: string,
  { user }: Viewer,
  { currentPassword, password }: z.output<typeof passwordChange>,
) {
  const wrong = invalid('Your current password is wrong.');
  const identity = await checkPassword(services, address, { email: user.email, password: currentPassword }, wrong);
  const passwordHash = await hash(password);
  await services.writer.submit(user.orgId, (transaction) => replacePassword(transaction, user.id, passwordHash));
  return identity;
}

/** Makes the one code with which a user may set a new password, replacing any earlier one. */
export async function issueResetCode({ db, clock }: Services, { userId, orgId }: Identity) {
  const code = randomCode();
  const fields = { codeHash: codeDigest(code), expiresAt: new Date(clock().getTime() + DAY_MS).toISOString() };
  await db
    .insertInto('resetCodes')
    .values({ userId, orgId, ...fields })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
    .execute();
  return { code, expiresAt: fields.expiresAt };
}

export function issueResetCodeAs(services: Services, { user, users, org }: Viewer, userId: string) {
  if (user.role !== 'admin') throw forbidden('Only an admin can reset a password.');
  if (!users.has(userId)) throw notFound('user');
  return issueResetCode(services, { userId, orgId: org.id });
}

export async function resetPassword(services: Services, { email, code, password }: z.output<typeof passwordReset>) {
  const unusable = () =>
    new HttpError(422, 'bad_code', 'This code is wrong, used or expired. Ask your admin for a new one.');
  const passwordHash = await hash(password);
  const known = await credentialsOf(services, email);
  if (!known) throw unusable();
  await services.writer.submit(known.orgId, async (transaction) => {
    const claimed = await transaction.db
      .deleteFrom('resetCodes')
      .where('userId', '=', known.userId)
      .where('codeHash', '=', codeDigest(code))
      .where('expiresAt', '>', transaction.now)
      .returning('userId')
      .executeTakeFirst();
    if (!claimed) throw unusable();
    await replacePassword(transaction, known.userId, passwordHash);
  });
  return known;
}
