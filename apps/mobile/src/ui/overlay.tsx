import { type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { noteClosing, untilNothingCloses } from '@/platform/presenting';
import { Cover, Coverable } from './cover';

interface OverlayProps {
  readonly label: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

function useTurnToOpen(): boolean {
  const [isOpen, setOpen] = useState(Platform.OS !== 'ios');
  // A layout effect, so that an overlay which replaces this one already knows.
  useLayoutEffect(() => noteClosing, []);
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    void untilNothingCloses().then(() => setOpen(true));
  }, []);
  return isOpen;
}

/** Lies over the whole app for as long as it is rendered. Android's back button and Escape close it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const isCovered = use(Cover) !== undefined;
  return (
    <Modal
      visible={useTurnToOpen()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={() => !isCovered && onClose()}
    >
      {/* A Modal floats above the app's own cover. */}
      <Coverable>{children}</Coverable>
    </Modal>
  );
}
