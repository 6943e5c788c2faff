import { groupBy } from '@craftsman/domain/lists/group-by';
import { isPositive } from '@craftsman/domain/money/decimal';
import {
  getOpenAmount,
  isOverdue,
  sumByCurrency,
  sumOpenAmounts,
  type Money,
} from '@craftsman/domain/payments/open-items';
import type { Document } from '@craftsman/domain/records/document';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { getReportAmount } from '@craftsman/domain/reports/report-totals';
import { listOpenInvoices } from '../payments/open-items';
import { listUnbilledReports } from '../reports/unbilled-reports';
import type { StoreReader } from '../store/store';

const MAX_OVERDUE_PREVIEW_COUNT = 5;

export interface Total {
  count: number;
  sums: Money[];
}

interface UnbilledProject extends Total {
  id: string;
  title: string;
}

function sumInvoices(invoices: Document[]): Total {
  return { count: invoices.length, sums: sumOpenAmounts(invoices) };
}

function sumReports(reports: WorkReport[]): Total {
  return { count: reports.length, sums: sumByCurrency(reports.map(getReportAmount)) };
}

export async function loadReceivables(
  store: StoreReader,
  today: string,
): Promise<{ open: Total; overdue: Total; longestOverdue: Document[] }> {
  const open = (await listOpenInvoices(store)).filter((invoice) =>
    isPositive(getOpenAmount(invoice)),
  );
  const overdue = open.filter((invoice) => isOverdue(invoice, today));
  return {
    open: sumInvoices(open),
    overdue: sumInvoices(overdue),
    longestOverdue: overdue.slice(0, MAX_OVERDUE_PREVIEW_COUNT),
  };
}

/** Sums the sent quotes that are still valid. */
export async function sumUnansweredQuotes(store: StoreReader, today: string): Promise<Total> {
  const quotes = await store.list('documents', 'byPaymentState', {
    prefix: ['awaitingAnswer'],
    from: today,
  });
  const values = quotes.map(({ currency, total }) => ({ currency, amount: total }));
  return { count: quotes.length, sums: sumByCurrency(values) };
}

export async function loadUnbilledWork(
  store: StoreReader,
): Promise<{ total: Total; projects: UnbilledProject[] }> {
  const reports = await listUnbilledReports(store, null);
  const reportsByProject = groupBy(reports, (report) => [report.projectId]);
  const projects = await store.getMany('projects', [...reportsByProject.keys()]);
  return {
    total: sumReports(reports),
    projects: Array.from(reportsByProject, ([id, projectReports]) => ({
      ...sumReports(projectReports),
      id,
      title: projects.get(id)?.title ?? '',
    })),
  };
}
