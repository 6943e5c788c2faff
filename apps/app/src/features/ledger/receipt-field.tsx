import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { useFileUri } from '../../data/files/use-file-uri';
import { importReceipt } from '../../data/ledger/import-receipt';
import { useRecord } from '../../data/store/use-record';
import { pickFiles } from '../../platform/pick-files';
import type { PickedFile } from '../../platform/picked-file';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { DropZone } from '../../ui/drop-zone';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { UploadBadge } from '../account/upload-badge';
import { useCommand } from '../common/use-command';
import { usePhotoPicker } from '../photos/picker/use-photo-picker';

const MIME_TYPES = ['application/pdf', 'image/*'];
const THUMBNAIL_STYLE = { width: 56, height: 56, borderRadius: RADIUS.control };

interface ReceiptFieldProps {
  /** The id of the receipt's file. */
  value: string | null;
  onChange: (fileId: string | null) => void;
}

function ReceiptRow({ fileId, onRemove }: { fileId: string; onRemove: () => void }): ReactNode {
  const { t } = useLocalization();
  const file = useRecord('files', fileId);
  const uri = useFileUri(fileId);
  const hasThumbnail = !!uri && !!file && file.mime !== 'application/pdf';
  const name = t('create.receipt');
  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={file?.name}
        icon={hasThumbnail ? undefined : FileText}
        leading={!!uri && <Image aria-hidden source={{ uri }} style={THUMBNAIL_STYLE} />}
        href={`/attachments/${fileId}`}
        action={
          <Button
            variant="plain"
            iconOnly
            label={t('common.removeItem', { name })}
            icon={X}
            onPress={onRemove}
          />
        }
      >
        <UploadBadge fileId={fileId} />
      </ListRow>
    </ListCard>
  );
}

export function ReceiptField({ value, onChange }: ReceiptFieldProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const [isImporting, setIsImporting] = useState(false);

  async function attachFile([file]: PickedFile[]): Promise<void> {
    if (!file) return;
    setIsImporting(true);
    const result = await runCommand(importReceipt, file);
    setIsImporting(false);
    if (result.ok) onChange(result.value.id);
  }

  const { cameraAction, galleryAction, pickerElement } = usePhotoPicker(attachFile);
  if (value !== null) return <ReceiptRow fileId={value} onRemove={() => onChange(null)} />;
  if (isImporting) return <Spinner />;

  return (
    <Column gap="xs">
      <Text variant="caption" bold color="secondaryText">
        {t('create.receipt')}
      </Text>
      <Row wrap>
        <Button {...cameraAction} style={{ flexGrow: 1 }} />
        <Button {...galleryAction} iconOnly />
        <Button
          label={t('ledger.chooseFile')}
          icon={Paperclip}
          onPress={() => void pickFiles({ mimeTypes: MIME_TYPES }).then(attachFile)}
        />
      </Row>
      {pickerElement}
      <DropZone onDrop={attachFile} hintHidden />
    </Column>
  );
}
