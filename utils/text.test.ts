import { getInitial } from './text';

test.each([
  ['🇧🇷 Ana', '🇧🇷'],
  ['👩🏽‍🚀 Ana', '👩🏽‍🚀'],
  ['e\u0301mile', 'E\u0301'],
  [' \u200Bana', 'A'],
  ['किरण', 'कि'],
  ['\u200B', undefined],
])('the initial of %j is %j', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
