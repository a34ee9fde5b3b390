import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/platform/date-picker';

export function BrowserDatePicker({
  label,
  mode,
  value,
  minDate,
  maxDate,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ colorScheme, fontSize: 16, padding: 12 }}
    />
  );
}
