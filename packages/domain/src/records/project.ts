import { type } from '../arktype';
import { longText, optionalPlainDate, recordId, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const PROJECT_STATUSES = ['planned', 'active', 'done', 'archived'] as const;

export const projectFields = type({
  customerId: recordId,
  title: shortText,
  siteAddress: shortText,
  status: type.enumerated(...PROJECT_STATUSES),
  startDate: optionalPlainDate,
  endDate: optionalPlainDate,
  notes: longText,
});

export type ProjectFields = typeof projectFields.infer;
export type Project = StoredRecord<ProjectFields>;
export type ProjectStatus = Project['status'];

export const projectDefinition: RecordDefinition<ProjectFields> = {
  fields: projectFields,
  groups: { period: ['startDate', 'endDate'] },
};
