import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureProps } from './picture-props';

/** A decorative image that fills its parent. */
export function Picture({ uri, fit }: PictureProps): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit={fit}
      cachePolicy="memory"
      recyclingKey={uri}
      style={StyleSheet.absoluteFill}
    />
  );
}
