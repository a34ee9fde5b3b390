import styled from 'styled-components/native';

import { getColor, type SpacingName } from '@/constants/theme';

interface LayoutProps {
  /** Defaults to `md`. */
  $gap?: SpacingName;
}

export const Column = styled.View<LayoutProps>`
  gap: ${({ theme, $gap = 'md' }) => theme.spacing[$gap]}px;
`;

export const CenteredColumn = styled(Column)`
  align-items: center;
`;

/** Takes the remaining space of its parent. */
export const FlexColumn = styled(Column)`
  flex: 1;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

export const SpacedRow = styled(Row)`
  justify-content: space-between;
`;

/** `$rowGap` defaults to `none`, because the touch targets of pills already separate their rows. */
export const WrappingRow = styled(Row)<{ $rowGap?: SpacingName }>`
  flex-wrap: wrap;
  row-gap: ${({ theme, $rowGap = 'none' }) => theme.spacing[$rowGap]}px;
`;

export const Spacer = styled.View`
  flex-grow: 1;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('border')};
`;
