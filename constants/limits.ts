/** Maximum lengths in Unicode code points after trimming. The server enforces the same. */
export const TEXT_LIMITS = {
  displayName: 40,
  anniversaryTitle: 60,
  memoryTitle: 80,
  choice: 80,
  title: 120,
  caption: 200,
  customQuestion: 200,
  checkInNote: 280,
  shortNote: 300,
  comment: 500,
  gratitude: 500,
  answer: 1000,
  link: 2000,
  memoryNote: 5000,
  reflection: 5000,
} as const;

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;
export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 4;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const MAX_PATTERN_INTERVALS = 20;
export const MAX_PATTERN_DURATION_MS = 5000;
/** Per request. */
export const MAX_SEEN_RECORD_COUNT = 500;
