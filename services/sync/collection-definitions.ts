/** Everything that sync, the outbox and recovery know about a particular collection. */
import type { Schemas, SyncPage } from '@/services/api/types';

export interface CollectionDefinition<Item = Record<string, unknown>> {
  /** The name in tombstones, and the path under `/couples/{coupleId}/`. */
  route: string;
  /** The prefix of the OpenAPI file's `…Create` and `…Update`. Absent if nothing is queued. */
  schemaName?: string;
  authorField?: keyof Item & string;
  /** Holds the id of the record, in any collection, that must reach the server first. */
  parentField?: keyof Item & string;
  /** Deleting the parent also cancels the unsent writes of its children. */
  isDeletedWithParent?: boolean;
  /** Each holds a photo key, null, or an array of keys. */
  photoFields?: readonly (keyof Item & string)[];
  /** The fields that users type, in display order. */
  textFields?: readonly (keyof Item & string)[];
  /** A list that users type. It can be copied like `textFields`, but not edited after a refusal. */
  textListField?: keyof Item & string;
  /** The server refuses a record in which all of these are empty. */
  contentFields?: readonly (keyof Item & string)[];
  /** An edit of one field of a group writes the whole group, and conflicts as one. */
  fieldGroups?: readonly (readonly (keyof Item & string)[])[];
  /** An edit of exactly these values applies whatever other phones have changed. */
  unconditionalEdit?: Partial<Item>;
  /** Either partner may edit a record, so its text can be the other's. */
  isEditableByBoth?: boolean;
  /** Returns what the server adds to a new record, besides its ids, author and `createdAt`. */
  buildServerFields?(createdAt: string): Partial<Item>;
  /** Whether the server refuses every update and delete of `record`. */
  isLocked?(record: Item): boolean;
  /** Whether the server accepts a record whose `parentField` names `record`. Defaults to true. */
  acceptsChildren?(record: Item): boolean;
  /** Whether the server withholds contents of `record` from its author, who then cannot resend it. */
  isRedacted?(record: Item): boolean;
  /** The values with which only its author sees a record. A resent record always has them. */
  privateValues?: Partial<Item>;
  /**
   * Replaces what screens cannot show: a value from a newer server, or a field that a cache from an
   * older app lacks. Returns `record` itself if nothing is replaced, so that lists do not rerender.
   */
  normalizeRecord?(record: Item): Item;
}

type ItemOf<Value> = Value extends (infer Item)[] ? Item : never;

// As records, these fail to compile when the API gains a value.
const KNOWN_PLAN_STATUSES: Record<Schemas['PlanRead']['status'], true> = {
  idea: true,
  planned: true,
  done: true,
};
const KNOWN_SIGNAL_KINDS: Record<Schemas['SignalRead']['kind'], true> = {
  thinking: true,
  heartbeat: true,
};

/** Returns a `normalizeRecord` that adds, as null, the fields that release 0.1.0 did not store. */
function addMissingFields(...names: string[]): <Item extends object>(record: Item) => Item {
  const defaults = Object.fromEntries(names.map((name) => [name, null]));
  return (record) => (names.every((name) => name in record) ? record : { ...defaults, ...record });
}

