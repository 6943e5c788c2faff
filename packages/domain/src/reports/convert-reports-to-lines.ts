import { createLine } from '../documents/create-line';
import { isZero } from '../money/decimal';
import type { DocumentLine } from '../records/document';
import type { TimeEntry, WorkReportFields } from '../records/work-report';

interface ConversionOptions {
  /** The rate of the time entries. A material has its own. */
  vatRate: string;
  createId: () => string;
  formatHeading: (report: WorkReportFields) => string;
  formatTimeEntry: (entry: TimeEntry) => string;
}

/** Returns one section per report: a heading, its description, its hours and its materials. */
export function convertReportsToLines(
  reports: WorkReportFields[],
  { vatRate, createId, formatHeading, formatTimeEntry }: ConversionOptions,
): DocumentLine[] {
  const buildLine = (fields: Partial<DocumentLine>): DocumentLine =>
    createLine(createId(), vatRate, fields);

  return reports.flatMap((report) => {
    const description = report.description.trim();
    const timeLines = report.timeEntries.map((entry) =>
      buildLine({
        description: formatTimeEntry(entry),
        qty: entry.hours,
        unit: 'h',
        unitPrice: entry.rate,
      }),
    );
    const materialLines = report.materials.map(({ id, position, ...material }) =>
      buildLine(material),
    );
    return [
      buildLine({ type: 'heading', description: formatHeading(report) }),
      ...(description === '' ? [] : [buildLine({ type: 'text', description })]),
      ...[...timeLines, ...materialLines].filter((line) => !isZero(line.qty)),
    ];
  });
}
