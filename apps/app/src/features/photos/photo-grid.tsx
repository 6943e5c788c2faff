import { splitIntoRows } from '@craftsman/domain/photos/split-into-rows';
import type { Photo } from '@craftsman/domain/records/photo';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { PagedResult } from '../../data/store/use-query';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';

const MIN_TILE_WIDTHS = { phone: 108, desktop: 150 };

interface PhotoGridProps {
  photos: PagedResult<Photo>;
  renderTile: (photo: Photo) => ReactNode;
  emptyState: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
}

/** A virtualised grid that fills its parent. */
export function PhotoGrid({
  photos: { items, loadMore },
  renderTile,
  emptyState,
  contentStyle,
}: PhotoGridProps): ReactNode {
  const { hasSidebar } = useTheme();
  const [width, setWidth] = useState(0);
  const minTileWidth = hasSidebar ? MIN_TILE_WIDTHS.desktop : MIN_TILE_WIDTHS.phone;
  const columnCount = Math.floor(width / minTileWidth);
  return (
    <Column flex={1} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {columnCount > 0 && items && (
        <VirtualList
          data={splitIntoRows(items, columnCount)}
          keyExtractor={(row, index) => String(index)}
          renderItem={({ item: row }) => (
            <View style={{ flexDirection: 'row' }}>
              {row.map((photo) => (
                <View key={photo.id} style={{ width: `${100 / columnCount}%` }}>
                  {renderTile(photo)}
                </View>
              ))}
            </View>
          )}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          ListEmptyComponent={emptyState}
          contentContainerStyle={contentStyle}
        />
      )}
    </Column>
  );
}
