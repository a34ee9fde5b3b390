import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';

import { getActiveLanguage } from '@/utils/active-language';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { type ColorScheme, type Colors, type PaletteId, PALETTES } from './palettes';

interface Font {
  fontFamily?: string;
  fontWeight?: '500' | '600' | '700';
}

type Fonts = Record<'regular' | 'bold' | 'serif', Font>;

const LATIN_FONTS: Fonts = {
  regular: { fontFamily: 'Nunito_600SemiBold' },
  bold: { fontFamily: 'Nunito_800ExtraBold' },
  serif: { fontFamily: 'Fraunces_600SemiBold' },
};

/** Nunito and Fraunces have no Chinese glyphs. Nunito looks one step lighter than its weight. */
const SYSTEM_FONTS: Fonts = {
  regular: { fontWeight: '500' },
  bold: { fontWeight: '700' },
  serif: { fontWeight: '600' },
};

const tokens = {
  spacing: { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radii: { control: 14, card: 18, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, control: 50 },
  motionDurationMs: 220,
};

export type TextVariant =
  | 'tab'
  | 'caption'
  | 'label'
  | 'body'
  | 'bodyStrong'
  | 'title'
  | 'serifSmall'
  | 'serif'
  | 'display'
  | 'hero';
type TextVariants = Record<TextVariant, Font & { fontSize: number; lineHeight: number }>;

function buildTextVariants(fonts: Fonts): TextVariants {
  return StyleSheet.create({
    tab: { ...fonts.bold, fontSize: 12, lineHeight: 16 },
    caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
    label: { ...fonts.bold, fontSize: 13, lineHeight: 18 },
    body: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
    bodyStrong: { ...fonts.bold, fontSize: 16, lineHeight: 22 },
    title: { ...fonts.bold, fontSize: 18, lineHeight: 24 },
    serifSmall: { ...fonts.serif, fontSize: 18, lineHeight: 24 },
    serif: { ...fonts.serif, fontSize: 22, lineHeight: 29 },
    display: { ...fonts.serif, fontSize: 34, lineHeight: 42 },
    hero: { ...fonts.serif, fontSize: 60, lineHeight: 68 },
  });
}

export type Theme = typeof tokens & {
  colorScheme: ColorScheme;
  colors: Colors;
  textVariants: TextVariants;
};
export type ColorName = keyof Colors;
export type SpacingName = keyof Theme['spacing'];
/** A colour that has a tint. The viewer is `primary` and the partner is `accent`. */
export type Tone = 'primary' | 'accent' | 'warning' | 'danger';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  export interface DefaultTheme extends Theme {}
}

export function buildTheme(
  paletteId: PaletteId,
  colorScheme: ColorScheme,
  language = getActiveLanguage(),
): Theme {
  const textVariants = buildTextVariants(language === 'zh-Hans' ? SYSTEM_FONTS : LATIN_FONTS);
  return { ...tokens, textVariants, colorScheme, colors: PALETTES[paletteId][colorScheme] };
}

/** Returns the text style of each of a theme's `colors`. */
export const getTextColorStyles = memoizeWeakly((colors: Colors) =>
  StyleSheet.create(mapValues(colors, (color) => ({ color }))),
);

type ThemeInterpolation = (props: { theme: Theme }) => string;

export function getColor(name: ColorName): ThemeInterpolation {
  return ({ theme }) => theme.colors[name];
}

export function getSpacing(name: SpacingName): ThemeInterpolation {
  return ({ theme }) => `${theme.spacing[name]}px`;
}

export function getRadius(name: keyof Theme['radii']): ThemeInterpolation {
  return ({ theme }) => `${theme.radii[name]}px`;
}

export function getSize(name: keyof Theme['sizes']): ThemeInterpolation {
  return ({ theme }) => `${theme.sizes[name]}px`;
}
