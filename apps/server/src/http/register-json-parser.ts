import { createProblem } from '@craftsman/domain/result';
import type { FastifyInstance } from 'fastify';
import { RequestError } from './request-error';

const MAX_JSON_DEPTH = 32;

/** Returns the index of the quote that ends the string at `startIndex`, or the length of `json`. */
function findStringEnd(json: string, startIndex: number): number {
  let quoteIndex = json.indexOf('"', startIndex + 1);
  while (quoteIndex !== -1) {
    let backslashCount = 0;
    while (json[quoteIndex - backslashCount - 1] === '\\') backslashCount++;
    if (backslashCount % 2 === 0) return quoteIndex;
    quoteIndex = json.indexOf('"', quoteIndex + 1);
  }
  return json.length;
}

/** Scans the text, because parsing it would already allocate every level. */
function exceedsMaxDepth(json: string): boolean {
  let depth = 0;
  for (let index = 0; index < json.length && depth <= MAX_JSON_DEPTH; index++) {
    const character = json[index];
    if (character === '"') index = findStringEnd(json, index);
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
