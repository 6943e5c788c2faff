import { applyIssue, applySignature } from '@craftsman/domain/documents/issuing';
import type { PrintableDocument } from '@craftsman/domain/documents/printable-document';
import { getSeriesPrefix } from '@craftsman/domain/numbering/next-number';
import type { Document } from '@craftsman/domain/records/document';
import {
  assertNoProblems,
  createProblem,
  ProblemError,
  unwrapResult,
} from '@craftsman/domain/result';
import type { SignatureInput } from '@craftsman/domain/signing/signature-input';
import isDeepEqual from 'fast-deep-equal';
import { getCompany } from '../company/company';
import { getDevicePrefix } from '../company/device-prefix';
import { issueIntoAccount } from '../payments/issue-into-account';
import { getToday } from '../store/record-commands';
import type { Store } from '../store/store';
import { findDoubleBilling } from './billing';
import { loadPrintableDocument } from './load-printable-document';
import { getNextNumber, NUMBERING_LOCK } from './numbering';
import { saveSignature } from './save-signature';

/** Returns the document as issued, without storing it. Rejects with every problem that prevents it. */
async function prepareIssue(store: Store, id: string): Promise<PrintableDocument> {
  const printable = await loadPrintableDocument(store, id, getToday(store));
  if (!printable) throw new ProblemError(createProblem('recordNotFound'));
  if (printable.document.status !== 'draft') return printable;

  assertNoProblems(await findDoubleBilling(store, id));

  const devicePrefix = await getDevicePrefix(store);
  const numberPrefix = getSeriesPrefix(await getCompany(store), printable.document, devicePrefix);
  const number = await getNextNumber(store, numberPrefix);
  return { ...printable, document: unwrapResult(applyIssue(printable, number)) };
}

/** Rejects if a sync or another tab changed the stored document after `document` was read. */
function replaceDocument(store: Store, document: Document): Promise<Document> {
  return issueIntoAccount(store, document, () =>
    store.update('documents', document.id, (current) => {
      if (isDeepEqual(current.stamps, document.stamps)) return document;
      throw new ProblemError(createProblem('documentChanged'));
    }),
  );
}

/** Gives a draft its number and marks it as sent. An issued document is returned unchanged. */
export function issueDocument(store: Store, id: string): Promise<Document> {
  return store.runExclusive(NUMBERING_LOCK, async () => {
    const { document } = await prepareIssue(store, id);
    return replaceDocument(store, document);
  });
}

/** Signs and freezes a quote or an invoice. A draft is issued in the same write. */
export function signDocument(store: Store, id: string, input: SignatureInput): Promise<Document> {
  return store.runExclusive(NUMBERING_LOCK, async () => {
    const issued = await prepareIssue(store, id);
    const signature = await saveSignature(store, input, issued.document.projectId);
    return replaceDocument(store, unwrapResult(applySignature(issued, signature)));
  });
}
