import type { ReactElement } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { RoomExitReason } from '@diwan/contract';

import { hasErrorCode, useIsOffline } from '../../../api';
import {
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  Row,
  Skeleton,
  type ButtonProps,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { SeatGridSkeleton } from '../seats/SeatGrid';
import { enterRoom } from '../session/roomConnection';
import { useRoomStore } from '../session/roomStore';
import { useStyles } from './RoomHeader.styles';
import { useCloseRoomScreen } from './useCloseRoomScreen';

const EXIT_ICONS = { ended: MoonStar, removed: UserX, replaced: Smartphone };

function useBackAction(): ButtonProps {
  const { t } = useTranslation();
  return { label: t('rooms.exit.back'), onPress: useCloseRoomScreen() };
}

export function RoomExitState({ reason }: { reason: RoomExitReason }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={EXIT_ICONS[reason]}
      title={t(`rooms.exit.${reason}.title`)}
      message={t(`rooms.exit.${reason}.message`)}
      action={useBackAction()}
    />
  );
}

function JoinProgress({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation();
  const backAction = useBackAction();
  const isOffline = useIsOffline();
  const error = useRoomStore(state =>
    state.roomId === roomId && state.status === 'failed' ? state.joinError : undefined,
  );

  if (hasErrorCode(error, 'NOT_FOUND', 'INVALID_INPUT')) {
    return (
      <EmptyState
        icon={Lock}
        title={t('rooms.unavailable.title')}
        message={t('rooms.unavailable.message')}
        action={backAction}
      />
    );
  }
  if (isOffline)
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.reconnecting')}
        message={t('rooms.needsConnection')}
      />
    );
  if (error) return <ErrorState error={error} onRetry={() => enterRoom(roomId)} />;
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="md">
      <SeatGridSkeleton />
      <Row padding="md">
        <Skeleton width={110} height={44} />
      </Row>
    </Column>
  );
}

/** What the screen shows until the snapshot arrives: a skeleton, or why the member cannot enter. */
export function RoomJoinState({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Row style={styles.header}>
        <IconButton
          icon={ChevronDown}
          tone="glass"
          label={t('common.close')}
          onPress={useCloseRoomScreen()}
        />
      </Row>
      <JoinProgress roomId={roomId} />
    </>
  );
}
