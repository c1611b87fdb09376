import type { SeedContext } from './SeedContext';

export async function seedPeople(_seed: SeedContext): Promise<void> {}
