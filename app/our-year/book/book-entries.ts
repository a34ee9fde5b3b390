/** The HTML of each kind of entry in the book. */
import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import type { Person } from '@/hooks/use-couple';
import { formatDate } from '@/utils/date-format';

import type {
  YearAnswer,
  YearGratitude,
  YearMemory,
  YearPlan,
  YearQuestion,
  YearSong,
} from '../year-review';
import type { BookPhoto } from './book-photos';
import { type Content, html, type Markup } from './markup';

/** In points. A larger photo would show its pixels. */
const MAX_MEDIUM_HEIGHT = 280;
const MAX_THUMBNAIL_SIDE = 165;
const MAX_ROW_HEIGHT = 220;
/** Moving a longer entry to the next page would leave much of a page empty. */
const MAX_UNBROKEN_LENGTH = 500;

export interface EntryContext {
  photosByKey: ReadonlyMap<string, BookPhoto>;
  getPerson: (userId: string) => Person;
}

export interface BookEntry {
  markup: Markup;
  canSpanPages: boolean;
  /** Follows `markup`, and may start on the next page. */
  continuation?: Content;
}

function isLongText(...texts: (string | null)[]): boolean {
  return texts.join('').length > MAX_UNBROKEN_LENGTH;
}

function calculateMaxHeight([photo, ...otherPhotos]: BookPhoto[]): number {
  if (!photo || otherPhotos.length > 0) return MAX_ROW_HEIGHT;
  if (photo.size !== 'thumbnail') return MAX_MEDIUM_HEIGHT;
  return MAX_THUMBNAIL_SIDE / Math.max(photo.aspectRatio, 1);
}

/** Widths follow the aspect ratios, so the photos have one height and none is cropped. */
export function renderPhotoRow(photos: BookPhoto[]): Markup {
  const totalAspectRatio = sumBy(photos, 'aspectRatio');
  const maxHeight = calculateMaxHeight(photos);
  const figures = photos.map(({ dataUri, aspectRatio }) => {
    const percent = (100 * aspectRatio) / totalAspectRatio;
    return html`<figure style="width: ${percent}%; max-width: ${maxHeight * aspectRatio}pt">
      <img src="${dataUri}" alt="" />
    </figure>`;
  });
  return html`<div class="photos">${figures}</div>`;
}

/** Each line of `text` is a paragraph, and `prefix` starts the first. */
function renderParagraphs(text: string | null, prefix?: Content): Markup[] {
  if (!text && !prefix) return [];
  return (text ?? '')
    .split(/\n+/)
    .map((line, index) => html`<p dir="auto">${index === 0 && prefix}${line}</p>`);
}

function renderAuthor({ displayName, tone }: Person): Markup {
  return html`<bdi class="author ${tone}">${displayName}</bdi> `;
}

/** The day of the month stands in the left margin. */
function renderDatedEntry(date: string, content: Content): Markup {
  return html`<article class="entry">
    <span class="day">${Number(date.slice(-2))}</span>
    <div>${content}</div>
  </article>`;
}

function renderHeart(): Markup {
  return html`<svg class="heart" viewBox="0 0 24 24" role="img" aria-label="${t`Loved`}">
    <path d="M12 22 3 13A6.2 6.2 0 0 1 12 4.5 6.2 6.2 0 0 1 21 13z" />
  </svg>`;
}

function renderAnswer(answer: YearAnswer, { photosByKey, getPerson }: EntryContext): Content {
  const { authorId, isLoved, choice, text, photoKey } = answer;
  const photo = photoKey ? photosByKey.get(photoKey) : undefined;
  const prefix = [
    renderAuthor(getPerson(authorId)),
    isLoved && renderHeart(),
    choice && html`<span class="choice">${choice}</span> `,
    photoKey &&
      !photo &&
      html`<span class="muted">${t`(A photo that isn't in this book.)`}</span> `,
  ];
  if (!photo) return renderParagraphs(text, prefix);
  return html`<div class="${!isLongText(text) && 'unbroken'}">
    ${renderParagraphs(text, prefix)}${renderPhotoRow([photo])}
  </div>`;
}

export function renderQuestion(
  { date, text, answers }: YearQuestion,
  context: EntryContext,
): BookEntry {
  return {
    markup: renderDatedEntry(date, [
      html`<h4 dir="auto">${text}</h4>`,
      answers.map((answer) => renderAnswer(answer, context)),
    ]),
    canSpanPages: isLongText(...answers.map((answer) => answer.text)),
  };
}

/** A large first photo has a row of its own, which it shares with the next if it is a portrait. */
function splitIntoRows(photos: BookPhoto[]): BookPhoto[][] {
  const [firstPhoto] = photos;
  if (firstPhoto?.size !== 'medium') return chunk(photos, photos.length === 4 ? 2 : 3);
  const leadCount = firstPhoto.aspectRatio < 1 ? 2 : 1;
  return [photos.slice(0, leadCount), ...splitIntoRows(photos.slice(leadCount))];
}

export function renderMemory(memory: YearMemory, { photosByKey }: EntryContext): BookEntry {
  const { title, date, placeName, note, photoKeys } = memory;
  const photos = photoKeys.flatMap((photoKey) => photosByKey.get(photoKey) ?? []);
  const [firstRow, ...otherRows] = splitIntoRows(photos).map(renderPhotoRow);
  return {
    markup: html`<article class="memory">
      <h4 dir="auto">${title}</h4>
      <p class="label">${formatDate(date, 'dayMonth')}${placeName && html` · ${placeName}`}</p>
      ${firstRow}
    </article>`,
    canSpanPages: false,
    continuation: [otherRows, html`<div class="note">${renderParagraphs(note)}</div>`],
  };
}

export function renderGratitude(
  { date, text, authorId }: YearGratitude,
  { getPerson }: EntryContext,
): BookEntry {
  return {
    markup: renderDatedEntry(date, renderParagraphs(text, renderAuthor(getPerson(authorId)))),
    canSpanPages: isLongText(text),
  };
}

export function renderSong(
  { date, title, artist, note, addedBy }: YearSong,
  { getPerson }: EntryContext,
): BookEntry {
  return {
    markup: renderDatedEntry(date, [
      html`<h4 dir="auto">${title}</h4>`,
      html`<p class="muted" dir="auto">${artist}</p>`,
      note && renderParagraphs(note, renderAuthor(getPerson(addedBy))),
    ]),
    canSpanPages: isLongText(note),
  };
}

export function renderPlan({ date, title, note }: YearPlan): BookEntry {
  return {
    markup: renderDatedEntry(date, [html`<h4 dir="auto">${title}</h4>`, renderParagraphs(note)]),
    canSpanPages: isLongText(note),
  };
}
