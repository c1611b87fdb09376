export function createLayoutDirection() {
  return { isRtl: false, reloadWithDirection: jest.fn(async () => {}) };
}
