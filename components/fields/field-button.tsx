import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { getSize } from '@/constants/theme';

const TouchTarget = styled(Touchable)`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: flex-end;
  justify-content: center;
`;

/** An icon button at the end of a field. */
export function FieldButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <TouchTarget aria-label={label} onPress={onPress}>
      <Icon name={icon} color="textMuted" />
    </TouchTarget>
  );
}
