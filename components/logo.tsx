import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** The mark keeps its colours in every palette. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Path d="M58 104C26 84 8 58 14 20c32 0 50 26 44 84z" fill="#7DB3E2" />
      <Path d="M62 104c32-20 50-46 44-84-32 0-50 26-44 84z" fill="#F09DBB" />
      <Path
        d="M55 94C48 72 40 56 29 39M65 94c7-22 15-38 26-55"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.8}
      />
    </Svg>
  );
}
