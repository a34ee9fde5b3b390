import { useState } from 'react';

import { cleanText } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

import { useAsyncAction } from './use-async-action';
import { useDraft } from './use-draft';
import { useAdapters } from './use-services';

interface Composer {
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    characterLimit: number;
    errorMessage: string | undefined;
    isLabelHidden: true;
    multiline: true;
  };
  isEmpty: boolean;
  canSend: boolean;
  /** Resolves to whether the text was stored. */
  sendDraft: () => Promise<boolean>;
}

/**
 * Binds a text field to a draft, which is cleared once `onSend` has stored its text. An edit starts
 * from `savedText`, and has a draft only while it differs from that.
 */
export function useComposer(
  draftKey: string,
  characterLimit: number,
  onSend: (text: string) => Promise<unknown>,
  savedText = '',
): Composer {
  const { haptics } = useAdapters();
  const [draft, setDraft] = useDraft(draftKey);
  // The store cannot tell an emptied field from a missing draft.
  const [isEmptied, setIsEmptied] = useState(false);
  const value = draft || (isEmptied ? '' : savedText);
  const text = cleanText(value);
  const lengthError = getLengthError(text, characterLimit);
  const submission = useAsyncAction(async () => {
    await onSend(text);
    setDraft('');
    haptics.playHaptic('light');
  });

  function changeText(newText: string): void {
    setIsEmptied(newText === '');
    setDraft(newText === savedText ? '' : newText);
  }

  return {
    fieldProps: {
      value,
      onChangeText: changeText,
      characterLimit,
      errorMessage: lengthError ?? submission.errorMessage,
      isLabelHidden: true,
      multiline: true,
    },
    isEmpty: text === '',
    canSend: text !== '' && !lengthError,
    sendDraft: submission.runAction,
  };
}
