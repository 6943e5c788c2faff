import type { Size } from '@craftsman/domain/photos/geometry';
import type { MarkupShape } from '@craftsman/domain/photos/markup';
import { createMarkupPaths } from '@craftsman/domain/photos/markup-paths';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFileUri } from '../../data/files/use-file-uri';
import { Icon } from '../../ui/icon';
import { Picture } from '../../ui/picture';

interface MarkedUpImageProps {
  fileId: string;
  /** The pixel size of the full photo, also where `fileId` is its thumbnail. */
  size: Size;
  shapes: MarkupShape[];
  fit: 'contain' | 'cover';
}

/** Fills its parent. A placeholder stands in while the file is not on this device. */
export function MarkedUpImage({ fileId, size, shapes, fit }: MarkedUpImageProps): ReactNode {
  const uri = useFileUri(fileId);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {uri === null && <Icon glyph={ImageIcon} />}
      {!!uri && <Picture uri={uri} fit={fit} />}
      {shapes.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${size.width} ${size.height}`}
          preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
          style={StyleSheet.absoluteFill}
        >
          {createMarkupPaths(shapes, size).map(({ pathData, color, strokeWidth }, index) => (
            <Path
              key={index}
              d={pathData}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
