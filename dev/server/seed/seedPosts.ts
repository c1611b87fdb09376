import type { SeedContext } from './SeedContext';

export async function seedPosts(_seed: SeedContext): Promise<void> {}
