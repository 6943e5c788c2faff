import type { FileAsset } from '@craftsman/domain/records/file-asset';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readFileContent } from '../../data/files/file-content';
import { useMissingFileCount } from '../../data/files/use-missing-file-count';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { Screen } from '../../ui/screen';
import { RouteRecord } from '../common/route-record';
import { useCommand } from '../common/use-command';
import { Viewer } from '../pdf/viewer';
import { AttachmentMenu } from './attachment-menu';

function AttachmentContent({ file: { id, name, mime } }: { file: FileAsset }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const missingCount = useMissingFileCount([id]);
  const [bytes, setBytes] = useState<Uint8Array>();

  useEffect(() => {
    if (missingCount !== 0) return;
    void runCommand(readFileContent, id).then((result) => {
      if (result.ok) setBytes(result.value);
    });
  }, [runCommand, id, missingCount]);

  if (missingCount === 1)
    return <EmptyState icon={CloudDownload} title={t('problems.fileNotDownloaded')} />;
  return bytes && <Viewer file={{ name, mime, bytes }} zoomsOnWheel />;
}

function AttachmentView({ file }: { file: FileAsset }): ReactNode {
  const insets = useSafeAreaInsets();
  const backHref = file.projectId === null ? '/' : `/projects/${file.projectId}?tab=files`;
  return (
    <Screen
      title={file.name}
      backHref={backHref}
      actions={<AttachmentMenu file={file} onDeleted={() => goBack(backHref)} />}
      width="full"
      scrolls={false}
    >
      <Column flex={1} style={{ paddingBottom: insets.bottom }}>
        <AttachmentContent file={file} />
      </Column>
    </Screen>
  );
}

export function AttachmentScreen(): ReactNode {
  return <RouteRecord collection="files">{(file) => <AttachmentView file={file} />}</RouteRecord>;
}