/** Keyed by the collection's field in a sync page. */
export const COLLECTION_DEFINITIONS = {
  // First, so that a sync never shows a new record as seen before its item arrives.
  unseenItems: { route: 'unseen-items' },
  anniversaries: {
    route: 'anniversaries',
    schemaName: 'Anniversary',
    isEditableByBoth: true,
    authorField: 'authorId',
    textFields: ['title'],
  },
  answers: {
    route: 'answers',
    schemaName: 'Answer',
    authorField: 'userId',
    parentField: 'questionId',
    photoFields: ['photoKey'],
    textFields: ['text'],
    contentFields: ['text', 'photoKey', 'choiceIndex'],
    buildServerFields: (createdAt) => ({
      answeredOn: createdAt.slice(0, 10),
      revealedAt: null,
      revealSeenAt: null,
      remindedAt: null,
    }),
    isLocked: (answer) => Boolean(answer.revealedAt),
    normalizeRecord: addMissingFields('photoKey', 'choiceIndex'),
    acceptsChildren: (answer) => Boolean(answer.revealedAt),
  },
  checkIns: {
    route: 'check-ins',
    schemaName: 'CheckIn',
    authorField: 'authorId',
    textFields: ['note'],
    photoFields: ['photoKey'],
    normalizeRecord: addMissingFields('photoKey'),
  },
  comments: {
    route: 'comments',
    schemaName: 'Comment',
    authorField: 'authorId',
    parentField: 'targetId',
    isDeletedWithParent: true,
    textFields: ['text'],
  },
  contributions: {
    route: 'contributions',
    schemaName: 'Contribution',
    authorField: 'userId',
    parentField: 'fundId',
    isDeletedWithParent: true,
    textFields: ['note', 'amount'],
  },
  customQuestions: {
    route: 'custom-questions',
    schemaName: 'CustomQuestion',
    authorField: 'authorId',
    textFields: ['text'],
    textListField: 'choices',
    normalizeRecord: addMissingFields('choices', 'packQuestionId'),
  },
  funds: {
    route: 'funds',
    schemaName: 'Fund',
    isEditableByBoth: true,
    authorField: 'authorId',
    textFields: ['goalName', 'goalAmount'],
    buildServerFields: () => ({ finishedAt: null }),
  },
  giftIdeas: {
    route: 'gift-ideas',
    schemaName: 'GiftIdea',
    authorField: 'authorId',
    textFields: ['title', 'note', 'linkText', 'price'],
    fieldGroups: [['price', 'currency']],
  },
  gratitudes: {
    route: 'gratitudes',
    schemaName: 'Gratitude',
    authorField: 'authorId',
    textFields: ['text'],
  },
  memories: {
    route: 'memories',
    schemaName: 'Memory',
    authorField: 'authorId',
    photoFields: ['photoKeys'],
    textFields: ['title', 'note', 'placeName'],
    fieldGroups: [['lat', 'lng']],
    buildServerFields: (createdAt) => ({ updatedAt: createdAt, isSealed: false }),
    isRedacted: (memory) => memory.isSealed,
  },
  planSteps: {
    route: 'plan-steps',
    schemaName: 'PlanStep',
    isEditableByBoth: true,
    authorField: 'authorId',
    parentField: 'planId',
    isDeletedWithParent: true,
    textFields: ['text'],
  },
  plans: {
    route: 'plans',
    schemaName: 'Plan',
    isEditableByBoth: true,
    authorField: 'authorId',
    textFields: ['title', 'note'],
    buildServerFields: () => ({ doneAt: null }),
    normalizeRecord(plan) {
      const { note = null } = plan;
      const status = plan.status in KNOWN_PLAN_STATUSES ? plan.status : 'idea';
      return note === plan.note && status === plan.status ? plan : { ...plan, note, status };
    },
  },
  reactions: {
    route: 'reactions',
    schemaName: 'Reaction',
    authorField: 'authorId',
    parentField: 'targetId',
    isDeletedWithParent: true,
  },
  reflections: {
    route: 'reflections',
    schemaName: 'Reflection',
    authorField: 'authorId',
    privateValues: { shared: false },
    buildServerFields: () => ({ sharedAt: null }),
    normalizeRecord: addMissingFields('sharedAt'),
    textFields: ['text'],
    // A text is shared only by a phone that has shown it as shared.
    fieldGroups: [['text', 'shared']],
    unconditionalEdit: { shared: false },
  },
  signals: {
    route: 'signals',
    authorField: 'senderId',
    normalizeRecord: (signal) =>
      signal.kind in KNOWN_SIGNAL_KINDS ? signal : { ...signal, kind: 'thinking' },
  },
  songs: {
    route: 'songs',
    schemaName: 'Song',
    isEditableByBoth: true,
    authorField: 'addedBy',
    textFields: ['title', 'artist', 'note', 'link'],
  },
  visionCards: {
    route: 'vision-cards',
    schemaName: 'VisionCard',
    isEditableByBoth: true,
    authorField: 'authorId',
    photoFields: ['imageKey'],
    textFields: ['caption'],
    contentFields: ['caption', 'imageKey'],
  },
  wishItems: {
    route: 'wish-items',
    schemaName: 'WishItem',
    authorField: 'ownerId',
    textFields: ['title', 'linkText', 'price'],
    fieldGroups: [['price', 'currency']],
  },
} as const satisfies { [Name in keyof SyncPage]?: CollectionDefinition<ItemOf<SyncPage[Name]>> };

/** A couple has at most one of each, so its route has no record id. */
export const SINGLETON_DEFINITIONS = {
  couple: { route: '', photoFields: ['coverPhotoKey'] },
} as const satisfies {
  [Name in keyof SyncPage]?: CollectionDefinition<NonNullable<SyncPage[Name]>>;
};
