import { constants as zlibConstants } from 'node:zlib';
import { createProblem } from '@craftsman/domain/result';
import { API_VERSION, API_VERSION_HEADER } from '@craftsman/domain/services/api-protocol';
import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyRateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { registerAccountRoutes } from './auth/account-routes';
import { registerAuthentication } from './auth/register-authentication';
import { registerSignInRoutes } from './auth/sign-in-routes';
import { registerFileRoutes } from './files/file-routes';
import { logSerializers } from './http/log-serializers';
import { registerGracefulShutdown } from './http/register-graceful-shutdown';
import { registerJsonParser } from './http/register-json-parser';
import { registerSecurityHeaders } from './http/register-security-headers';
import { registerWebApp } from './http/register-web-app';
import { RequestError } from './http/request-error';
import { sendError } from './http/send-error';
import type { ServerDependencies } from './server-dependencies';
import { registerSyncRoutes } from './sync/sync-routes';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** Long enough for the largest file on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

async function registerApi(api: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  const { settings, pool } = dependencies;
  api.addHook('onRequest', async (request, reply) => {
    reply.headers({ [API_VERSION_HEADER]: API_VERSION, 'cache-control': 'no-store' });
  });
  await api.register(fastifyRateLimit, {
    global: false,
    max: settings.REQUESTS_PER_MINUTE,
    errorResponseBuilder: () => new RequestError(429, createProblem('tooManyRequests')),
  });
  // As a hook of the scope, the limit runs before a route's authentication queries the database.
  api.addHook('onRequest', api.rateLimit());
  await api.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  await registerAuthentication(api, dependencies);

  await api.register(registerSignInRoutes, dependencies);
  await api.register(registerSyncRoutes, dependencies);
  await api.register(registerAccountRoutes, dependencies);
  await api.register(registerFileRoutes, dependencies);
  api.get('/health', async () => {
    await pool.query('select 1');
    return { status: 'ok' };
  });
}

/** Without `webDirectory`, the server provides only the API. */
export async function buildServer(
  dependencies: ServerDependencies,
  webDirectory?: string,
): Promise<FastifyInstance> {
  const { settings } = dependencies;
  const server = fastify({
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  server.setErrorHandler(sendError);
  registerGracefulShutdown(server);
  registerJsonParser(server);
  await registerSecurityHeaders(server, settings.PUBLIC_URL);
  await server.register(fastifyCors, {
    origin: [settings.PUBLIC_URL],
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [API_VERSION_HEADER],
  });

  await server.register(registerApi, dependencies);
  if (webDirectory) await server.register(registerWebApp, { directory: webDirectory });
  return server;
}
