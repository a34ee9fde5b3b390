/** The signed-in user of component tests is Ann, whose partner is Ben. */
export const NOW = '2027-01-08T12:00:00.000Z';
export const TODAY = '2027-01-08';
export const COUPLE_ID = 'couple-id';

export const ANN = { id: 'ann-id', displayName: 'Ann', photoKey: null, timeZone: 'UTC' };
export const BEN = { id: 'ben-id', displayName: 'Ben', photoKey: null, timeZone: 'UTC' };
export const SCOPE = { userId: ANN.id, coupleId: COUPLE_ID };

export const USER = {
  ...ANN,
  email: 'ann@example.com',
  locale: 'en',
  coupleId: COUPLE_ID,
  hasPassword: false,
  createdAt: NOW,
};

export const COUPLE = {
  id: COUPLE_ID,
  memberIds: [ANN.id, BEN.id],
  startDate: '2021-05-07',
  coverPhotoKey: null,
  createdAt: '2027-01-05T12:00:00Z',
  createdOn: '2027-01-05',
  status: 'active',
};

export function buildQuestion(questionDate: string) {
  const startsAt = new Date(questionDate);
  return {
    questionId: `question-${questionDate}`,
    questionDate,
    text: `Question of ${questionDate}?`,
    category: 'memories',
    startsAt: startsAt.toISOString(),
    endsAt: new Date(startsAt.getTime() + 86_400_000).toISOString(),
  };
}
