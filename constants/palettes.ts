export type ColorScheme = 'light' | 'dark';
export type PaletteId = 'blossom' | 'meadow' | 'dusk';

/** The same in every palette. `onPhoto` on the scrim is readable even over a white photo. */
const photoColors = { photoScrim: '#17161FA6', onPhoto: '#FFFFFF' };

const blossomLight = {
  ...photoColors,
  background: '#FFF7F9',
  surface: '#FFFFFF',
  border: '#EDE3E9',
  text: '#2B3040',
  textMuted: '#62677A',
  primary: '#2C6AA3',
  primaryTint: '#E6F1FB',
  accent: '#B23A68',
  accentTint: '#FDE7EF',
  onPrimary: '#FFFFFF',
  warning: '#7A5410',
  warningTint: '#FFF2D6',
  danger: '#B8323F',
  dangerTint: '#FDE8E9',
};

export type Colors = typeof blossomLight;

const blossomDark: Colors = {
  ...photoColors,
  background: '#17161F',
  surface: '#23222E',
  border: '#353343',
  text: '#F3F0F6',
  textMuted: '#B0ADC0',
  primary: '#92C3EE',
  primaryTint: '#1F3145',
  accent: '#F5A3C0',
  accentTint: '#40222F',
  onPrimary: '#17161F',
  warning: '#F2CE85',
  warningTint: '#3A2F18',
  danger: '#FF9AA2',
  dangerTint: '#432226',
};

export const PALETTES: Record<PaletteId, Record<ColorScheme, Colors>> = {
  blossom: { light: blossomLight, dark: blossomDark },
  meadow: {
    light: {
      ...blossomLight,
      background: '#F7FAF4',
      border: '#E1E9DD',
      text: '#26332C',
      textMuted: '#59675F',
      primary: '#2A6F55',
      primaryTint: '#E2F3EA',
      accent: '#A5481F',
      accentTint: '#FDEBDF',
    },
    dark: {
      ...blossomDark,
      background: '#141A17',
      surface: '#1F2823',
      border: '#313D36',
      text: '#EFF4F0',
      textMuted: '#A9B7AE',
      primary: '#8FD3B2',
      primaryTint: '#1C382C',
      accent: '#F5B48F',
      accentTint: '#402A1D',
      onPrimary: '#141A17',
    },
  },
  dusk: {
    light: {
      ...blossomLight,
      background: '#F9F7FE',
      border: '#E7E2F2',
      text: '#2E2A44',
      textMuted: '#645F7C',
      primary: '#6049B0',
      primaryTint: '#EEE9FC',
      accent: '#14707A',
      accentTint: '#DFF3F4',
    },
    dark: {
      ...blossomDark,
      background: '#161423',
      surface: '#221F34',
      border: '#35314C',
      primary: '#BDAEF7',
      primaryTint: '#2E2752',
      accent: '#86D5DC',
      accentTint: '#17363B',
      onPrimary: '#161423',
    },
  },
};
