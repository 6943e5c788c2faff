import { FILE_EXTENSIONS, type FileAsset } from '@craftsman/domain/records/file-asset';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { getLocalDate } from '@craftsman/domain/time/plain-date';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { UploadBadge } from '../account/upload-badge';
import { AttachmentMenu } from './attachment-menu';

const BYTES_PER_MB = 1024 * 1024;

export function AttachmentRow({ file }: { file: FileAsset }): ReactNode {
  const { t, formats } = useLocalization();
  const sizeMb = Math.ceil((file.sizeBytes / BYTES_PER_MB) * 10) / 10;
  return (
    <ListRow
      title={file.name}
      subtitle={joinNonEmpty([
        formats.formatDate(getLocalDate(Date.parse(file.createdAt))),
        t('attachments.size', { size: formats.formatQuantity(sizeMb) }),
        FILE_EXTENSIONS[file.mime].toUpperCase(),
      ])}
      icon={file.mime === 'application/pdf' ? FileText : FileImage}
      href={`/attachments/${file.id}`}
      action={<AttachmentMenu file={file} />}
    >
      <UploadBadge fileId={file.id} />
    </ListRow>
  );
}
