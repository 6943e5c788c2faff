import { type, type Type } from '../arktype';
import { instant, recordId } from './field-types';

export const recordMetadata = type({
  id: recordId,
  createdAt: instant,
  updatedAt: instant,
  deleted: 'boolean',
  /** Epoch milliseconds of the last change per field group. A missing stamp counts as 0. */
  stamps: { '[string]': 'number.safe >= 0' },
});

export type RecordMetadata = typeof recordMetadata.infer;
export type StoredRecord<Fields> = Fields & RecordMetadata;

export interface RecordDefinition<Fields> {
  fields: Type<Fields>;
  /** Fields that merge as a unit, by group name. An unlisted field is a group of its own. */
  groups: Record<string, readonly (keyof Fields & string)[]>;
  /** Arrays of `Entry`. Each element is a group named `<field>/<entry id>`. */
  entryLists?: readonly (keyof Fields & string)[];
  /** Whether `group` of `record` rejects further changes. `deleted` is a group too. */
  isGroupLocked?: (record: StoredRecord<Fields>, group: string) => boolean;
}
