import { normalizeServerUrl } from './server-url';

test.each([
  [' Twinleaf.Example.com ', 'https://twinleaf.example.com'],
  ['HTTPS://example.com/Api/', 'https://example.com/Api'],
  ['http://localhost:8000', 'http://localhost:8000'],
  ['ftp://example.com', null],
  ['https://user@example.com', null],
  ['my server', null],
  ['', null],
])('%j normalizes to %j', (input, expectedUrl) => {
  expect(normalizeServerUrl(input)).toBe(expectedUrl);
});
