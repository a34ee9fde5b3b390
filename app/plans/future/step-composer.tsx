import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/app-text';
import { TextField } from '@/components/fields/text-field';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { FlexColumn, Row } from '@/components/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { useComposer } from '@/hooks/use-composer';
import { useRecordWriter } from '@/hooks/use-records';

import { CardSection, SectionRow } from '../card-parts';
import { StepButton } from './step-row';

/** The last row of a checklist. Its field keeps the focus, for several steps in a row. */
export function StepComposer({
  planId,
  isFirst,
}: {
  planId: string;
  isFirst: boolean;
}): ReactElement {
  const { createRecord } = useRecordWriter('planSteps');
  const [isOpen, setIsOpen] = useState(false);
  const { fieldProps, canSend, sendDraft } = useComposer(
    `plan-step/${planId}`,
    TEXT_LIMITS.title,
    (text) => createRecord({ planId, text, isDone: false }),
  );

  return (
    <CardSection $isFirst={isFirst} $isLast>
      {isOpen || fieldProps.value ? (
        <SectionRow $gap="sm">
          <FlexColumn>
            <TextField
              {...fieldProps}
              label={t`New step`}
              placeholder={t`What needs doing?`}
              multiline={false}
              autoFocus={isOpen}
              returnKeyType="next"
              submitBehavior="submit"
              onFocus={() => setIsOpen(true)}
              onSubmitEditing={canSend ? sendDraft : undefined}
            />
          </FlexColumn>
          <IconButton
            icon="arrow-up"
            label={t`Add step`}
            isFilled
            isDisabled={!canSend}
            onPress={sendDraft}
          />
        </SectionRow>
      ) : (
        <Row>
          <StepButton aria-label={t`Add a step`} onPress={() => setIsOpen(true)}>
            <Icon name="add" size={23} color="primary" />
            <AppText variant="bodyStrong" color="primary">
              {t`Add a step`}
            </AppText>
          </StepButton>
        </Row>
      )}
    </CardSection>
  );
}
