import type { DailyQuestion, Schemas, SyncPage } from '@/services/api/types';

/** Maps each field of a sync page to its name in routes and tombstones. */
export const COLLECTION_PATHS = {
  anniversaries: 'anniversaries',
  answerComments: 'answer-comments',
  answerReactions: 'answer-reactions',
  answers: 'answers',
  checkIns: 'check-ins',
  contributions: 'contributions',
  customQuestions: 'custom-questions',
  gratitudes: 'gratitudes',
  memories: 'memories',
  plans: 'plans',
  reflections: 'reflections',
  signals: 'signals',
  songs: 'songs',
  visionCards: 'vision-cards',
  wishItems: 'wish-items',
} as const;

export type Collection = keyof typeof COLLECTION_PATHS;
export const COLLECTIONS = Object.keys(COLLECTION_PATHS) as Collection[];
export type SyncedRecord<Name extends Collection> = SyncPage[Name][number];

/** A schedule entry, cached like a record. `id` is its `questionDate`. */
export type ScheduledQuestion = DailyQuestion & { id: string };

/** The schema name prefix of each collection that the outbox writes. Signals are never queued. */
interface SchemaNames {
  anniversaries: 'Anniversary';
  answerComments: 'AnswerComment';
  answerReactions: 'AnswerReaction';
  answers: 'Answer';
  checkIns: 'CheckIn';
  contributions: 'Contribution';
  customQuestions: 'CustomQuestion';
  gratitudes: 'Gratitude';
  memories: 'Memory';
  plans: 'Plan';
  reflections: 'Reflection';
  songs: 'Song';
  visionCards: 'VisionCard';
  wishItems: 'WishItem';
}

export type WritableCollection = keyof SchemaNames;
/** Every field is required, so that a pending record is complete without server defaults. */
export type CreateFields<Name extends WritableCollection> = Required<
  Omit<Schemas[`${SchemaNames[Name]}Create`], 'id' | 'createdAt'>
>;
export type UpdateFields<Name extends WritableCollection> = Schemas[`${SchemaNames[Name]}Update`];
