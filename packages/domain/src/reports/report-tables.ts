import type { MaterialEntry, WorkReportFields } from '../records/work-report';
import { calculateMaterialAmount, calculateTimeAmount } from './report-totals';

/** A time entry or a material, in the shape that screens and the PDF show. */
export interface ReportLine extends Pick<
  MaterialEntry,
  'id' | 'description' | 'qty' | 'unit' | 'unitPrice'
> {
  amount: string;
}

export interface ReportTable {
  name: 'labor' | 'material';
  lines: ReportLine[];
}

/** Omits a table without lines. */
export function listReportTables({ timeEntries, materials }: WorkReportFields): ReportTable[] {
  const laborLines = timeEntries.map((entry): ReportLine => ({
    id: entry.id,
    description: entry.worker,
    qty: entry.hours,
    unit: 'h',
    unitPrice: entry.rate,
    amount: calculateTimeAmount(entry),
  }));
  const materialLines = materials.map((entry) => ({
    ...entry,
    amount: calculateMaterialAmount(entry),
  }));
  const tables: ReportTable[] = [
    { name: 'labor', lines: laborLines },
    { name: 'material', lines: materialLines },
  ];
  return tables.filter((table) => table.lines.length > 0);
}
