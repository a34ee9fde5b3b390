import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { CODE_LENGTH } from '@/constants/limits';
import { getColor, getRadius } from '@/constants/theme';

import { FieldFrame, type FieldFrameProps } from './field-frame';

const Cell = styled.View<{ $isActive: boolean }>`
  flex: 1;
  min-height: 64px;
  justify-content: center;
  border: 2px solid ${({ theme, $isActive }) => theme.colors[$isActive ? 'primary' : 'primaryTint']};
  border-radius: ${getRadius('control')};
  background-color: ${getColor('primaryTint')};
`;

export function CodeCells({
  code,
  activeIndex,
}: {
  code: string;
  activeIndex?: number;
}): ReactElement {
  return (
    <Row $gap="xs" aria-hidden>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <Cell key={index} $isActive={index === activeIndex}>
          <AppText variant="display" color="primary" allowFontScaling={false} isCentered>
            {code[index]}
          </AppText>
        </Cell>
      ))}
    </Row>
  );
}

type CodeFieldProps = FieldFrameProps & TextInputProps & { value: string };

/** One invisible input lies over the cells, so that typing, paste and autofill all work. */
export function CodeField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, errorMessage }}>
      <View>
        <CodeCells
          code={inputProps.value}
          activeIndex={isFocused ? Math.min(inputProps.value.length, CODE_LENGTH - 1) : undefined}
        />
        <TextInput
          {...inputProps}
          aria-label={label}
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // iOS sends no touches to a view with an opacity of 0.01 or less.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
        />
      </View>
    </FieldFrame>
  );
}
