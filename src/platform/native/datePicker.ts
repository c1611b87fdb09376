import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePicker, InlineDatePickerProps } from '../datePicker';

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

async function pickDateTime(initialValue: Date): Promise<Date | null> {
  const date = await openAndroidDialog('date', initialValue);
  return date && openAndroidDialog('time', date);
}

function IosPicker({
  label,
  value,
  language,
  isDark,
  onChange,
}: InlineDatePickerProps): ReactElement {
  return createElement(DateTimePicker, {
    mode: 'datetime',
    display: 'inline',
    value,
    locale: language,
    themeVariant: isDark ? 'dark' : 'light',
    accessibilityLabel: label,
    style: { alignSelf: 'center' },
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  });
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', pickDateTime }
    : { kind: 'inline', Picker: IosPicker };
}
