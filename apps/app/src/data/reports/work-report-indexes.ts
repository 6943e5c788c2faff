import type { WorkReport } from '@craftsman/domain/records/work-report';
import { invertKeyPart } from '../store/index-keys';
import type { IndexDefinition } from '../store/index-definition';

export const workReportIndexes = {
  indexes: { byProject: (report) => [report.projectId, invertKeyPart(report.date)] },
} satisfies IndexDefinition<WorkReport>;
