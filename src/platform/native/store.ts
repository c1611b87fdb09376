import type { Store } from '../store';

/** The app takes no billing vendor, so it offers no products. */
export function createStore(): Store {
  return {
    products: async () => [],
    purchase: async () => ({ status: 'failed' }),
    restore: async () => [],
  };
}
