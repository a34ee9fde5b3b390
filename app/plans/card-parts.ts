import styled from 'styled-components/native';

import { Row } from '@/components/layout';
import { getColor, getSpacing } from '@/constants/theme';

/** The heading above a group of cards. */
export const GroupHeading = styled(Row)`
  padding: ${getSpacing('xs')} 0 ${getSpacing('sm')};
`;

/** The pills at the foot of a card. The margin offsets their taller touch targets. */
export const CardActions = styled.View`
  margin: -5px 0;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${getSpacing('sm')};
`;

/** One row of a virtualized list whose rows join up into a card. */
export const CardSection = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: 0 ${getSpacing('lg')};
  background-color: ${getColor('surface')};
  border: 1px solid ${getColor('border')};
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-top-left-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-top-right-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
`;

export const SectionRow = styled(Row)`
  padding: ${getSpacing('md')} 0;
`;
