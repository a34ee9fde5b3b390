import { type ColorScheme, type Colors, type PaletteId, PALETTES } from './palettes';

const fonts = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  serif: 'Fraunces_600SemiBold',
};

const tokens = {
  spacing: { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radii: { control: 14, card: 18, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, control: 50 },
  motionDurationMs: 220,
  textVariants: {
    tab: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    serif: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 29 },
    display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 42 },
    hero: { fontFamily: fonts.serif, fontSize: 60, lineHeight: 68 },
  },
};

export type Theme = typeof tokens & { colorScheme: ColorScheme; colors: Colors };
export type ColorName = keyof Colors;
export type SpacingName = keyof Theme['spacing'];
export type TextVariant = keyof Theme['textVariants'];
/** A colour that has a tint. The viewer is `primary` and the partner is `accent`. */
export type Tone = 'primary' | 'accent' | 'warning' | 'danger';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  export interface DefaultTheme extends Theme {}
}

export function buildTheme(paletteId: PaletteId, colorScheme: ColorScheme): Theme {
  return { ...tokens, colorScheme, colors: PALETTES[paletteId][colorScheme] };
}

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
