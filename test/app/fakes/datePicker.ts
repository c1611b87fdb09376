export function createDatePicker() {
  return {};
}
