import { createProblem } from '@craftsman/domain/result';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { RequestError } from './request-error';

const API_PATH = /^\/(auth|sync|files|health)([/?]|$)/;
const CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Serves the exported web app. Every screen's URL is answered with `index.html`. */
export async function registerWebApp(
  server: FastifyInstance,
  { directory }: { directory: string },
): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest =
      ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (isPageRequest && !API_PATH.test(request.url)) return reply.sendFile('index.html');
    throw new RequestError(404, createProblem('invalidRequest'));
  });
}
