export interface LudoRoutes {
  LudoInvite: undefined;
  LudoMatch: { matchId: string };
}
