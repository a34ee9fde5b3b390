import type { Language } from '@/constants/languages';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { addDays, getLocalDate } from '@/utils/dates';

import type { RecordCache } from './record-cache';
import { NEWEST_ITEM_COUNT } from './selections';

const HORIZON_DAYS = 14;
const DAYS_PER_REQUEST = 500;

/**
 * Caches the question of every day from the couple's first to 14 days ahead. A partial cache gets
 * only the newest days until its history has arrived, and is complete once it has the others.
 */
export async function syncSchedule(
  api: ApiClient,
  cache: RecordCache,
  now: Date,
  { locale, digest }: { locale: Language; digest: string | undefined },
  signal: AbortSignal,
): Promise<void> {
  const {
    couple,
    members,
    scheduleTimeZone,
    scheduleLocale,
    questionsDigest,
    historyCursor,
    partialNames,
  } = cache.summary.getState();
  const timeZone = members.find((member) => member.id === couple?.memberIds[0])?.timeZone;
  if (!couple || !timeZone) return;

  const isPartial = partialNames.length > 0;
  const completesCache = isPartial && historyCursor === null;
  // The creating partner's time zone sets the start and end of every day.
  const isCacheValid =
    !completesCache &&
    timeZone === scheduleTimeZone &&
    locale === scheduleLocale &&
    digest === questionsDigest;
  const [lastQuestion] = isCacheValid
    ? await cache.selectItems([{ name: 'schedule', kind: 'newest' }])
    : [];
  const lastDate = addDays(getLocalDate(now, timeZone), HORIZON_DAYS);
  const firstDate =
    isPartial && !completesCache ? addDays(lastDate, -NEWEST_ITEM_COUNT) : couple.createdOn;
  let fromDate = lastQuestion ? addDays(lastQuestion.questionDate, 1) : firstDate;
  if (isCacheValid && fromDate > lastDate) return;

  // An interrupted fetch leaves a mix of wordings, which must not count as valid for any locale.
  if (!isCacheValid && scheduleLocale) await cache.updateSummary({ scheduleLocale: undefined });
  while (fromDate <= lastDate) {
    const query = { locale, fromDate, toDate: addDays(fromDate, DAYS_PER_REQUEST - 1) };
    const questions = await unwrapResponse(
      api.GET('/daily-questions', { params: { query }, signal }),
    );
    await cache.storeSchedule(questions);
    fromDate = addDays(fromDate, DAYS_PER_REQUEST);
  }
  await cache.publishCollections(['schedule']);
  await cache.updateSummary({
    scheduleTimeZone: timeZone,
    scheduleLocale: locale,
    questionsDigest: digest,
    partialNames: completesCache ? [] : partialNames,
  });
}
