import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FormFieldProps, FormTextField } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';

/** Takes free text, so it avoids the URL keyboard, which has no space bar on iOS. */
export function FormLinkField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { label: string },
): ReactElement {
  return (
    <FormTextField
      {...props}
      icon="link-outline"
      placeholder={t`Optional`}
      autoCapitalize="none"
      autoCorrect={false}
      characterLimit={TEXT_LIMITS.link}
    />
  );
}
