import { groupBy } from '../lists/group-by';
import { compareDecimals, sumAmounts } from '../money/decimal';
import { deriveId } from '../records/derive-id';
import type { LineIdentity, StatementLine } from './statement-line';

type UnidentifiedLine = Omit<StatementLine, 'id'>;

function getIdentityParts(line: UnidentifiedLine): (string | number)[] {
  const { transactionReference, entryReference } = line;
  if (transactionReference !== '') return ['transaction', transactionReference];
  if (entryReference !== '') return ['entry', entryReference, line.position ?? 0];
  return ['content', line.date, line.reference, line.counterparty, line.message];
}

/** A bank may repeat a reference in a reversal or within a batch, so more than it goes into an id. */
export function assignLineIds(lines: UnidentifiedLine[]): StatementLine[] {
  const occurrenceCounts = new Map<string, number>();
  return lines.map((line) => {
    const identity = JSON.stringify([...getIdentityParts(line), line.direction, line.amount]);
    const occurrenceIndex = occurrenceCounts.get(identity) ?? 0;
    occurrenceCounts.set(identity, occurrenceIndex + 1);
    return { ...line, id: deriveId('bankTransaction', identity, occurrenceIndex) };
  });
}

/** The id of the ledger entry that books the line `lineId` after `undoCount` earlier entries. */
export function deriveLineEntryId(lineId: string, undoCount: number): string {
  return deriveId('bankEntry', lineId, undoCount);
}

function getEntryKey({ date, direction, entryAmount }: LineIdentity): string {
  return `${date} ${direction} ${entryAmount}`;
}

/**
 * Lists the keys of a line that another statement may report in less detail, and the keys of the
 * more detailed lines that this one may stand for. Two lines overlap if such keys are equal.
 */
function listOverlapKeys(line: LineIdentity): { asDetail: string[]; asSummary: string[] } {
  const { entryReference, position } = line;
  const batchKey = getEntryKey(line);
  const entryKeys = entryReference === '' ? [] : [`${batchKey} ${entryReference}`];
  if (position === null) return { asDetail: [], asSummary: [batchKey, ...entryKeys] };

  const asDetail = line.amount === line.entryAmount ? entryKeys : [batchKey, ...entryKeys];
  const positionKeys = entryKeys.map((key) => `${key} ${position}`);
  return line.transactionReference === ''
    ? { asDetail, asSummary: positionKeys }
    : { asDetail: [...asDetail, ...positionKeys], asSummary: [] };
}

export interface Overlap {
  summaryId: string;
  detailIds: string[];
  /** False if the details are only a part of the batch that the summary stands for. */
  isComplete: boolean;
  /** False if only day, direction and amount are equal, which can be a coincidence. */
  hasEqualReference: boolean;
}

function isSameStatementEntry(left: LineIdentity, right: LineIdentity): boolean {
  return (
    left.entryReference !== '' &&
    left.entryReference === right.entryReference &&
    getEntryKey(left) === getEntryKey(right)
  );
}

/** Lists the lines that others of `lines` report in more detail, equally on every device. */
export function listOverlaps(lines: LineIdentity[]): Overlap[] {
  const sortedLines = [...lines].sort(
    (left, right) =>
      (right.position ?? -1) - (left.position ?? -1) || (left.id < right.id ? -1 : 1),
  );
  const detailsByKey = groupBy(sortedLines, (line) => listOverlapKeys(line).asDetail);
  const usedLines = new Set<LineIdentity>();
  const overlaps = new Map<LineIdentity, Overlap>();

  function addOverlap(summary: LineIdentity, hasEqualReference: boolean): void {
    const matches = listOverlapKeys(summary).asSummary.flatMap(
      (key) => detailsByKey.get(key) ?? [],
    );
    const details = [...new Set(matches)].filter(
      (line) => !usedLines.has(line) && isSameStatementEntry(line, summary) === hasEqualReference,
    );
    if (details.length === 0 || overlaps.has(summary)) return;
    const detailIds = details.map((line) => line.id);
    const detailAmount = sumAmounts(details.map((line) => line.amount));
    const isComplete = compareDecimals(detailAmount, summary.amount) >= 0;
    overlaps.set(summary, { summaryId: summary.id, detailIds, isComplete, hasEqualReference });
    // One batch does not account for two equal sums, and one payment counts once in its batch.
    for (const line of summary.position === null ? details : [summary]) usedLines.add(line);
  }

  // A summary with the entry reference of the details takes precedence over any other.
  for (const summary of sortedLines) addOverlap(summary, true);
  for (const summary of sortedLines) addOverlap(summary, false);
  return [...overlaps.values()];
}

interface LineSet {
  add: (line: LineIdentity) => void;
  /** Also true for the sum of a batch whose payments are in the set, and the other way round. */
  has: (line: LineIdentity) => boolean;
}

export function createLineSet(lines: LineIdentity[] = []): LineSet {
  const ids = new Set<string>();
  const detailKeys = new Set<string>();
  const summaryKeys = new Set<string>();

  function add(line: LineIdentity): void {
    const { asDetail, asSummary } = listOverlapKeys(line);
    ids.add(line.id);
    for (const key of asDetail) detailKeys.add(key);
    for (const key of asSummary) summaryKeys.add(key);
  }

  function has(line: LineIdentity): boolean {
    const { asDetail, asSummary } = listOverlapKeys(line);
    return (
      ids.has(line.id) ||
      asDetail.some((key) => summaryKeys.has(key)) ||
      asSummary.some((key) => detailKeys.has(key))
    );
  }

  lines.forEach(add);
  return { add, has };
}

function getDetailLevel(line: StatementLine): number {
  const details = [line.position !== null, line.transactionReference, line.reference];
  return details.filter(Boolean).length;
}

/** Keeps the most detailed report of each payment. The result is sorted by date, credits first. */
export function removeDuplicateLines(lines: StatementLine[]): StatementLine[] {
  const lineSet = createLineSet();
  const keptLines = new Set<StatementLine>();
  const detailedFirst = [...lines].sort(
    (left, right) => getDetailLevel(right) - getDetailLevel(left),
  );
  for (const line of detailedFirst) {
    if (lineSet.has(line)) continue;
    lineSet.add(line);
    keptLines.add(line);
  }
  const getSortKey = (line: StatementLine): string => line.date + line.direction;
  return [...keptLines].sort(
    (left, right) =>
      Number(getSortKey(left) > getSortKey(right)) - Number(getSortKey(left) < getSortKey(right)),
  );
}
