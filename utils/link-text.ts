import { findWebUrl } from './links';

interface ParsedLinkText {
  url: string;
  /** The host, without `www.` or a port. */
  siteName: string;
  /** The words around the address, such as a size. */
  otherText: string;
}

/** Returns undefined if `text` has no web address. */
export function parseLinkText(text: string): ParsedLinkText | undefined {
  const url = findWebUrl(text);
  if (!url) return undefined;
  const [, siteName = url] = /^https?:\/\/(?:www\.)?([^/?#:]+)/.exec(url.toLowerCase()) ?? [];
  // An address that was typed without its scheme is found by its word.
  const typedAddress = text.includes(url)
    ? url
    : text.split(/\s+/).find((word) => findWebUrl(word) === url);
  const remainder = text.replace(typedAddress ?? url, ' ').replace(/\s+/g, ' ');
  const hasWords = /[\p{L}\p{N}]/u.test(remainder);
  return { url, siteName, otherText: hasWords ? remainder.trim().replace(/:$/, '') : '' };
}
