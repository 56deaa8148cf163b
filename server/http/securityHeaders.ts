import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import type { App } from './routes';

const contentPolicy = {
  defaultSrc: ["'self'"],
  // SQLite runs as WebAssembly in the browser, and React Native for Web writes its styles into the page.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Helmet's headers are the same for every request, so it runs once, on a response that goes nowhere. */
export function addSecurityHeaders(app: App) {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({ contentSecurityPolicy: { useDefaults: false, directives: contentPolicy } })(sample.req, sample, () => {});
  // Records in a browser's or a phone's HTTP cache would outlive the wipe at sign-out.
  const headers = { ...sample.getHeaders(), 'cache-control': 'no-store' };
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
}
