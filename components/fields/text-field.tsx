import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { countCharacters } from '@/utils/text';

import { FieldBox, FieldFrame, type FieldFrameProps, getBorderColor } from './field-frame';

/** A field shows its counter from this share of its limit. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  value: string;
  /** Shows a counter. Longer text is kept for validation to refuse, never truncated. */
  characterLimit?: number;
  /** The initial height of a `multiline` field. */
  lineCount?: number;
  /** The height from which a `multiline` field scrolls. */
  maxLineCount?: number;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  characterLimit,
  lineCount = 4,
  maxLineCount = 11,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme, spacing, textVariants } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...font } = textVariants.body;
  const multilineStyle = {
    lineHeight,
    minHeight: lineHeight * lineCount + 2 * spacing.md,
    maxHeight: lineHeight * maxLineCount + 2 * spacing.md,
  };
  const characterCount = countCharacters(inputProps.value);
  const counter = characterLimit !== undefined &&
    characterCount >= characterLimit * COUNTER_THRESHOLD && (
      <Caption color={characterCount > characterLimit ? 'danger' : 'textMuted'}>
        {characterCount} / {characterLimit}
      </Caption>
    );

  return (
    <FieldFrame {...{ label, isLabelHidden, hint, errorMessage, counter }}>
      <FieldBox $gap="sm" $borderColor={getBorderColor(isFocused, errorMessage)}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          style={[
            font,
            { flex: 1, minWidth: 0, paddingVertical: spacing.md, color: colors.text },
            inputProps.multiline && multilineStyle,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & Omit<TextFieldProps, 'value'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
