export type SnakeTab = 'arena' | 'leaderboard';

export interface SnakeRoutes {
  SnakeArena: { tab: SnakeTab } | undefined;
}
