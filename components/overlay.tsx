import { Portal, PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useId,
} from 'react';
import { Keyboard } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { createStore, useStore } from 'zustand';

import { FlexColumn } from './layout';
import { useTapBlocker } from './tap-blocker';

/** The mounted overlays of all hosts, in the order in which they opened. */
const overlayStore = createStore<{ overlayId: string; hostName: string }[]>(() => []);

/** Returns the function that unregisters. */
function registerOverlay(overlayId: string, hostName: string): () => void {
  const overlay = { overlayId, hostName };
  overlayStore.setState((overlays) => [...overlays, overlay], true);
  return () =>
    overlayStore.setState((overlays) => overlays.filter((other) => other !== overlay), true);
}

function getTopOverlayId(hostName: string): string | undefined {
  return overlayStore.getState().findLast((overlay) => overlay.hostName === hostName)?.overlayId;
}

export function hasOverlay(hostName: string): boolean {
  return getTopOverlayId(hostName) !== undefined;
}

interface OverlayHostProps {
  hostName: string;
  /** False while another screen is above the host. */
  isFocused: boolean;
  children: ReactNode;
}

// These are separate, so that a change of focus does not render the callers of `useIsCovered`.
const HostNameContext = createContext<string | null>(null);
const HostFocusContext = createContext(true);

function useHostName(): string {
  const hostName = useContext(HostNameContext);
  if (!hostName) throw new Error('useHostName requires an OverlayHost');
  return hostName;
}

/** Returns whether a sheet or viewer is open on the caller's screen. */
export function useIsCovered(): boolean {
  const hostName = useHostName();
  return useStore(overlayStore, () => hasOverlay(hostName));
}

/**
 * Draws the overlays of `children` above them. Unlike native modals, these stack in any order on
 * iOS and stay beneath later screens, toasts and the app lock.
 */
export function OverlayHost({ hostName, isFocused, children }: OverlayHostProps): ReactElement {
  const isCovered = useStore(overlayStore, () => hasOverlay(hostName));
  return (
    <HostNameContext value={hostName}>
      <HostFocusContext value={isFocused}>
        <FlexColumn $gap="none" collapsable={false} aria-hidden={isCovered}>
          {children}
        </FlexColumn>
        <PortalHost name={hostName} />
      </HostFocusContext>
    </HostNameContext>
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
  const hostName = useHostName();
  const isFocused = useContext(HostFocusContext);
  const overlayId = useId();
  const isOnTop = useStore(overlayStore, () => getTopOverlayId(hostName) === overlayId);
  const blockTaps = useTapBlocker();
  const { motionDurationMs } = useTheme();
  const isSliding = !useReducedMotion() && placement === 'bottom';
  useEffect(() => registerOverlay(overlayId, hostName), [overlayId, hostName]);
  // A second tap on the opening button would land on the backdrop, or confirm a dialog.
  useEffect(() => blockTaps(), [blockTaps]);
  // Pressing a button does not blur the field that this overlay covers.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal name={overlayId} hostName={hostName}>
      <Modal
        key={overlayId}
        isVisible={isVisible}
        aria-hidden={!isOnTop}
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
        // Only null passes the press on: undefined selects a default handler, which consumes it.
        onBackButtonPress={isFocused ? onRequestClose : (null as never)}
        onAccessibilityEscape={onRequestClose}
        onModalHide={onHidden}
        style={{ margin: 0, justifyContent: placement === 'bottom' ? 'flex-end' : 'center' }}
      >
        {children}
      </Modal>
    </Portal>
  );
}
