import type { DatePicker } from '../../../src/platform/datePicker';

export function createDatePicker(): DatePicker {
  return {};
}
