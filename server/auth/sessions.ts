import type { SessionAnswer } from '@sales-crm/core/team/credentials';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { App } from '../http/routes';
import type { Services } from '../services';
import { requireActive, signedOut } from './caller';
import { digest, randomToken } from './secrets';

const REFRESH_DAYS = 60;

export interface Identity {
  orgId: string;
  userId: string;
}

export async function startSession(
  app: App,
  { db, directories, clock }: Services,
  { orgId, userId }: Identity,
  parentHash: string | null = null,
): Promise<SessionAnswer> {
  const { viewer } = requireActive(await directories.find(db, orgId, userId));
  const refreshToken = randomToken();
  const expiresAt = new Date(clock().getTime() + REFRESH_DAYS * DAY_MS).toISOString();
  await db
    .insertInto('refreshTokens')
    .values({ hash: digest(refreshToken), userId, orgId, parentHash, expiresAt })
    .execute();
  return {
    accessToken: app.jwt.sign({ sub: userId, org: orgId, gen: viewer.user.passwordGeneration }, { expiresIn: '15m' }),
    refreshToken,
    user: viewer.user,
  };
}

/** A token stays good until its successor is used, so a lost reply signs no one out. */
export async function refreshSession(app: App, services: Services, refreshToken: string) {
  const { db, clock, directories } = services;
  const token = await db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('hash', '=', digest(refreshToken))
    .executeTakeFirst();
  if (!token) throw signedOut();
  // Asked first, so that however long a phone was away it still learns to wipe its records.
  requireActive(await directories.find(db, token.orgId, token.userId));
  if (token.expiresAt < clock().toISOString()) throw signedOut();
  const { hash, parentHash, userId } = token;
  if (parentHash) {
    await db
      .deleteFrom('refreshTokens')
      .where('userId', '=', userId)
      .where('hash', '!=', hash)
      .where((eb) => eb.or([eb('hash', '=', parentHash), eb('parentHash', '=', parentHash)]))
      .execute();
  }
  return startSession(app, services, token, hash);
}

/** Revokes a token together with its predecessor and any successor that never reached the phone. */
export async function endSession({ db }: Services, refreshToken: string) {
  const hash = digest(refreshToken);
  const token = await db.selectFrom('refreshTokens').selectAll().where('hash', '=', hash).executeTakeFirst();
  if (!token) return;
  const line = [hash, token.parentHash ?? hash];
  await db
    .deleteFrom('refreshTokens')
    .where('userId', '=', token.userId)
    .where((eb) => eb.or([eb('hash', 'in', line), eb('parentHash', 'in', line)]))
    .execute();
}
