import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { FlexColumn } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { getSpacing } from '@/constants/theme';

import { FieldBox, FieldFrame, type FieldFrameProps, getBorderColor } from './field-frame';

const ValueButton = styled(Touchable)`
  flex: 1;
  padding: ${getSpacing('md')} 0;
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('sm')};
`;

interface SelectFieldProps extends FieldFrameProps {
  icon: IconName;
  valueText: string;
  onPress: () => void;
  isOpen?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A field whose value is chosen in a picker or a sheet. */
export function SelectField({
  icon,
  valueText,
  onPress,
  isOpen = false,
  trailing,
  ...frameProps
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <FieldBox $gap="none" $borderColor={getBorderColor(isOpen, frameProps.errorMessage)}>
        <ValueButton
          aria-label={`${frameProps.label}: ${valueText}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          <Icon name={icon} color="primary" />
          <FlexColumn>
            <AppText>{valueText}</AppText>
          </FlexColumn>
          {!trailing && (
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          )}
        </ValueButton>
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}
