import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { ApiError, NetworkError, ServerOutdatedError } from './errors';
import type { ErrorCode } from './types';

const GENERIC_MESSAGE = msg`Something went wrong. Please try again.`;

const MESSAGES_BY_CODE: Record<ErrorCode, MessageDescriptor> = {
  account_deleted: msg`This account has been deleted.`,
  already_answered: msg`You already answered this question on another phone.`,
  already_paired: msg`You're already paired.`,
  answer_locked: msg`Your partner answered first, so both answers are now locked.`,
  app_update_required: msg`This version of Twinleaf is too old for your server. Please update the app.`,
  body_too_large: msg`This is too long to send.`,
  capsule_sealed: msg`This time capsule is sealed.`,
  couple_suspended: msg`Your space is closed until you both choose to continue.`,
  duplicate_id: msg`This was already saved.`,
  edit_conflict: msg`This was changed on another phone before your edit arrived.`,
  fund_in_use: msg`Your partner has added to this goal, so it can be finished but not deleted.`,
  internal_error: GENERIC_MESSAGE,
  invalid_code: msg`Code not valid`,
  invalid_open_date: msg`A time capsule has to open on a later day than it was sealed.`,
  invalid_password: msg`That email and password don't match.`,
  invalid_photo_key: msg`One of the photos is no longer available. Remove it or add it again.`,
  invalid_request: msg`Something here wasn't accepted. Check it and try again.`,
  invalid_session: msg`Please sign in again.`,
  invalid_start_date: msg`Your start date can't be in the future.`,
  mail_unavailable: msg`We couldn't send the email. Please try again in a moment.`,
  not_author: msg`Only the person who wrote this can change it.`,
  not_found: msg`This has been deleted.`,
  not_member: msg`This belongs to a space you're no longer in.`,
  not_paired: msg`You're no longer paired.`,
  not_receiver: msg`This signal was meant for your partner.`,
  not_revealed: msg`This opens once you have both answered.`,
  photo_too_large: msg`That photo is too large. The limit is 15 MB and 12 megapixels.`,
  question_locked: msg`This question already has an answer, so it can't change.`,
  question_unavailable: msg`This question isn't open for answers.`,
  quota_exceeded: msg`Your photo storage is full. Remove some photos to make room.`,
  rate_limited: msg`Too many tries. Please wait a while and try again.`,
  service_unavailable: msg`Twinleaf is unavailable right now. Please try again in a moment.`,
  storage_unavailable: msg`Your server's storage is full or unavailable. Please try again later.`,
  unsupported_photo: msg`That photo is damaged, or isn't a JPEG or HEIC image.`,
};

export function describeErrorCode(code: ErrorCode | null): string {
  // A newer server can send a code that this release does not know.
  return i18n._((code && MESSAGES_BY_CODE[code]) ?? GENERIC_MESSAGE);
}

function describeRateLimit(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  if (minuteCount <= 60) {
    return plural(minuteCount, {
      one: 'Too many tries. Please try again in # minute.',
      other: 'Too many tries. Please try again in # minutes.',
    });
  }
  const hourCount = Math.ceil(minuteCount / 60);
  return plural(hourCount, {
    one: 'Too many tries. Please try again in # hour.',
    other: 'Too many tries. Please try again in # hours.',
  });
}

/** Returns the text to show for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof ServerOutdatedError) {
    return t`Your server is too old for this version of Twinleaf. Ask whoever runs it to update it.`;
  }
  if (error instanceof NetworkError) {
    return t`Couldn't reach Twinleaf. Check your connection and try again.`;
  }
  if (error instanceof ApiError && error.code === 'rate_limited' && error.retryAfterSeconds) {
    return describeRateLimit(error.retryAfterSeconds);
  }
  return describeErrorCode(error instanceof ApiError ? error.code : null);
}
