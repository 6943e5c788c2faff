import type { ReactNode } from 'react';

/** An overlay covers the whole window while it is mounted. `children` draw its background. */
export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}
