import { isRandomId, isSameCompany } from '@craftsman/domain/backup/firm-identity';
import { getSeriesPrefix } from '@craftsman/domain/numbering/next-number';
import { COLLECTION_NAMES } from '@craftsman/domain/records/collections';
import { COMPANY_ID, type Company } from '@craftsman/domain/records/company';
import type { Document } from '@craftsman/domain/records/document';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import type { Backup } from '@craftsman/paperwork/backup/open-backup';
import type { SourceFile } from '@craftsman/paperwork/imports/source-file';
import { findCompany } from '../company/company';
import { getDevicePrefix } from '../company/device-prefix';
import { getToday } from '../store/record-commands';
import type { Store } from '../store/store';

const PAGE_SIZE = 100;

export interface InspectedBackup extends Backup {
  company: Company;
  /** Whether this device already holds the backup's firm. */
  isSameFirm: boolean;
  /** The number of the backup's latest invoice, or empty. */
  lastInvoiceNumber: string;
  /** The prefix of the next invoice on this device, followed by those in the backup. */
  invoicePrefixes: [string, ...string[]];
}

/** Onboarding alone, which stores the company and its logo file, is not work. */
async function hasWork(store: Store): Promise<boolean> {
  for (const collection of COLLECTION_NAMES) {
    if (collection === 'company' || collection === 'files') continue;
    for await (const records of store.scan(collection, PAGE_SIZE)) {
      if (records.some((record) => !record.deleted)) return true;
    }
  }
  return false;
}

/** Keeps the invoice with the highest sequence of each number prefix. */
function updateSeriesEnds(seriesEnds: Map<string, Document>, documents: Document[]): void {
  for (const document of documents) {
    const lastSequence = seriesEnds.get(document.numberPrefix)?.numberSequence ?? 0;
    if (document.kind === 'invoice' && document.numberSequence > lastSequence) {
      seriesEnds.set(document.numberPrefix, document);
    }
  }
}

/** Reads and verifies the whole of `file`. It writes nothing, and rejects if `file` must not be restored. */
export async function inspectBackup(
  store: Store,
  file: SourceFile,
  onProgress: (fraction: number) => void,
): Promise<InspectedBackup> {
  const { openBackup } = await import('@craftsman/paperwork/backup/backup-archive');
  const backup = await openBackup(file);
  const seriesEnds = new Map<string, Document>();
  const hasExistingWork = await hasWork(store);
  let company: Company | undefined;
  let sharesRecords = false;

  for await (const part of backup.readParts(onProgress)) {
    if ('fileId' in part) continue;
    if (part.collection === 'documents') updateSeriesEnds(seriesEnds, part.records);
    if (part.collection === 'company') company = part.records[0];
    else if (hasExistingWork && !sharesRecords) {
      const ids = part.records.map(({ id }) => id).filter(isRandomId);
      sharesRecords = (await store.getMany(part.collection, ids)).size > 0;
    }
  }
  if (company?.id !== COMPANY_ID) throw new ProblemError(createProblem('backupDamaged'));

  const localCompany = await findCompany(store);
  const isSameFirm =
    sharesRecords || (localCompany !== null && isSameCompany(localCompany, company));
  if (hasExistingWork && !isSameFirm) {
    throw new ProblemError(
      createProblem('backupOfAnotherFirm', { params: { name: company.name } }),
    );
  }

  const [lastInvoice] = [...seriesEnds.values()].sort((left, right) =>
    right.date.localeCompare(left.date),
  );
  const nextPrefix = getSeriesPrefix(
    localCompany?.createdAt === company.createdAt ? localCompany : company,
    { kind: 'invoice', date: getToday(store) },
    await getDevicePrefix(store),
  );
  return {
    ...backup,
    company,
    isSameFirm,
    lastInvoiceNumber: lastInvoice?.number ?? '',
    invoicePrefixes: [nextPrefix, ...seriesEnds.keys()],
  };
}
