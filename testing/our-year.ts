import { NOW } from './fixtures';
import { addOwnAnswer, addPartnerAnswer } from './questions';
import type { TestEnvironment } from './test-environment';

/** Adds Ann's "The ferry" and Ben's "The candle" to `question`. Returns Ben's answer. */
export function addRevealedAnswers(
  environment: TestEnvironment,
  question = {},
  partnerFields = {},
) {
  const fields = { ...question, revealedAt: NOW };
  addOwnAnswer(environment, fields);
  return addPartnerAnswer(environment, { ...fields, text: 'The candle', ...partnerFields });
}
