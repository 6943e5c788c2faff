import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { listAttachments } from '../../data/files/attachments';
import { importAttachment } from '../../data/files/import-attachment';
import { usePagedQuery } from '../../data/store/use-query';
import { pickFiles } from '../../platform/pick-files';
import { DropZone } from '../../ui/drop-zone';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../../ui/localization';
import { PagedList } from '../../ui/paged-list';
import { useBatchImport } from '../common/use-batch-import';
import { ProjectTabScreen, type ProjectTabProps } from '../projects/project-tab-screen';
import { AttachmentRow } from './attachment-row';

export function ProjectFilesTab({ project }: ProjectTabProps): ReactNode {
  const { t } = useLocalization();
  const files = usePagedQuery(listAttachments, project.id);
  const { importFiles, statusElement } = useBatchImport((store, file) =>
    importAttachment(store, project.id, file),
  );

  async function chooseFiles(): Promise<void> {
    await importFiles(
      await pickFiles({ mimeTypes: ['application/pdf', 'image/*'], multiple: true }),
    );
  }

  return (
    <ProjectTabScreen
      project={project}
      tab="files"
      createAction={{ label: t('attachments.add'), onPress: chooseFiles }}
      toolbar={statusElement}
      scrolls={false}
    >
      <DropZone onDrop={importFiles} hintHidden />
      <PagedList
        {...files}
        emptyState={
          <EmptyState
            icon={Folder}
            title={t('attachments.emptyTitle')}
            message={t('attachments.emptyMessage')}
          />
        }
        renderRow={(file) => <AttachmentRow file={file} />}
      />
    </ProjectTabScreen>
  );
}
