import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getQuestionKey, type QuestionReference } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useDraft } from '@/hooks/use-draft';
import { FORM_DRAFT_PREFIX } from '@/services/outbox/draft-store';
import { parseStoredJson } from '@/services/platform/storage';

const DRAFT_KEY_PREFIXES = {
  answer: 'answer/',
  reply: 'reply/',
  // Only the draft of a form keeps a photo's file.
  photo: `${FORM_DRAFT_PREFIX}answers/photo/`,
  choice: `${FORM_DRAFT_PREFIX}answers/choice/`,
};
const DRAFT_KEY_PATTERN = new RegExp(`^(${Object.values(DRAFT_KEY_PREFIXES).join('|')})`);

export function getDraftKey(kind: keyof typeof DRAFT_KEY_PREFIXES, questionKey: string): string {
  return DRAFT_KEY_PREFIXES[kind] + questionKey;
}

/**
 * Returns the `getQuestionKey` of each question with a reply or any part of an answer in draft.
 * Typing in the question `excludedKey` causes no render.
 */
export function useDraftedQuestionKeys(excludedKey?: string): string[] {
  return useStore(
    useCoupleSession().drafts.state,
    useShallow((drafts) => {
      const questionKeys = Object.entries(drafts)
        .filter(([draftKey, text]) => DRAFT_KEY_PATTERN.test(draftKey) && text.trim() !== '')
        .map(([draftKey]) => draftKey.replace(DRAFT_KEY_PATTERN, ''))
        .filter((questionKey) => questionKey !== excludedKey);
      return Array.from(new Set(questionKeys));
    }),
  );
}

export function useHasDraft(question: QuestionReference | undefined): boolean {
  const questionKey = question && getQuestionKey(question);
  return useStore(
    useCoupleSession().drafts.state,
    (drafts) =>
      questionKey !== undefined &&
      Object.values(DRAFT_KEY_PREFIXES).some((prefix) => drafts[prefix + questionKey]?.trim()),
  );
}

/** A local key, null if an edit removes the saved photo, or undefined if there is no draft. */
type PhotoDraft = string | null | undefined;

/** Like `useDraft`, for an answer's photo. A replaced file is deleted unless a write uses it. */
export function usePhotoDraft(
  questionKey: string,
): [PhotoDraft, (photoKey: PhotoDraft) => Promise<void>] {
  const { drafts, photos } = useCoupleSession();
  const draftKey = getDraftKey('photo', questionKey);
  const [draft] = useDraft(draftKey);
  const draftedKey = parseStoredJson<{ photoKey: PhotoDraft }>(draft)?.photoKey;

  async function savePhotoDraft(photoKey: PhotoDraft): Promise<void> {
    if (photoKey === draftedKey) return;
    await drafts.saveDraft(draftKey, photoKey === undefined ? '' : JSON.stringify({ photoKey }));
    if (draftedKey) await photos.deleteUnusedFiles([draftedKey]);
  }

  return [draftedKey, savePhotoDraft];
}

/** Like `useDraft`, for an answer's `choiceIndex`. It is undefined if there is no draft. */
export function useChoiceDraft(
  questionKey: string,
): [number | undefined, (choiceIndex: number | undefined) => void] {
  const [draft, setDraft] = useDraft(getDraftKey('choice', questionKey));
  return [
    parseStoredJson<{ choiceIndex: number }>(draft)?.choiceIndex,
    (choiceIndex) => setDraft(choiceIndex === undefined ? '' : JSON.stringify({ choiceIndex })),
  ];
}
