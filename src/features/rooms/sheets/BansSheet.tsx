import type { ReactElement } from 'react';

import UserCheck from 'lucide-react-native/icons/user-check';

import { roomCommands, roomRoutes } from '@diwan/contract';

import { refetchQueries, usePagedQuery } from '../../../api';
import { BottomSheet, Button, EmptyState, PagedList, UserRow } from '../../../components';
import { useTranslation } from '../../../locale';
import { runRoomCommand } from '../session/roomActions';
import { useSnapshot } from '../session/useSnapshot';
import { useRoomSheet } from './roomSheetStore';

async function liftBan(userId: string): Promise<void> {
  if (await runRoomCommand(roomCommands.liftBan, { userId }))
    await refetchQueries(roomRoutes.listBans);
}

function BanList(): ReactElement {
  const { t } = useTranslation();
  const roomId = useSnapshot(({ details }) => details.id);
  const query = usePagedQuery(roomRoutes.listBans, { params: { roomId }, query: {} });
  return (
    <PagedList
      query={query}
      keyExtractor={user => user.id}
      emptyState={
        <EmptyState
          icon={UserCheck}
          title={t('rooms.bans.empty')}
          message={t('rooms.bans.emptyHint')}
        />
      }
      renderItem={({ item }) => (
        <UserRow
          isFlush
          user={item}
          trailing={
            <Button
              size="small"
              tone="secondary"
              label={t('rooms.bans.lift')}
              onPress={() => liftBan(item.id)}
            />
          }
        />
      )}
    />
  );
}

export function BansSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...useRoomSheet('bans')} title={t('rooms.menu.bans')} isTall>
      <BanList />
    </BottomSheet>
  );
}
