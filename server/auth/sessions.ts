import type { SessionAnswer } from '@sales-crm/core/team/credentials';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { App } from '../http/routes';
import type { Services } from '../services';
import { requireActive, signedOut } from './caller';
import { digest, randomToken } from './secrets';

const REFRESH_DAYS = 60;

interface Identity {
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
    accessToken: app.jwt.sign({ sub: userId, org: orgId }, { expiresIn: '15m' }),
    refreshToken,
    user: viewer.user,
  };
}

/** A token stays good until its successor is used, so a lost reply signs no one out. */
export async function refreshSession(app: App, services: Services, refreshToken: string) {
  const { db, clock } = services;
  const token = await db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('hash', '=', digest(refreshToken))
    .executeTakeFirst();
  if (!token || token.expiresAt < clock().toISOString()) throw signedOut();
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
