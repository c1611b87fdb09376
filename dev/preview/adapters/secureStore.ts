import type { SecureStore } from '../../../src/platform/secureStore';

/** Per window, so that two windows can sign in as two members. */
export function createSecureStore(): SecureStore {
  return {
    getItem: async key => sessionStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => sessionStorage.setItem(`secure.${key}`, value),
    deleteItem: async key => sessionStorage.removeItem(`secure.${key}`),
  };
}
