import type { CollectionName, FieldsOf, RecordOf } from '@craftsman/domain/records/collections';
import type { FieldValues } from 'react-hook-form';
import { saveRecord } from '../../data/store/record-commands';
import { useCommand } from '../common/use-command';
import { useCommandForm } from '../common/use-command-form';
import type { DraftForm, DraftFormOptions } from './use-draft-form';

interface RecordFormOptions<Name extends CollectionName, Input> extends Omit<
  DraftFormOptions<Input, FieldsOf<Name>>,
  'draftKey' | 'onSubmit'
> {
  /** `null` creates a record. */
  recordId: string | null;
  onSaved: (record: RecordOf<Name>) => void;
}

/** A `useDraftForm` that creates or updates one record of `collection`. */
export function useRecordForm<Name extends CollectionName, Input extends FieldValues>(
  collection: Name,
  { recordId, ...options }: RecordFormOptions<NoInfer<Name>, Input>,
): DraftForm<Input, FieldsOf<Name>> {
  const runCommand = useCommand();
  return useCommandForm<Input, FieldsOf<Name>, RecordOf<Name>>({
    ...options,
    draftKey: `${collection}/${recordId ?? 'new'}`,
    save: (fields, changes) =>
      runCommand(saveRecord<Name>, collection, recordId, { fields, changes }),
  });
}
