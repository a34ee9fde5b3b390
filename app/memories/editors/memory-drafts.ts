import {
  type DraftStore,
  FORM_DRAFT_PREFIX,
  type FormDraftKey,
} from '@/services/outbox/draft-store';

import type { Memory } from '../memory';

export type PrefilledValues = Pick<Memory, 'title' | 'happenedOn'>;

const BLANK_DRAFT_KEY = 'memories/new';
const PREFILLED_KEY_PREFIX = `${FORM_DRAFT_PREFIX}${BLANK_DRAFT_KEY}/`;

/** A prefilled editor has its own draft, so it neither shows nor replaces that of a blank one. */
export function getMemoryDraftKey(
  memory?: Memory,
  prefilledValues?: PrefilledValues,
): FormDraftKey {
  if (memory) return `memories/${memory.id}`;
  if (!prefilledValues) return BLANK_DRAFT_KEY;
  return `${BLANK_DRAFT_KEY}/${prefilledValues.happenedOn}/${prefilledValues.title}`;
}

/** Returns the values that reopen the draft of a prefilled editor, if there is such a draft. */
export function findPrefilledDraft(drafts: DraftStore): PrefilledValues | undefined {
  const draftKey = Object.keys(drafts.state.getState()).find(
    (key) => key.startsWith(PREFILLED_KEY_PREFIX) && drafts.getDraft(key) !== '',
  );
  if (!draftKey) return undefined;
  const [happenedOn = '', ...titleParts] = draftKey.slice(PREFILLED_KEY_PREFIX.length).split('/');
  return { happenedOn, title: titleParts.join('/') };
}
