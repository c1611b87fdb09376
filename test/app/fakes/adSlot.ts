export function createAdSlot() {
  return {};
}
