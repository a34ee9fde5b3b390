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
  position: { top: DimensionValue; left?: DimensionValue; right?: DimensionValue };
}

/** The positions are near the edges, clear of the card's text. */
const PIECES: ConfettiPiece[] = [
  { icon: 'sparkles', tone: 'accent', size: 22, position: { top: '8%', left: '4%' } },
  { icon: 'heart', tone: 'accent', size: 16, position: { top: '9%', right: '5%' } },
  { icon: 'star', tone: 'primary', size: 11, position: { top: '32%', left: '3%' } },
  { icon: 'sparkles', tone: 'primary', size: 20, position: { top: '50%', right: '4%' } },
  { icon: 'ellipse', tone: 'primary', size: 7, position: { top: '5%', left: '22%' } },
  { icon: 'star', tone: 'accent', size: 12, position: { top: '30%', right: '3%' } },
  { icon: 'heart', tone: 'primary', size: 15, position: { top: '52%', left: '5%' } },
  { icon: 'ellipse', tone: 'accent', size: 7, position: { top: '4%', right: '20%' } },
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
