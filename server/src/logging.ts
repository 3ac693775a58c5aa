import type { FastifyError, FastifyRequest } from 'fastify';

/** Messages are left out: the database quotes values in them, and the mail server addresses. */
function withoutMessage(error: Error) {
  const { name, message, stack = '', cause } = error;
  const origin = cause instanceof Error ? cause : error;
  return {
    type: name,
    message: 'code' in origin ? String(origin.code) : '',
    stack: stack.includes(message) ? stack.slice(stack.indexOf(message) + message.length) : '',
  };
}

export const serializers = { err: withoutMessage };

/** Logs the route's pattern and never the URL, headers or client. Returns the status to send. */
export function logFailure(request: FastifyRequest, error: FastifyError): number {
  const status = error.statusCode ?? 500;
  const facts = { method: request.method, route: request.routeOptions.url, status };
  if (status >= 500) request.log.error({ ...facts, err: error }, 'request failed');
  else request.log.info({ ...facts, code: error.code }, 'request refused');
  return status;
}
