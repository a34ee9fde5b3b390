import { msg } from '@lingui/core/macro';

import type { RecordMessages } from '@/components/record-messages';

export const MEMORY_MESSAGES: RecordMessages = {
  createTitle: msg`New memory`,
  editTitle: msg`Edit memory`,
  deleteLabel: msg`Delete memory`,
  deleteQuestion: msg`Delete this memory?`,
};

export const CAPSULE_MESSAGES: RecordMessages = {
  createTitle: msg`New time capsule`,
  editTitle: msg`Edit time capsule`,
  deleteLabel: msg`Delete time capsule`,
  deleteQuestion: msg`Delete this time capsule?`,
};
