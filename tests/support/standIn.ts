import { startServer } from './server';

const ANSWERS = {
  401: (reply) => reply.code(401).send({ code: 'unauthorised', reason: 'Sign in again to continue.' }),
  422: (reply, reason) => reply.code(422).send({ code: 'invalid', reason }),
  // Takes the request and never answers it.
  timeout: (reply) => reply.hijack(),
};

/**
 * The real server with a switch: `fail('timeout')`, `fail(401)` or `fail(422, {reason})` until `fail(null)`, or for
 * the next `times` calls. It leaves sign-in alone unless `path` says otherwise, and a 422 refuses outbox items.
 */
export async function startStandIn(options = {}) {
  let fault = null;
  const calls = [];
  const server = await startServer({
    ...options,
    prepare(app) {
      app.addHook('preHandler', async (request, reply) => {
        calls.push(request.routeOptions.url);
        if (!fault?.path.test(request.url) || fault.times-- <= 0) return;
        const { kind, reason } = fault;
        if (kind !== 422 || request.url !== '/outbox/batch') return ANSWERS[kind](reply, reason);
        return reply.send({
          outcomes: request.body.items.map(({ id }) => ({ id, ok: false, code: 'invalid', reason })),
        });
      });
    },
  });
  return {
    ...server,
    /** The route of every call so far. */
    calls,
    fail(kind, details = {}) {
      const path = kind === 422 ? /^\/outbox/ : /^\/(sync|outbox)/;
      fault = kind && { kind, path, reason: 'Refused by the stand-in.', times: Infinity, ...details };
    },
  };
}
