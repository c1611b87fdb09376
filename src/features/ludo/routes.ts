export interface LudoRoutes {
  LudoMatch: { matchId: string };
}
