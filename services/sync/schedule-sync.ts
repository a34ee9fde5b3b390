import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { addDays, getLocalDate } from '@/utils/dates';

import type { RecordCache } from './record-cache';

const HORIZON_DAYS = 14;
const DAYS_PER_REQUEST = 500;

/** Caches the question of every day from the couple's first to 14 days ahead. */
export async function syncSchedule(
  api: ApiClient,
  cache: RecordCache,
  now: Date,
  locale: string,
  signal: AbortSignal,
): Promise<void> {
  const { couple, members, scheduleTimeZone, scheduleLocale } = cache.summary.getState();
  const timeZone = members.find((member) => member.id === couple?.memberIds[0])?.timeZone;
  if (!couple || !timeZone) return;

  // The creating partner's time zone sets the start and end of every day.
  const isCacheValid = timeZone === scheduleTimeZone && locale === scheduleLocale;
  const [lastQuestion] = isCacheValid
    ? await cache.selectItems([{ name: 'schedule', kind: 'newest' }])
    : [];
  const lastDate = addDays(getLocalDate(now, timeZone), HORIZON_DAYS);
  let fromDate = lastQuestion ? addDays(lastQuestion.questionDate, 1) : couple.createdOn;
  if (isCacheValid && fromDate > lastDate) return;

  while (fromDate <= lastDate) {
    const query = { fromDate, toDate: addDays(fromDate, DAYS_PER_REQUEST - 1) };
    const questions = await unwrapResponse(
      api.GET('/daily-questions', { params: { query }, signal }),
    );
    await cache.storeSchedule(questions);
    fromDate = addDays(fromDate, DAYS_PER_REQUEST);
  }
  await cache.publishCollections(['schedule']);
  await cache.updateSummary({ scheduleTimeZone: timeZone, scheduleLocale: locale });
}
