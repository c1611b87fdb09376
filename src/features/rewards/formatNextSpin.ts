import type { TFunction } from 'i18next';

import { formatClockTime, formatDay } from '../../locale';

/** In the device's time zone. */
export function formatNextSpin(t: TFunction, nextSpinAt: string): string {
  return t('rewards.wheel.nextSpin', {
    day: formatDay(nextSpinAt),
    time: formatClockTime(nextSpinAt),
  });
}
