import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';

import { findSeatOfUser, type UserSummary } from '@diwan/contract';

import { Avatar, Column, IconButton, Pressable, Row, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { DarkTheme } from '../../../theme';
import { useActiveSpeakerId } from '../../roomMedia';
import { SpeakingRing } from '../seats/SpeakingRing';
import {
  selectOwnSpeaker,
  useIsInputPaused,
  useIsInRoom,
  useRoomStore,
} from '../session/roomStore';
import { useLeaveRoom } from '../session/useConfirmLeave';
import { useSnapshot } from '../session/useSnapshot';
import { MicrophoneButton, MuteAllButton } from './MediaButtons';
import { useStyles } from './MiniPlayer.styles';

function useStatusText(activeSpeaker: UserSummary | undefined): string {
  const { t } = useTranslation();
  const isInputPaused = useIsInputPaused();
  const isPlaybackMuted = useRoomStore(state => state.isPlaybackMuted);
  const count = useSnapshot(({ audience }) => audience.listenerCount);
  if (isInputPaused) return t('common.reconnecting');
  if (isPlaybackMuted) return t('rooms.allMuted');
  return activeSpeaker
    ? t('rooms.isSpeaking', { name: activeSpeaker.displayName })
    : t('rooms.listeners.count', { count });
}

function Player(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const leaveRoom = useLeaveRoom();
  const { id: roomId, title, owner } = useSnapshot(snapshot => snapshot.details);
  const activeSpeakerId = useActiveSpeakerId();
  const activeSpeaker = useSnapshot(
    ({ seats }) => findSeatOfUser(seats, activeSpeakerId ?? '')?.speaker?.user,
  );
  const isSeated = useRoomStore(state => selectOwnSpeaker(state) !== null);
  const statusText = useStatusText(activeSpeaker);
  const user = activeSpeaker ?? owner;

  return (
    <Row style={styles.player}>
      <Pressable
        label={t('rooms.returnTo', { title })}
        onPress={() => navigation.navigate('VoiceRoom', { roomId })}
        style={styles.summary}
      >
        <View>
          <SpeakingRing userId={user.id} outset={3} />
          <Avatar user={user} size={36} isFrameHidden />
        </View>
        <Column isFlexible>
          <Text variant="label" weight="bold" color="onArt" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onArtMuted" numberOfLines={1}>
            {statusText}
          </Text>
        </Column>
      </Pressable>
      {isSeated && <MicrophoneButton />}
      <MuteAllButton />
      <IconButton icon={X} tone="glass" label={t('rooms.leave')} onPress={leaveRoom} />
    </Row>
  );
}

/** The minimized room, above the tabs. */
export function MiniPlayer(): ReactElement | null {
  return useIsInRoom() ? (
    <DarkTheme>
      <Player />
    </DarkTheme>
  ) : null;
}
