import type { WorkReport } from '@craftsman/domain/records/work-report';
import { isBillableReport } from '@craftsman/domain/reports/report-billing';
import type { IndexDefinition } from '../store/index-definition';
import { invertKeyPart } from '../store/index-keys';

export const workReportIndexes = {
  indexes: {
    byProject: (report) => [
      report.projectId,
      invertKeyPart(report.date),
      invertKeyPart(report.createdAt),
    ],
    byDate: (report) => [report.date],
    withoutInvoice: (report) =>
      isBillableReport(report) && report.invoiceId === null ? [invertKeyPart(report.date)] : null,
  },
  getSearchEntry: ({ description, materials, timeEntries, projectId, date }) => ({
    texts: [
      description,
      ...materials.map((material) => material.description),
      ...timeEntries.map((entry) => entry.worker),
    ],
    parentIds: [projectId],
    sortKey: [invertKeyPart(date)],
  }),
} satisfies IndexDefinition<WorkReport>;
