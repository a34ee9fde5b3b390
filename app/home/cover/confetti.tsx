import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { Icon, type IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';

const STAGGER_DELAY_MS = 90;

interface ConfettiPiece {
  icon: IconName;
  tone: Tone;
  size: number;
  position: { top: number; left: DimensionValue };
}

/** The positions are along the top edge, clear of the cover's text and its photo button. */
const PIECES: ConfettiPiece[] = [
  { icon: 'sparkles', tone: 'accent', size: 22, position: { top: 14, left: '5%' } },
  { icon: 'ellipse', tone: 'primary', size: 7, position: { top: 12, left: '20%' } },
  { icon: 'heart', tone: 'primary', size: 15, position: { top: 26, left: '31%' } },
  { icon: 'star', tone: 'accent', size: 12, position: { top: 10, left: '44%' } },
  { icon: 'sparkles', tone: 'primary', size: 20, position: { top: 26, left: '56%' } },
  { icon: 'ellipse', tone: 'accent', size: 7, position: { top: 12, left: '68%' } },
  { icon: 'heart', tone: 'accent', size: 16, position: { top: 30, left: '74%' } },
];

/** Fills its parent. The pieces appear one after another, or at once with reduced motion. */
export function Confetti(): ReactElement {
  const { motionDurationMs } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity: 0.7, pointerEvents: 'none' }]}>
      {PIECES.map(({ icon, tone, size, position }, index) => (
        <Animated.View
          key={index}
          entering={ZoomIn.duration(motionDurationMs).delay(index * STAGGER_DELAY_MS)}
          style={{ position: 'absolute', ...position }}
        >
          <Icon name={icon} size={size} color={tone} />
        </Animated.View>
      ))}
    </View>
  );
}
