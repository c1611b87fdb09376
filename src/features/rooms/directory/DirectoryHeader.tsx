import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';

import {
  REGIONS,
  roomCommands,
  roomRoutes,
  type Region,
  type RegionalRoom,
  type RoomDirectory,
} from '@diwan/contract';

import { refetchQueries, sendCommand, useApiQuery } from '../../../api';
import {
  Column,
  Icon,
  IconButton,
  REGION_SCENES,
  Row,
  showToast,
  Text,
  useAsyncAction,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { useStyles } from './cards.styles';
import { LiveRoomCard } from './LiveRoomCard';
import { SceneCard } from './SceneCard';

/** `room` is undefined until the directory has loaded. */
function RegionalRoomCard({
  region,
  room,
}: {
  region: Region;
  room: RegionalRoom | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const name = t(`common.regions.${region}`);
  const count = room?.participantCount ?? 0;
  const subtitle = count > 0 ? t('rooms.chatting', { count }) : t('rooms.publicChat');
  const openRoom = (): void =>
    room
      ? navigation.navigate('RegionalRoom', { roomId: room.id, region })
      : showToast(t('rooms.needsConnection'));

  return (
    <SceneCard
      scene={REGION_SCENES[region]}
      label={name}
      accessibilityHint={subtitle}
      onPress={openRoom}
      style={styles.regionalCard}
    >
      <Text variant="subheading" color="onArt">
        {name}
      </Text>
      <Row gap="xxs">
        <Icon icon={MessageCircle} size={13} color="onArt" />
        <Text
          variant="caption"
          weight="medium"
          color="onArt"
          numberOfLines={1}
          style={styles.regionalCount}
        >
          {subtitle}
        </Text>
      </Row>
    </SceneCard>
  );
}

function Invitation({ room, inviter }: RoomDirectory['invitations'][number]): ReactElement {
  const { t } = useTranslation();
  const [dismissInvitation] = useAsyncAction(async () => {
    await sendCommand(roomCommands.dismissInvitation, { roomId: room.id });
    await refetchQueries(roomRoutes.getDirectory);
  });

  return (
    <View>
      <Row gap="xs">
        <Icon icon={MailOpen} size={18} color="accent" />
        <Column isFlexible>
          <Text weight="bold">{t('rooms.invitedBy', { name: inviter.displayName })}</Text>
        </Column>
        <IconButton
          icon={X}
          tone="plain"
          color="textMuted"
          label={t('rooms.dismissInvitation')}
          onPress={dismissInvitation}
        />
      </Row>
      <LiveRoomCard room={room} />
    </View>
  );
}

export function DirectoryHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data } = useApiQuery(roomRoutes.getDirectory, {});

  return (
    <Column gap="md" style={styles.listHeader}>
      <View style={styles.regionalGrid}>
        {REGIONS.map(region => (
          <RegionalRoomCard
            key={region}
            region={region}
            room={data?.regionalRooms.find(room => room.region === region)}
          />
        ))}
      </View>
      {data?.invitations.map(invitation => (
        <Invitation key={invitation.room.id} {...invitation} />
      ))}
      <Text role="heading" variant="subheading">
        {t('rooms.liveNow')}
      </Text>
    </Column>
  );
}
