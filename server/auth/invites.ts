import { randomInt, randomUUID } from 'node:crypto';
import { forbidden, invalid } from '@sales-crm/core/changes/refusal';
import type { invitation } from '@sales-crm/core/team/credentials';
import type { Viewer } from '@sales-crm/core/team/directory';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { z } from 'zod';
import type { Services } from '../services';
import { digest } from './secrets';

const INVITE_DAYS = 7;
// No 0, O, 1 or I, since codes are read aloud and typed.
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const randomGroup = () => Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

export const inviteCodeHash = (code: string) => digest(code.toUpperCase().replace(/[\s-]/g, ''));

export async function createInvite(
  { db, clock }: Services,
  { user, users, team, org }: Viewer,
  form: z.output<typeof invitation>,
) {
  if (user.role === 'rep') throw forbidden('Only a manager or an admin can invite.');
  if (user.role === 'manager' && form.role !== 'rep') throw forbidden('A manager can invite only reps.');
  const managerId = form.managerId ?? (user.role === 'manager' ? user.id : null);
  const manager = managerId && team.has(managerId) ? users.get(managerId) : undefined;
  if (managerId && (!manager?.active || manager.role === 'rep'))
    throw invalid('Choose an active manager in your own team.');
  const code = [randomGroup(), randomGroup(), randomGroup()].join('-');
  const expiresAt = new Date(clock().getTime() + INVITE_DAYS * DAY_MS).toISOString();
  await db
    .insertInto('invites')
    .values({
      id: randomUUID(),
      orgId: org.id,
      codeHash: inviteCodeHash(code),
      role: form.role,
      managerId,
      createdBy: user.id,
      expiresAt,
    })
    .execute();
  return { code, expiresAt };
}
