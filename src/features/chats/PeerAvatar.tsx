import type { ReactElement } from 'react';

import UserRound from 'lucide-react-native/icons/user-round';

import type { ConversationPeer } from '@diwan/contract';

import { Avatar, Column, Icon } from '../../components';
import { useStyles } from './PeerAvatar.styles';

export function PeerAvatar({
  peer,
  size,
}: {
  peer: ConversationPeer | null;
  size: number;
}): ReactElement {
  const styles = useStyles();
  if (peer?.user) return <Avatar user={peer.user} size={size} />;
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.placeholder, { width: size, height: size }]}
    >
      <Icon icon={UserRound} size={size / 2} color="textMuted" />
    </Column>
  );
}
