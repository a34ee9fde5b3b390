import { COUPLE_ID } from '@/testing/fixtures';

import { getNotificationRoute } from './notification-route';

const QUESTION = { questionId: 'question-id', questionDate: '2027-01-08' };

test.each([
  ['your_turn', 'Question', QUESTION],
  ['reveal', 'Question', QUESTION],
  ['reply', 'Question', QUESTION],
  ['custom_question', 'Question', QUESTION],
  ['reminder', 'Question', QUESTION],
  ['daily_reminder', 'Question', QUESTION],
  ['signal', 'Signal', { signalId: 'signal-id' }],
  ['check_in', 'CheckIn', { checkInId: 'check-in-id' }],
  ['gratitude', 'Gratitude', { gratitudeId: 'gratitude-id' }],
  ['reflection', 'Reflection', { reflectionId: 'reflection-id' }],
  ['memory', 'Memory', { memoryId: 'memory-id' }],
  ['anniversary', 'Dates', undefined],
  ['capsule', 'Memory', { memoryId: 'memory-id' }],
])('kind %s opens %s', (kind, name, params) => {
  const data = { kind, coupleId: COUPLE_ID, ...params };

  expect(getNotificationRoute(data, COUPLE_ID)).toEqual({ name, params });
});

test.each([
  ['answers', 'Question', QUESTION],
  ['check-ins', 'CheckIn', { checkInId: 'target-id' }],
  ['gratitudes', 'Gratitude', { gratitudeId: 'target-id' }],
  ['memories', 'Memory', { memoryId: 'target-id' }],
  ['reflections', 'Reflection', { reflectionId: 'target-id' }],
])('a reply on %s opens %s at that reply', (targetCollection, name, params) => {
  const ids = { ...QUESTION, targetCollection, targetId: 'target-id', commentId: 'comment-id' };

  expect(getNotificationRoute({ kind: 'reply', coupleId: COUPLE_ID, ...ids }, COUPLE_ID)).toEqual({
    name,
    params: { ...params, commentId: 'comment-id' },
  });
});

test.each([
  ['another couple', { kind: 'anniversary', coupleId: 'other-couple-id' }],
  ['an unknown kind', { kind: 'postcard', coupleId: COUPLE_ID }],
  ['a missing id', { kind: 'reveal', coupleId: COUPLE_ID, questionDate: '2027-01-08' }],
  ['no data', {}],
])('a notification with %s opens nothing', (_description, data) => {
  expect(getNotificationRoute(data, COUPLE_ID)).toBeNull();
});
