import type { ReactElement } from 'react';

import Armchair from 'lucide-react-native/icons/armchair';

import { seatCommands } from '@diwan/contract';

import { BottomSheet, Button, Column, Illustration, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { runRoomCommand } from '../session/roomActions';
import { useIsInputPaused } from '../session/roomStore';
import { useSnapshot } from '../session/useSnapshot';

function answerInvitation(isAccepted: boolean): void {
  void runRoomCommand(seatCommands.answerInvitation, { isAccepted });
}

export function SeatInvitationSheet(): ReactElement {
  const { t } = useTranslation();
  const invitation = useSnapshot(({ viewer }) => viewer.seatInvitation);
  const isInputPaused = useIsInputPaused();
  const title = invitation
    ? t('rooms.seatInvitation.title', { name: invitation.inviter.displayName })
    : '';

  return (
    <BottomSheet
      isOpen={invitation !== null && !isInputPaused}
      onClose={() => answerInvitation(false)}
      label={title}
    >
      <Illustration icon={Armchair} size={104} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {t('rooms.seatInvitation.message')}
        </Text>
      </Column>
      <Column gap="xs">
        <Button label={t('rooms.seatInvitation.accept')} onPress={() => answerInvitation(true)} />
        <Button
          tone="secondary"
          label={t('common.notNow')}
          onPress={() => answerInvitation(false)}
        />
      </Column>
    </BottomSheet>
  );
}
