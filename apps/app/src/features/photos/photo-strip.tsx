import type { PhotoSnapshot } from '@craftsman/domain/records/photo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme';
import { PhotoTile } from './photo-tile';

interface PhotoStripProps<Item> {
  photos: Item[];
  /** The default tile is not pressable. */
  renderTile?: (photo: Item) => ReactNode;
}

/** A few photos inside a scrolling screen. */
export function PhotoStrip<Item extends PhotoSnapshot>({
  photos,
  renderTile = (photo) => <PhotoTile photo={photo} />,
}: PhotoStripProps<Item>): ReactNode {
  if (photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      {photos.map((photo) => (
        <View key={photo.fileId} style={styles.cell}>
          {renderTile(photo)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', maxWidth: 160 },
});
