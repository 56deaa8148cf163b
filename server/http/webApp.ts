import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's browser build. Its screens live under `/app`, apart from the API's routes. */
export async function serveWebApp(app: FastifyInstance, { root }: { root: string }) {
  // The API's `no-store` would win over the header that each file is given below.
  app.addHook('onRequest', async (_, reply) => void reply.removeHeader('cache-control'));
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isNamedByContent = /[.-][0-9a-f]{32}\./.test(path);
      response.setHeader('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const path of ['/app', '/app/*'])
    app.get(path, { schema: { hide: true } }, (_, reply) => reply.sendFile('index.html'));
}
