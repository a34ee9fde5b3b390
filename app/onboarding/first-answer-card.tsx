import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { TextField } from '@/components/fields/text-field';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { useFirstQuestion } from '@/hooks/use-first-question';
import { describeError } from '@/services/api/error-messages';
import { cleanText } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

import { type FirstAnswer, useFirstAnswer } from './use-first-answer';

function FirstAnswerField({ question, text: initialText }: FirstAnswer): ReactElement {
  const [, storeFirstAnswer] = useFirstAnswer();
  // A stored value reaches the next render too late for a controlled input.
  const [text, setText] = useState(initialText);
  const [storageError, setStorageError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    storeFirstAnswer({ question, text: newText }).then(
      () => setStorageError(undefined),
      (error: unknown) => setStorageError(describeError(error)),
    );
  }

  return (
    <TextField
      label={t`Your answer`}
      isLabelHidden
      placeholder={t`Get a head start`}
      multiline
      lineCount={3}
      value={text}
      errorMessage={storageError ?? getLengthError(cleanText(text), TEXT_LIMITS.answer)}
      onChangeText={changeText}
    />
  );
}

/** Shown while the user has an invite or a draft. */
export function FirstAnswerCard({ hasInvite }: { hasInvite: boolean }): ReactElement | null {
  const [firstAnswer] = useFirstAnswer();
  const question = useFirstQuestion() ?? firstAnswer?.question;
  if (!question || firstAnswer === undefined || (!hasInvite && !firstAnswer)) return null;

  return (
    <GradientCard>
      <AppText variant="label" color="accent">
        {hasInvite ? t`While you wait · Your first question` : t`Your first question`}
      </AppText>
      <AppText variant="serif" role="heading">
        {question.text}
      </AppText>
      <FirstAnswerField question={question} text={firstAnswer?.text ?? ''} />
      <Row $gap="sm">
        <Icon name="lock-closed" size={14} color="textMuted" />
        <FlexColumn>
          <Caption>{t`Stays on this phone until you send it`}</Caption>
        </FlexColumn>
      </Row>
    </GradientCard>
  );
}
