/** Returns the entry whose day contains `instant`. `schedule` is sorted with the latest day first. */
export function findQuestionAt<Question extends { startsAt: string; endsAt: string }>(
  schedule: readonly Question[],
  instant: Date,
): Question | undefined {
  const latestQuestion = schedule.find(({ startsAt }) => new Date(startsAt) <= instant);
  return latestQuestion && instant < new Date(latestQuestion.endsAt) ? latestQuestion : undefined;
}
