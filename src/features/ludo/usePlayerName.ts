import type { LudoMatch } from '@diwan/contract';

import { useTranslation } from '../../locale';

/** Returns a function that names a seat's player, also one who is hidden or erased. */
export function usePlayerName({ players }: LudoMatch): (seat: number) => string {
  const { t } = useTranslation();
  return seat =>
    players.find(player => player.seat === seat)?.user?.displayName ?? t('ludo.unknownPlayer');
}
