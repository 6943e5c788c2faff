import { buildLine } from '@craftsman/domain/test/record-builders';
import { createDraft } from '../src/data/documents/drafts';
import { issueDocument } from '../src/data/documents/issue-document';
import { openSeededStore } from './open-test-store';

/** Opens a seeded store with functions that insert invoices of 100.00 net into its project. */
export async function openDocumentStore(companyOverrides = {}, environment = {}) {
  const seeded = await openSeededStore(companyOverrides, environment);
  const insertDraft = (content = {}, store = seeded.store) =>
    createDraft(store, {
      kind: 'invoice',
      projectId: seeded.project.id,
      lines: [buildLine()],
      ...content,
    });
  const insertIssued = async (content = {}, store = seeded.store) =>
    issueDocument(store, (await insertDraft(content, store)).id);
  return { ...seeded, insertDraft, insertIssued };
}
