import { createProblem } from '@craftsman/domain/result';
import type { FastifyInstance } from 'fastify';
import { RequestError } from './request-error';

const MAX_JSON_DEPTH = 32;

/** Scans the text, because parsing it would already allocate every level. */
function exceedsMaxDepth(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= MAX_JSON_DEPTH; index++) {
    const character = json[index];
    if (character === '"') isInString = !isInString;
    else if (character === '\\') index++;
    else if (isInString) continue;
    else if (character === '{' || character === '[') depth++;
    else if (character === '}' || character === ']') depth--;
  }
  return depth > MAX_JSON_DEPTH;
}

/** Adds a depth limit to fastify's JSON parser, and accepts no other content type. */
export function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (exceedsMaxDepth(body)) done(new RequestError(400, createProblem('requestTooDeep')));
      else void parseJson(request, body, done);
    },
  );
}
