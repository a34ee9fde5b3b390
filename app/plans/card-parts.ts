import styled from 'styled-components/native';

import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { getSpacing } from '@/constants/theme';

/** A card of separate controls, each with its own padding. Screen readers skip nested controls. */
export const UnpaddedCard = styled(Card)`
  padding: 0;
  gap: 0;
  overflow: hidden;
`;

/** The heading above a group of cards. */
export const GroupHeading = styled(Row)`
  padding: ${getSpacing('xs')} 0 ${getSpacing('sm')};
`;
