import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption, ErrorText } from '@/components/app-text';
import { Column, FlexColumn, Row } from '@/components/layout';
import { type ColorName, getColor, getRadius, getSize, getSpacing } from '@/constants/theme';

/** The bordered box of every field. */
export const FieldBox = styled(Row)<{ $borderColor: ColorName }>`
  min-height: ${getSize('control')};
  padding: 0 ${getSpacing('md')};
  border: 1.5px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${getRadius('control')};
  background-color: ${getColor('surface')};
`;

export function getBorderColor(isActive: boolean, errorMessage?: string): ColorName {
  if (errorMessage) return 'danger';
  return isActive ? 'primary' : 'border';
}

export interface FieldFrameProps {
  label: string;
  /** Leaves `label` to screen readers, where the placeholder or context already says it. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
}

/** The label above a field, and its hint or error and `counter` below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  counter,
  children,
}: FieldFrameProps & { counter?: ReactNode; children: ReactNode }): ReactElement {
  const hasFooter = Boolean(errorMessage || hint || counter);
  return (
    <Column $gap="xs">
      {!isLabelHidden && (
        <AppText variant="label" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {hasFooter && (
        <Row>
          <FlexColumn>
            {errorMessage ? <ErrorText message={errorMessage} /> : <Caption>{hint}</Caption>}
          </FlexColumn>
          {counter}
        </Row>
      )}
    </Column>
  );
}
