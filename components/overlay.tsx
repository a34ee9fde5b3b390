import { Portal, PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { FlexColumn } from './layout';

interface OverlayHostHandle {
  hostName: string;
  /** Returns the function that unregisters. */
  registerOverlay: () => () => void;
}

const OverlayHostContext = createContext<OverlayHostHandle | null>(null);

/**
 * Draws the overlays of `children` above them. Unlike native modals, these stack in any order on
 * iOS and stay beneath toasts and the app lock.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const hostName = useId();
  const [overlayCount, setOverlayCount] = useState(0);
  const handle = useMemo<OverlayHostHandle>(
    () => ({
      hostName,
      registerOverlay() {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
      },
    }),
    [hostName],
  );
  return (
    <OverlayHostContext value={handle}>
      <FlexColumn $gap="none" collapsable={false} aria-hidden={overlayCount > 0}>
        {children}
      </FlexColumn>
      <PortalHost name={hostName} />
    </OverlayHostContext>
  );
}

interface OverlayProps {
  isVisible: boolean;
  placement: 'bottom' | 'center';
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onRequestClose: () => void;
  /** Called after the exit animation. */
  onHidden?: () => void;
  /** They render one commit after their owner, so a text input must hold its state inside them. */
  children: ReactNode;
}

/** The only importer of react-native-modal, whose InteractionManager React Native 0.89 removes. */
export function Overlay({
  isVisible,
  placement,
  onRequestClose,
  onHidden,
  children,
}: OverlayProps): ReactElement {
  const host = useContext(OverlayHostContext);
  const overlayId = useId();
  const { motionDurationMs } = useTheme();
  const isSliding = !useReducedMotion() && placement === 'bottom';
  useEffect(() => host?.registerOverlay(), [host]);
  // Pressing a button does not blur the field that this overlay covers.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal name={overlayId} hostName={host?.hostName}>
      <Modal
        key={overlayId}
        isVisible={isVisible}
        coverScreen={false}
        deviceHeight={useSafeAreaFrame().height}
        backdropOpacity={0.5}
        animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
        animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={motionDurationMs}
        animationOutTiming={motionDurationMs}
        backdropTransitionInTiming={motionDurationMs}
        backdropTransitionOutTiming={motionDurationMs}
        useNativeDriver
        onBackdropPress={onRequestClose}
        onBackButtonPress={onRequestClose}
        onAccessibilityEscape={onRequestClose}
        onModalHide={onHidden}
        style={{ margin: 0, justifyContent: placement === 'bottom' ? 'flex-end' : 'center' }}
      >
        {children}
      </Modal>
    </Portal>
  );
}
