import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Mutation } from '@/services/outbox/outbox-entry';

type TitlesByOperation = Partial<Record<Mutation['operation'], MessageDescriptor>>;

const ENTRY_TITLES: Record<Mutation['target'], TitlesByOperation> = {
  anniversaries: {
    create: msg`New anniversary`,
    update: msg`Edited anniversary`,
    delete: msg`Deleted anniversary`,
  },
  answers: {
    create: msg`New answer`,
    update: msg`Edited answer`,
    delete: msg`Deleted answer`,
    reminder: msg`Reminder about your answer`,
  },
  checkIns: {
    create: msg`New check-in`,
    update: msg`Edited check-in`,
    delete: msg`Deleted check-in`,
  },
  comments: { create: msg`New reply`, update: msg`Edited reply`, delete: msg`Deleted reply` },
  contributions: {
    create: msg`New contribution`,
    update: msg`Edited contribution`,
    delete: msg`Deleted contribution`,
  },
  couple: { update: msg`Edited start date` },
  customQuestions: {
    create: msg`New question`,
    update: msg`Edited question`,
    delete: msg`Deleted question`,
  },
  funds: { create: msg`New goal`, update: msg`Edited goal`, delete: msg`Deleted goal` },
  giftIdeas: {
    create: msg`New gift idea`,
    update: msg`Edited gift idea`,
    delete: msg`Deleted gift idea`,
  },
  gratitudes: {
    create: msg`New gratitude note`,
    update: msg`Edited gratitude note`,
    delete: msg`Deleted gratitude note`,
  },
  memories: { create: msg`New memory`, update: msg`Edited memory`, delete: msg`Deleted memory` },
  planSteps: { create: msg`New step`, update: msg`Edited step`, delete: msg`Deleted step` },
  plans: { create: msg`New plan`, update: msg`Edited plan`, delete: msg`Deleted plan` },
  reactions: {
    create: msg`New reaction`,
    update: msg`Edited reaction`,
    delete: msg`Deleted reaction`,
  },
  reflections: {
    create: msg`New reflection`,
    update: msg`Edited reflection`,
    delete: msg`Deleted reflection`,
  },
  songs: { create: msg`New song`, update: msg`Edited song`, delete: msg`Deleted song` },
  unseenItems: { seen: msg`Marked as seen` },
  visionCards: {
    create: msg`New vision card`,
    update: msg`Edited vision card`,
    delete: msg`Deleted vision card`,
  },
  wishItems: { create: msg`New wish`, update: msg`Edited wish`, delete: msg`Deleted wish` },
};

export function getEntryTitle({ target, operation, fields }: Mutation): string {
  if ('coverPhotoKey' in fields) return i18n._(msg`Changed cover photo`);
  return i18n._(ENTRY_TITLES[target][operation] ?? msg`Unsent change`);
}
