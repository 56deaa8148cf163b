import { Refusal } from '@sales-crm/core/changes/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An answer other than success. The reason is fit to show a user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    reason: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(reason);
  }
}

const REFUSAL_STATUS: Record<string, number> = { forbidden: 403, not_found: 404 };

/** Turns every error into `{code, reason}`. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const answer = (status: number, code: string, reason: string) => reply.code(status).send({ code, reason });
  if (error instanceof Refusal) return answer(REFUSAL_STATUS[error.code] ?? 422, error.code, error.reason);
  if (error instanceof HttpError) {
    reply.headers(error.headers);
    return answer(error.statusCode, error.code, error.message);
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return answer(413, 'too_large', 'This is too large to send. A request can be at most 1 MB.');
  if (statusCode < 500) return answer(statusCode, 'bad_request', message);
  // Not the whole error, nor the URL: a database error's details and a query string can hold what users typed.
  request.log.error({ route: request.routeOptions.url, code: error.code, stack: error.stack }, 'request failed');
  return answer(500, 'server_error', 'The server could not do this just now. Nothing was lost; try again shortly.');
}
