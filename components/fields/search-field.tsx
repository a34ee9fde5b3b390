import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { FieldButton } from './field-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <FieldButton
            icon="close-circle"
            label={t`Clear search`}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
