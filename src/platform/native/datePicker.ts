import type { DatePicker } from '../datePicker';

export function createDatePicker(): DatePicker {
  return {};
}
