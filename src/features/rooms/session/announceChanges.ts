import { AccessibilityInfo } from 'react-native';

import i18next from 'i18next';

import { findSeatOfUser, type Seat } from '@diwan/contract';

import { playSuccessHaptic, playTapHaptic, showToast, type ToastAction } from '../../../components';
import {
  selectIsInRoom,
  selectOwnRole,
  selectOwnSpeaker,
  useRoomStore,
  type RoomState,
} from './roomStore';

function announceOwnChanges(state: RoomState, previous: RoomState): void {
  const speaker = selectOwnSpeaker(state);
  const previousSpeaker = selectOwnSpeaker(previous);
  if (speaker && !previousSpeaker) {
    playSuccessHaptic();
    showToast(i18next.t('rooms.changes.seated'));
  } else if (!speaker && previousSpeaker) {
    showToast(i18next.t('rooms.changes.unseated'));
  } else if (speaker && speaker.isForceMuted !== previousSpeaker?.isForceMuted) {
    showToast(
      i18next.t(
        speaker.isForceMuted ? 'rooms.errors.FORCE_MUTED' : 'rooms.changes.forceMuteLifted',
      ),
    );
  }

  const role = selectOwnRole(state);
  if (role !== selectOwnRole(previous))
    showToast(
      i18next.t(role === 'moderator' ? 'rooms.changes.appointed' : 'rooms.changes.dismissed'),
    );
  if ((state.snapshot?.seatRequests.length ?? 0) > (previous.snapshot?.seatRequests.length ?? 0))
    playTapHaptic();
}

/** Sighted members see these on the seats. */
function announceSeatChanges(seats: Seat[], previousSeats: Seat[]): void {
  const announce = AccessibilityInfo.announceForAccessibility;
  for (const { speaker } of seats) {
    if (!speaker) continue;
    const name = speaker.user.displayName;
    const previousSpeaker = findSeatOfUser(previousSeats, speaker.user.id)?.speaker;
    if (!previousSpeaker) announce(i18next.t('rooms.changes.otherSeated', { name }));
    else if (speaker.isForceMuted && !previousSpeaker.isForceMuted)
      announce(i18next.t('rooms.changes.otherMuted', { name }));
  }
  for (const { speaker } of previousSeats) {
    if (speaker && !findSeatOfUser(seats, speaker.user.id))
      announce(i18next.t('rooms.changes.otherUnseated', { name: speaker.user.displayName }));
  }
}

interface RoomScreenAccess {
  isRoomOnScreen(): boolean;
  openRoom(roomId: string): void;
}

/** Tells the member what others did to them, also while the room is minimized. Returns the unsubscribe function. */
export function announceChanges({ isRoomOnScreen, openRoom }: RoomScreenAccess): () => void {
  return useRoomStore.subscribe((state, previous) => {
    const { snapshot, exitReason } = state;
    if (!snapshot || !previous.snapshot || !selectIsInRoom(previous)) return;
    if (exitReason && !isRoomOnScreen()) showToast(i18next.t(`rooms.exit.${exitReason}.title`));
    if (snapshot === previous.snapshot) return;

    announceOwnChanges(state, previous);
    if (
      !isRoomOnScreen() &&
      snapshot.viewer.seatInvitation &&
      !previous.snapshot.viewer.seatInvitation
    ) {
      const action: ToastAction = {
        label: i18next.t('rooms.openRoom'),
        onPress: () => openRoom(snapshot.details.id),
      };
      showToast(
        i18next.t('rooms.seatInvitation.title', {
          name: snapshot.viewer.seatInvitation.inviter.displayName,
        }),
        { action },
      );
    }
    if (isRoomOnScreen() && snapshot.seats !== previous.snapshot.seats)
      announceSeatChanges(snapshot.seats, previous.snapshot.seats);
  });
}
