import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { CheckboxMark } from '@/components/checkbox-mark';
import { FieldButton } from '@/components/fields/field-button';
import { Divider, FlexColumn, Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';
import type { PlanStep } from '@/hooks/use-plan-steps';
import { useRecordWriter } from '@/hooks/use-records';

import { CardSection } from '../card-parts';
import { useToggleAction } from '../use-toggle-action';

export const StepButton = styled(Touchable)`
  flex: 1;
  min-height: ${getSize('control')};
  padding: ${getSpacing('sm')} 0;
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('md')};
`;

interface StepRowProps {
  step: PlanStep;
  isFirst: boolean;
  onEdit: (step: PlanStep) => void;
}

export const StepRow = memo(function StepRow({
  step,
  isFirst,
  onEdit,
}: StepRowProps): ReactElement {
  const { text, isDone } = step;
  const { updateRecord } = useRecordWriter('planSteps');
  const toggleStep = useToggleAction(() => updateRecord(step, { isDone: !isDone }));
  return (
    <CardSection $isFirst={isFirst} $isLast={false}>
      <Row $gap="none">
        <StepButton
          role="checkbox"
          aria-label={text}
          aria-checked={isDone}
          onPress={() => void toggleStep()}
        >
          <CheckboxMark isChecked={isDone} />
          <FlexColumn $gap="xs">
            <AppText
              color={isDone ? 'textMuted' : 'text'}
              style={isDone && { textDecorationLine: 'line-through' }}
            >
              {text}
            </AppText>
            <SyncBadge status={step.syncStatus} />
          </FlexColumn>
        </StepButton>
        <FieldButton
          icon="ellipsis-horizontal"
          label={t`Edit step: ${text}`}
          onPress={() => onEdit(step)}
        />
      </Row>
      <Divider />
    </CardSection>
  );
});
