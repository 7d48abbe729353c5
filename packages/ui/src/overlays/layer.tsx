import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** iOS shows a second modal only if it is rendered inside the first, so layers nest rather than share a root. */
export function Layer({ title, onClose, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
