import { buildInviteMessage, parseInviteCode, parseSignInCode } from './codes';

test.each([
  ['  123 456', '', '123456'],
  ['123456 is your Twinleaf code', '', '123456'],
  ['١٢٣٤٥٦', '', '123456'],
  ['１２３', '', '123'],
  ['Valid for 10 minutes: 123456', '', '123456'],
  ['On 2027-01-08 at 10:15, 123 456 is your code', '', '123456'],
  ['98Valid for 10 minutes: 123456', '98', '123456'],
  ['12345698', '98', '123456'],
  ['123456', '12345', '123456'],
  ['12345', '123456', '12345'],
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

test.each([
  'the code is pqzyzb',
  'Thanks, the code is pqzyzb',
  'hey use pqzyzb',
  'use PQZ YZB thanks',
  'Buenas, el código es pqzyzb',
  '邀请码是pqzyzb。',
  `${buildInviteMessage('PQZYZB')} THANKS`,
  `THANKS ${buildInviteMessage('PQZYZB')}`,
])('invite input %j is the code PQZYZB, which has no digit', (text) => {
  expect(parseInviteCode(text, '')).toBe('PQZYZB');
});

test.each([
  [`ABC${buildInviteMessage('PQZYZB')}`, 'ABC', 'PQZYZB'],
  [`${buildInviteMessage('PQZYZB')}ABC`, 'ABC', 'PQZYZB'],
  [`A${buildInviteMessage('PQZYZB')}BC`, 'ABC', 'PQZYZB'],
  ['K7M4QXpqzyzb', 'K7M4QX', 'PQZYZB'],
  ['K7M4Qx', 'K7M4Q', 'K7M4QX'],
  ['K7M4QXa', 'K7M4QX', 'K7M4QX'],
  ['K7M4Q', 'K7M4QX', 'K7M4Q'],
])('invite input %j after %j is the code %j', (text, previousCode, expectedCode) => {
  expect(parseInviteCode(text, previousCode)).toBe(expectedCode);
});
