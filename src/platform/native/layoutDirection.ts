import { I18nManager } from 'react-native';

import { reloadAppAsync } from 'expo';

import type { LayoutDirection } from '../layoutDirection';

export function createLayoutDirection(): LayoutDirection {
  return {
    isRtl: I18nManager.isRTL,
    reloadWithDirection(isRtl) {
      // Without allowRTL(false), an RTL system language would mirror an LTR app language.
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      return reloadAppAsync('Layout direction changed');
    },
  };
}
