import compress from '@fastify/compress';
import jwt from '@fastify/jwt';
import swagger from '@fastify/swagger';
import { parseOrRefuse } from '@sales-crm/core/changes/refusal';
import { REQUEST_BYTES_LIMIT } from '@sales-crm/core/sync/contract';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { z } from 'zod';
import { authenticator } from './auth/caller';
import { signInRoutes, teamRoutes } from './auth/routes';
import { signingKey } from './auth/secrets';
import { exportRoutes } from './exports/routes';
import { refusePlainRequests } from './http/encryption';
import { answerError } from './http/errors';
import type { Routes } from './http/routes';
import { addSecurityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';
import { importRoutes } from './imports/routes';
import { locationRoutes } from './location/routes';
import { leadRoutes } from './leads/routes';
import { notificationRoutes } from './notifications/routes';
import { reportRoutes } from './reports/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

const signedInRoutes: Routes[] = [
  teamRoutes,
  syncRoutes,
  leadRoutes,
  reportRoutes,
  importRoutes,
  exportRoutes,
  notificationRoutes,
  locationRoutes,
];

interface AppOptions {
  /** The folder holding the app's browser build. Without it only the API is served. */
  webRoot?: string;
  logger?: FastifyServerOptions['logger'];
}

export async function buildApp(services: Services, { webRoot, logger = false }: AppOptions = {}) {
  const { certificate, trustedProxies } = services.settings;
  const app = Fastify({
    ...(certificate && { https: certificate }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    logger,
    // Fastify's own refusal would lack the `code` and `reason` of every other error.
    return503OnClosing: false,
    bodyLimit: REQUEST_BYTES_LIMIT,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (value) => ({ value: parseOrRefuse(schema, value) }));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_, reply) =>
    reply.code(404).send({ code: 'not_found', reason: 'There is nothing at this address.' }),
  );
  app.decorateRequest('caller');
  refusePlainRequests(app, services.settings);

  addSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(jwt, { secret: await signingKey(services.db) });
  await app.register(swagger, {
    openapi: { info: { title: 'Sales CRM', version: '1' } },
    transform: jsonSchemaTransform,
  });

  app.get('/health', async () => {
    await sql`select 1`.execute(services.db);
    return { status: 'ok' };
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  signInRoutes(app, services);
  await app.register(async (signedIn) => {
    signedIn.addHook('onRequest', authenticator(services));
    for (const routes of signedInRoutes) routes(signedIn.withTypeProvider<ZodTypeProvider>(), services);
  });
  if (webRoot) await app.register(serveWebApp, { root: webRoot });
  return app;
}
