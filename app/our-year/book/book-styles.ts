/* eslint-disable lingui/no-unlocalized-strings -- CSS. */
import type { Colors } from '@/constants/palettes';
import type { PageLayout } from '@/services/platform/printer';

import type { BookFont } from './book-fonts';
import { Markup } from './markup';

/** A5, which is also readable on a phone without zooming. */
export const BOOK_PAGE: PageLayout = { width: 420, height: 595, margin: 46 };

/** WebKit prints lengths slightly larger than Chromium, so no block is as tall as the page. */
const RULES = `
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 400 9.5pt/1.5 book-serif, serif; color: var(--text); overflow-wrap: anywhere; text-wrap: pretty; orphans: 2; widows: 2; }
  h1, h2, h4 { font-weight: 600; text-wrap: balance; }
  h3, .label, .author { font: 800 7pt/1.5 book-sans, sans-serif; letter-spacing: 0.1em; text-transform: uppercase; }
  .label, .muted { color: var(--text-muted); }
  .primary { color: var(--primary); }
  .accent { color: var(--accent); }
  .unbroken, .photos, h4 { break-inside: avoid; }
  img { display: block; width: 100%; border-radius: 3pt; }

  .cover { display: flex; flex-direction: column; justify-content: center; height: 465pt; text-align: center; break-after: page; }
  .cover .photos { justify-content: center; margin: 0; }
  .cover .artwork { display: flex; height: 280pt; border-radius: 3pt; background: linear-gradient(135deg, var(--primary-tint), var(--accent-tint)); }
  .cover svg { width: 110pt; margin: auto; }
  .cover .names { margin-top: 30pt; font: 800 11pt/1.3 book-sans, sans-serif; color: var(--accent); }
  h1 { margin: 4pt 0 10pt; font-size: 32pt; line-height: 1.15; }

  .month + .month { margin-top: 34pt; }
  .month.chapter { margin-top: 0; padding-top: 24pt; break-before: page; }
  .month header { display: flex; align-items: baseline; justify-content: space-between; padding-bottom: 4pt; border-bottom: 0.75pt solid var(--accent); }
  h2 { font-size: 26pt; line-height: 1.25; }
  h3 { margin: 22pt 0 0 28pt; color: var(--text-muted); }
  h4 { font-size: 10.5pt; line-height: 14pt; }
  header, h3, h4:not(:last-child) { break-after: avoid; }

  .entry { position: relative; margin-top: 13pt; padding-left: 28pt; }
  h3 + .entry { margin-top: 7pt; }
  .day { position: absolute; top: 0; left: 0; font-size: 10.5pt; line-height: 14pt; color: var(--text-muted); }
  .entry > div > * + *, .note p + p { margin-top: 3pt; }
  .author { margin-right: 3pt; }
  .heart { width: 6.5pt; height: 6.5pt; margin-right: 3pt; vertical-align: -0.7pt; fill: var(--accent); }
  .choice { padding: 1pt 5pt; margin-right: 2pt; border-radius: 7pt; background: var(--primary-tint); -webkit-box-decoration-break: clone; }
  .accent ~ .choice { background: var(--accent-tint); }

  .memory { margin-top: 18pt; }
  .memory h4 { font-size: 14pt; line-height: 1.25; }
  .memory .label { margin: 2pt 0 6pt; }
  .photos { display: flex; gap: 4pt; margin: 4pt 0; }
  .note { margin-top: 5pt; break-before: avoid; }

  footer { margin-top: 40pt; font-size: 8pt; text-align: center; }
  footer svg { width: 26pt; }
`;

function buildFontFace({ family, weight, base64 }: BookFont): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

export function renderStyles(colors: Colors, fonts: BookFont[]): Markup {
  return new Markup(`<style>
    ${fonts.map(buildFontFace).join('\n')}
    @page {
      size: ${BOOK_PAGE.width}pt ${BOOK_PAGE.height}pt;
      margin: ${BOOK_PAGE.margin}pt;
      @bottom-center { content: counter(page); font: 400 8pt book-serif, serif; color: ${colors.textMuted}; }
    }
    @page :first { @bottom-center { content: none; } }
    :root {
      --text: ${colors.text};
      --text-muted: ${colors.textMuted};
      --primary: ${colors.primary};
      --primary-tint: ${colors.primaryTint};
      --accent: ${colors.accent};
      --accent-tint: ${colors.accentTint};
    }
    ${RULES}
  </style>`);
}
