import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/platform/date-picker';

/** Tests pick a date with `fireEvent.changeText`. */
export function FakeDatePicker({ label, value, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
