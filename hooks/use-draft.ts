import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useCoupleSession } from './use-couple-session';

/** Like `useState('')`, but the text survives leaving the screen, a restart and a sign-out. */
export function useDraft(draftKey: string): [string, (text: string) => void] {
  const { drafts } = useCoupleSession();
  const text = useStore(drafts.state, (state) => state[draftKey] ?? '');
  const setText = useCallback(
    (newText: string) => void drafts.saveDraft(draftKey, newText),
    [drafts, draftKey],
  );
  return [text, setText];
}
