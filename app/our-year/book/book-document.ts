import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import sumBy from 'lodash/sumBy';

import { LOGO_SVG } from '@/constants/logo';
import type { Colors } from '@/constants/palettes';
import { formatDate } from '@/utils/date-format';
import { getYear } from '@/utils/relationship-dates';

import { formatMonthName } from '../month-name';
import { formatYearRange, formatYearTitle } from '../relationship-years';
import type { YearMonth, YearReview } from '../year-review';
import {
  type BookEntry,
  type EntryContext,
  renderGratitude,
  renderMemory,
  renderPhotoRow,
  renderPlan,
  renderQuestion,
  renderSong,
} from './book-entries';
import type { BookFont } from './book-fonts';
import { listPhotoRequests } from './book-photos';
import { renderStyles } from './book-styles';
import { type Content, html, Markup } from './markup';

/** A month with fewer entries does not start a new page, so a short book has no empty pages. */
const MIN_CHAPTER_ENTRY_COUNT = 10;
const LOGO = new Markup(LOGO_SVG);

interface Book extends EntryContext {
  review: YearReview;
  names: string;
  today: string;
  colors: Colors;
  fonts: BookFont[];
}

function renderCover({ review: { year, coverPhotoKey }, names, photosByKey }: Book): Markup {
  const photo = coverPhotoKey && photosByKey.get(coverPhotoKey);
  return html`<section class="cover">
    ${photo ? renderPhotoRow([photo]) : html`<div class="artwork">${LOGO}</div>`}
    <p class="names">${names}</p>
    <h1>${formatYearTitle(year)}</h1>
    <p class="label">${formatYearRange(year)}</p>
  </section>`;
}

/** `headings` share a block with the first entry, because WebKit ignores `break-after: avoid`. */
function renderEntries(headings: Content, entries: BookEntry[]): Content {
  return entries.map(({ markup, canSpanPages, continuation }, index) => [
    html`<div class="${!canSpanPages && 'unbroken'}">${index === 0 && headings}${markup}</div>`,
    continuation,
  ]);
}

function renderMonth(month: YearMonth, context: EntryContext): Markup {
  const sections = [
    { title: null, entries: month.memories.map((memory) => renderMemory(memory, context)) },
    {
      title: t`Questions and answers`,
      entries: month.questions.map((question) => renderQuestion(question, context)),
    },
    {
      title: t`Thank-yous`,
      entries: month.gratitudes.map((gratitude) => renderGratitude(gratitude, context)),
    },
    { title: t`Songs`, entries: month.songs.map((song) => renderSong(song, context)) },
    { title: t`Plans that came true`, entries: month.plans.map(renderPlan) },
  ].filter(({ entries }) => entries.length > 0);
  const isChapter = sumBy(sections, ({ entries }) => entries.length) >= MIN_CHAPTER_ENTRY_COUNT;
  const header = html`<header>
    <h2>${formatMonthName(month.date)}</h2>
    <p class="label">${getYear(month.date)}</p>
  </header>`;
  const blocks = sections.map(({ title, entries }, index) =>
    renderEntries([index === 0 && header, title && html`<h3>${title}</h3>`], entries),
  );
  return html`<section class="month ${isChapter && 'chapter'}">${blocks}</section>`;
}

function renderFooter({ review, photosByKey, today }: Book): Markup {
  const date = formatDate(today);
  const omittedCount = listPhotoRequests(review).length - photosByKey.size;
  const omissionNote = plural(omittedCount, {
    one: "# photo from this year isn't in this book.",
    other: "# photos from this year aren't in this book.",
  });
  return html`<footer class="unbroken muted">
    ${LOGO}
    <p>${t`Made with Twinleaf on ${date}.`}</p>
    ${omittedCount > 0 && html`<p>${omissionNote}</p>`}
  </footer>`;
}

/** Returns a self-contained HTML document, which runs no script and makes no request. */
export function renderBook(book: Book): string {
  return html`<!doctype html>
    <html lang="${i18n.locale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${formatYearTitle(book.review.year)}</title>
        ${renderStyles(book.colors, book.fonts)}
      </head>
      <body>
        ${renderCover(book)} ${book.review.months.map((month) => renderMonth(month, book))}
        ${renderFooter(book)}
      </body>
    </html>`.source;
}
