export interface SnakeTables {
  snakeScores: { userId: string; month: string; score: number };
  snakePlayerCounts: { nodeId: string; playerCount: number; expiresAt: Date };
}
