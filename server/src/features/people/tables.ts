export interface PeopleTables {
  followRequests: { id: string; followerId: string; followeeId: string };
}
