import { act } from '@testing-library/react-native';

import { ANN, BEN, buildQuestion, NOW, TODAY } from './fixtures';
import { openTab, renderApp } from './render-app';
import type { TestEnvironment } from './test-environment';

export const YESTERDAY = '2027-01-07';

/** Returns the fields with which an answer names the daily question of `questionDate`. */
export function buildQuestionReference(questionDate = TODAY) {
  return { questionId: buildQuestion(questionDate).questionId, questionDate };
}

export function addOwnAnswer({ api }: TestEnvironment, fields = {}) {
  return api.addRecord(
    'answers',
    { ...buildQuestionReference(), text: 'The ferry', ...fields },
    ANN,
  );
}

/** The answer is hidden unless `fields` has its text. */
export function addPartnerAnswer({ api }: TestEnvironment, fields = {}) {
  return api.addRecord('answers', { ...buildQuestionReference(), text: null, ...fields }, BEN);
}

/** Does what the server does when Ben answers after Ann. Returns Ben's answer. */
export function revealAnswer(environment: TestEnvironment, ownAnswer) {
  const { questionId, questionDate } = ownAnswer;
  addOwnAnswer(environment, { ...ownAnswer, revealedAt: NOW });
  if (!ownAnswer.revealSeenAt) environment.api.addUnseenItem('answers', ownAnswer);
  return addPartnerAnswer(environment, {
    questionId,
    questionDate,
    text: 'The candle',
    revealedAt: NOW,
  });
}

/** Adds a reveal that Ann has already seen. */
export function addSeenReveal(environment: TestEnvironment, fields = {}) {
  const ownAnswer = addOwnAnswer(environment, { revealSeenAt: NOW, ...fields });
  return { ownAnswer, partnerAnswer: revealAnswer(environment, ownAnswer) };
}

export function addReply({ api }: TestEnvironment, answer, fields, author = BEN) {
  return api.addRecord(
    'comments',
    { targetCollection: 'answers', targetId: answer.id, ...fields },
    author,
  );
}

export function listStoredTexts({ api }: TestEnvironment, collection: string) {
  return api.listRecords(collection).map(({ text }) => text);
}

export async function renderTogetherTab(environment: TestEnvironment) {
  await renderApp(environment);
  await openTab('Together');
}

export function emitServerEvent({ network }: TestEnvironment) {
  return act(async () => network.emitEvent());
}

export function setOnline({ network }: TestEnvironment, isOnline: boolean) {
  return act(async () => network.setOnline(isOnline));
}
