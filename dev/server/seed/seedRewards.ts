import type { SeedContext } from './SeedContext';

export async function seedRewards(_seed: SeedContext): Promise<void> {}
