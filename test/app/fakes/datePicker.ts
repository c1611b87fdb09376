export function createDatePicker() {
  return { kind: 'dialog', pickDateTime: jest.fn(async (initialValue: Date) => initialValue) };
}
