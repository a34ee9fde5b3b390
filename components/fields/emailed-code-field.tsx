import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { Column } from '@/components/layout';
import { describeErrorCode } from '@/services/api/error-messages';
import { parseSignInCode } from '@/utils/codes';

import { CodeField } from './code-field';
import type { FieldFrameProps } from './field-frame';

interface EmailedCodeFieldProps extends FieldFrameProps {
  code: string;
  isRefused: boolean;
  onChange: (code: string) => void;
}

export function EmailedCodeField({
  code,
  isRefused,
  onChange,
  errorMessage,
  ...frameProps
}: EmailedCodeFieldProps): ReactElement {
  return (
    <Column $gap="xs">
      <CodeField
        {...frameProps}
        value={code}
        onChangeText={(text) => onChange(parseSignInCode(text, code))}
        errorMessage={isRefused ? describeErrorCode('invalid_code') : errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {isRefused && (
        <Caption>
          {t`Check the digits, or send a new code. A code stops working after 10 minutes or five wrong tries.`}
        </Caption>
      )}
    </Column>
  );
}
