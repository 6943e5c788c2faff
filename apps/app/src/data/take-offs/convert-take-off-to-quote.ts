import { deriveId } from '@craftsman/domain/records/derive-id';
import type { Document, DocumentLine } from '@craftsman/domain/records/document';
import { createProblem, ProblemError, unwrapResult } from '@craftsman/domain/result';
import { convertTakeOffToLines } from '@craftsman/domain/take-offs/convert-take-off';
import { getCompany } from '../company/company';
import { createDraft } from '../documents/drafts';
import { findRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';
import { loadCalculation } from './take-offs';

/** The id includes how many earlier quotes with the same lines were deleted. */
async function deriveQuoteId(
  store: StoreReader,
  takeOffId: string,
  lines: DocumentLine[],
): Promise<string> {
  for (let deletedCount = 0; ; deletedCount += 1) {
    const quoteId = deriveId('takeOffQuote', takeOffId, JSON.stringify(lines), deletedCount);
    if (!(await store.get('documents', quoteId))?.deleted) return quoteId;
  }
}

/** Creates a draft quote. Converting unchanged quantities and prices again returns the same quote. */
export async function convertTakeOffToQuote(store: Store, takeOffId: string): Promise<Document> {
  const takeOff = await findRecord(store, 'takeOffs', takeOffId);
  if (!takeOff) throw new ProblemError(createProblem('recordNotFound'));
  const { defaultVat } = await getCompany(store);
  const lines = unwrapResult(
    convertTakeOffToLines(await loadCalculation(store, takeOff), defaultVat),
  );
  const { projectId } = takeOff;
  const project = await store.get('projects', projectId);
  const title = takeOff.title || (project?.title ?? '');
  const quoteId = await deriveQuoteId(store, takeOffId, lines);
  return createDraft(store, { kind: 'quote', projectId, title, lines }, quoteId);
}
