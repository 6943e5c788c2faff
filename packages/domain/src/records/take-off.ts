import { type } from '../arktype';
import {
  decimal,
  MAX_LINE_COUNT,
  optionalRecordId,
  plainDate,
  recordId,
  shortText,
} from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

const takeOffRoom = type({ id: recordId, name: shortText });

const takeOffLine = type({
  id: recordId,
  type: "'area' | 'length' | 'piece' | 'deduction'",
  roomId: recordId,
  label: shortText,
  a: decimal.or('null'),
  b: decimal.or('null'),
  count: 'number.integer >= 0',
  catalogItemId: optionalRecordId,
  /** The id of the area line that a deduction reduces. An index would shift when lines move. */
  parentId: optionalRecordId,
});

const takeOffFields = type({
  projectId: recordId,
  title: shortText,
  date: plainDate,
  rooms: takeOffRoom.array().atMostLength(MAX_LINE_COUNT),
  lines: takeOffLine.array().atMostLength(MAX_LINE_COUNT),
});

export type TakeOffRoom = typeof takeOffRoom.infer;
export type TakeOffLine = typeof takeOffLine.infer;
type TakeOffFields = typeof takeOffFields.infer;
export type TakeOffContent = Pick<TakeOffFields, 'rooms' | 'lines'>;
export type TakeOff = StoredRecord<TakeOffFields>;

export const takeOffDefinition: RecordDefinition<TakeOffFields> = {
  fields: takeOffFields,
  groups: { lines: ['rooms', 'lines'] },
};
