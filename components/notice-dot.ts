import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';

import { getColor, getRadius } from '@/constants/theme';

/** Lies on its parent's top right corner. The parent's label must say that something is new. */
export const NoticeDot = styled.View`
  position: absolute;
  top: -4px;
  right: -4px;
  width: 14px;
  height: 14px;
  border: 2px solid ${getColor('surface')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('accent')};
`;

/** Returns the accessibility label of a control that can have a `NoticeDot`. */
export function formatNoticeLabel(label: string, hasNotice: boolean | undefined): string {
  return hasNotice ? t`${label}, something new` : label;
}
