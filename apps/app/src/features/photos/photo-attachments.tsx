import HardHat from 'lucide-react-native/icons/hard-hat';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findPhotos, listPhotos } from '../../data/photos/photos';
import { usePagedQuery } from '../../data/store/use-query';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { RADIUS } from '../../ui/theme';
import { PhotoGrid, type ChangePhotoIds } from './photo-grid';
import { PhotoStrip } from './photo-strip';
import { PhotoTile } from './photo-tile';
import { usePhotoImport } from './use-photo-import';

interface PhotoAttachmentsProps {
  projectId: string;
  photoIds: string[];
  onChange: ChangePhotoIds;
}

function ProjectPhotoSheet({
  projectId,
  photoIds,
  onChange,
  onClose,
}: PhotoAttachmentsProps & { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const photos = usePagedQuery(listPhotos, { projectId, status: 'all' });
  return (
    <Sheet
      title={t('photos.fromProject')}
      onClose={onClose}
      scrolls={false}
      footer={<Button variant="primary" label={t('common.done')} onPress={onClose} />}
    >
      <PhotoGrid photos={photos} selection={{ photoIds, onChange }} />
    </Sheet>
  );
}

/** Attaches photos to another record. A new photo also joins the project, and stays there if removed. */
export function PhotoAttachments(props: PhotoAttachmentsProps): ReactNode {
  const { projectId, photoIds, onChange } = props;
  const { t } = useLocalization();
  // Unlike `useQuery`, this keeps the previous photos visible while a changed list loads.
  const { items: photos } = usePagedQuery(findPhotos, photoIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { cameraAction, galleryAction, pickerElement } = usePhotoImport(projectId, (photo) =>
    onChange((ids) => [...ids, photo.id]),
  );

  return (
    <Column gap="md">
      <PhotoStrip
        photos={photos ?? []}
        renderTile={(photo) => (
          <>
            <PhotoTile photo={photo} href={`/photos/${photo.id}`} />
            <IconButton
              variant="secondary"
              icon={X}
              label={t('common.removeItem', { name: photo.caption || t('create.photo') })}
              onPress={() => onChange((ids) => ids.filter((id) => id !== photo.id))}
              style={styles.removeButton}
            />
          </>
        )}
      />
      {pickerElement}
      <Row wrap>
        <Button {...cameraAction} style={styles.sourceButton} />
        <Button {...galleryAction} style={styles.sourceButton} />
        <Button
          icon={HardHat}
          label={t('photos.fromProject')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.sourceButton}
        />
      </Row>
      {isSheetOpen && <ProjectPhotoSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: 0, end: 0, borderRadius: RADIUS.round },
  sourceButton: { flexGrow: 1 },
});
