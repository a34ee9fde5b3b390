import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { Icon } from '@/components/icon';
import { IconHalo } from '@/components/icon-halo';

export const OPENING_DURATION_MS = 1200;
const PARTICLE_COUNT = 18;

const Container = styled.View`
  align-items: center;
  justify-content: center;
  z-index: 1;
`;

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = 90 + 35 * (index % 3);
  const isEven = index % 2 === 0;
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${Math.cos(angle) * progress.get()}rad` },
    ],
  }));
  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <Icon name={isEven ? 'heart' : 'leaf'} color={isEven ? 'accent' : 'primary'} />
    </Animated.View>
  );
}

/** An open lock that grows, while hearts and leaves spread out from it. */
export function OpeningAnimation(): ReactElement {
  const progress = useSharedValue(0);
  const lockStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.3 * progress.get() }] }));
  useEffect(() => {
    progress.set(withTiming(1, { duration: OPENING_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <Container>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={lockStyle}>
        <IconHalo icon="lock-open" tone="accent" />
      </Animated.View>
    </Container>
  );
}
