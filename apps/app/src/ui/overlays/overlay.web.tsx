import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay-props';

export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
