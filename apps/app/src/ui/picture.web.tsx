import type { ReactNode } from 'react';
import type { PictureProps } from './picture-props';

/** On the web, expo-image measures each image and renders it several times. */
export function Picture({ uri, fit }: PictureProps): ReactNode {
  return (
    <img
      alt=""
      src={uri}
      decoding="async"
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
