import { canChangeCurrency, isEditable } from '@craftsman/domain/documents/document-status';
import {
  applyTotals,
  copyWorkContent,
  createDraftFields,
  refreshDraft,
  type DraftContent,
  type DraftContext,
} from '@craftsman/domain/documents/draft-fields';
import type { Document, DocumentContent } from '@craftsman/domain/records/document';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { getCompany } from '../company/company';
import { findRecord, getToday, restoreRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';
import { loadDeductions } from './billing';
import { loadStandardTexts } from './standard-texts';

type DraftEdit = Partial<DocumentContent> | ((draft: Document) => Partial<DocumentContent>);

/** Rejects with the problem `recordNotFound` if the document is missing or deleted. */
export async function getDocument(store: StoreReader, id: string): Promise<Document> {
  const document = await findRecord(store, 'documents', id);
  if (!document) throw new ProblemError(createProblem('recordNotFound'));
  return document;
}

export async function loadDraftContext(
  store: StoreReader,
  draft: DocumentContent,
  today: string,
): Promise<DraftContext> {
  return {
    company: await getCompany(store),
    deductions: await loadDeductions(store, draft),
    today,
  };
}

/** What `content` omits comes from the company, and the customer comes from the project. */
export async function createDraft(
  store: Store,
  content: DraftContent,
  id?: string,
): Promise<Document> {
  const project = await store.get('projects', content.projectId ?? null);
  const customerId = content.customerId ?? project?.customerId ?? null;
  // A copy of an old quote may refer to a customer who has since been deleted.
  const customer = await store.get('customers', customerId);
  if (customer?.deleted) await restoreRecord(store, 'customers', customer.id);
  const texts = await loadStandardTexts(store, { kind: content.kind, customerId });
  const fields = createDraftFields(await getCompany(store), getToday(store), {
    ...texts,
    ...content,
    customerId,
  });
  const context = await loadDraftContext(store, fields, getToday(store));
  return store.insert('documents', applyTotals(refreshDraft(fields, context)), id);
}

/** Edits a draft or an unanswered quote, and recalculates its totals. */
export async function updateDraft(store: Store, id: string, edit: DraftEdit): Promise<Document> {
  const context = await loadDraftContext(store, await getDocument(store, id), getToday(store));
  return store.update('documents', id, (storedDraft) => {
    if (!isEditable(storedDraft)) throw new ProblemError(createProblem('recordLocked'));
    const draft = refreshDraft(storedDraft, context);
    const editedDraft = { ...draft, ...(typeof edit === 'function' ? edit(draft) : edit) };
    if (editedDraft.currency !== draft.currency && !canChangeCurrency(draft)) {
      throw new ProblemError(createProblem('statusForbids'));
    }
    return applyTotals(editedDraft);
  });
}

/** The copy is a new draft that bills no quote and no report. */
export async function duplicateDocument(store: Store, id: string): Promise<Document> {
  const source = await getDocument(store, id);
  const { kind, openingText, closingText } = source;
  return createDraft(store, { ...copyWorkContent(source), kind, openingText, closingText });
}
