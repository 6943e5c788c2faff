import type { ReactNode } from 'react';
import type { PickedFile } from '../../../platform/picked-file';

export interface Camera {
  /** Resolves to an empty array if the user cancels. */
  capturePhoto: () => Promise<PickedFile[]>;
  /** Must be rendered. It is empty where the device has a camera app. */
  viewfinder: ReactNode;
}
