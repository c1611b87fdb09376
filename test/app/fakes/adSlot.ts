import { FakeAdSlot } from '../../fakes/FakeAdSlot';

export function createAdSlot() {
  return new FakeAdSlot();
}
