import { parseMarkup } from '@craftsman/domain/photos/markup';
import { MAX_SHORT_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import type { Photo } from '@craftsman/domain/records/photo';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { findAdjacentPhotoIds, updatePhoto } from '../../data/photos/photos';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { Button, IconButton } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card } from '../../ui/card';
import { Checkbox } from '../../ui/fields/checkbox';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { TextField } from '../../ui/fields/text-field';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { Screen } from '../../ui/screen';
import { createStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { RecordActions } from '../common/record-actions';
import { RouteRecord } from '../common/route-record';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { SaveProblemsBanner } from '../forms/save-problems-banner';
import { useAutosave, type Autosave } from '../forms/use-autosave';
import { CropButton } from './crop/crop-button';
import { MarkedUpImage } from './marked-up-image';

const TAGS = ['progress', 'defect'] as const;
/** The photo's share of the window's height. On a phone the fields stay visible below it. */
const MAX_HEIGHT_FRACTIONS = { phone: 0.45, desktop: 0.72 };

function AdjacentPhotoButtons({ photo: { id, projectId, takenAt } }: { photo: Photo }): ReactNode {
  const { t } = useLocalization();
  const { previousId, nextId } = useQuery(findAdjacentPhotoIds, { id, projectId, takenAt }) ?? {};
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('photos.previous')}
        disabled={!previousId}
        onPress={() => router.setParams({ id: previousId })}
      />
      <IconButton
        icon={ChevronRight}
        label={t('photos.next')}
        disabled={!nextId}
        onPress={() => router.setParams({ id: nextId })}
      />
    </>
  );
}

function PhotoFields({
  record: { caption, tag, fixedAt },
  editRecord,
}: Autosave<Photo>): ReactNode {
  const { t, formats } = useLocalization();
  const today = useToday();
  return (
    <Card style={useStyles().fields}>
      <TextField
        label={t('photos.caption')}
        multiline
        maxLength={MAX_SHORT_TEXT_LENGTH}
        value={caption}
        onChange={(text) => editRecord({ caption: text })}
      />
      <SegmentedField
        label={t('fields.status')}
        labelHidden
        value={tag}
        onChange={(value) => editRecord({ tag: value })}
        options={TAGS.map((value) => ({ value, label: t(`photos.status.${value}`) }))}
      />
      {tag === 'defect' && (
        <Checkbox
          label={t('photos.status.fixed')}
          hint={fixedAt === null ? undefined : formats.formatDate(fixedAt)}
          value={fixedAt !== null}
          onChange={(isFixed) => editRecord({ fixedAt: isFixed ? today : null })}
        />
      )}
    </Card>
  );
}

function PhotoDetail({ storedPhoto }: { storedPhoto: Photo }): ReactNode {
  const { t, formats } = useLocalization();
  const { hasSplitView } = useTheme();
  const styles = useStyles();
  const autosave = useAutosave('photos', storedPhoto, updatePhoto);
  const deleteWithUndo = useDeleteWithUndo('photos');
  const maxHeight =
    useWindowDimensions().height * MAX_HEIGHT_FRACTIONS[hasSplitView ? 'desktop' : 'phone'];
  const photo = autosave.record;
  const aspectRatio = photo.width / photo.height;
  const name = photo.caption || t('create.photo');
  const backHref = `/projects/${photo.projectId}?tab=photos`;

  async function handleDelete(): Promise<void> {
    if (await deleteWithUndo(photo.id, name)) goBack(backHref);
  }

  return (
    <Screen
      title={t('create.photo')}
      subtitle={formats.formatDateTime(photo.takenAt)}
      backHref={backHref}
      width={hasSplitView ? 'full' : 'form'}
      actions={
        <>
          <AdjacentPhotoButtons photo={photo} />
          <RecordActions onDelete={handleDelete} />
        </>
      }
      footer={
        <>
          <SaveProblemsBanner {...autosave} />
          <ButtonBar>
            <CropButton photo={photo} />
            <Button
              variant="primary"
              icon={PenLine}
              label={t('photos.markUp')}
              href={`/photos/${photo.id}/markup`}
            />
          </ButtonBar>
        </>
      }
    >
      <View style={styles.panes}>
        <View style={styles.imagePane}>
          <View
            accessible
            role="img"
            aria-label={name}
            style={[styles.image, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
          >
            <MarkedUpImage
              fileId={photo.fileId}
              size={photo}
              shapes={parseMarkup(photo.markupJson)}
              fit="contain"
            />
          </View>
        </View>
        <PhotoFields {...autosave} />
      </View>
    </Screen>
  );
}

export function PhotoScreen(): ReactNode {
  return (
    <RouteRecord collection="photos">{(photo) => <PhotoDetail storedPhoto={photo} />}</RouteRecord>
  );
}

const useStyles = createStyles(({ hasSplitView, tones }) => ({
  panes: { flexDirection: hasSplitView ? 'row' : 'column', gap: SPACING.lg },
  imagePane: { alignItems: 'center', flex: hasSplitView ? 1 : undefined },
  image: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: tones.neutral.background,
  },
  fields: hasSplitView ? { width: 300, alignSelf: 'flex-start' } : {},
}));
