import { ApiError, NetworkError } from './errors';
import type { ErrorCode } from './types';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
const NETWORK_MESSAGE = "Couldn't reach Twinleaf. Check your connection and try again.";

const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  account_deleted: 'This account has been deleted.',
  already_answered: 'You already answered this question on another phone.',
  already_paired: "You're already paired.",
  answer_locked: 'Your partner answered first, so both answers are now locked.',
  body_too_large: 'This is too long to send.',
  capsule_sealed: 'This time capsule is sealed.',
  duplicate_id: 'This was already saved.',
  internal_error: GENERIC_MESSAGE,
  invalid_code: 'Code not valid',
  invalid_open_date: 'A time capsule has to open on a later day than it was sealed.',
  invalid_password: "That email and password don't match.",
  invalid_photo_key: 'One of the photos is no longer available. Remove it or add it again.',
  invalid_request: "Something here wasn't accepted. Check it and try again.",
  invalid_session: 'Please sign in again.',
  invalid_start_date: "Your start date can't be in the future.",
  mail_unavailable: "We couldn't send the email. Please try again in a moment.",
  not_author: 'Only the person who wrote this can change it.',
  not_found: 'This has been deleted.',
  not_member: "This belongs to a space you're no longer in.",
  not_paired: "You're no longer paired.",
  not_receiver: 'This signal was meant for your partner.',
  not_revealed: 'This opens once you have both answered.',
  photo_too_large: 'That photo is too large. The limit is 15 MB and 64 megapixels.',
  question_locked: "This question already has an answer, so it can't change.",
  question_unavailable: "This question isn't open for answers.",
  quota_exceeded: 'Your photo storage is full. Remove some photos to make room.',
  rate_limited: 'Too many tries. Please wait a while and try again.',
  service_unavailable: 'Twinleaf is unavailable right now. Please try again in a moment.',
  storage_unavailable: "Photos can't be stored right now. Please try again later.",
  unsupported_photo: "That photo is damaged, or isn't a JPEG or HEIC image.",
};

export function describeErrorCode(code: ErrorCode | null): string {
  // A newer server can send a code that this release does not know.
  return (code && MESSAGES_BY_CODE[code]) ?? GENERIC_MESSAGE;
}

/** Returns the text to show for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return NETWORK_MESSAGE;
  return describeErrorCode(error instanceof ApiError ? error.code : null);
}
