/** Returns `input` as a base URL without a trailing slash, or null if it is not an HTTP(S) URL. */
export function normalizeServerUrl(input: string): string | null {
  const match = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i.exec(
    input.trim(),
  );
  if (!match) return null;
  const [, scheme = 'https', host = '', port = '', path = ''] = match;
  return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}
