import type { FileAsset } from '@craftsman/domain/records/file-asset';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { readAttachment } from '../../data/files/attachments';
import { exportFile } from '../../platform/export-file';
import { CAN_DOWNLOAD, canSharePdf, shareFile } from '../../platform/share-file';
import { useLocalization } from '../../ui/localization';
import { ActionMenu } from '../../ui/overlays/action-menu';
import { useCommand } from '../common/use-command';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { RenameSheet } from './rename-sheet';

interface AttachmentMenuProps {
  file: FileAsset;
  onDeleted?: () => void;
}

export function AttachmentMenu({ file, onDeleted }: AttachmentMenuProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const deleteWithUndo = useDeleteWithUndo('files');
  const [isRenaming, setIsRenaming] = useState(false);
  // A receipt or a photo belongs to another record, which decides about its name and deletion.
  const isEditable = file.purpose === 'attachment';

  function sendAttachment(sendFile: typeof exportFile): Promise<unknown> {
    return runCommand(async (store) => sendFile(await readAttachment(store, file)));
  }

  async function deleteAttachment(): Promise<void> {
    if (await deleteWithUndo(file.id, file.name)) onDeleted?.();
  }

  return (
    <>
      <ActionMenu
        title={t('takeOffs.actionsFor', { name: file.name })}
        actions={[
          canSharePdf() && {
            label: t('common.share'),
            icon: Share,
            onPress: () => sendAttachment(shareFile),
          },
          CAN_DOWNLOAD && {
            label: t('attachments.download'),
            icon: Download,
            onPress: () => sendAttachment(exportFile),
          },
          isEditable && {
            label: t('attachments.rename'),
            icon: Pencil,
            onPress: () => setIsRenaming(true),
          },
          isEditable && {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: deleteAttachment,
          },
        ]}
      />
      {isRenaming && <RenameSheet file={file} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
