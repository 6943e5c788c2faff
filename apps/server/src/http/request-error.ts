import { createProblem, type Problem } from '@craftsman/domain/result';
import * as v from 'valibot';

/** Refuses a request. The error handler sends `problem` in the language of the request. */
export class RequestError extends Error {
  readonly statusCode: number;
  readonly problem: Problem;

  constructor(statusCode: number, problem: Problem, options?: ErrorOptions) {
    super(`Request refused with status ${statusCode}: ${problem.code}`, options);
    this.name = 'RequestError';
    this.statusCode = statusCode;
    this.problem = problem;
  }
}

/** Validates a body, a query or path parameters. Invalid `input` is refused with status 400. */
export function parseRequest<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new RequestError(400, createProblem('invalidRequest'));
  return result.output;
}
