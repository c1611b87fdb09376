import { Platform } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DAY = new Date(2027, 2, 21, 18);
const DAY_AND_TIME = new Date(2027, 2, 21, 19, 30);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  DateTimePickerAndroid.open.mockReset();
});

test('the Android time dialog starts from the picked day', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) =>
    onValueChange({}, mode === 'date' ? DAY : DAY_AND_TIME),
  );

  expect(await createDatePicker().pickDateTime(new Date())).toBe(DAY_AND_TIME);
  expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ mode: 'time', value: DAY }),
  );
});

test('dismissing the Android date dialog opens no time dialog', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await createDatePicker().pickDateTime(new Date())).toBeNull();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
