import { truncateText } from './truncate-text';

test.each([
  ['text at the limit is unchanged', 'Night train', 'Night train'],
  ['longer text ends after a word', 'A night train north', 'A night…'],
  ['text without spaces fills the limit', '春天一起去京都看樱花再去箱根', '春天一起去京都看樱花…'],
  ['a flag is not split', 'Trip🇯🇵🇧🇷a🇩🇪🇪🇸', 'Trip🇯🇵🇧🇷a…'],
])('%s', (_name, text, expectedText) => {
  expect(truncateText(text, 11)).toBe(expectedText);
});
