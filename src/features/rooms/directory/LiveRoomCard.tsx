import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Headphones from 'lucide-react-native/icons/headphones';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';

import { SEAT_COUNT, type RoomCard } from '@diwan/contract';

import { AvatarStack, Column, Pill, Row, Text } from '../../../components';
import { formatNumber, useTranslation } from '../../../locale';
import { useStyles } from './cards.styles';
import { SceneCard } from './SceneCard';

const WIDE_SCREEN_WIDTH = 380;

export const LiveRoomCard = memo(function LiveRoomCard({ room }: { room: RoomCard }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const avatarCount = useWindowDimensions().width >= WIDE_SCREEN_WIDTH ? 6 : 4;
  const host = t('rooms.hostedBy', { name: room.owner.displayName });
  const isOpen = room.access === 'open';

  return (
    <SceneCard
      scene={room.background}
      label={room.title}
      accessibilityHint={`${host}, ${t('rooms.listeners.count', { count: room.listenerCount })}`}
      onPress={() => navigation.navigate('VoiceRoom', { roomId: room.id })}
      style={styles.roomCard}
    >
      <Row gap="xs" align="flex-start">
        <Column isFlexible>
          <Text variant="subheading" color="onArt" numberOfLines={2}>
            {room.title}
          </Text>
          <Text variant="label" color="onArt" numberOfLines={1}>
            {host}
          </Text>
        </Column>
        <Pill
          tone={isOpen ? 'live' : 'scrim'}
          icon={isOpen ? AudioLines : Lock}
          label={t(isOpen ? 'rooms.live' : 'rooms.access.invite')}
        />
      </Row>
      <Row gap="xs">
        <View style={styles.speakers}>
          <AvatarStack users={room.speakers.slice(0, avatarCount)} size={32} />
        </View>
        <Pill
          tone="scrim"
          icon={Mic}
          label={`${formatNumber(room.speakers.length)}/${formatNumber(SEAT_COUNT)}`}
        />
        <Pill tone="scrim" icon={Headphones} label={formatNumber(room.listenerCount)} />
      </Row>
    </SceneCard>
  );
});
