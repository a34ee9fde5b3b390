import { PALETTES } from './palettes';

const TEXT_COLORS = ['text', 'textMuted', 'primary', 'accent', 'warning', 'danger'];
const BACKGROUND_COLORS = [
  'background',
  'surface',
  'primaryTint',
  'accentTint',
  'warningTint',
  'dangerTint',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => [text, background])),
  ...['primary', 'accent', 'danger'].map((background) => ['onPrimary', background]),
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => calculateLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(PALETTES))('$name', (palette) => {
  test.each(['light', 'dark'])('text has a contrast of at least 4.5 in %s mode', (colorScheme) => {
    const colors = palette[colorScheme];

    expect(
      COLOR_PAIRS.filter(
        ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  });
});
