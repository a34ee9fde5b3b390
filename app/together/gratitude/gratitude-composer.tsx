import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { TextField } from '@/components/fields/text-field';
import { IconButton } from '@/components/icon-button';
import { FlexColumn, Row } from '@/components/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { getSize } from '@/constants/theme';
import { useComposer } from '@/hooks/use-composer';
import { useRecordWriter } from '@/hooks/use-records';

const ButtonSlot = styled.View`
  height: ${getSize('control')};
  align-self: flex-start;
  justify-content: center;
`;

/** Holds the text, so that typing does not render the card. */
function NoteField(): ReactElement {
  const { createRecord } = useRecordWriter('gratitudes');
  const { fieldProps, canSend, sendDraft } = useComposer(
    'gratitude',
    TEXT_LIMITS.gratitude,
    (text) => createRecord({ text }),
  );

  return (
    <Row $gap="sm">
      <FlexColumn>
        <TextField
          {...fieldProps}
          label={t`Your thanks`}
          lineCount={1}
          placeholder={t`Thank you for…`}
        />
      </FlexColumn>
      <ButtonSlot>
        <IconButton
          icon="arrow-up"
          label={t`Add note`}
          isFilled
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </ButtonSlot>
    </Row>
  );
}

export const GratitudeComposer = memo(function GratitudeComposer(): ReactElement {
  return (
    <GradientCard>
      <AppText variant="serif">{t`What are you thankful for?`}</AppText>
      <NoteField />
    </GradientCard>
  );
});
