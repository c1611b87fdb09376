import { FakeStore } from '../../fakes/FakeStore';

export function createStore() {
  return new FakeStore();
}
