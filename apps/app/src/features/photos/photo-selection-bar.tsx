import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { MAX_REPORT_PHOTO_COUNT, selectReportPhotos } from '../../data/photos/photo-report';
import { listPhotos, type PhotoFilter } from '../../data/photos/photos';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { Text } from '../../ui/text';
import { useCommand } from '../common/use-command';

interface PhotoSelectionBarProps {
  filter: PhotoFilter;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onCancel: () => void;
}

export function PhotoSelectionBar({
  filter,
  selectedIds,
  onChange,
  onCancel,
}: PhotoSelectionBarProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();

  async function selectAll(): Promise<void> {
    const photos = await runCommand(listPhotos, filter, MAX_REPORT_PHOTO_COUNT + 1);
    if (!photos.ok) return;
    onChange(photos.value.slice(0, MAX_REPORT_PHOTO_COUNT).map((photo) => photo.id));
    if (photos.value.length > MAX_REPORT_PHOTO_COUNT) {
      showToast({ message: t('problems.tooManyReportPhotos', { max: MAX_REPORT_PHOTO_COUNT }) });
    }
  }

  async function openReport(): Promise<void> {
    const { ok } = await runCommand(selectReportPhotos, filter.projectId, selectedIds);
    if (ok) router.push(`/photos/report?projectId=${filter.projectId}`);
  }

  return (
    <>
      <Row wrap justify="space-between">
        <Text role="status" bold>
          {t('photos.selected', { number: selectedIds.length })}
        </Text>
        <Button variant="plain" label={t('photos.selectAll')} onPress={selectAll} />
      </Row>
      <ButtonBar>
        <Button label={t('common.cancel')} onPress={onCancel} />
        <Button
          variant="primary"
          icon={FileText}
          label={t('photos.createReport')}
          disabled={selectedIds.length === 0}
          onPress={openReport}
        />
      </ButtonBar>
    </>
  );
}
