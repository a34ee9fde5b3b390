import { addEventListener } from 'expo-linking';

import { QUESTION_URL } from '@/widgets/question-content';

import { addQuestionTapListener } from './widget-links';

let mockLastUrl: string | null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
}));

beforeEach(() => {
  mockLastUrl = null;
});

test('a tap that launched the app is reported once', () => {
  mockLastUrl = QUESTION_URL;
  const listener = jest.fn();

  addQuestionTapListener(listener);
  addQuestionTapListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [QUESTION_URL, 1],
  ['twinleaf://other', 0],
])('%s in the running app is reported %i times', (url, expectedCount) => {
  const listener = jest.fn();
  addQuestionTapListener(listener);

  const [, handleEvent] = jest.mocked(addEventListener).mock.lastCall;
  handleEvent({ url });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
