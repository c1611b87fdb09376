/** A linear congruential generator, so that a failing game can be replayed from its seed. */
export function createSeededRandom(seed: number) {
  let state = seed >>> 0;
  return {
    getInt(bound: number) {
      state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
      return Math.floor((state / 2 ** 32) * bound);
    },
  };
}
