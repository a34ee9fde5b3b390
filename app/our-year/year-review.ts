/** Selects what the screen and the book show of one year: only what both partners can see. */
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { QuestionRound } from '@/app/together/questions/question-rounds';
import type { QuestionReference } from '@/hooks/use-answers';
import type { SyncedRecord } from '@/services/sync/collections';
import { addDays, getLocalDate } from '@/utils/dates';

import type { RelationshipYear } from './relationship-years';

type Dated<Item> = Item & { date: string };

export type YearMemory = Dated<SyncedRecord<'memories'>>;
export type YearGratitude = Dated<SyncedRecord<'gratitudes'>>;
export type YearSong = Dated<SyncedRecord<'songs'>>;
export type YearPlan = Dated<SyncedRecord<'plans'>>;

export interface YearAnswer {
  id: string;
  authorId: string;
  /** The text of the chosen option. */
  choice: string | null;
  text: string | null;
  photoKey: string | null;
  isLoved: boolean;
}

export interface YearQuestion extends Dated<QuestionReference> {
  id: string;
  text: string;
  answers: YearAnswer[];
}

/** Each list is oldest first. */
export interface YearMonth {
  /** The first day of the calendar month. */
  date: string;
  memories: YearMemory[];
  questions: YearQuestion[];
  gratitudes: YearGratitude[];
  songs: YearSong[];
  plans: YearPlan[];
}

export interface YearReview {
  year: RelationshipYear;
  coverPhotoKey: string | undefined;
  /** The months that have something to show, oldest first. */
  months: YearMonth[];
}

export interface YearSources {
  rounds: QuestionRound[];
  memories: SyncedRecord<'memories'>[];
  gratitudes: SyncedRecord<'gratitudes'>[];
  songs: SyncedRecord<'songs'>[];
  plans: SyncedRecord<'plans'>[];
  reactions: SyncedRecord<'reactions'>[];
  /** A capsule among these is ready, and the viewer has yet to open it. */
  unseenMemoryIds: ReadonlySet<string>;
  timeZone: string;
  today: string;
}

/** Returns null unless the server has revealed both answers. */
function buildQuestion(round: QuestionRound, lovedIds: ReadonlySet<string>): YearQuestion | null {
  const { id, questionId, questionDate, text, ownAnswer, partnerAnswer, customQuestion } = round;
  if (!ownAnswer?.revealedAt || !partnerAnswer?.revealedAt) return null;
  const choices = customQuestion?.choices ?? [];
  const answers = [ownAnswer, partnerAnswer].map((answer) => ({
    id: answer.id,
    authorId: answer.userId,
    choice: choices.find((_, index) => index === answer.choiceIndex) ?? null,
    text: answer.text,
    photoKey: answer.photoKey,
    isLoved: lovedIds.has(answer.id),
  }));
  return { id, questionId, questionDate, date: questionDate, text, answers };
}

/**
 * A question's date follows the creating partner's time zone. If a couple pairs on its start date,
 * that can be the day before, which no year contains, so the question moves to the start date.
 */
function clampQuestionDates(questions: YearQuestion[], year: RelationshipYear): YearQuestion[] {
  if (year.yearNumber > 1) return questions;
  const dayBeforeStart = addDays(year.firstDate, -1);
  return questions.map((question) =>
    question.date === dayBeforeStart ? { ...question, date: year.firstDate } : question,
  );
}

/** A plan came true on its target date, unless it was marked as done before that or has none. */
function getPlanDate(plan: SyncedRecord<'plans'>, { timeZone, today }: YearSources): string {
  // `doneAt` is null for a plan that was marked as done before version 0.2.0.
  const doneDate = plan.doneAt ? getLocalDate(plan.doneAt, timeZone) : null;
  if (plan.targetDate && plan.targetDate <= (doneDate ?? today)) return plan.targetDate;
  return doneDate ?? getLocalDate(plan.createdAt, timeZone);
}

/** Prefers a loved memory, then the one with the most photos. */
function selectCoverPhotoKey(
  memories: YearMemory[],
  lovedIds: ReadonlySet<string>,
): string | undefined {
  const candidates = memories.filter(({ photoKeys }) => photoKeys.length > 0);
  const [bestMemory] = sortBy(
    candidates,
    ({ id }) => !lovedIds.has(id),
    ({ photoKeys }) => -photoKeys.length,
  );
  return bestMemory?.photoKeys[0];
}

/** Converting to a time zone is slow, so records that are far outside `year` are dropped first. */
function addCreationDates<Item extends { createdAt: string }>(
  records: Item[],
  year: RelationshipYear,
  timeZone: string,
): Dated<Item>[] {
  const lowerBound = addDays(year.firstDate, -1);
  const upperBound = addDays(year.lastDate, 2);
  return records
    .filter(({ createdAt }) => createdAt >= lowerBound && createdAt < upperBound)
    .map((record) => ({ ...record, date: getLocalDate(record.createdAt, timeZone) }));
}

/** Returns the `items` within `year` by the first day of their month. */
function groupByMonth<Item extends { date: string }>(
  items: Item[],
  { firstDate, lastDate }: RelationshipYear,
): Record<string, Item[]> {
  const yearItems = items.filter(({ date }) => date >= firstDate && date <= lastDate);
  return groupBy(
    sortBy(yearItems, 'date', 'questionDate', 'createdAt'),
    ({ date }) => `${date.slice(0, 7)}-01`,
  );
}

export function buildYearReview(year: RelationshipYear, sources: YearSources): YearReview {
  const { timeZone, unseenMemoryIds } = sources;
  const lovedIds = new Set(
    sources.reactions.filter(({ kind }) => kind === 'love').map(({ targetId }) => targetId),
  );
  const openMemories = sources.memories
    .filter(({ id, isCapsule, isSealed }) => !isSealed && !(isCapsule && unseenMemoryIds.has(id)))
    .map((memory) => ({ ...memory, date: memory.happenedOn }));
  const revealedQuestions = sources.rounds.flatMap((round) => buildQuestion(round, lovedIds) ?? []);
  const donePlans = sources.plans
    .filter(({ status }) => status === 'done')
    .map((plan) => ({ ...plan, date: getPlanDate(plan, sources) }));

  const memories = groupByMonth(openMemories, year);
  const questions = groupByMonth(clampQuestionDates(revealedQuestions, year), year);
  const gratitudes = groupByMonth(addCreationDates(sources.gratitudes, year, timeZone), year);
  const songs = groupByMonth(addCreationDates(sources.songs, year, timeZone), year);
  const plans = groupByMonth(donePlans, year);
  const monthDates = Object.keys({ ...memories, ...questions, ...gratitudes, ...songs, ...plans });
  return {
    year,
    coverPhotoKey: selectCoverPhotoKey(Object.values(memories).flat(), lovedIds),
    months: monthDates.sort().map((date) => ({
      date,
      memories: memories[date] ?? [],
      questions: questions[date] ?? [],
      gratitudes: gratitudes[date] ?? [],
      songs: songs[date] ?? [],
      plans: plans[date] ?? [],
    })),
  };
}
