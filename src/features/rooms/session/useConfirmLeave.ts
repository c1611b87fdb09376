import LogOut from 'lucide-react-native/icons/log-out';

import { canModerateRoom, roomCommands } from '@diwan/contract';

import { useAsyncAction, useConfirm } from '../../../components';
import { useTranslation } from '../../../locale';
import { sendRoomCommand } from './roomActions';
import { leaveRoom } from './roomConnection';
import { selectIsInRoom, selectOwnRole, useRoomStore } from './roomStore';

/** Returns a function that resolves to whether to leave the current room. It asks only when that would end the room. */
export function useConfirmLeave(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async () => {
    const state = useRoomStore.getState();
    if (!selectIsInRoom(state) || !canModerateRoom(selectOwnRole(state))) return true;
    // Without an answer, assume the outcome that needs the warning.
    const { willEndRoom } = await sendRoomCommand(roomCommands.previewLeave, {}).catch(() => ({
      willEndRoom: true,
    }));
    if (!willEndRoom) return true;

    return confirm({
      icon: LogOut,
      title: t('rooms.leaveWarning.title'),
      message: t('rooms.leaveWarning.message', { title: state.snapshot?.details.title }),
      confirmLabel: t('rooms.leaveWarning.confirm'),
      cancelLabel: t('rooms.leaveWarning.cancel'),
      isDestructive: true,
    });
  };
}

/** Returns the handler of a Leave button. */
export function useLeaveRoom(): () => Promise<void> {
  const confirmLeave = useConfirmLeave();
  const [leave] = useAsyncAction(async () => {
    if (await confirmLeave()) leaveRoom();
  });
  return leave;
}
