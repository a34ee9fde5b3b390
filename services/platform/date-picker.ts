import type { ComponentType } from 'react';

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, and `HH:mm` in time mode. */
  value: string;
  minDate?: string;
  maxDate?: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
  /** Called when the picker dismisses itself, after which the caller unmounts it. */
  onClose: () => void;
}

/** The picker is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
