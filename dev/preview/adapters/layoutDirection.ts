import type { LayoutDirection } from '../../../src/platform/layoutDirection';

export function createLayoutDirection(): LayoutDirection {
  return {
    isRtl: localStorage.getItem('direction') === 'rtl',
    async reloadWithDirection(isRtl) {
      localStorage.setItem('direction', isRtl ? 'rtl' : 'ltr');
      location.reload();
    },
  };
}
