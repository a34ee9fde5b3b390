import { buildOptionalTextSchema, buildRequiredTextSchema } from './validation';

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

test('whitespace alone counts as empty', () => {
  expect(() => buildRequiredTextSchema(10, 'Required').validateSync(' \n')).toThrow('Required');
});
