import type { SeedContext } from './SeedContext';

export async function seedChats(_seed: SeedContext): Promise<void> {}
