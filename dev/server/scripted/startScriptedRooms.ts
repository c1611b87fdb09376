import type { SeedContext } from '../seed/SeedContext';

/** Resolves to a function that stops the scripts. */
export async function startScriptedRooms(_seed: SeedContext): Promise<() => Promise<void>> {
  return () => Promise.resolve();
}
