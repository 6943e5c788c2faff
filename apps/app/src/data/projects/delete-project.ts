import { isEmptyReport } from '@craftsman/domain/reports/signing-problems';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { deleteRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';

/** Opening an editor creates an empty report or take-off, which does not count as content. */
export async function hasProjectContent(store: StoreReader, projectId: string): Promise<boolean> {
  const range = { prefix: [projectId] };
  for (const collection of ['documents', 'photos', 'files'] as const) {
    if ((await store.count(collection, 'byProject', range)) > 0) return true;
  }
  const reports = await store.list('workReports', 'byProject', range);
  const takeOffs = await store.list('takeOffs', 'byProject', range);
  return !reports.every(isEmptyReport) || takeOffs.some(({ lines }) => lines.length > 0);
}

/** Rejects if the project has content, most of which no other screen reaches. */
export async function deleteProject(store: Store, projectId: string): Promise<void> {
  if (await hasProjectContent(store, projectId)) {
    throw new ProblemError(createProblem('projectNotEmpty'));
  }
  await deleteRecord(store, 'projects', projectId);
}
