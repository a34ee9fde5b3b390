import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native';

import { getColor, getRadius, getSpacing, type Tone } from '@/constants/theme';

import { Touchable } from './touchable';

const cardStyle = css<{ $tone?: Tone }>`
  padding: ${getSpacing('lg')};
  gap: ${getSpacing('sm')};
  border: 1px solid ${getColor('border')};
  border-radius: ${getRadius('card')};
  background-color: ${({ theme, $tone }) => theme.colors[$tone ? (`${$tone}Tint` as const) : 'surface']};
`;

/** `$tone` replaces the surface colour with a tint. */
export const Card = styled.View<{ $tone?: Tone }>`
  ${cardStyle}
`;

export const TouchableCard = styled(Touchable)<{ $tone?: Tone }>`
  ${cardStyle}
`;

/** Fills its parent with the gradient from the viewer's tint to the partner's. */
export function TintGradient(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryTint, colors.accentTint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function GradientCard({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps} style={[{ overflow: 'hidden' }, style]}>
      <TintGradient />
      {children}
    </Card>
  );
}
