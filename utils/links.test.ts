import * as fc from 'fast-check';

import { findWebUrl } from './links';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

test.each([
  ['Listen: https://example.com/t/1', 'https://example.com/t/1'],
  ['Listen:https://example.com/t/1', 'https://example.com/t/1'],
  ['Listen:example.com/t/1', 'https://example.com/t/1'],
  ['AC/DC:https://example.com/t/1', 'https://example.com/t/1'],
  ['Lamp 1.5m/40Whttps://example.com/d/1', 'https://example.com/d/1'],
  ['Mr.Big/Livehttps://example.com/d/1', 'https://example.com/d/1'],
  ['spotify:track:1a2b', 'https://open.spotify.com/track/1a2b'],
  ['Ours: Spotify:album:1A2b.', 'https://open.spotify.com/album/1A2b'],
  ['spotify://playlist/1a2b', 'https://open.spotify.com/playlist/1a2b'],
  ['example.com/t/1', 'https://example.com/t/1'],
  ['Example.com', 'https://Example.com'],
  ['from shop.example.co.uk, in blue', 'https://shop.example.co.uk'],
  ['www.example.museum', 'https://www.example.museum'],
  ['HTTPS://example.com/Ab?x=1&y=%20#z', 'https://example.com/Ab?x=1&y=%20#z'],
  ['http://example.com:8080/a', 'http://example.com:8080/a'],
  ['This one (https://example.com/t/1).', 'https://example.com/t/1'],
  ['"https://example.com/wiki/Help!_(song)"', 'https://example.com/wiki/Help!_(song)'],
  ['聴いて：https://example.com/t/1。いい曲', 'https://example.com/t/1'],
  ['https://bücher.example/ö', 'https://bücher.example/ö'],
  ['Will.i.am\nhttps://example.com/@artist', 'https://example.com/@artist'],
  ['example.com/go?to=https://example.org', 'https://example.com/go?to=https://example.org'],
])('%j opens %s', (text, expected) => {
  expect(findWebUrl(text)).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  " JavaScript:open('https://example.com')",
  'file:///notes/example.com',
  'data:text/html,https://example.com',
  'ftp://example.com/a',
  'mailto:ann@example.com',
  'ann@example.com',
  'https://example.com@example.org',
  'https://',
  'the corner shop',
  "St.Mary's market, e.g. 3.50/kg",
  'song.mp3',
  '',
])('%j is plain text', (text) => {
  expect(findWebUrl(text)).toBeUndefined();
});

test('a URL is found unchanged inside a sentence', () => {
  const pathArbitrary = fc.stringMatching(/^[\w/?=&%#.-]*\w$/);
  const endingArbitrary = fc.constantFrom('', '.', '!', '),', ' and more', '\n');
  fc.assert(
    fc.property(fc.domain(), pathArbitrary, endingArbitrary, (domain, path, ending) => {
      const url = `https://${domain}/${path}`;
      expect(findWebUrl(`Listen to ${url}${ending}`)).toBe(url);
    }),
    RUN_OPTIONS,
  );
});

test('every URL that is found has a web scheme and no whitespace', () => {
  const fragments = ['javascript:', 'file:', 'https://', 'example.com', '/', ' ', '@', ')', '\t'];
  fc.assert(
    fc.property(fc.stringOf(fc.constantFrom(...fragments)), (text) => {
      const url = findWebUrl(text);
      fc.pre(url !== undefined);
      expect(url).toMatch(/^https?:\/\/\S+$/);
    }),
    RUN_OPTIONS,
  );
});
