import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LudoMatch } from '@diwan/contract';

import { Avatar } from '../../components';
import { getSeatColors } from './colors';
import { useStyles } from './ludo.styles';

const HIDDEN_USER = { id: '', displayName: '', avatarUrl: null, equippedFrameId: null };

/** An avatar in a ring of its seat's colour. */
export function PlayerAvatar({
  match,
  seat,
  size,
}: {
  match: LudoMatch;
  seat: number;
  size: number;
}): ReactElement {
  const user = match.players.find(player => player.seat === seat)?.user ?? HIDDEN_USER;
  return (
    <View style={[useStyles().avatarRing, { borderColor: getSeatColors(seat).main }]}>
      <Avatar user={user} size={size} />
    </View>
  );
}
