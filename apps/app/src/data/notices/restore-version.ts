import { copyWorkContent } from '@craftsman/domain/documents/draft-fields';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { deriveId } from '@craftsman/domain/records/derive-id';
import type { Document } from '@craftsman/domain/records/document';
import { copyGroups, isGroupLocked } from '@craftsman/domain/records/field-groups';
import { isLedgerEntry, type LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { listChangedGroups } from '@craftsman/domain/records/write-record';
import { createReportFields } from '@craftsman/domain/reports/create-report-fields';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { rebookLine } from '../bank/rebook-line';
import { createDraft } from '../documents/drafts';
import { getEffectiveAccount } from '../payments/load-invoice-account';
import type { Store } from '../store/store';
import { dismissNotices, type Notice } from './notices';

type AnyRecord = RecordOf<CollectionName>;

/** Lists the groups in which the notice's losing version still differs from `current`. */
export function listLostGroups(notice: Notice, current: AnyRecord): string[] {
  const differingGroups = listChangedGroups(notice.collection, current, notice.lost);
  if (notice.type === 'frozenTwice' || notice.type === 'possibleDuplicate') return differingGroups;
  const groups =
    notice.type === 'rejected' ? Object.keys(notice.replacedValues ?? {}) : notice.groups;
  return differingGroups.filter((group) => groups.includes(group));
}

/** Returns the losing entry if two devices assigned one statement line to different invoices. */
export function findLostAssignment(notice: Notice): LedgerEntry | null {
  if (notice.type !== 'overwritten' || !notice.groups.includes('booking')) return null;
  const { lost } = notice;
  return isLedgerEntry(lost) && lost.source === 'bank' ? lost : null;
}

/** An edit that lost to a frozen record comes back as a new draft. `null` if nothing can be restored. */
export function getRestoreMode(notice: Notice, current: AnyRecord): 'inPlace' | 'asDraft' | null {
  if (notice.type !== 'overwritten' && notice.type !== 'rejected') return null;
  if (isLedgerEntry(current) && current.source !== 'manual') {
    return findLostAssignment(notice) ? 'inPlace' : null;
  }
  const groups = listLostGroups(notice, current).filter(
    (group) => group !== 'deleted' || current.deleted,
  );
  if ('snapshot' in current && current.snapshot !== null) {
    if (
      groups.some((group) => group !== 'status' && isGroupLocked(notice.collection, current, group))
    )
      return 'asDraft';
    return null;
  }
  return groups.length > 0 ? 'inPlace' : null;
}

function createDocumentDraft(store: Store, lost: Document, id: string): Promise<Document> {
  const content = pickFields(lost, [
    'kind',
    'openingText',
    'closingText',
    'workStartDate',
    'workEndDate',
    'creditedInvoiceId',
    'sourceQuoteId',
    'workReportIds',
    'invoiceType',
    'chargesVat',
    'deductions',
  ]);
  return createDraft(store, { ...copyWorkContent(lost), ...content }, id);
}

/** The draft gets only the entries that lost, so that no signed hour is recorded twice. */
function createReportDraft(
  store: Store,
  lost: WorkReport,
  groups: string[],
  id: string,
): Promise<WorkReport> {
  const fields = createReportFields({
    ...pickFields(lost, [
      'projectId',
      'date',
      'currency',
      'description',
      'photoIds',
      'isExtraWork',
    ]),
    timeEntries: lost.timeEntries.filter((entry) => groups.includes(`timeEntries/${entry.id}`)),
    materials: lost.materials.filter((entry) => groups.includes(`materials/${entry.id}`)),
  });
  return store.insert('workReports', fields, id);
}

async function writeLostVersion(store: Store, notice: Notice): Promise<AnyRecord> {
  const { collection, lost } = notice;
  const current = await store.get(collection, lost.id);
  if (!current) throw new ProblemError(createProblem('recordNotFound'));

  const assignment = findLostAssignment(notice);
  if (assignment?.documentId) {
    const { invoice } = await getEffectiveAccount(store, assignment.documentId);
    await rebookLine(store, assignment, { type: 'payInvoice', invoice });
    return invoice;
  }

  const groups = listLostGroups(notice, current);
  if (getRestoreMode(notice, current) !== 'asDraft') {
    return store.update(collection, lost.id, (target) => ({
      ...copyGroups(collection, { source: lost, target }, groups),
      deleted: false,
    }));
  }
  // Every device shows the notice, and restoring it on two of them must create one draft.
  const draftId = deriveId('restoredVersion', lost.id, notice.id);
  return collection === 'documents'
    ? createDocumentDraft(store, lost as Document, draftId)
    : createReportDraft(store, lost as WorkReport, groups, draftId);
}

/** Restores the notice's losing version and dismisses the notice. Returns the record that holds it. */
export async function restoreVersion(store: Store, notice: Notice): Promise<AnyRecord> {
  const record = await writeLostVersion(store, notice);
  await dismissNotices(store, [notice]);
  return record;
}
