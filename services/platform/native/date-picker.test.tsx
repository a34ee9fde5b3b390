import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '../date-picker';
import { DialogPicker, InlinePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const PROPS: DatePickerProps = {
  label: 'Start date',
  mode: 'date',
  value: '2021-05-07',
  colorScheme: 'light',
  accentColor: '#2C6AA3',
  onChange: jest.fn(),
  onClose: jest.fn(),
};
const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['iOS', InlinePicker, jest.mocked(DateTimePicker)],
  ['Android', DialogPicker, openDialog],
])('on %s', (_platform, Picker, libraryMock) => {
  const getOptions = () => libraryMock.mock.lastCall[0];

  test("a date opens at midnight in the phone's time zone", async () => {
    await render(<Picker {...PROPS} />);

    expect(getOptions().value).toEqual(new Date(2021, 4, 7));
  });

  test('the range includes the whole of minDate and maxDate', async () => {
    await render(<Picker {...PROPS} minDate="2021-05-01" maxDate="2021-05-07" />);

    expect(getOptions()).toMatchObject({
      minimumDate: new Date(2021, 4, 1),
      maximumDate: new Date(2021, 4, 7, 23, 59, 59, 999),
    });
  });

  test('a picked date is reported as its local calendar date', async () => {
    await render(<Picker {...PROPS} />);

    getOptions().onValueChange({}, new Date(2024, 1, 29, 23, 30));

    expect(PROPS.onChange).toHaveBeenCalledWith('2024-02-29');
  });

  test('a time makes the round trip unchanged', async () => {
    await render(<Picker {...PROPS} mode="time" value="20:05" />);

    getOptions().onValueChange({}, getOptions().value);

    expect(PROPS.onChange).toHaveBeenCalledWith('20:05');
  });
});

describe('the Android dialog', () => {
  beforeEach(() => render(<DialogPicker {...PROPS} />));

  test('is not reopened by a render', async () => {
    await screen.rerender(<DialogPicker {...PROPS} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('calls onClose after a pick', () => {
    openDialog.mock.lastCall[0].onValueChange({}, new Date());

    expect(PROPS.onClose).toHaveBeenCalled();
  });

  test('calls onClose after a cancellation', () => {
    openDialog.mock.lastCall[0].onDismiss();

    expect(PROPS.onClose).toHaveBeenCalled();
  });

  test('is dismissed when its screen unmounts', async () => {
    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
