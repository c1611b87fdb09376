import type { ReactElement } from 'react';
import { View } from 'react-native';

import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';

import { canModerateRoom, type Seat } from '@diwan/contract';

import { Icon, Pressable, showToast, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { requestSeat } from '../session/roomActions';
import { selectOwnRole, selectOwnSpeaker, useRoomStore } from '../session/roomStore';
import { openRoomSheet } from '../sheets/roomSheetStore';
import { useStyles } from './Seat.styles';
import { useSeatSize } from './useSeatSize';

export function EmptySeat({ seat }: { seat: Seat }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useSeatSize();
  const seatName = t('rooms.seatNumber', { number: seat.index + 1 });

  function handlePress(): void {
    const state = useRoomStore.getState();
    if (canModerateRoom(selectOwnRole(state)))
      openRoomSheet('emptySeat', { seatIndex: seat.index });
    else if (seat.isLocked) showToast(t('rooms.seatIsLocked'));
    else if (selectOwnSpeaker(state)) showToast(t('rooms.alreadySeated'));
    else void requestSeat(seat.index);
  }

  return (
    <Pressable
      label={seat.isLocked ? `${seatName}, ${t('rooms.seatStates.locked')}` : seatName}
      onPress={handlePress}
      style={styles.seat}
    >
      <View style={[styles.emptyCircle, { width: size, height: size }]}>
        <Icon icon={seat.isLocked ? Lock : Plus} size={20} color="onArtMuted" />
      </View>
      <Text
        variant="label"
        color="onArtMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.name, styles.nameText]}
      >
        {seat.isLocked ? t('rooms.seatStates.locked') : seatName}
      </Text>
    </Pressable>
  );
}
