import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from './toast';

/**
 * The privacy cover or lock screen while one is shown, otherwise null. A modal has its own
 * native window above the app's root view, so each `Overlay` draws the cover again.
 */
export const CoverContext = createContext<ReactNode>(null);

interface Props {
  /** The accessibility label. */
  label: string;
  /** Called by Android's back button, unless the overlay is covered. */
  onClose(): void;
  children: ReactNode;
}

/** A transparent modal over the whole window, shown while it is mounted. Holds a `Screen` or a `Sheet`'s panel. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const cover = useContext(CoverContext);
  const isCovered = cover !== null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => {
        if (!isCovered) {
          onClose();
        }
      }}
    >
      {/* A change of `aria-hidden` reparents a collapsable view's children, which dismisses a nested modal on iOS. */}
      <GestureHandlerRootView
        aria-hidden={isCovered}
        collapsable={false}
        style={styles.root}
      >
        {children}
        <ToastHost />
      </GestureHandlerRootView>
      {cover}
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
