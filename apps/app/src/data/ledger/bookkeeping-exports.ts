import { isVatRegistered } from '@craftsman/domain/company/vat';
import { getVatSettingOn, splitByVatSetting } from '@craftsman/domain/company/vat-history';
import type { Period } from '@craftsman/domain/ledger/period';
import { calculateSummaries } from '@craftsman/domain/ledger/summary';
import { getRecipientName } from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import { FILE_EXTENSIONS } from '@craftsman/domain/records/file-asset';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Translate } from '@craftsman/i18n/translator';
import {
  createOpenItemsCsv,
  createTurnoverCsv,
} from '@craftsman/paperwork/exports/bookkeeping/invoice-csvs';
import {
  createJournalCsv,
  type JournalItem,
} from '@craftsman/paperwork/exports/bookkeeping/journal-csv';
import type { CsvOptions } from '@craftsman/paperwork/exports/bookkeeping/split-cells';
import { createSummaryCsv } from '@craftsman/paperwork/exports/bookkeeping/summary-csv';
import { streamZip, type ZipEntry } from '@craftsman/paperwork/exports/zip';
import { sanitizeFileName } from '../../platform/outgoing-file';
import { readFileContent } from '../files/file-content';
import { listOpenItemsOn } from '../payments/open-items';
import type { Store } from '../store/store';
import { loadPeriodRecords, type PeriodRecords } from './summary';

interface ArchiveOptions {
  t: Translate;
  renderDocument: (document: Document) => Promise<Uint8Array>;
  onProgress: (fraction: number) => void;
}

/** Returns a function that makes safe file names, and numbers those that would be equal. */
function createFileNamer(): (parts: (string | null)[], extension: string) => string {
  const useCounts = new Map<string, number>();
  return (parts, extension) => {
    const baseName = sanitizeFileName(joinNonEmpty(parts, ' '));
    const useCount = (useCounts.get(baseName.toLowerCase()) ?? 0) + 1;
    useCounts.set(baseName.toLowerCase(), useCount);
    return useCount === 1 ? `${baseName}.${extension}` : `${baseName} (${useCount}).${extension}`;
  };
}

function createCsvOptions(
  { company, period, receivables }: PeriodRecords,
  t: Translate,
): CsvOptions {
  const wasRegistered = splitByVatSetting(company, period).some(isVatRegistered);
  return { t, showsVat: wasRegistered || receivables.length > 0 };
}

async function loadJournalItems(
  store: Store,
  { company, entries }: PeriodRecords,
): Promise<JournalItem[]> {
  const projects = await store.getMany(
    'projects',
    entries.map((entry) => entry.projectId),
  );
  const receipts = await store.getMany(
    'files',
    entries.map((entry) => entry.receiptFileId),
  );
  const createFileName = createFileNamer();
  return entries.map((entry) => {
    const { date, amount, supplier, receiptFileId } = entry;
    const extension = FILE_EXTENSIONS[receipts.get(receiptFileId)?.mime ?? 'image/jpeg'];
    const showsVat = isVatRegistered(getVatSettingOn(company, date));
    return {
      entry: showsVat ? entry : { ...entry, vatSplit: [] },
      projectTitle: projects.get(entry.projectId)?.title ?? '',
      receiptName:
        receiptFileId === null ? '' : createFileName([date, amount, supplier], extension),
    };
  });
}

export async function exportSummary(
  store: Store,
  period: Period,
  t: Translate,
): Promise<Uint8Array> {
  const records = await loadPeriodRecords(store, period);
  return createSummaryCsv(calculateSummaries(records), period, createCsvOptions(records, t));
}

export async function exportJournal(
  store: Store,
  period: Period,
  t: Translate,
): Promise<Uint8Array> {
  const records = await loadPeriodRecords(store, period);
  return createJournalCsv(await loadJournalItems(store, records), createCsvOptions(records, t));
}

async function createTables(
  store: Store,
  records: PeriodRecords,
  items: JournalItem[],
  t: Translate,
): Promise<ZipEntry[]> {
  const { period, turnovers } = records;
  const options = createCsvOptions(records, t);
  const tables = [
    ['summary.summary', createSummaryCsv(calculateSummaries(records), period, options)],
    ['summary.journal', createJournalCsv(items, options)],
    ['navigation.invoices', createTurnoverCsv(turnovers, options)],
    ['money.openItems', createOpenItemsCsv(await listOpenItemsOn(store, period.endDate), options)],
  ] as const;
  return tables.map(([nameKey, bytes]) => ({
    path: sanitizeFileName(`${t(nameKey)}.csv`),
    bytes,
    compress: true,
  }));
}

async function* generateArchiveEntries(
  store: Store,
  period: Period,
  { t, renderDocument, onProgress }: ArchiveOptions,
): AsyncGenerator<ZipEntry> {
  const records = await loadPeriodRecords(store, period);
  const items = await loadJournalItems(store, records);

  yield* await createTables(store, records, items, t);

  // Receipts come first, so a missing one fails the export before the slow rendering starts.
  for (const { entry, receiptName } of items) {
    if (entry.receiptFileId === null) continue;
    const bytes = await readFileContent(store, entry.receiptFileId);
    yield { path: `${t('summary.receipts')}/${receiptName}`, bytes };
  }
  const createFileName = createFileNamer();
  for (const [index, document] of records.documents.entries()) {
    const name = createFileName([document.number, getRecipientName(document)], 'pdf');
    yield { path: `${t('navigation.invoices')}/${name}`, bytes: await renderDocument(document) };
    onProgress((index + 1) / records.documents.length);
  }
}

/** Lists the receipts, logos and signatures that the archive of `period` contains. */
export async function listArchiveFileIds(store: Store, period: Period): Promise<string[]> {
  const { entries, documents } = await loadPeriodRecords(store, period);
  const fileIds = new Set([
    ...entries.map((entry) => entry.receiptFileId),
    ...documents.map((document) => document.signatureFileId),
    ...documents.map((document) => document.snapshot?.company.logoFileId ?? null),
  ]);
  return [...fileIds].filter((fileId) => fileId !== null);
}

/** Yields the accountant's ZIP archive in chunks. */
export function exportArchive(
  store: Store,
  period: Period,
  options: ArchiveOptions,
): AsyncGenerator<Uint8Array> {
  return streamZip(generateArchiveEntries(store, period, options));
}
