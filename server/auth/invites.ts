import { randomUUID } from 'node:crypto';
import { forbidden, invalid, notFound } from '@sales-crm/core/changes/refusal';
import type { invitation, Invite } from '@sales-crm/core/team/credentials';
import { eligibleManagers, type Viewer } from '@sales-crm/core/team/directory';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { z } from 'zod';
import type { Services } from '../services';
import { codeDigest, randomCode } from './secrets';

const INVITE_DAYS = 7;

function requireInviter({ user }: Viewer) {
  if (user.role === 'rep') throw forbidden('Only a manager or an admin can invite.');
}

/** Why this user may not offer this place, if she may not. Asked again when the invite is used. */
export function objectionTo(viewer: Viewer, { role, managerId }: Pick<Invite, 'role' | 'managerId'>) {
  const { user } = viewer;
  if (!user.active || (user.role !== 'admin' && (user.role !== 'manager' || role !== 'rep' || !managerId)))
    return forbidden('A manager can invite only reps.');
  if (managerId && !eligibleManagers(viewer).some(({ id }) => id === managerId))
    return invalid('Choose an active manager in your own team.');
  return null;
}

export async function createInvite({ db, clock }: Services, viewer: Viewer, form: z.output<typeof invitation>) {
  const { user, org } = viewer;
  requireInviter(viewer);
  const place = { role: form.role, managerId: form.managerId ?? (user.role === 'manager' ? user.id : null) };
  const objection = objectionTo(viewer, place);
  if (objection) throw objection;
  const [id, code] = [randomUUID(), randomCode()];
  const expiresAt = new Date(clock().getTime() + INVITE_DAYS * DAY_MS).toISOString();
  await db
    .insertInto('invites')
    .values({ id, orgId: org.id, codeHash: codeDigest(code), ...place, createdBy: user.id, expiresAt })
    .execute();
  return { id, code, expiresAt };
}

/** The unused invites that the viewer or someone below her made. */
export async function listInvites({ db, clock }: Services, viewer: Viewer): Promise<Invite[]> {
  requireInviter(viewer);
  const open = await db
    .selectFrom('invites')
    .select(['id', 'role', 'managerId', 'createdBy', 'expiresAt'])
    .where('orgId', '=', viewer.org.id)
    .where('expiresAt', '>', clock().toISOString())
    .orderBy('expiresAt', 'desc')
    .execute();
  return open.filter(({ createdBy }) => viewer.team.has(createdBy));
}

export async function revokeInvite(services: Services, viewer: Viewer, id: string) {
  if (!(await listInvites(services, viewer)).some((invite) => invite.id === id)) throw notFound('invite');
  await services.db.deleteFrom('invites').where('id', '=', id).execute();
}
