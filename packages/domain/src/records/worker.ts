import { type } from '../arktype';
import { decimal, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const workerFields = type({
  name: shortText,
  color: /^#[0-9A-F]{6}$/,
  hourlyRate: decimal,
});

export type WorkerFields = typeof workerFields.infer;
export type Worker = StoredRecord<WorkerFields>;

export const workerDefinition: RecordDefinition<WorkerFields> = {
  fields: workerFields,
  groups: {},
};
