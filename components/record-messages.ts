import type { MessageDescriptor } from '@lingui/core';

export interface DeletionMessages {
  /** Such as "Delete song". */
  deleteLabel: MessageDescriptor;
  /** Such as "Delete this song?". */
  deleteQuestion: MessageDescriptor;
}

/** Each record type has whole messages, because its name inflects in other languages. */
export interface RecordMessages extends DeletionMessages {
  createTitle: MessageDescriptor;
  editTitle: MessageDescriptor;
}
