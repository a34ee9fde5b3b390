import { msg } from '@lingui/core/macro';

import type { RecordMessages } from '@/components/record-messages';

export const SONG_MESSAGES: RecordMessages = {
  createTitle: msg`New song`,
  editTitle: msg`Edit song`,
  deleteLabel: msg`Delete song`,
  deleteQuestion: msg`Delete this song?`,
};

export const CONTRIBUTION_MESSAGES: RecordMessages = {
  createTitle: msg`New contribution`,
  editTitle: msg`Edit contribution`,
  deleteLabel: msg`Delete contribution`,
  deleteQuestion: msg`Delete this contribution?`,
};

export const VISION_CARD_MESSAGES: RecordMessages = {
  createTitle: msg`New card`,
  editTitle: msg`Edit card`,
  deleteLabel: msg`Delete card`,
  deleteQuestion: msg`Delete this card?`,
};

export const PLAN_MESSAGES: RecordMessages = {
  createTitle: msg`New plan`,
  editTitle: msg`Edit plan`,
  deleteLabel: msg`Delete plan`,
  deleteQuestion: msg`Delete this plan?`,
};

export const WISH_MESSAGES: RecordMessages = {
  createTitle: msg`New wish`,
  editTitle: msg`Edit wish`,
  deleteLabel: msg`Delete wish`,
  deleteQuestion: msg`Delete this wish?`,
};

export const GIFT_IDEA_MESSAGES: RecordMessages = {
  createTitle: msg`New gift idea`,
  editTitle: msg`Edit gift idea`,
  deleteLabel: msg`Delete gift idea`,
  deleteQuestion: msg`Delete this gift idea?`,
};

export const GOAL_MESSAGES: RecordMessages = {
  createTitle: msg`New goal`,
  editTitle: msg`Edit goal`,
  deleteLabel: msg`Delete goal`,
  deleteQuestion: msg`Delete this goal and its contributions?`,
};

export const STEP_MESSAGES: RecordMessages = {
  createTitle: msg`New step`,
  editTitle: msg`Edit step`,
  deleteLabel: msg`Delete step`,
  deleteQuestion: msg`Delete this step?`,
};
