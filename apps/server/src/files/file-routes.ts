import { createReadStream } from 'node:fs';
import { recordId } from '@craftsman/domain/records/field-types';
import { createProblem } from '@craftsman/domain/result';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { parseRequest, RequestError } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { findFileStats, getFilePath, type FileKey } from './file-paths';
import { storeUpload } from './store-upload';
import { checkUploadQuota, checkUploadSize } from './upload-limits';

const MAX_FILE_IDS_PER_REQUEST = 200;

const fileIdSchema = v.pipe(
  v.string(),
  v.check((id: string) => recordId.allows(id)),
);
const fileParams = v.object({ fileId: fileIdSchema });
const missingFilesBody = v.object({
  fileIds: v.pipe(v.array(fileIdSchema), v.maxLength(MAX_FILE_IDS_PER_REQUEST)),
});

function parseFileKey({ signIn, params }: FastifyRequest): FileKey {
  return { accountId: signIn.accountId, fileId: parseRequest(fileParams, params).fileId };
}

export async function registerFileRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database, settings } = dependencies;
  server.addHook('onRequest', server.authenticate);
  // Leaves the body unread, so that the handler can stream it.
  server.addContentTypeParser('application/octet-stream', (request, payload, done) => done(null));

  server.post('/files/missing', async ({ signIn: { accountId }, body }) => {
    const { fileIds } = parseRequest(missingFilesBody, body);
    const stats = await Promise.all(
      fileIds.map((fileId) => findFileStats(getFilePath(settings, { accountId, fileId }))),
    );
    return { fileIds: fileIds.filter((fileId, index) => stats[index] === null) };
  });

  server.put('/files/:fileId', async (request) => {
    const key = parseFileKey(request);
    const declaredBytes = Number(request.headers['content-length'] ?? 0);
    checkUploadSize(declaredBytes);
    await checkUploadQuota(database, settings, key, declaredBytes);
    try {
      return await storeUpload(dependencies, key, request.raw.iterator({ destroyOnReturn: false }));
    } finally {
      // Browsers read a refusal only after sending the whole body, so the rest is discarded.
      request.raw.resume();
    }
  });

  server.get('/files/:fileId', { compress: false }, async (request, reply) => {
    const path = getFilePath(settings, parseFileKey(request));
    const stats = await findFileStats(path);
    if (!stats) throw new RequestError(404, createProblem('fileNotOnServer'));
    return reply
      .headers({
        'content-type': 'application/octet-stream',
        'content-length': stats.size,
        'content-disposition': 'attachment',
        'content-security-policy': "sandbox; default-src 'none'",
      })
      .send(createReadStream(path));
  });
}
