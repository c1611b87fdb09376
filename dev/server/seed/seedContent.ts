import { seedChats } from './seedChats';
import type { SeedContext } from './SeedContext';
import { seedGames } from './seedGames';
import { seedNearby } from './seedNearby';
import { seedPeople } from './seedPeople';
import { seedPosts } from './seedPosts';
import { seedRegionalRooms } from './seedRegionalRooms';
import { seedRewards } from './seedRewards';
import { seedSafety } from './seedSafety';

/** Fills a new database with sample content. */
export async function seedContent(seed: SeedContext): Promise<void> {
  await seedPeople(seed);
  await seedPosts(seed);
  await seedRegionalRooms(seed);
  await seedChats(seed);
  await seedNearby(seed);
  await seedGames(seed);
  await seedRewards(seed);
  await seedSafety(seed);
}
