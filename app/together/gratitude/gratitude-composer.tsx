import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { TextField } from '@/components/fields/text-field';
import { IconButton } from '@/components/icon-button';
import { FlexColumn, Row } from '@/components/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { getSize } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDraft } from '@/hooks/use-draft';
import { useRecordWriter } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';
import { cleanText, countCharacters } from '@/utils/text';

const TOO_LONG_MESSAGE = `A note can have up to ${TEXT_LIMITS.gratitude} characters.`;

const ButtonSlot = styled.View`
  height: ${getSize('control')};
  align-self: flex-start;
  justify-content: center;
`;

export function GratitudeComposer(): ReactElement {
  const { haptics } = useAdapters();
  const { createRecord } = useRecordWriter('gratitudes');
  const [text, setText] = useDraft('gratitude');
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > TEXT_LIMITS.gratitude;
  const submission = useAsyncAction(async () => {
    await createRecord({ text: cleanText(text) });
    setText('');
    haptics.playHaptic('light');
  });

  return (
    <GradientCard>
      <AppText variant="serif">What are you thankful for?</AppText>
      <Row $gap="sm">
        <FlexColumn>
          <TextField
            label="Your thanks"
            isLabelHidden
            multiline
            lineCount={1}
            placeholder="Thank you for…"
            value={text}
            onChangeText={setText}
            characterLimit={TEXT_LIMITS.gratitude}
            errorMessage={isTooLong ? TOO_LONG_MESSAGE : submission.errorMessage}
          />
        </FlexColumn>
        <ButtonSlot>
          <IconButton
            icon="arrow-up"
            label="Add note"
            isFilled
            isDisabled={characterCount === 0 || isTooLong}
            onPress={submission.runAction}
          />
        </ButtonSlot>
      </Row>
    </GradientCard>
  );
}
