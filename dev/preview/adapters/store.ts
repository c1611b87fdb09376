import type { Store } from '../../../src/platform/store';

export function createStore(): Store {
  return {};
}
