import { createProblem } from '@craftsman/domain/result';
import type { Refusal } from '@craftsman/domain/services/service-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { getRequestTranslator } from './get-request-translator';
import { RequestError } from './request-error';

/** How the file system and PostgreSQL report a full disk. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

function convertToRequestError(error: FastifyError): RequestError {
  if (error instanceof RequestError) return error;
  const { code, statusCode = 500 } = error;
  if (DISK_FULL_CODES.includes(code)) return new RequestError(507, createProblem('serverDiskFull'));
  if (statusCode === 413) return new RequestError(413, createProblem('requestTooLarge'));
  if (statusCode < 500) return new RequestError(statusCode, createProblem('invalidRequest'));
  return new RequestError(500, createProblem('serverError'));
}

export async function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { statusCode, problem } = convertToRequestError(error);
  const isClientConnected = !request.socket.destroyed;
  if (statusCode >= 500 && isClientConnected) request.log.error({ err: error }, 'request failed');
  const { translateProblem } = await getRequestTranslator(request);
  const refusal: Refusal = { code: problem.code, message: translateProblem(problem) };
  return reply.code(statusCode).type('application/json').send(refusal);
}
