import type { Rectangle, Size } from '@craftsman/domain/photos/geometry';
import type { ReactNode } from 'react';

export interface Cropper {
  /** Resolves to the selection in pixels of `size`, or to `null` if the user cancels. */
  requestCrop: (imageUri: string, size: Size) => Promise<Rectangle | null>;
  /** Must be rendered. It is empty on a phone, where a native screen crops. */
  cropperElement: ReactNode;
}
