import type { SeedContext } from './SeedContext';

export async function seedSafety(_seed: SeedContext): Promise<void> {}
