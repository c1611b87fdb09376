import type { ReactElement } from 'react';
import { View } from 'react-native';

import Crown from 'lucide-react-native/icons/crown';
import MicOff from 'lucide-react-native/icons/mic-off';
import Shield from 'lucide-react-native/icons/shield';
import Video from 'lucide-react-native/icons/video';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getRoomRole, isMicrophoneOpen, type Speaker } from '@diwan/contract';

import { Avatar, FRAME_SCALE, Icon, Pressable, Row, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { useAccount, usePreferencesStore } from '../../../store';
import { SeatReactions } from '../../roomEffects';
import { ParticipantVideo } from '../../roomMedia';
import { useRoomStore } from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';
import { openParticipantSheet, openRoomSheet } from '../sheets/roomSheetStore';
import { useStyles } from './Seat.styles';
import { SpeakingRing } from './SpeakingRing';
import { useSeatSize } from './useSeatSize';

const PLAIN_RING_OUTSET = 4;

type SeatState = 'disconnected' | 'forceMuted' | 'silenced' | 'muted';

function getSeatState(speaker: Speaker, isSilenced: boolean): SeatState | undefined {
  if (!speaker.isConnected) return 'disconnected';
  if (speaker.isForceMuted) return 'forceMuted';
  if (isSilenced) return 'silenced';
  return isMicrophoneOpen(speaker) ? undefined : 'muted';
}

function StateBadge({ state }: { state: SeatState }): ReactElement {
  const styles = useStyles();
  const { icon, color, style } = (
    {
      disconnected: { icon: WifiOff, color: 'text', style: null },
      forceMuted: { icon: MicOff, color: 'onArt', style: styles.forceMutedBadge },
      silenced: { icon: VolumeX, color: 'background', style: styles.lightBadge },
      muted: { icon: MicOff, color: 'danger', style: null },
    } as const
  )[state];
  return (
    <View style={[styles.badge, styles.endBadge, style]}>
      <Icon icon={icon} size={13} color={color} />
    </View>
  );
}

export function OccupiedSeat({
  seatIndex,
  speaker,
}: {
  seatIndex: number;
  speaker: Speaker;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useSeatSize();
  const { user } = speaker;
  const isSelf = useAccount().id === user.id;
  const roomId = useSnapshot(({ details }) => details.id);
  const role = useSnapshot(({ details }) => getRoomRole(details, user.id));
  const isBlocked = useSnapshot(({ blockedUserIds }) => blockedUserIds.includes(user.id));
  const isLocallyMuted = useRoomStore(room => room.locallyMutedUserIds.includes(user.id));
  const isDataSaverOn = usePreferencesStore(preferences => preferences.isDataSaverOn);
  const isVideoShown = speaker.isCameraOn && !isBlocked && (isSelf || !isDataSaverOn);
  const state = getSeatState(speaker, isBlocked || isLocallyMuted);
  const description = [
    role !== 'attendee' && t(`rooms.roles.${role}`),
    state && t(`rooms.seatStates.${state}`),
    speaker.isCameraOn && t('rooms.seatStates.cameraOn'),
  ];

  return (
    <Pressable
      label={[user.displayName, ...description].filter(Boolean).join(', ')}
      onPress={() => (isVideoShown ? openRoomSheet('video', { user }) : openParticipantSheet(user))}
      style={styles.seat}
    >
      <View>
        <SpeakingRing
          userId={user.id}
          outset={
            user.equippedFrameId && !isVideoShown
              ? (size * (FRAME_SCALE - 1)) / 2
              : PLAIN_RING_OUTSET
          }
        />
        <View style={!speaker.isConnected && styles.disconnected}>
          <Avatar user={user} size={size} isFrameHidden={isVideoShown} />
        </View>
        {isVideoShown && <ParticipantVideo userId={user.id} style={styles.video} />}
        {speaker.isCameraOn && (
          <View style={[styles.badge, styles.lightBadge, styles.startBadge]}>
            <Icon icon={Video} size={13} color="background" />
          </View>
        )}
        {state && <StateBadge state={state} />}
        {!isBlocked && <SeatReactions roomId={roomId} seatIndex={seatIndex} />}
      </View>
      <Row gap="xxs" style={styles.name}>
        {role !== 'attendee' && (
          <Icon
            icon={role === 'owner' ? Crown : Shield}
            size={13}
            color={role === 'owner' ? 'gold' : 'accent'}
            isFilled
          />
        )}
        <Text
          variant="label"
          weight="medium"
          color="onArt"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.nameText}
        >
          {user.displayName}
        </Text>
      </Row>
    </Pressable>
  );
}
