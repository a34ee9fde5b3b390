import { buildOptionalTextSchema, buildRequiredTextSchema, emailSchema } from './validation';

const noteSchema = buildOptionalTextSchema(280);

test('the limit counts code points after trimming', () => {
  expect(noteSchema.validateSync(` ${'😀'.repeat(280)} `)).toBe('😀'.repeat(280));
});

test('text over the limit is refused with the limit named', () => {
  expect(() => noteSchema.validateSync('😀'.repeat(281))).toThrow(
    '1 character over the limit of 280',
  );
});

test.each(['<b>', "'; --", '%', 'شكرا لك', '👩‍❤️‍👨'])('%j is kept as typed', (text) => {
  expect(noteSchema.validateSync(text)).toBe(text);
});

test('U+0000 and lone surrogates are removed', () => {
  expect(noteSchema.validateSync('a\0b\ud83dc')).toBe('abc');
});

test.each([' \n', '\u200B', '\u200D \u2060', '\uFE0F', '\u3164', '\u2800'])(
  'invisible text counts as empty (%#)',
  (text) => {
    expect(() => buildRequiredTextSchema(10, 'Required').validateSync(text)).toThrow('Required');
  },
);

test.each([
  'cat@example.com.',
  'cat@example.com,',
  'cat@example..com',
  'cat@.example.com',
  'cat.@example.com',
  'c..at@example.com',
  'mailto:cat@example.com',
  '<cat@example.com>',
])('%j gets the message about email addresses', (email) => {
  expect(() => emailSchema.validateSync(email)).toThrow('Enter an email address');
});

test.each(["o'neil+us@mail.example.com", 'jörg.m@bücher.example', '明@例子.中国'])(
  '%j is an email address',
  (email) => {
    expect(emailSchema.validateSync(email)).toBe(email);
  },
);
