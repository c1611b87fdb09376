import { createElement, type ChangeEvent, type ReactElement } from 'react';

import dayjs from 'dayjs';

import type { DatePicker, InlineDatePickerProps } from '../../../src/platform/datePicker';

function Picker({ label, value, isDark, onChange }: InlineDatePickerProps): ReactElement {
  return createElement('input', {
    type: 'datetime-local',
    'aria-label': label,
    defaultValue: dayjs(value).format('YYYY-MM-DDTHH:mm'),
    style: { padding: 12, fontSize: 18, colorScheme: isDark ? 'dark' : 'light' },
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) =>
      target.value && onChange(new Date(target.value)),
  });
}

export function createDatePicker(): DatePicker {
  return { kind: 'inline', Picker };
}
