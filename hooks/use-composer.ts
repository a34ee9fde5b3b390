import type { TextFieldProps } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDraft } from '@/hooks/use-draft';
import { useAdapters } from '@/hooks/use-services';
import { cleanText } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

import { getDraftKey } from './question-drafts';

const CHARACTER_LIMITS = { answer: TEXT_LIMITS.answer, reply: TEXT_LIMITS.comment };

interface Composer {
  fieldProps: Omit<TextFieldProps, 'label'>;
  canSend: boolean;
  /** Resolves to whether the text was stored. */
  sendDraft: () => Promise<boolean>;
}

/** Binds a text field to a draft, which is cleared once `onSend` has stored its text. */
export function useComposer(
  kind: keyof typeof CHARACTER_LIMITS,
  questionKey: string,
  onSend: (text: string) => Promise<unknown>,
): Composer {
  const { haptics } = useAdapters();
  const [draft, setDraft] = useDraft(getDraftKey(kind, questionKey));
  const characterLimit = CHARACTER_LIMITS[kind];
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
