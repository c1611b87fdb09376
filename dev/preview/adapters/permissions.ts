import type { Permissions } from '../../../src/platform/permissions';

/**
 * The browser asks by itself at the moment of use. To see a refusal, set
 * `sessionStorage['permission.<kind>']` to `denied` or `blocked`.
 */
export function createPermissions(): Permissions {
  return {
    async request(kind) {
      const status = sessionStorage.getItem(`permission.${kind}`);
      return status === 'denied' || status === 'blocked' ? status : 'granted';
    },
    openSettings: async () => console.info('A phone opens the system settings here.'),
  };
}
