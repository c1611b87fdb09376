import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';

import {
  canActOnParticipant,
  getRoomRole,
  roomChatCommands,
  roomCommands,
  type RoomMessage,
  type UserSummary,
} from '@diwan/contract';

import { Column, Icon, ListRow, Row, showToast, Text, useConfirm } from '../../../components';
import { useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { ProfileSheet } from '../../people';
import { runRoomCommand } from '../session/roomActions';
import { selectOwnRole, useRoomStore } from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';
import { ActionTile } from './ActionTile';
import { useStyles } from './ParticipantSheet.styles';
import { closeRoomSheet, useRoomSheet, useRoomSheetStore } from './roomSheetStore';
import { useParticipantActions } from './useParticipantActions';

function RoomControls({
  user,
  message,
}: {
  user: UserSummary;
  message: RoomMessage | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSelf = useAccount().id === user.id;
  const ownRole = useRoomStore(selectOwnRole);
  const canModerateUser = useSnapshot(({ details }) =>
    canActOnParticipant(ownRole, getRoomRole(details, user.id)),
  );
  const isMessageShown = useSnapshot(({ messages }) =>
    messages.some(({ id }) => id === message?.id),
  );
  const actions = useParticipantActions(user);
  const shownMessage = isMessageShown ? message : undefined;

  const closeAndRun = (action: () => unknown) => (): void => {
    closeRoomSheet();
    action();
  };

  async function removeUser(): Promise<void> {
    const name = user.displayName;
    const isConfirmed = await confirm({
      title: t('rooms.removal.title', { name }),
      message: t('rooms.removal.message'),
      confirmLabel: t('rooms.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await runRoomCommand(roomCommands.removeParticipant, { userId: user.id })))
      showToast(t('rooms.removal.done', { name }));
  }

  if (actions.length === 0 && !shownMessage && !canModerateUser) return null;
  return (
    <Column gap="xs">
      {shownMessage && (
        <Text selectable align="content" style={styles.quote}>
          {shownMessage.text}
        </Text>
      )}
      {actions.length > 0 && (
        <Row gap="xs" align="stretch" style={styles.tiles}>
          {actions.map(({ label, icon, onPress }) => (
            <ActionTile
              key={label}
              label={label}
              onPress={closeAndRun(onPress)}
              style={actions.length > 3 && styles.halfTile}
            >
              <Icon icon={icon} color="accent" />
            </ActionTile>
          ))}
        </Row>
      )}
      <Column>
        {shownMessage && (isSelf || canModerateUser) && (
          <ListRow
            isFlush
            icon={Trash2}
            label={t('rooms.actions.deleteMessage')}
            onPress={closeAndRun(() =>
              runRoomCommand(roomChatCommands.delete, { messageId: shownMessage.id }),
            )}
          />
        )}
        {shownMessage && !isSelf && (
          <ListRow
            isFlush
            icon={MessageSquareWarning}
            label={t('rooms.actions.reportMessage')}
            onPress={closeAndRun(() =>
              navigation.navigate('Report', {
                targetType: 'roomMessage',
                targetId: shownMessage.id,
              }),
            )}
          />
        )}
        {canModerateUser && (
          <ListRow
            isFlush
            isDestructive
            icon={UserX}
            label={t('rooms.actions.remove')}
            onPress={closeAndRun(removeUser)}
          />
        )}
      </Column>
    </Column>
  );
}

export function ParticipantSheet(): ReactElement {
  const { user, message } = useRoomSheetStore();
  return (
    <ProfileSheet {...useRoomSheet('participant')} user={user}>
      {user && <RoomControls user={user} message={message} />}
    </ProfileSheet>
  );
}
