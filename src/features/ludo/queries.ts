import { ludoRoutes, type LudoMatch, type LudoUpdate } from '@diwan/contract';

import { callApi, refetchQueries, updateCachedQueries } from '../../api';

export async function refetchMatch(matchId: string): Promise<void> {
  await Promise.all([
    refetchQueries(ludoRoutes.get, { params: { matchId } }),
    refetchQueries(ludoRoutes.listOpen),
  ]);
}

/** Keeps "Your turn" in the Play hub current without a request. */
export function updateListedPosition({ matchId, position }: LudoUpdate): void {
  updateCachedQueries(ludoRoutes.listOpen, matches =>
    matches.map(match => (match.id === matchId ? { ...match, position } : match)),
  );
}

export async function changeMatch(
  action: 'accept' | 'start' | 'leave',
  matchId: string,
): Promise<void> {
  await callApi(ludoRoutes[action], { params: { matchId } });
  await refetchMatch(matchId);
}

export function getOwnStatus({
  players,
  ownSeat,
}: LudoMatch): LudoMatch['players'][number]['status'] | undefined {
  return players.find(({ seat }) => seat === ownSeat)?.status;
}
