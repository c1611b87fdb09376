import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { RoomCard } from '@diwan/contract';

import { AvatarStack, Icon, Pill, Pressable, Row, Scene, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useStyles } from './HostedRoomCard.styles';

const MAX_STACKED_AVATARS = 4;

export function HostedRoomCard({ room }: { room: RoomCard }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Pressable
      label={t('profile.joinRoom', { title: room.title })}
      onPress={() => navigation.navigate('VoiceRoom', { roomId: room.id })}
      style={styles.card}
    >
      <Scene name={room.background} />
      <View style={styles.scrim} />
      <Row justify="space-between">
        <Pill icon={AudioLines} tone="live" label={t('profile.hostingNow')} />
        <AvatarStack users={room.speakers.slice(0, MAX_STACKED_AVATARS)} size={26} />
      </Row>
      <Row gap="xs">
        <Text variant="subheading" color="onArt" numberOfLines={2} style={styles.title}>
          {room.title}
        </Text>
        <Icon icon={ChevronRight} color="onArt" isDirectional />
      </Row>
    </Pressable>
  );
}
