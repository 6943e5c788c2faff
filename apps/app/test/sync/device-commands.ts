import { buildLine } from '@craftsman/domain/test/record-builders';
import { buildReportFields, buildTimeEntry } from '@craftsman/domain/test/site-builders';
import { buildSignatureInput } from '../signature-builders';
import { createDraft } from '../../src/data/documents/drafts';
import { issueDocument } from '../../src/data/documents/issue-document';
import { prepareSigning, signReport } from '../../src/data/reports/sign-report';

function createInvoiceDraft(store, customerId) {
  return createDraft(store, { kind: 'invoice', customerId, lines: [buildLine()] });
}

export async function createInvoice(store, customerId) {
  return issueDocument(store, (await createInvoiceDraft(store, customerId)).id);
}

export async function signReportAs(store, reportId, signerName) {
  return signReport(store, await prepareSigning(store, reportId), buildSignatureInput(signerName));
}

export const addDraft = (store, { customerId }) => createInvoiceDraft(store, customerId);
export const addInvoice = (store, { customerId }) => createInvoice(store, customerId);
export const addReport = (store, { projectId }) =>
  store.insert('workReports', buildReportFields({ projectId }));

export function addHours(store, reportId, worker) {
  return store.update('workReports', reportId, ({ timeEntries }) => ({
    timeEntries: [...timeEntries, buildTimeEntry({ worker, position: 2 })],
  }));
}
