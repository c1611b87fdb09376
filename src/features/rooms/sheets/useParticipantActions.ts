import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldMinus from 'lucide-react-native/icons/shield-minus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import {
  canActOnParticipant,
  canModerateRoom,
  findSeatOfUser,
  getRoomRole,
  roomCommands,
  seatCommands,
  type UserSummary,
} from '@diwan/contract';

import { showToast } from '../../../components';
import { useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { runRoomCommand, toggleLocalMute } from '../session/roomActions';
import { selectOwnRole, useRoomStore } from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';

interface ParticipantAction {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
}

/** The seat and role controls that the viewer has over `user`. */
export function useParticipantActions(user: UserSummary): ParticipantAction[] {
  const { t } = useTranslation();
  const userId = user.id;
  const isSelf = useAccount().id === userId;
  const ownRole = useRoomStore(selectOwnRole);
  const isLocallyMuted = useRoomStore(state => state.locallyMutedUserIds.includes(userId));
  const role = useSnapshot(({ details }) => getRoomRole(details, userId));
  const speaker = useSnapshot(({ seats }) => findSeatOfUser(seats, userId)?.speaker);
  const hasSeatRequest = useSnapshot(({ seatRequests }) =>
    seatRequests.some(({ id }) => id === userId),
  );
  const actions: ParticipantAction[] = [];

  if (speaker && canActOnParticipant(ownRole, role)) {
    const isForceMuted = !speaker.isForceMuted;
    actions.push({
      label: t(isForceMuted ? 'rooms.actions.forceMute' : 'rooms.actions.liftForceMute'),
      icon: isForceMuted ? MicOff : Mic,
      onPress: () => runRoomCommand(seatCommands.setForceMuted, { userId, isForceMuted }),
    });
  }
  if (speaker && (isSelf || canActOnParticipant(ownRole, role))) {
    actions.push({
      label: t(isSelf ? 'rooms.actions.stepDown' : 'rooms.actions.unseat'),
      icon: ArrowDownFromLine,
      onPress: () => runRoomCommand(seatCommands.vacate, { userId }),
    });
  }
  if (!speaker && !isSelf && canModerateRoom(ownRole)) {
    const inviteToSeat = async (): Promise<void> => {
      if (await runRoomCommand(seatCommands.invite, { userId }))
        showToast(t('rooms.invitationSent', { name: user.displayName }));
    };
    const approveRequest = (): Promise<boolean> =>
      runRoomCommand(seatCommands.answerRequest, { userId, isApproved: true });
    actions.push({
      label: t(hasSeatRequest ? 'rooms.actions.approve' : 'rooms.actions.inviteToSeat'),
      icon: Armchair,
      onPress: hasSeatRequest ? approveRequest : inviteToSeat,
    });
  }
  if (ownRole === 'owner' && !isSelf) {
    const isModerator = role !== 'moderator';
    actions.push({
      label: t(isModerator ? 'rooms.actions.appoint' : 'rooms.actions.dismiss'),
      icon: isModerator ? ShieldPlus : ShieldMinus,
      onPress: () => runRoomCommand(roomCommands.setModerator, { userId, isModerator }),
    });
  }
  if (!isSelf && (speaker || isLocallyMuted)) {
    actions.push({
      label: t(isLocallyMuted ? 'rooms.actions.unmuteForMe' : 'rooms.actions.muteForMe'),
      icon: isLocallyMuted ? Volume2 : VolumeX,
      onPress: () => toggleLocalMute(userId),
    });
  }
  return actions;
}
