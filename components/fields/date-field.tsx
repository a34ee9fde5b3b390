import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTheme } from 'styled-components/native';

import { CenteredColumn, Column } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToday } from '@/hooks/use-now';
import { useAdapters } from '@/hooks/use-services';
import { formatDate } from '@/utils/date-format';

import { FieldButton } from './field-button';
import { SelectField } from './select-field';
import type { FormFieldProps } from './text-field';

/** The range that the API accepts. */
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

interface DateFieldProps {
  label: string;
  hint?: string;
  minDate?: string;
  maxDate?: string;
  /** Adds a button that sets the value to null. */
  isOptional?: boolean;
  /** Adds a button that sets the value to today, while there is none. */
  hasTodayButton?: boolean;
}

/** The value is `YYYY-MM-DD`. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  isOptional,
  hasTodayButton,
}: FormFieldProps<Values, Output> & DateFieldProps): ReactElement {
  const { DatePicker } = useAdapters();
  const { colors, colorScheme } = useTheme();
  const today = useToday();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    // The inline picker reports no change when its initial date is the chosen one, so without
    // the Today button that date could not be chosen.
    if (!value && !hasTodayButton) onChange(today < minDate ? minDate : today);
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <Column $gap="xs">
      <SelectField
        {...{ label, hint, isOpen }}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : t`No date`}
        errorMessage={fieldState.error?.message}
        onPress={togglePicker}
        trailing={
          value
            ? isOptional && (
                <FieldButton icon="close-circle" label={t`Clear date`} onPress={clearDate} />
              )
            : hasTodayButton && (
                <PillButton label={t`Today`} color="primary" onPress={() => onChange(today)} />
              )
        }
      />
      {isOpen && (
        <CenteredColumn>
          <DatePicker
            {...{ label, minDate, maxDate, colorScheme, onChange }}
            value={value ?? today}
            mode="date"
            accentColor={colors.primary}
            onClose={() => setIsOpen(false)}
          />
        </CenteredColumn>
      )}
    </Column>
  );
}
