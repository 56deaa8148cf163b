import { z } from 'zod';
import * as inputs from '../changes/inputs';
import type { User } from './directory';
import { organisationInput, roles, type Role } from './schema';

const email = inputs.email.toLowerCase();
const newPassword = z
  .string('Password required')
  .min(8, 'Use a password of at least 8 characters')
  .max(200, 'Use a password of at most 200 characters');

export const registration = z.object({
  organisationName: organisationInput.shape.name,
  currency: organisationInput.shape.currency,
  timeZone: organisationInput.shape.timeZone.optional(),
  name: inputs.optionalText('Name'),
  email,
  password: newPassword,
});

const typedPassword = z.string('Password required').min(1, 'Password required').max(200);

export const signIn = z.object({ email, password: typedPassword });

export const passwordChange = z.object({ currentPassword: typedPassword, password: newPassword });

export const passwordReset = z.object({ email, code: inputs.requiredText('Reset code'), password: newPassword });

export const inviteAcceptance = z.object({
  code: inputs.requiredText('Invite code'),
  name: inputs.requiredText('Name'),
  email,
  password: newPassword,
});

export const invitation = z.object({ role: inputs.oneOf('Role', roles), managerId: inputs.id('Manager').nullish() });

export interface Invite {
  id: string;
  role: Role;
  managerId: string | null;
  createdBy: string;
  expiresAt: string;
}

/** An invite or reset code. It is shown once: the server keeps only its hash. */
export interface IssuedCode {
  code: string;
  expiresAt: string;
}

export interface SessionAnswer {
  accessToken: string;
  refreshToken: string;
  user: User;
}
