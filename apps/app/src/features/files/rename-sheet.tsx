import { type } from '@craftsman/domain/arktype';
import { requiredTextInput } from '@craftsman/domain/input/form-types';
import type { FileAsset } from '@craftsman/domain/records/file-asset';
import type { ReactNode } from 'react';
import { renameAttachment } from '../../data/files/attachments';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';
import { FormTextField } from '../forms/form-fields';
import { FormSheet } from '../forms/form-frame';
import { useDraftForm } from '../forms/use-draft-form';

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
  const form = useDraftForm({
    draftKey: `files/${file.id}`,
    definition: renameForm,
    initialValues: { name: file.name },
    async onSubmit({ fields }) {
      const { ok } = await runCommand(renameAttachment, file.id, fields.name);
      if (ok) onClose();
      return ok;
    },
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
