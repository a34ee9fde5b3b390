import { msg } from '@lingui/core/macro';

import type { RecordMessages } from '@/components/record-messages';

export const GRATITUDE_MESSAGES: RecordMessages = {
  createTitle: msg`New note`,
  editTitle: msg`Edit note`,
  deleteLabel: msg`Delete note`,
  deleteQuestion: msg`Delete this note?`,
};

export const REFLECTION_MESSAGES: RecordMessages = {
  createTitle: msg`New reflection`,
  editTitle: msg`Edit reflection`,
  deleteLabel: msg`Delete reflection`,
  deleteQuestion: msg`Delete this reflection?`,
};
