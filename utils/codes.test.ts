import { buildInviteMessage, parseInviteCode, parseSignInCode } from './codes';

test.each([
  ['  123 456', '', '123456'],
  ['123456 is your Twinleaf code', '', '123456'],
  ['١٢٣٤٥٦', '', '123456'],
  ['１２３', '', '123'],
  ['1234567', '123456', '123456'],
  ['999999123456', '999999', '123456'],
])('sign-in input %j after %j is the code %j', (text, previousCode, expectedCode) => {
  expect(parseSignInCode(text, previousCode)).toBe(expectedCode);
});

test.each([
  'k7m-4qx',
  ' K7M 4QX ',
  'K7M4QX :)',
  'code is k7m4qx',
  'K7M4QX, thanks',
  'k7m4qx thanks',
  'k7m-4qx thanks',
  buildInviteMessage('K7M4QX'),
])('invite input %j is the code K7M4QX', (text) => {
  expect(parseInviteCode(text, '')).toBe('K7M4QX');
});
