import type { ReactElement } from 'react';

import { FlashList } from '@shopify/flash-list';
import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';

import { isSeatFree, seatCommands, type UserSummary } from '@diwan/contract';

import { BottomSheet, EmptyState, IconButton, Note, UserRow } from '../../../components';
import { useTranslation } from '../../../locale';
import { runRoomCommand } from '../session/roomActions';
import { useSnapshot } from '../session/useSnapshot';
import { openParticipantSheet, useRoomSheet } from './roomSheetStore';

function SeatRequestRow({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const name = user.displayName;
  const answerRequest = (isApproved: boolean): Promise<boolean> =>
    runRoomCommand(seatCommands.answerRequest, { userId: user.id, isApproved });
  const buttons = (
    <>
      <IconButton
        icon={X}
        label={t('rooms.seatRequests.decline', { name })}
        onPress={() => answerRequest(false)}
      />
      <IconButton
        icon={Check}
        tone="primary"
        label={t('rooms.seatRequests.approve', { name })}
        onPress={() => answerRequest(true)}
      />
    </>
  );
  return (
    <UserRow isFlush user={user} trailing={buttons} onPress={() => openParticipantSheet(user)} />
  );
}

export function SeatRequestsSheet(): ReactElement {
  const { t } = useTranslation();
  const seatRequests = useSnapshot(snapshot => snapshot.seatRequests);
  const hasFreeSeat = useSnapshot(({ seats }) => seats.some(isSeatFree));

  return (
    <BottomSheet {...useRoomSheet('seatRequests')} title={t('rooms.seatRequests.title')} isTall>
      {!hasFreeSeat && (
        <Note
          icon={Armchair}
          title={t('rooms.errors.SEATS_FULL')}
          message={t('rooms.seatRequests.fullHint')}
        />
      )}
      <FlashList
        data={seatRequests}
        keyExtractor={user => user.id}
        renderItem={({ item }) => <SeatRequestRow user={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={Hand}
            title={t('rooms.seatRequests.empty')}
            message={t('rooms.seatRequests.emptyHint')}
          />
        }
      />
    </BottomSheet>
  );
}
