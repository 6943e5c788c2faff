import type { SeriesPosition } from '@craftsman/domain/backup/last-invoice-number';
import { getRestoredCompanyFields } from '@craftsman/domain/backup/restored-company';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { COMPANY_ID } from '@craftsman/domain/records/company';
import type { Document } from '@craftsman/domain/records/document';
import isDeepEqual from 'fast-deep-equal';
import {
  affectsLines,
  queueLineReconciliation,
  reconcileQueuedLines,
} from '../bank/reconcile-lines';
import { findCompany, updateCompany } from '../company/company';
import { getNextNumber, NUMBERING_LOCK } from '../documents/numbering';
import { hasFileContent, writeFileContent } from '../files/file-content';
import { mergeIntoStore } from '../notices/merge-into-store';
import { listAffectedInvoiceIds } from '../payments/list-affected-invoice-ids';
import { queueReconciliation, reconcileQueuedInvoices } from '../payments/reconcile-invoice';
import type { Store } from '../store/store';
import { recordBackup } from './backup-status';
import type { InspectedBackup } from './inspect-backup';

const PAGE_SIZE = 500;

async function mapNumbersToIds(store: Store): Promise<Map<string | null, string>> {
  const idsByNumber = new Map<string | null, string>();
  for await (const documents of store.scan('documents', PAGE_SIZE)) {
    for (const { id, number, conflictOfId } of documents) {
      if (number !== null && conflictOfId === null) idsByNumber.set(number, id);
    }
  }
  return idsByNumber;
}

/** Merges all files and all records but the company. */
async function mergeParts(
  store: Store,
  backup: InspectedBackup,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const idsByNumber = await mapNumbersToIds(store);
  const issuedIds = new Set(idsByNumber.values());
  const hasTakenNumber = ({ id, number }: Document): boolean =>
    (idsByNumber.get(number) ?? id) !== id;
  const collidingDocuments: Document[] = [];
  const hasLedger = (await store.list('ledgerEntries', 'byDate', { limit: 1 })).length > 0;

  async function mergeRecords(
    collection: CollectionName,
    records: RecordOf<CollectionName>[],
  ): Promise<void> {
    const stored = await store.getMany(
      collection,
      records.map(({ id }) => id),
    );
    const changedRecords = records.filter((record) => !isDeepEqual(record, stored.get(record.id)));
    // Only an invoice that both sides know can disagree with its ledger entries after the merge.
    const invoiceIds = listAffectedInvoiceIds(changedRecords).filter((id) => issuedIds.has(id));
    await queueReconciliation(store, invoiceIds);
    if (hasLedger && affectsLines(collection)) await queueLineReconciliation(store, changedRecords);
    await mergeIntoStore(store, collection, changedRecords);
  }

  for await (const part of backup.readParts(onProgress)) {
    if ('fileId' in part) {
      if (!(await hasFileContent(store, part.fileId)))
        await writeFileContent(store, part.fileId, part.bytes);
    } else if (part.collection === 'documents') {
      collidingDocuments.push(...part.records.filter(hasTakenNumber));
      await mergeRecords(
        'documents',
        part.records.filter((document) => !hasTakenNumber(document)),
      );
    } else if (part.collection !== 'company') {
      await mergeRecords(part.collection, part.records);
    }
  }
  // Merged any earlier, a renumbered document could take the number of one on a later page.
  await mergeRecords('documents', collidingDocuments);
}

async function mergeCompany(store: Store, { company, isSameFirm }: InspectedBackup): Promise<void> {
  const localCompany = await findCompany(store);
  if (!localCompany || (isSameFirm && localCompany.createdAt === company.createdAt)) {
    await mergeIntoStore(store, 'company', [company]);
  } else {
    await updateCompany(store, getRestoredCompanyFields(company, isSameFirm ? localCompany : null));
  }
}

async function continueSeriesAfter(
  store: Store,
  { numberPrefix, numberSequence }: SeriesPosition,
): Promise<void> {
  const nextNumber = await getNextNumber(store, numberPrefix);
  if (nextNumber.numberSequence > numberSequence) return;
  await store.update('company', COMPANY_ID, ({ firstNumbers }) => ({
    firstNumbers: { ...firstNumbers, [numberPrefix]: numberSequence + 1 },
  }));
}

/**
 * Merges `backup` into the store, and can be repeated after an interruption. The company comes last,
 * so a fresh install stays in onboarding until everything else is there.
 */
export async function restoreBackup(
  store: Store,
  backup: InspectedBackup,
  lastInvoice: SeriesPosition,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await store.runExclusive(NUMBERING_LOCK, async () => {
    await mergeParts(store, backup, onProgress);
    await mergeCompany(store, backup);
    await continueSeriesAfter(store, lastInvoice);
  });
  await recordBackup(store, backup.manifest.createdAt);
  await reconcileQueuedLines(store);
  await reconcileQueuedInvoices(store);
}
