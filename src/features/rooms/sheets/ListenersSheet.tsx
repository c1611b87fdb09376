import type { ReactElement } from 'react';

import EyeOff from 'lucide-react-native/icons/eye-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Shield from 'lucide-react-native/icons/shield';

import { getRoomRole, roomRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../../api';
import { BottomSheet, EmptyState, PagedList, Pill, UserRow } from '../../../components';
import { useTranslation } from '../../../locale';
import { useSnapshot } from '../session/useSnapshot';
import { openParticipantSheet, useRoomSheet } from './roomSheetStore';

function ListenerList(): ReactElement {
  const { t } = useTranslation();
  const details = useSnapshot(snapshot => snapshot.details);
  const query = usePagedQuery(roomRoutes.listListeners, {
    params: { roomId: details.id },
    query: {},
  });

  return (
    <PagedList
      query={query}
      keyExtractor={({ user }) => user.id}
      emptyState={
        <EmptyState
          icon={Headphones}
          title={t('rooms.listeners.empty')}
          message={t('rooms.listeners.emptyHint')}
        />
      }
      renderItem={({ item: { user, isHidden } }) => {
        const role = getRoomRole(details, user.id);
        const badges = (
          <>
            {role !== 'attendee' && (
              <Pill tone="soft" icon={Shield} label={t(`rooms.roles.${role}`)} />
            )}
            {isHidden && <Pill icon={EyeOff} label={t('rooms.listeners.hidden')} />}
          </>
        );
        return (
          <UserRow
            isFlush
            user={user}
            trailing={badges}
            onPress={() => openParticipantSheet(user)}
          />
        );
      }}
    />
  );
}

export function ListenersSheet(): ReactElement {
  const { t } = useTranslation();
  const count = useSnapshot(({ audience }) => audience.listenerCount);
  return (
    <BottomSheet
      {...useRoomSheet('listeners')}
      title={t('rooms.listeners.count', { count })}
      isTall
    >
      <ListenerList />
    </BottomSheet>
  );
}
