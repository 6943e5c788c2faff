import { type } from '@craftsman/domain/arktype';
import { requiredTextInput } from '@craftsman/domain/input/form-types';
import type { FileAsset } from '@craftsman/domain/records/file-asset';
import type { ReactNode } from 'react';
import { renameAttachment } from '../../data/files/attachments';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';
import { useCommandForm } from '../common/use-command-form';
import { FormTextField } from '../forms/form-fields';
import { FormSheet } from '../forms/form-frame';

const renameForm = type({ name: requiredTextInput });

export function RenameSheet({
  file,
  onClose,
}: {
  file: FileAsset;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const form = useCommandForm({
    draftKey: `files/${file.id}`,
    definition: renameForm,
    initialValues: { name: file.name },
    save: ({ name }) => runCommand(renameAttachment, file.id, name),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('attachments.rename')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
