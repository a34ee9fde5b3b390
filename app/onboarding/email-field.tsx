import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FormFieldProps, FormTextField } from '@/components/fields/text-field';

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { onSubmitEditing: () => void },
): ReactElement {
  return (
    <FormTextField
      {...props}
      label={t`Email`}
      placeholder={t`you@example.com`}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
    />
  );
}
