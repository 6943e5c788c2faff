import { multiplyAmount, sumAmounts, sumDecimals } from '../money/decimal';
import type { Money } from '../payments/open-items';
import type { MaterialEntry, TimeEntry, WorkReportFields } from '../records/work-report';

/** Amounts exclude VAT, which the invoice adds. */
export interface ReportTotals {
  hours: string;
  laborTotal: string;
  materialTotal: string;
  total: string;
}

export function calculateTimeAmount({ hours, rate }: TimeEntry): string {
  return multiplyAmount(hours, rate);
}

export function calculateMaterialAmount({ qty, unitPrice }: MaterialEntry): string {
  return multiplyAmount(qty, unitPrice);
}

export function calculateReportTotals({
  timeEntries,
  materials,
}: Pick<WorkReportFields, 'timeEntries' | 'materials'>): ReportTotals {
  const laborTotal = sumAmounts(timeEntries.map(calculateTimeAmount));
  const materialTotal = sumAmounts(materials.map(calculateMaterialAmount));
  return {
    hours: sumDecimals(timeEntries.map((entry) => entry.hours)),
    laborTotal,
    materialTotal,
    total: sumAmounts([laborTotal, materialTotal]),
  };
}

export function getReportAmount(report: WorkReportFields): Money {
  return { currency: report.currency, amount: calculateReportTotals(report).total };
}
