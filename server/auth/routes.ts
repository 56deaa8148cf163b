import { verify } from '@node-rs/argon2';
import { invitation, inviteAcceptance, registration, signIn } from '@sales-crm/core/team/credentials';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { createInvite } from './invites';
import { acceptInvite, registerOrganisation } from './joining';
import { refreshSession, startSession } from './sessions';

/** The routes that need no token. */
export const signInRoutes: Routes = (app, services) => {
  app.post('/auth/register', { schema: { body: registration } }, async ({ body }) =>
    startSession(app, services, await registerOrganisation(services, body)),
  );

  app.post('/auth/accept-invite', { schema: { body: inviteAcceptance } }, async ({ body }) =>
    startSession(app, services, await acceptInvite(services, body)),
  );

  app.post('/auth/login', { schema: { body: signIn } }, async ({ body }) => {
    const known = await services.db
      .selectFrom('credentials')
      .selectAll()
      .where('email', '=', body.email)
      .executeTakeFirst();
    if (!known || !(await verify(known.passwordHash, body.password)))
      throw new HttpError(401, 'bad_credentials', 'The e-mail or password is wrong.');
    return startSession(app, services, known);
  });

  app.post('/auth/refresh', { schema: { body: z.object({ refreshToken: z.string().max(200) }) } }, ({ body }) =>
    refreshSession(app, services, body.refreshToken),
  );
};

export const inviteRoutes: Routes = (app, services) => {
  app.post('/invites', { schema: { body: invitation } }, ({ caller, body }) =>
    createInvite(services, caller.viewer, body),
  );
};
