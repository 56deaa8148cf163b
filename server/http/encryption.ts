import type { Settings } from '../settings';
import { HttpError } from './errors';
import type { App } from './routes';

export const isLoopback = (address: string) => /^(localhost|::1|(::ffff:)?127(\.\d{1,3}){3})$/.test(address);

/** Throws if these settings would carry passwords and records over a network in the clear. */
export function refusePlainListener({ host, certificate, trustedProxies, allowsPlainHttp }: Settings) {
  if (isLoopback(host) || certificate || trustedProxies.length > 0 || allowsPlainHttp) return;
  throw new Error(
    `HOST: ${host} is reachable from other machines, so it needs HTTPS. ` +
      'Set CRM_TLS_CERT and CRM_TLS_KEY, or name the proxy that provides HTTPS in CRM_TRUST_PROXY.',
  );
}

/** Turns away requests that crossed a network unencrypted, apart from a load balancer's health check. */
export function refusePlainRequests(app: App, { allowsPlainHttp }: Settings) {
  if (allowsPlainHttp) return;
  app.addHook('onRequest', (request, _, done) => {
    if (request.protocol === 'https' || isLoopback(request.ip) || request.url === '/health') return done();
    done(new HttpError(403, 'https_required', 'This server answers only over HTTPS. Use its https:// address.'));
  });
}
