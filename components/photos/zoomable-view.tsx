import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from 'styled-components/native';

import type { PageSize } from './photo-pager';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;

export function toggleScale(scale: number): number {
  return scale > 1 ? 1 : TOGGLED_SCALE;
}

/** Keeps the edges of content of `length` outside the view at `scale`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableViewProps {
  size: PageSize;
  /** The scale while no pinch is in progress. */
  scale: number;
  onScaleChange: (scale: number) => void;
  children: ReactNode;
}

/** Zooms with a pinch or a double tap, and pans while it is zoomed. */
export function ZoomableView({
  size: { width, height },
  scale,
  onScaleChange,
  children,
}: ZoomableViewProps): ReactElement {
  const { motionDurationMs } = useTheme();
  const animatedScale = useSharedValue(scale);
  const offset = useSharedValue({ x: 0, y: 0 });
  useEffect(() => {
    animatedScale.set(withTiming(scale, { duration: motionDurationMs }));
    if (scale === 1) offset.set(withTiming({ x: 0, y: 0 }, { duration: motionDurationMs }));
  }, [animatedScale, offset, scale, motionDurationMs]);

  function setOffset(x: number, y: number): void {
    'worklet';
    offset.set({
      x: clampOffset(x, width, animatedScale.get()),
      y: clampOffset(y, height, animatedScale.get()),
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(animatedScale.get() * scaleChange, 1, MAX_SCALE);
      const scaleDelta = newScale / animatedScale.get() - 1;
      const { x, y } = offset.get();
      animatedScale.set(newScale);
      // The point between the fingers stays in place.
      setOffset(
        x - (focalX - width / 2 - x) * scaleDelta,
        y - (focalY - height / 2 - y) * scaleDelta,
      );
    })
    .onEnd(() => scheduleOnRN(onScaleChange, animatedScale.get()));
  const pan = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setOffset(offset.get().x + changeX, offset.get().y + changeY),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .runOnJS(true)
    .onStart(() => onScaleChange(toggleScale(scale)));

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: animatedScale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
