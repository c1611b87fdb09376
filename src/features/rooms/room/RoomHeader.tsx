import type { ReactElement } from 'react';
import { View } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Music from 'lucide-react-native/icons/music';

import { Column, Icon, IconButton, Row, Text, useNow } from '../../../components';
import { formatAge, useTranslation } from '../../../locale';
import { useRoomMediaStatus } from '../../roomMedia';
import { useIsInputPaused } from '../session/roomStore';
import { useLeaveRoom } from '../session/useConfirmLeave';
import { useSnapshot } from '../session/useSnapshot';
import { openRoomSheet } from '../sheets/roomSheetStore';
import { useStyles } from './RoomHeader.styles';
import { useCloseRoomScreen } from './useCloseRoomScreen';

const CLOCK_INTERVAL_MS = 30_000;

function LiveStatus(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { createdAt, access, audioMode } = useSnapshot(snapshot => snapshot.details);
  const now = useNow(CLOCK_INTERVAL_MS);
  const isAudioDown = useRoomMediaStatus() === 'reconnecting';
  const isInputPaused = useIsInputPaused();

  return (
    <Row gap="xxs">
      <View style={[styles.dot, (isAudioDown || isInputPaused) && styles.dotReconnecting]} />
      <Text variant="caption" color="onArtMuted" numberOfLines={1} style={styles.status}>
        {isAudioDown && !isInputPaused
          ? t('rooms.restoringAudio')
          : t('rooms.liveFor', { duration: formatAge(createdAt, now) })}
      </Text>
      {access === 'invite' && <Icon icon={Lock} size={12} color="onArtMuted" />}
      {audioMode === 'music' && <Icon icon={Music} size={12} color="onArtMuted" />}
    </Row>
  );
}

export function RoomHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useSnapshot(({ details }) => details.title);
  const isInputPaused = useIsInputPaused();
  const closeScreen = useCloseRoomScreen();
  const leaveRoom = useLeaveRoom();

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={ChevronDown}
        tone="glass"
        label={t('rooms.minimize')}
        onPress={closeScreen}
      />
      <Column isFlexible>
        <Text
          role="heading"
          variant="subheading"
          color="onArt"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <LiveStatus />
      </Column>
      <IconButton
        icon={Ellipsis}
        tone="glass"
        label={t('rooms.menu.title')}
        disabled={isInputPaused}
        onPress={() => openRoomSheet('menu')}
      />
      <IconButton
        icon={LogOut}
        isDirectional
        tone="glass"
        color="danger"
        label={t('rooms.leave')}
        onPress={leaveRoom}
      />
    </Row>
  );
}
