import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import { MAX_PATTERN_DURATION_MS } from '@/constants/limits';

import { DISC_SIZE } from './pulse';
import type { RecordingStatus } from './use-tap-recorder';

const STROKE_WIDTH = 7;
const RING_SIZE = DISC_SIZE + 4 * STROKE_WIDTH;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

// The ring shows the remaining time, so it also advances with reduced motion.
const RECORDING_TIMING = {
  duration: MAX_PATTERN_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const Container = styled.View`
  width: ${RING_SIZE}px;
  height: ${RING_SIZE}px;
  align-items: center;
  justify-content: center;
`;

/** The rotation moves the start of the stroke from the right to the top. */
const RingLayer = styled.View`
  position: absolute;
  transform: rotate(-90deg);
`;

/** Surrounds `children` with a ring that fills over the longest possible recording. */
export function RecordingRing({
  status,
  children,
}: {
  status: RecordingStatus;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  useEffect(() => {
    if (status === 'recording') progress.set(withTiming(1, RECORDING_TIMING));
    else progress.set(status === 'finished' ? 1 : 0);
  }, [progress, status]);

  return (
    <Container>
      <RingLayer aria-hidden>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={animatedProps}
          />
        </Svg>
      </RingLayer>
      {children}
    </Container>
  );
}
