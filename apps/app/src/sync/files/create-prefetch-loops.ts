import type { RecordOf } from '@craftsman/domain/records/collections';
import type { FileAsset } from '@craftsman/domain/records/file-asset';
import type { Project } from '@craftsman/domain/records/project';
import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { requestFileContent } from '../../data/files/file-content';
import { getProjectStage } from '../../data/projects/project-indexes';
import { parseRows } from '../../data/store/rows';
import type { Store } from '../../data/store/store';
import type { BatchLoop } from './run-batch-loop';

const PAGE_SIZE = 500;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_SIGNATURE_AGE_MS = 90 * 24 * 60 * 60 * 1000;

function isOpenProject(project: Project | undefined): boolean {
  return project?.deleted === false && getProjectStage(project) === 'open';
}

async function selectNeededFiles(store: Store, files: FileAsset[]): Promise<FileAsset[]> {
  const attachments = files.filter((file) => file.purpose === 'attachment');
  const projects = await store.getMany(
    'projects',
    attachments.map((file) => file.projectId),
  );
  const oldestSignatureMs = store.getTime() - MAX_SIGNATURE_AGE_MS;
  return [
    ...files.filter((file) => file.purpose === 'logo'),
    ...files.filter(
      (file) => file.purpose === 'signature' && Date.parse(file.createdAt) >= oldestSignatureMs,
    ),
    ...attachments.filter((file) => !file.deleted && isOpenProject(projects.get(file.projectId))),
  ];
}

/** Covers a project that is reopened, or that arrives after its files. */
async function listNeededAttachments(store: Store, projects: Project[]): Promise<FileAsset[]> {
  const attachmentLists = await Promise.all(
    projects
      .filter(isOpenProject)
      .map((project) => store.list('files', 'byProject', { prefix: [project.id] })),
  );
  return attachmentLists.flat();
}

/** Reads each change of `collection` once. The checkpoint is stored, so a restart repeats no work. */
function createScanLoop<Name extends 'files' | 'projects'>(
  store: Store,
  collection: Name,
  findFiles: (store: Store, records: RecordOf<Name>[]) => Promise<FileAsset[]>,
): BatchLoop {
  const checkpointKey = `fileTransfer/prefetchCheckpoint/${collection}`;
  return {
    name: checkpointKey,
    maxRetryDelayMs: MAX_RETRY_DELAY_MS,
    isTrigger: (change) => change.recordType === collection,
    async processBatch() {
      const { documents, checkpoint } = await getChangedDocumentsSince(
        store.database[collection].storageInstance,
        PAGE_SIZE,
        await store.getLocal(checkpointKey),
      );
      if (documents.length === 0) return 'empty';
      const files = await findFiles(store, parseRows(collection, documents));
      await requestFileContent(
        store,
        files.map((file) => file.id),
        'prefetch',
      );
      await store.setLocal(checkpointKey, checkpoint);
      return 'progressed';
    },
  };
}

/** Queues what is needed without a connection: logos, recent signatures and the plans of open projects. */
export function createPrefetchLoops(store: Store): BatchLoop[] {
  return [
    createScanLoop(store, 'files', selectNeededFiles),
    createScanLoop(store, 'projects', listNeededAttachments),
  ];
}
