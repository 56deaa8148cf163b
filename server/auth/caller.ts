import { OLDEST_PROTOCOL, PROTOCOL_HEADER } from '@sales-crm/core/sync/contract';
import type { Viewer } from '@sales-crm/core/team/directory';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { OrgState } from '../sync/Directories';

/** Who made a request, by the database as it is now rather than by her token. */
export interface Caller {
  state: OrgState;
  viewer: Viewer;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export const signedOut = () => new HttpError(401, 'unauthorised', 'Sign in again to continue.');
export const deactivated = () =>
  new HttpError(401, 'deactivated', 'Your account has been deactivated. Ask your admin.');

export function requireActive(caller: Caller | null) {
  if (!caller) throw signedOut();
  if (!caller.viewer.user.active) throw deactivated();
  return caller;
}

interface Claims {
  sub: string;
  org: string;
  gen: number;
  exp: number;
}

/** Makes the hook that sets `request.caller`. */
export function authenticator({ db, directories }: Services) {
  // Checking a signature costs more than the rest of an idle poll, so each token's is checked once.
  const verified = new LRUCache<string, Claims>({ max: 10_000 });
  return async (request: FastifyRequest) => {
    if (Number(request.headers[PROTOCOL_HEADER]) < OLDEST_PROTOCOL)
      throw new HttpError(426, 'app_too_old', 'Update the app to go on syncing. Your edits are kept until you do.');
    const { authorization = '' } = request.headers;
    let claims = verified.get(authorization);
    if (!claims || claims.exp * 1000 <= Date.now()) {
      claims = await request.jwtVerify<Claims>().catch(() => Promise.reject<never>(signedOut()));
      verified.set(authorization, claims);
    }
    request.caller = requireActive(await directories.findTogether(db, claims.org, claims.sub));
    if (claims.gen !== request.caller.viewer.user.passwordGeneration) throw signedOut();
  };
}
