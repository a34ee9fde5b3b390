import { inspect } from 'node:util';

import { redactError } from './redact-error';

test.each([
  ['a message', new Error('Invalid note: secret')],
  ['a message line that looks like a frame', new Error('Note:\n  at secret 10:30:00')],
  ['a cause', new Error('Save failed', { cause: new Error('secret') })],
  ['a property', Object.assign(new Error(), { value: 'secret' })],
  ['a thrown string', 'secret'],
  ['a thrown object', { name: 'secret', stack: '  at secret:1:1' }],
])('user content in %s is removed', (_description, error) => {
  expect(inspect(redactError(error), { showHidden: true })).not.toContain('secret');
});

test('the name and the Hermes frames are kept', () => {
  const frames = '    at saveNote (address at main.jsbundle:1:2345)\n    at map (native)';
  const error = Object.assign(new TypeError('secret'), { stack: `TypeError: secret\n${frames}` });

  expect(redactError(error).stack).toBe(`TypeError\n${frames}`);
});
