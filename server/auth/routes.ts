import * as inputs from '@sales-crm/core/changes/inputs';
import * as forms from '@sales-crm/core/team/credentials';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { createInvite, listInvites, revokeInvite } from './invites';
import { acceptInvite, registerOrganisation } from './joining';
import { limitGuesses, limitRegistrations } from './limits';
import { changePassword, checkPassword, issueResetCodeAs, resetPassword } from './passwords';
import { endSession, refreshSession, startSession } from './sessions';

const withToken = { schema: { body: z.object({ refreshToken: z.string('refreshToken required').max(200) }) } };
const byId = { schema: { params: z.object({ id: inputs.id('Id') }) } };

/** The routes that need no access token. */
export const signInRoutes: Routes = (app, services) => {
  app.post('/auth/register', { schema: { body: forms.registration } }, async ({ body, ip }) => {
    if (services.settings.registration === 'closed')
      throw new HttpError(403, 'registration_closed', 'This server takes no new organisations. Ask for an invite.');
    await limitRegistrations(services, ip);
    return startSession(app, services, await registerOrganisation(services, body));
  });

  app.post('/auth/accept-invite', { schema: { body: forms.inviteAcceptance } }, async ({ body, ip }) => {
    const guess = { secret: 'code', address: ip, email: body.email } as const;
    return startSession(app, services, await limitGuesses(services, guess, () => acceptInvite(services, body)));
  });

  app.post('/auth/reset-password', { schema: { body: forms.passwordReset } }, async ({ body, ip }) => {
    const guess = { secret: 'code', address: ip, email: body.email } as const;
    return startSession(app, services, await limitGuesses(services, guess, () => resetPassword(services, body)));
  });

  app.post('/auth/login', { schema: { body: forms.signIn } }, async ({ body, ip }) =>
    startSession(app, services, await checkPassword(services, ip, body)),
  );

  app.post('/auth/refresh', withToken, ({ body }) => refreshSession(app, services, body.refreshToken));

  app.post('/auth/logout', withToken, async ({ body }) => {
    await endSession(services, body.refreshToken);
    return {};
  });
};

export const teamRoutes: Routes = (app, services) => {
  app.post('/invites', { schema: { body: forms.invitation } }, ({ caller, body }) =>
    createInvite(services, caller.viewer, body),
  );

  app.get('/invites', async ({ caller }) => ({ invites: await listInvites(services, caller.viewer) }));

  app.delete('/invites/:id', byId, async ({ caller, params }) => {
    await revokeInvite(services, caller.viewer, params.id);
    return {};
  });

  app.put('/users/me/password', { schema: { body: forms.passwordChange } }, async ({ caller, body, ip }) =>
    startSession(app, services, await changePassword(services, ip, caller.viewer, body)),
  );

  app.post('/users/:id/reset-code', byId, ({ caller, params }) => issueResetCodeAs(services, caller.viewer, params.id));
};
