import Ionicons from '@expo/vector-icons/Ionicons';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { type ColorName, getRadius, getTextColorStyles, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const Tile = styled.View<{ $tone: Tone }>`
  width: 42px;
  height: 42px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('control')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

const getGlyphStyle = memoize(
  (fontSize: number) =>
    StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), fontSize } }).glyph,
);

/**
 * Icons are decorative: the control around one carries the label. `App` has loaded the font, so
 * this omits the two components with which `<Ionicons>` waits for it.
 */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[getGlyphStyle(size), getTextColorStyles(useTheme().colors)[color]]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <Tile $tone={tone}>
      <Icon name={icon} color={tone} />
    </Tile>
  );
}
