import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';

import { interleaveLists } from './interleave';
import type {
  YearGratitude,
  YearMemory,
  YearMonth,
  YearPlan,
  YearQuestion,
  YearSong,
} from './year-review';

const PHOTOS_PER_ROW = 3;
const COLLAPSED_ROWS_PER_KIND = 2;

export interface MemoryPhoto {
  memory: YearMemory;
  photoKey: string;
  photoIndex: number;
}

export type YearRow = { id: string } & (
  | { kind: 'month'; month: YearMonth }
  | { kind: 'photos'; photos: MemoryPhoto[] }
  | { kind: 'memory'; memory: YearMemory }
  | { kind: 'question'; question: YearQuestion }
  | { kind: 'gratitude'; gratitude: YearGratitude }
  | { kind: 'song'; song: YearSong }
  | { kind: 'plan'; plan: YearPlan }
  | { kind: 'expander'; month: YearMonth }
);

/** Every memory's cover comes before any memory's second photo. */
function buildPhotoRows({ date, memories }: YearMonth): YearRow[] {
  const photosByMemory = memories.map((memory) =>
    memory.photoKeys.map((photoKey, photoIndex) => ({ memory, photoKey, photoIndex })),
  );
  return chunk(interleaveLists(photosByMemory), PHOTOS_PER_ROW).map((photos, index) => ({
    id: `${date}/photos/${index}`,
    kind: 'photos',
    photos,
  }));
}

/** Returns the questions with their loved answers or, if there are none, the one that both wrote most about. */
function selectQuestions(questions: YearQuestion[]): YearQuestion[] {
  const lovedQuestions = questions
    .map((question) => ({
      ...question,
      answers: question.answers.filter(({ isLoved }) => isLoved),
    }))
    .filter(({ answers }) => answers.length > 0);
  if (lovedQuestions.length > 0) return lovedQuestions;
  const longestQuestion = maxBy(questions, ({ answers }) =>
    Math.min(...answers.map(({ text }) => text?.length ?? 0)),
  );
  return longestQuestion ? [longestQuestion] : [];
}

export function buildMonthRows(month: YearMonth, isExpanded: boolean): YearRow[] {
  const rowsByKind: YearRow[][] = [
    buildPhotoRows(month),
    selectQuestions(month.questions).map((question) => ({
      id: question.id,
      kind: 'question',
      question,
    })),
    month.gratitudes.map((gratitude) => ({ id: gratitude.id, kind: 'gratitude', gratitude })),
    month.memories
      .filter(({ photoKeys }) => photoKeys.length === 0)
      .map((memory) => ({ id: memory.id, kind: 'memory', memory })),
    month.songs.map((song) => ({ id: song.id, kind: 'song', song })),
    month.plans.map((plan) => ({ id: plan.id, kind: 'plan', plan })),
  ];
  const heading: YearRow = { id: month.date, kind: 'month', month };
  if (isExpanded || rowsByKind.every((rows) => rows.length <= COLLAPSED_ROWS_PER_KIND))
    return [heading, ...rowsByKind.flat()];
  return [
    heading,
    ...rowsByKind.flatMap((rows) => rows.slice(0, COLLAPSED_ROWS_PER_KIND)),
    { id: `${month.date}/expander`, kind: 'expander', month },
  ];
}
