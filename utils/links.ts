/** Text in one of these schemes can embed a web address, and is still not a web link. */
const NON_WEB_SCHEME = /^\s*(javascript|vbscript|data|file|blob|content|intent):/i;
const EXPLICIT_URL = /https?:\/\/.*/i;
/** A host and a path that ends in a delimiter. A URL that follows is part of that address. */
const ENCLOSING_ADDRESS = /\.[a-z]{2,}(:\d+)?\/(.*[/?&=#])?$/i;
const SPOTIFY_URI = /spotify:(?:\/\/)?(track|album|artist|playlist|episode|show)[:/]([a-z\d]+)/i;
/** A word and a colon, as in `Listen:example.com`. */
const LEADING_LABEL = /^\p{L}+:/u;
/** Whitespace, quotes and CJK punctuation end an address. */
const WORD_SEPARATOR = /[\s<>"“”«»、。，：！？「」（）【】]+/;
const TRAILING_PUNCTUATION = ".,;:!?'’…";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

/** A host name, then an optional port and path. `user@host` does not match. */
const ADDRESS = /^([\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]+(:\d+)?([/?#].*)?$/u;
/** Without a scheme, these tell an address from text such as `St.Mary`, `song.mp3` or `3.50/kg`. */
const SCHEMELESS_ADDRESSES = [
  /^www\./i,
  /^[^/]+\.[a-z]{2,}(:\d+)?\//i,
  /^[^/]+\.(com|org|net|edu|gov|info|app|shop|store)([:?#]|$)/i,
  /^[^/]+\.[a-z]{2}([:?#]|$)/,
];

/** Keeps a closing bracket that has its opening one inside `word`. */
function trimPunctuation(word: string): string {
  let text = word.replace(/^[(['‘]+/, '');
  while (text) {
    const lastCharacter = text.slice(-1);
    const openingBracket = OPENING_BRACKETS[lastCharacter];
    const isUnmatchedBracket =
      openingBracket && text.split(lastCharacter).length > text.split(openingBracket).length;
    if (!isUnmatchedBracket && !TRAILING_PUNCTUATION.includes(lastCharacter)) break;
    text = text.slice(0, -1);
  }
  return text;
}

function readExplicitUrl(word: string): string | undefined {
  const match = EXPLICIT_URL.exec(word);
  if (!match || ENCLOSING_ADDRESS.test(word.slice(0, match.index))) return undefined;
  const url = trimPunctuation(match[0]);
  const [scheme = ''] = url.split('://');
  const address = url.slice(`${scheme}://`.length);
  // Android matches schemes case-sensitively.
  return ADDRESS.test(address) ? `${scheme.toLowerCase()}://${address}` : undefined;
}

function readSchemelessUrl(word: string): string | undefined {
  const address = trimPunctuation(word.replace(LEADING_LABEL, ''));
  const isAddress =
    ADDRESS.test(address) && SCHEMELESS_ADDRESSES.some((pattern) => pattern.test(address));
  return isAddress ? `https://${address}` : undefined;
}

/** The web address opens Spotify's app if it is installed, and works without it. */
function readSpotifyUrl(word: string): string | undefined {
  const [, kind, id] = SPOTIFY_URI.exec(word) ?? [];
  return kind && `https://open.spotify.com/${kind.toLowerCase()}/${id}`;
}

/** Returns the first HTTP(S) URL in free `text`, preferring one that names its scheme. */
export function findWebUrl(text: string): string | undefined {
  if (NON_WEB_SCHEME.test(text)) return undefined;
  const words = text.split(WORD_SEPARATOR);
  return [readExplicitUrl, readSpotifyUrl, readSchemelessUrl]
    .flatMap((readUrl) => words.map(readUrl))
    .find(Boolean);
}
