import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { Tone } from '@/constants/theme';

/** A vinyl disc halfway out of its sleeve, in the colour of whoever added the song. */
export function SongArtwork({ tone }: { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const color = colors[tone];
  const tint = colors[`${tone}Tint`];
  return (
    <Svg width={76} height={56} aria-hidden>
      <Circle cx={50} cy={28} r={25} fill={color} />
      <Circle cx={50} cy={28} r={19} fill="none" stroke={tint} strokeOpacity={0.5} />
      <Circle cx={50} cy={28} r={14} fill="none" stroke={tint} strokeOpacity={0.5} />
      <Rect width={56} height={56} rx={10} fill={tint} />
      <Path
        d="M24 36V20l13-3v16"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={21} cy={36} r={4} fill={color} />
      <Circle cx={34} cy={33} r={4} fill={color} />
    </Svg>
  );
}
