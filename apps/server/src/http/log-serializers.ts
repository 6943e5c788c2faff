import type { FastifyError, FastifyRequest } from 'fastify';

type SerializedError = { type: string; message: string; stack: string; cause?: SerializedError };

/** PostgreSQL and SMTP errors quote user data in their messages, so only codes and frames are kept. */
function serializeError(error: Error & Partial<Pick<FastifyError, 'code'>>): SerializedError {
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: error.name,
    message: error.code ?? '',
    stack: frames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** The log contains no IP address, header, id, query or body. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: serializeError,
};
