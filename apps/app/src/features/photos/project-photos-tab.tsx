import { PHOTO_STATUSES } from '@craftsman/domain/photos/photo-status';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { listPhotos, type PhotoFilter } from '../../data/photos/photos';
import { usePagedQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { useLocalization } from '../../ui/localization';
import { useTheme } from '../../ui/theme';
import { ProjectTabScreen, type ProjectTabProps } from '../projects/project-tab-screen';
import { PhotoGrid } from './photo-grid';
import { PhotoSelectionBar } from './photo-selection-bar';
import { usePhotoImport } from './use-photo-import';

export function ProjectPhotosTab({ project }: ProjectTabProps): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const [status, setStatus] = useState<PhotoFilter['status']>('all');
  const [isSelecting, setIsSelecting] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const filter = { projectId: project.id, status };
  const photos = usePagedQuery(listPhotos, filter);
  const { cameraAction, galleryAction, pickerElement } = usePhotoImport(project.id, () =>
    setStatus('all'),
  );

  const toolbar = (
    <>
      <SegmentedField
        label={t('fields.status')}
        labelHidden
        value={status}
        onChange={setStatus}
        options={[
          { value: 'all', label: t('common.all') },
          ...PHOTO_STATUSES.map((value) => ({ value, label: t(`photos.status.${value}`) })),
        ]}
      />
      {pickerElement}
    </>
  );
  const footer = isSelecting ? (
    <PhotoSelectionBar
      filter={filter}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      onCancel={() => setIsSelecting(false)}
    />
  ) : (
    <ButtonBar>
      <Button
        icon={FileText}
        label={t('photos.report')}
        disabled={!photos.items?.length}
        onPress={() => setIsSelecting(true)}
      />
      <Button {...galleryAction} iconOnly={!hasSidebar} />
      <Button variant="primary" {...cameraAction} />
    </ButtonBar>
  );

  return (
    <ProjectTabScreen
      project={project}
      tab="photos"
      toolbar={toolbar}
      footer={footer}
      scrolls={false}
    >
      <PhotoGrid
        key={status}
        photos={photos}
        selection={isSelecting ? { photoIds: selectedIds, onChange: setSelectedIds } : undefined}
      />
    </ProjectTabScreen>
  );
}
