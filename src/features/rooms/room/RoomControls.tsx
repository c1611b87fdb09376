import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import Armchair from 'lucide-react-native/icons/armchair';
import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';

import {
  canModerateRoom,
  isSeatFree,
  ROOM_MESSAGE_MAX_LENGTH,
  roomChatCommands,
  seatCommands,
} from '@diwan/contract';

import { useIdempotencyKey } from '../../../api';
import { Column, IconButton, MessageComposer, Row, showToast, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { useOwnProfile } from '../../../store';
import { requestSeat, runRoomCommand, sendRoomCommand } from '../session/roomActions';
import {
  selectOwnRole,
  selectOwnSpeaker,
  useIsInputPaused,
  useRoomStore,
} from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';
import { openRoomSheet } from '../sheets/roomSheetStore';
import { CameraButton, MicrophoneButton, MuteAllButton } from './MediaButtons';

/** Below this width, four buttons leave the field room for one short word. */
const NARROW_WIDTH = 380;

function SeatButton(): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsInputPaused();
  const canModerate = canModerateRoom(useRoomStore(selectOwnRole));
  const hasSeatRequest = useSnapshot(({ viewer }) => viewer.hasSeatRequest);
  const seatIndex = useSnapshot(({ seats }) => seats.find(isSeatFree)?.index);

  if (canModerate) {
    const takeSeat = (): unknown =>
      seatIndex === undefined
        ? showToast(t('rooms.errors.SEATS_FULL'))
        : runRoomCommand(seatCommands.take, { seatIndex });
    return (
      <IconButton
        icon={Armchair}
        tone="primary"
        label={t('rooms.actions.takeSeat')}
        disabled={isDisabled}
        onPress={takeSeat}
      />
    );
  }
  if (hasSeatRequest) {
    return (
      <IconButton
        icon={Hand}
        tone="inverse"
        label={t('rooms.lowerHand')}
        disabled={isDisabled}
        onPress={() => runRoomCommand(seatCommands.cancelRequest, {})}
      />
    );
  }
  return (
    <IconButton
      icon={Hand}
      tone="primary"
      label={t('rooms.raiseHand')}
      disabled={isDisabled}
      onPress={() => requestSeat()}
    />
  );
}

export function RoomControls(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isSuspended = useOwnProfile().status === 'suspended';
  const isInputPaused = useIsInputPaused();
  const isSeated = useRoomStore(state => selectOwnSpeaker(state) !== null);
  const hasCamera = useSnapshot(({ details }) => details.cameraAllowed) && isSeated;
  const sendOnce = useIdempotencyKey();

  if (isSuspended) {
    return (
      <Row gap="sm" padding="md">
        <Column isFlexible>
          <Text variant="label" color="onArtMuted">
            {t('common.errors.SUSPENDED')}
          </Text>
        </Column>
        <MuteAllButton />
      </Row>
    );
  }
  return (
    <MessageComposer
      isOverArt
      isDraftDisposable
      placeholder={t(
        hasCamera && width < NARROW_WIDTH ? 'rooms.chatShort' : 'rooms.chatPlaceholder',
      )}
      characterLimit={ROOM_MESSAGE_MAX_LENGTH}
      isSendDisabled={isInputPaused}
      onSend={text =>
        sendOnce(text, idempotencyKey =>
          sendRoomCommand(roomChatCommands.send, { text, idempotencyKey }),
        )
      }
      idleActions={
        <>
          <IconButton
            icon={Sparkles}
            tone="glass"
            label={t('rooms.reactions')}
            disabled={isInputPaused}
            onPress={() => openRoomSheet('effects')}
          />
          {hasCamera && <CameraButton />}
        </>
      }
      trailingActions={
        <>
          <MuteAllButton />
          {isSeated ? <MicrophoneButton /> : <SeatButton />}
        </>
      }
    />
  );
}
