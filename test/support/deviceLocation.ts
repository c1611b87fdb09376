import type { Page } from '@playwright/test';

import type { Coordinates } from '@diwan/contract';

/** For `preparePage`: grants the permission, and puts the device at `position`. */
export function locateDevice({ lat, lng }: Coordinates) {
  return async (page: Page) => {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: lat, longitude: lng });
  };
}

/** For `preparePage`. */
export function denyLocation(page: Page) {
  return page.addInitScript(() => sessionStorage.setItem('permission.location', 'blocked'));
}
