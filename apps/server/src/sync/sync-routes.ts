import { MAX_PUSH_BYTES } from '@craftsman/domain/services/sync-transport';
import type { FastifyInstance } from 'fastify';
import { parseRequest } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { registerChangeSockets } from './change-sockets';
import { countChanges, pullRecords } from './pull-records';
import { pushRecords } from './push-records';
import {
  collectionParamsSchema,
  countQuerySchema,
  pullQuerySchema,
  pushBodySchema,
} from './sync-schemas';

const JSON_TYPE = 'application/json';

export async function registerSyncRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { pool } = dependencies;
  const routeOptions = { onRequest: server.authenticate };
  await registerChangeSockets(server, dependencies);

  server.get('/sync', routeOptions, (request, reply) => {
    const { mark, ...revisions } = parseRequest(countQuerySchema, request.query);
    reply.type(JSON_TYPE);
    return countChanges(pool, request.signIn.accountId, mark, revisions);
  });

  server.get('/sync/:collection', routeOptions, (request, reply) => {
    const { collection } = parseRequest(collectionParamsSchema, request.params);
    const query = parseRequest(pullQuerySchema, request.query);
    reply.type(JSON_TYPE);
    return pullRecords(pool, request.signIn.accountId, collection, query);
  });

  server.post(
    '/sync/:collection',
    { ...routeOptions, bodyLimit: MAX_PUSH_BYTES },
    (request, reply) => {
      const { collection } = parseRequest(collectionParamsSchema, request.params);
      const body = parseRequest(pushBodySchema, request.body);
      reply.type(JSON_TYPE);
      // A phone that was restored from another phone's backup has its id, but signs in anew.
      const deviceId = `${request.signIn.id}/${body.deviceId}`;
      return pushRecords(dependencies, request.signIn.accountId, collection, { ...body, deviceId });
    },
  );
}
