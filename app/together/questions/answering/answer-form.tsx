import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { TextField, type TextFieldProps } from '@/components/fields/text-field';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { usePhotoPicker } from '@/components/photos/use-photo-picker';
import { TEXT_LIMITS } from '@/constants/limits';
import type { Answer } from '@/hooks/use-answers';
import { useComposer } from '@/hooks/use-composer';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleSession } from '@/hooks/use-couple-session';

import { PhotoButtons } from './photo-buttons';
import { ChoiceGrid } from '../choice-grid';
import { getDraftKey, useChoiceDraft, usePhotoDraft } from '../question-drafts';
import type { QuestionRound } from '../question-rounds';

export type AnswerContent = Pick<Answer, 'text' | 'photoKey' | 'choiceIndex'>;

interface AnswerFormProps extends Pick<TextFieldProps, 'hint' | 'autoFocus' | 'ref'> {
  /** The form edits `round.ownAnswer` if there is one. */
  round: QuestionRound;
  sendLabel: string;
  onSend: (content: AnswerContent) => Promise<unknown>;
}

interface TextComposerProps extends Omit<AnswerFormProps, 'onSend'> {
  isTextOptional: boolean;
  isDisabled: boolean;
  onSend: (text: string) => Promise<void>;
  /** Shown between the field and its button. */
  children: ReactNode;
}

/** Holds the text, so that typing does not render the choices or the photo. */
function TextComposer({
  round,
  sendLabel,
  isTextOptional,
  isDisabled,
  onSend,
  children,
  ...textFieldProps
}: TextComposerProps): ReactElement {
  const hasChoices = Boolean(round.customQuestion?.choices);
  const { fieldProps, canSend, isEmpty, sendDraft } = useComposer(
    getDraftKey('answer', round.id),
    TEXT_LIMITS.answer,
    onSend,
    round.ownAnswer?.text ?? '',
  );
  const isComplete = canSend || (isEmpty && isTextOptional);
  return (
    <>
      <TextField
        {...fieldProps}
        {...textFieldProps}
        label={t`Your answer`}
        placeholder={
          hasChoices || isTextOptional ? t`Add a few words, if you like` : t`Write your answer`
        }
        lineCount={hasChoices ? 1 : 3}
      />
      {children}
      <Button label={sendLabel} isDisabled={isDisabled || !isComplete} onPress={sendDraft} />
    </>
  );
}

/** The choice, words and photo of a new or an edited answer. */
export function AnswerForm({ onSend, ...composerProps }: AnswerFormProps): ReactElement {
  const { id: questionKey, ownAnswer, customQuestion } = composerProps.round;
  const choices = customQuestion?.choices;
  const { viewer } = usePeople();
  const [choiceDraft, setChoiceDraft] = useChoiceDraft(questionKey);
  const choiceIndex = choiceDraft ?? ownAnswer?.choiceIndex ?? null;
  const [photoDraft, savePhotoDraft] = usePhotoDraft(questionKey);
  const photoKey = photoDraft === undefined ? (ownAnswer?.photoKey ?? null) : photoDraft;
  const { photos } = useCoupleSession();
  const picker = usePhotoPicker({
    maxCount: 1,
    remainingCount: 1,
    async onPicked([photo]) {
      if (photo) await savePhotoDraft(await photos.importPhoto(photo.uri));
    },
  });

  function removePhoto(): void {
    void savePhotoDraft(ownAnswer?.photoKey ? null : undefined);
  }

  async function sendAnswer(text: string): Promise<void> {
    await onSend({ text: text || null, photoKey, choiceIndex });
    setChoiceDraft(undefined);
    void savePhotoDraft(undefined);
  }

  return (
    <>
      {choices && (
        <ChoiceGrid
          choices={choices}
          picks={[{ person: viewer, choiceIndex }]}
          onSelect={setChoiceDraft}
        />
      )}
      {/* Below the field, a photo would push its button under the keyboard. */}
      {photoKey ? <PhotoStrip photoKeys={[photoKey]} onChange={removePhoto} /> : null}
      <TextComposer
        {...composerProps}
        isTextOptional={photoKey !== null || choiceIndex !== null}
        isDisabled={picker.isPending || (Boolean(choices) && choiceIndex === null)}
        onSend={sendAnswer}
      >
        {!photoKey && <PhotoButtons picker={picker} />}
      </TextComposer>
    </>
  );
}
