import type { SeedContext } from './SeedContext';

export async function seedRegionalRooms(_seed: SeedContext): Promise<void> {}
