import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { getColor, getRadius } from '@/constants/theme';

const Track = styled.View`
  height: 14px;
  align-self: stretch;
  overflow: hidden;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('primaryTint')};
`;

/** `progress` is clamped to the range from 0 to 1. */
export function ProgressBar({
  progress,
  label,
}: {
  progress: number;
  label: string;
}): ReactElement {
  const { colors, motionDurationMs } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: motionDurationMs }));
  }, [animatedPercent, percent, motionDurationMs]);

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Animated.View style={[{ flex: 1, backgroundColor: colors.primary }, widthStyle]} />
    </Track>
  );
}
