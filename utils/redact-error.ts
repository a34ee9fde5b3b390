const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns an error with only the name and the stack frames of `error`. A message, a cause or a
 * thrown string can quote what a user wrote, as the messages of JSON.parse and yup do.
 */
export function redactError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  // The stack starts with the message, whose own lines can look like frames.
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}
