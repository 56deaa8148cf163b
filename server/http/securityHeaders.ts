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

/** Helmet is set up once here; its Fastify plugin would parse the policy again on every request. */
export function addSecurityHeaders(app: App) {
  const setHeaders = helmet({ contentSecurityPolicy: { useDefaults: false, directives: contentPolicy } });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
