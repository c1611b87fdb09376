import type { SeedContext } from './SeedContext';

export async function seedNearby(_seed: SeedContext): Promise<void> {}
