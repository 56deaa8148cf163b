import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { Row } from '@sales-crm/core/database/tables';
import { defaultStages } from '@sales-crm/core/deals/schema';
import type { inviteAcceptance, registration } from '@sales-crm/core/team/credentials';
import type { Viewer } from '@sales-crm/core/team/directory';
import { zoneForPhones } from '@sales-crm/core/time/phoneZones';
import type { z } from 'zod';
import type { ServerDatabase, ServerTables } from '../database/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { objectionTo } from './invites';
import { codeDigest } from './secrets';

async function saveCredentials(db: ServerDatabase, credentials: Omit<ServerTables['credentials'], 'pushToken'>) {
  const saved = await db
    .insertInto('credentials')
    .values(credentials)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!saved) throw new HttpError(409, 'email_taken', 'This e-mail already has an account. Sign in instead.');
}

/** Stands in for an organisation's first user until she exists. */
const founder = (orgId: string, userId: string, currency: string): Viewer => ({
  org: { id: orgId, currency } as Row<'organisations'>,
  user: { id: userId } as Row<'users'>,
  users: new Map(),
  stages: [],
  team: new Set([userId]),
});

export async function registerOrganisation({ writer }: Services, form: z.output<typeof registration>) {
  const { organisationName, currency, name, email } = form;
  const [orgId, userId, passwordHash] = [randomUUID(), randomUUID(), await hash(form.password)];
  await writer.submit(orgId, async (transaction) => {
    await saveCredentials(transaction.db, { userId, orgId, email, passwordHash });
    await transaction.change(founder(orgId, userId, currency), randomUUID(), transaction.now, async (change) => {
      const timeZone = form.timeZone && zoneForPhones(form.timeZone, change.now);
      await change.insert('organisations', orgId, { name: organisationName, currency, timeZone });
      await change.insert('users', userId, { name: name ?? email.split('@')[0], email, role: 'admin' });
      for (const [order, stage] of defaultStages.entries())
        await change.insert('stages', randomUUID(), { ...stage, order });
    });
  });
  return { orgId, userId };
}

export async function acceptInvite(
  { db, writer }: Services,
  { code, name, email, password }: z.output<typeof inviteAcceptance>,
) {
  const unusable = () =>
    new HttpError(422, 'bad_invite', 'This invite code is wrong, used or expired. Ask for a new one.');
  const invite = await db.selectFrom('invites').selectAll().where('codeHash', '=', codeDigest(code)).executeTakeFirst();
  if (!invite) throw unusable();
  const { orgId, role, managerId } = invite;
  const [userId, passwordHash] = [randomUUID(), await hash(password)];
  await writer.submit(orgId, async (transaction) => {
    const claimed = await transaction.db
      .deleteFrom('invites')
      .where('id', '=', invite.id)
      .where('expiresAt', '>', transaction.now)
      .returning('id')
      .executeTakeFirst();
    const inviter = transaction.viewer(invite.createdBy);
    if (!claimed || !inviter || objectionTo(inviter, invite)) throw unusable();
    await saveCredentials(transaction.db, { userId, orgId, email, passwordHash });
    await transaction.change(inviter, randomUUID(), transaction.now, (change) =>
      change.insert('users', userId, { name, email, role, managerId }),
    );
  });
  return { orgId, userId };
}
