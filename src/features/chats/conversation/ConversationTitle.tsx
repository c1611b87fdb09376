import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ConversationPeer } from '@diwan/contract';

import { Column, Icon, Pressable, Row, Text, UserName } from '../../../components';
import { useTranslation } from '../../../locale';
import { usePeerName } from '../conversations';
import { hasKeyChanged, useKeyPin } from '../keyPins';
import { PeerAvatar } from '../PeerAvatar';
import { useStyles } from './ConversationTitle.styles';

export const ConversationTitle = memo(function ConversationTitle({
  peer,
}: {
  peer: ConversationPeer | null;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = usePeerName(peer);
  const pin = useKeyPin(peer);
  const isVerified = pin?.isVerified && !hasKeyChanged(pin, peer);
  const status = t(isVerified ? 'chats.encryptedAndVerified' : 'chats.encrypted');

  const identity = (
    <>
      <PeerAvatar peer={peer} size={40} />
      <Column isFlexible>
        <UserName user={user} variant="subheading" />
        <Row gap="xxs">
          <Icon icon={isVerified ? ShieldCheck : Lock} size={13} color="success" />
          <Text variant="caption" color="success" numberOfLines={1} style={styles.status}>
            {status}
          </Text>
        </Row>
      </Column>
    </>
  );
  return peer ? (
    <Pressable
      label={`${user.displayName}, ${status}`}
      onPress={() => navigation.navigate('Profile', { userId: peer.id })}
      style={styles.title}
    >
      {identity}
    </Pressable>
  ) : (
    <View style={styles.title}>{identity}</View>
  );
});
