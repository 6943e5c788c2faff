import { toggleId } from '@craftsman/domain/lists/toggle-id';
import { splitIntoRows } from '@craftsman/domain/photos/split-into-rows';
import type { Photo } from '@craftsman/domain/records/photo';
import isDeepEqual from 'fast-deep-equal';
import Camera from 'lucide-react-native/icons/camera';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedResult } from '../../data/store/use-query';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { createStyles, SPACING, useTheme } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { PhotoTile } from './photo-tile';

const MIN_TILE_WIDTHS = { phone: 108, desktop: 160 };
const CAPTION_HEIGHT = 20;

/** Receives a function, because the list may change before the update is applied. */
export type ChangePhotoIds = (updateIds: (photoIds: string[]) => string[]) => void;

interface PhotoGridProps {
  photos: PagedResult<Photo>;
  /** While it is set, a tile toggles its photo instead of opening it. */
  selection?: { photoIds: string[]; onChange: ChangePhotoIds };
}

const MemoizedPhotoTile = memo(PhotoTile, isDeepEqual);

/** A virtualised grid that fills its parent. */
export function PhotoGrid({ photos: { items, loadMore }, selection }: PhotoGridProps): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const columnCount = Math.floor(width / MIN_TILE_WIDTHS[hasSidebar ? 'desktop' : 'phone']);

  // The key is the column, so that the phone's list can recycle a row's tiles.
  function renderCell(photo: Photo, columnIndex: number): ReactNode {
    const pressProps = selection
      ? {
          checked: selection.photoIds.includes(photo.id),
          onPress: () => selection.onChange((ids) => toggleId(ids, photo.id)),
        }
      : { href: `/photos/${photo.id}` };
    return (
      <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
        <MemoizedPhotoTile photo={photo} {...pressProps} />
      </View>
    );
  }

  return (
    <Column flex={1} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {columnCount > 0 && items && (
        <VirtualList
          items={splitIntoRows(items, columnCount)}
          getKey={(row, index) => String(index)}
          renderRow={(row) => <View style={styles.row}>{row.map(renderCell)}</View>}
          estimatedRowHeight={Math.round(width / columnCount) + CAPTION_HEIGHT}
          onEndReached={loadMore}
          emptyState={
            <EmptyState
              icon={Camera}
              title={t('photos.emptyTitle')}
              message={t('photos.emptyMessage')}
            />
          }
          contentStyle={styles.content}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ hasSidebar }) => ({
  // The tiles' own padding completes the screen's margin.
  content: {
    paddingHorizontal: (hasSidebar ? SPACING.xl : SPACING.lg) - SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  row: { flexDirection: 'row' },
}));
