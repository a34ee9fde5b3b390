import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { getFormatLocale } from '@/utils/active-language';
import { DATE_FORMAT } from '@/utils/dates';

import type { DatePickerProps } from '../date-picker';

const FORMATS = { date: DATE_FORMAT, time: 'HH:mm' };

interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** Converts to and from `Date` in the phone's time zone, which both pickers display. */
function buildPickerOptions({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): PickerOptions {
  return {
    mode,
    value: moment(value, FORMATS[mode]).toDate(),
    minimumDate: minDate ? moment(minDate).toDate() : undefined,
    maximumDate: maxDate ? moment(maxDate).endOf('day').toDate() : undefined,
    onValueChange: (_event, date) => onChange(moment(date).format(FORMATS[mode])),
  };
}

export function InlinePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      accessibilityLabel={props.label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      // A locale would override the phone's 24-hour setting.
      locale={props.mode === 'date' ? getFormatLocale() : undefined}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}

/** The library's Android component resets an open dialog on every render; its API does not. */
export function DialogPicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    const onChange = (value: string): void => {
      props.onClose();
      props.onChange(value);
    };
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ ...props, onChange }),
      onDismiss: props.onClose,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

export const NativeDatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
