import { plural } from '@lingui/core/macro';

import {
  type Answer,
  type AnswerPair,
  type FindAnswers,
  getQuestionKey,
  isAnswerHidden,
  type QuestionReference,
} from '@/hooks/use-answers';
import type { DailyQuestion } from '@/services/api/types';
import type { LocalRecord } from '@/services/outbox/pending-records';

export type CustomQuestion = LocalRecord<'customQuestions'>;

/** `revealPending` means that both have answered, and the partner's text has not synced yet. */
type RoundStatus = 'open' | 'yourTurn' | 'waiting' | 'revealPending' | 'revealed';

/** A daily question, with its schedule fields, or a custom question. */
interface Question
  extends QuestionReference, Partial<Pick<DailyQuestion, 'category' | 'startsAt' | 'endsAt'>> {
  text: string;
  customQuestion?: CustomQuestion;
}

/** One question on one date, with its answers. */
export interface QuestionRound extends Question, AnswerPair {
  /** The result of `getQuestionKey`. */
  id: string;
  status: RoundStatus;
}

interface RoundSources {
  schedule: DailyQuestion[];
  customQuestions: CustomQuestion[];
  findAnswers: FindAnswers;
  viewerId: string;
  currentDate: string;
}

/** An unchanged round keeps its identity, so one new answer does not rebuild years of rounds. */
const roundsByQuestion = new WeakMap<QuestionReference, QuestionRound>();

function getRoundStatus({ ownAnswer, partnerAnswer }: AnswerPair): RoundStatus {
  if (!ownAnswer) return partnerAnswer ? 'yourTurn' : 'open';
  if (!partnerAnswer) return 'waiting';
  return isAnswerHidden(partnerAnswer) ? 'revealPending' : 'revealed';
}

export function buildRound(question: Question, findAnswers: FindAnswers): QuestionRound {
  const answers = findAnswers(question);
  const previousRound = roundsByQuestion.get(question);
  const isUnchanged =
    previousRound &&
    previousRound.ownAnswer === answers.ownAnswer &&
    previousRound.partnerAnswer === answers.partnerAnswer;
  if (isUnchanged) return previousRound;

  const id = getQuestionKey(question);
  const round = { ...question, ...answers, id, status: getRoundStatus(answers) };
  roundsByQuestion.set(question, round);
  return round;
}

/** Returns every round that can be answered or read, newest first. */
export function buildRounds({
  schedule,
  customQuestions,
  findAnswers,
  viewerId,
  currentDate,
}: RoundSources): QuestionRound[] {
  const customRounds = customQuestions.map((customQuestion): QuestionRound => {
    const { id: questionId, questionDate, text, authorId } = customQuestion;
    const round = buildRound({ questionId, questionDate, text }, findAnswers);
    const isAskedOfViewer = round.status === 'open' && authorId !== viewerId;
    return { ...round, customQuestion, status: isAskedOfViewer ? 'yourTurn' : round.status };
  });
  const dailyRounds = schedule
    .map((question) => buildRound(question, findAnswers))
    // A time zone change can move an answered date into the future.
    .filter(({ questionDate, status }) => questionDate <= currentDate || status !== 'open');

  return [...customRounds, ...dailyRounds].sort((first, second) => {
    if (first.questionDate === second.questionDate) return 0;
    return first.questionDate < second.questionDate ? 1 : -1;
  });
}

export function listAnswerIds({ ownAnswer, partnerAnswer }: AnswerPair): string[] {
  return [ownAnswer?.id, partnerAnswer?.id].filter((id) => id !== undefined);
}

export function getChoiceText(
  { customQuestion }: QuestionRound,
  { choiceIndex }: Answer,
): string | undefined {
  return choiceIndex === null ? undefined : customQuestion?.choices?.[choiceIndex];
}

export function hasUnseenReveal(
  { status, ownAnswer }: QuestionRound,
  unseenIds: ReadonlySet<string>,
): boolean {
  return status === 'revealed' && ownAnswer !== undefined && unseenIds.has(ownAnswer.id);
}

export function formatAnsweredCount(rounds: QuestionRound[]): string | undefined {
  const answeredCount = rounds.filter(({ status }) => status === 'revealed').length;
  if (answeredCount === 0) return undefined;
  return plural(answeredCount, { one: '# answered together', other: '# answered together' });
}
