import {
  currency,
  decimal,
  entryFields,
  longText,
  MAX_LINE_COUNT,
  optionalRecordId,
  plainDate,
  recordId,
  shortText,
  SIGNATURE_FIELDS,
  signatureFields,
  unit,
} from './field-types';
import { letterhead } from './letterhead';
import { photoSnapshot } from './photo';
import type { RecordDefinition, StoredRecord } from './record-definition';

const timeEntry = entryFields.merge({
  workerId: optionalRecordId,
  worker: shortText,
  hours: decimal,
  rate: decimal,
});

const materialEntry = entryFields.merge({
  description: longText,
  qty: decimal,
  unit,
  unitPrice: decimal,
  vatRate: decimal,
});

const workReportFields = signatureFields.merge({
  projectId: recordId,
  date: plainDate,
  description: longText,
  timeEntries: timeEntry.array().atMostLength(MAX_LINE_COUNT),
  materials: materialEntry.array().atMostLength(MAX_LINE_COUNT),
  photoIds: recordId.array().atMostLength(MAX_LINE_COUNT),
  isExtraWork: 'boolean',
  showsPrices: 'boolean',
  currency,
  locked: 'boolean',
  snapshot: letterhead.or('null'),
  /** Whether the company was registered for VAT at signing. */
  chargesVat: 'boolean',
  /** The attached photos as they were at signing. Empty until then. */
  photos: photoSnapshot.array().atMostLength(MAX_LINE_COUNT),
  /** Marks the second of two versions that devices signed concurrently. It counts in no sum. */
  conflictOfId: optionalRecordId,
  /**
   * The issued invoice that bills this report. It only keeps the report out of the index of
   * unbilled reports: the project's invoices decide whether a report is billed.
   */
  invoiceId: optionalRecordId,
});

export type TimeEntry = typeof timeEntry.infer;
export type MaterialEntry = typeof materialEntry.infer;
export type WorkReportFields = typeof workReportFields.infer;
export type WorkReport = StoredRecord<WorkReportFields>;

/** The groups that are not part of what the customer signs. */
const UNSIGNED_GROUPS = ['conflictOfId', 'invoiceId'];

export const workReportDefinition: RecordDefinition<WorkReportFields> = {
  fields: workReportFields,
  groups: { signature: [...SIGNATURE_FIELDS, 'locked', 'snapshot', 'chargesVat', 'photos'] },
  entryLists: ['timeEntries', 'materials'],
  isGroupLocked: (report, group) => report.locked && !UNSIGNED_GROUPS.includes(group),
};
