import type { FunctionComponent } from 'react';
import type { DropZoneProps } from './drop-zone-props';

/** Files can be dropped in a browser only. */
export const DropZone: FunctionComponent<DropZoneProps> = () => null;
