import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FieldButton } from './field-button';
import { type FormFieldProps, FormTextField, type TextFieldProps } from './text-field';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & Omit<TextFieldProps, 'value'>,
): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <FieldButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? t`Hide password` : t`Show password`}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
