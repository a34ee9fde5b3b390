import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { Icon } from '@/components/icon';
import { getRadius, type Tone } from '@/constants/theme';

import { SIGNAL_KINDS, type SignalKind } from './signal-kinds';

export const DISC_SIZE = 180;
const MAX_SCALE_INCREASE = 0.25;
const MAX_GLOW_OPACITY = 0.2;

// Reduced motion removes the scaling only, so that the rhythm stays visible as a glow.
const RISE_TIMING = { duration: 60, reduceMotion: ReduceMotion.Never };
const FALL_TIMING = { duration: 180, reduceMotion: ReduceMotion.Never };

const Disc = styled.View<{ $tone: Tone }>`
  width: ${DISC_SIZE}px;
  height: ${DISC_SIZE}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

/** `startPulse` animates `intensity` from 0 to 1 and back. */
export function usePulse(): { intensity: SharedValue<number>; startPulse: () => void } {
  const intensity = useSharedValue(0);
  function startPulse(): void {
    intensity.set(
      withSequence(ReduceMotion.Never, withTiming(1, RISE_TIMING), withTiming(0, FALL_TIMING)),
    );
  }
  return { intensity, startPulse };
}

interface PulseProps {
  kind: SignalKind;
  intensity: SharedValue<number>;
}

export function PulsingIcon({
  kind,
  intensity,
  size,
}: PulseProps & { size: number }): ReactElement {
  const { icon, tone } = SIGNAL_KINDS[kind];
  const scaleIncrease = useReducedMotion() ? 0 : MAX_SCALE_INCREASE;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + scaleIncrease * intensity.get() }],
  }));
  return (
    <Animated.View style={scaleStyle}>
      <Icon name={icon} size={size} color={tone} />
    </Animated.View>
  );
}

export function PulsingDisc({ kind, intensity }: PulseProps): ReactElement {
  const { tone } = SIGNAL_KINDS[kind];
  const backgroundColor = useTheme().colors[tone];
  const glowStyle = useAnimatedStyle(() => ({ opacity: MAX_GLOW_OPACITY * intensity.get() }));
  return (
    <Disc $tone={tone}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, glowStyle]} />
      <PulsingIcon kind={kind} intensity={intensity} size={DISC_SIZE / 2} />
    </Disc>
  );
}
