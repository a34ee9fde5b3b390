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
  canSend: boolean;
  /** Resolves to whether the text was stored. */
  sendDraft: () => Promise<boolean>;
}

/** Binds a text field to a draft, which is cleared once `onSend` has stored its text. */
export function useComposer(
  draftKey: string,
  characterLimit: number,
  onSend: (text: string) => Promise<unknown>,
): Composer {
  const { haptics } = useAdapters();
  const [draft, setDraft] = useDraft(draftKey);
  const text = cleanText(draft);
  const lengthError = getLengthError(text, characterLimit);
  const submission = useAsyncAction(async () => {
    await onSend(text);
    setDraft('');
    haptics.playHaptic('light');
  });

  return {
    fieldProps: {
      value: draft,
      onChangeText: setDraft,
      characterLimit,
      errorMessage: lengthError ?? submission.errorMessage,
      isLabelHidden: true,
      multiline: true,
    },
    canSend: text !== '' && !lengthError,
    sendDraft: submission.runAction,
  };
}
