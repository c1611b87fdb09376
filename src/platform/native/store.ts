import type { Store } from '../store';

export function createStore(): Store {
  return {};
}
