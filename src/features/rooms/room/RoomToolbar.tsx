import type { ReactElement } from 'react';

import Hand from 'lucide-react-native/icons/hand';
import Headphones from 'lucide-react-native/icons/headphones';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Pin from 'lucide-react-native/icons/pin';

import { canModerateRoom } from '@diwan/contract';

import { AvatarStack, Button, Icon, Pressable, Row, showToast, Text } from '../../../components';
import { formatNumber, useTranslation } from '../../../locale';
import { selectOwnRole, useRoomStore } from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';
import { openRoomSheet } from '../sheets/roomSheetStore';
import { useStyles } from './RoomToolbar.styles';

function AudienceButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listenerCount, listenerPreview } = useSnapshot(snapshot => snapshot.audience);
  return (
    <Pressable
      label={t('rooms.listeners.count', { count: listenerCount })}
      onPress={() => openRoomSheet('listeners')}
      style={styles.audience}
    >
      {listenerPreview.length > 0 ? (
        <AvatarStack users={listenerPreview} size={26} />
      ) : (
        <Icon icon={Headphones} size={20} color="onArt" />
      )}
      <Text variant="label" weight="bold" color="onArt">
        {formatNumber(listenerCount)}
      </Text>
    </Pressable>
  );
}

function SeatRequestsButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useSnapshot(({ seatRequests }) => seatRequests.length);
  const color = count > 0 ? 'onAccent' : 'onArt';
  return (
    <Pressable
      label={t('rooms.seatRequests.button', { total: count })}
      onPress={() => openRoomSheet('seatRequests')}
      style={[styles.hands, count > 0 && styles.handsWaiting]}
    >
      <Icon icon={Hand} size={20} color={color} />
      {count > 0 && (
        <Text variant="label" weight="bold" color={color}>
          {formatNumber(count)}
        </Text>
      )}
    </Pressable>
  );
}

export function RoomToolbar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canModerate = canModerateRoom(useRoomStore(selectOwnRole));
  const isWatching = useSnapshot(({ watchState }) => watchState !== null);

  return (
    <Row gap="xs" style={styles.toolbar}>
      <AudienceButton />
      {canModerate && <SeatRequestsButton />}
      {(canModerate || !isWatching) && (
        <Button
          tone="scrim"
          size="small"
          icon={MonitorPlay}
          label={t('rooms.watch')}
          aria-label={t('watch.title')}
          onPress={() =>
            canModerate ? openRoomSheet('watch') : showToast(t('rooms.watchHostOnly'))
          }
          style={styles.watch}
        />
      )}
    </Row>
  );
}

export function PinnedNotice(): ReactElement | null {
  const styles = useStyles();
  const notice = useSnapshot(({ details }) => details.notice);
  if (notice === null) return null;
  return (
    <Row gap="xs" style={styles.notice}>
      <Icon icon={Pin} size={16} color="accent" />
      <Text variant="label" color="onArt" align="content" style={styles.noticeText}>
        {notice}
      </Text>
    </Row>
  );
}
