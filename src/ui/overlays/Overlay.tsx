import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useBackSteps } from '@/platform/device/back';

import { useOpenDialog } from './open-dialogs';
import { OnBar } from '../controls/IconButton';

interface Layer {
  /** How many overlays deep: 0 on a screen. */
  depth: number;
  /** Whether the system has finished presenting it. */
  shown: boolean;
  /** Whether a field that takes the cursor now gets the keyboard. */
  takesKeys: boolean;
  /** Whether another overlay is open over this one. */
  covered?: boolean;
  /** Says that another overlay is open over this one, which screen readers should then pass by. */
  cover?: (covered: boolean) => void;
}

const LayerContext = createContext<Layer>({ depth: 0, shown: true, takesKeys: true });

export const useLayer = (): Layer => useContext(LayerContext);

/** Android shows a dialog's window first and gives it the keys a moment later, with no event to say so. */
const ANDROID_FOCUS_MS = 100;

export interface OverlayProps {
  title: string;
  onClose(): void;
  /** Most overlays are simply mounted while they are open. The others take these three from `useDialogWindow`. */
  visible?: boolean;
  onShown?: () => void;
  /** Called on iOS once an overlay that is no longer `visible` has left the screen. */
  onGone?: () => void;
  children?: ReactNode;
}

/** A window over the screen, which Back and Escape close. It holds a dialog, or a whole `Screen`. */
export function Overlay(props: OverlayProps): ReactElement {
  const { title, onClose, visible = true, onShown, onGone, children } = props;
  const { depth, cover: coverBelow } = useLayer();
  const [covered, cover] = useState(false);
  const [shown, setShown] = useState(false);
  const [takesKeys, setTakesKeys] = useState(Platform.OS !== 'android');
  const layer = useMemo(
    () => ({ depth: depth + 1, shown, takesKeys, covered, cover }),
    [depth, shown, takesKeys, covered],
  );
  useBackSteps(visible ? 1 : 0, onClose);
  useOpenDialog(visible);
  useEffect(() => {
    if (!visible) return undefined;
    coverBelow?.(true);
    return () => coverBelow?.(false);
  }, [visible, coverBelow]);
  return (
    <Modal
      transparent
      visible={visible}
      aria-label={title}
      aria-hidden={covered}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => {
        if (!takesKeys) setTimeout(() => setTakesKeys(true), ANDROID_FOCUS_MS);
        setShown(true);
        onShown?.();
      }}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      {/* The window covers the tab bar and the sample strip, so it has edges of its own. */}
      <SafeAreaProvider onAccessibilityEscape={onClose} style={styles.window}>
        <BottomTabBarHeightContext value={undefined}>
          <LayerContext value={layer}>
            <OnBar value={false}>{children}</OnBar>
          </LayerContext>
        </BottomTabBarHeightContext>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { backgroundColor: 'rgba(4, 18, 22, 0.6)' } });
