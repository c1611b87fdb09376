import type { SeedContext } from './SeedContext';

export async function seedGames(_seed: SeedContext): Promise<void> {}
