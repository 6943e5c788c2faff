import type { PickedFile } from '../platform/picked-file';

export interface DropZoneProps {
  /** Receives files of any type and size. */
  onDrop: (files: PickedFile[]) => unknown;
  /** Omits the line that tells a desktop user about dropping. */
  hintHidden?: boolean;
}
