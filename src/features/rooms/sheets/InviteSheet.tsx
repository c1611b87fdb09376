import { useState, type ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';

import { roomCommands } from '@diwan/contract';

import { BottomSheet, Button, Pill } from '../../../components';
import { useTranslation } from '../../../locale';
import { PeopleSearch } from '../../people';
import { runRoomCommand } from '../session/roomActions';
import { useRoomSheet } from './roomSheetStore';

function InviteSearch(): ReactElement {
  const { t } = useTranslation();
  const [invitedIds, setInvitedIds] = useState<string[]>([]);

  async function inviteUser(userId: string): Promise<void> {
    if (await runRoomCommand(roomCommands.invite, { userId }))
      setInvitedIds(ids => [...ids, userId]);
  }

  return (
    <PeopleSearch
      renderTrailing={user =>
        invitedIds.includes(user.id) ? (
          <Pill tone="soft" icon={Check} label={t('rooms.invited')} />
        ) : (
          <Button size="small" label={t('rooms.invite')} onPress={() => inviteUser(user.id)} />
        )
      }
    />
  );
}

export function InviteSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...useRoomSheet('invite')} title={t('rooms.menu.invite')} isTall>
      <InviteSearch />
    </BottomSheet>
  );
}
