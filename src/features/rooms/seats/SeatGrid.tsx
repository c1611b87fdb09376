import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SEAT_COUNT } from '@diwan/contract';

import { Skeleton } from '../../../components';
import { useSnapshot } from '../session/useSnapshot';
import { EmptySeat } from './EmptySeat';
import { OccupiedSeat } from './OccupiedSeat';
import { useStyles } from './Seat.styles';
import { useSeatSize } from './useSeatSize';

const SEAT_INDEXES = Array.from({ length: SEAT_COUNT }, (_, index) => index);

function SeatSlot({ index }: { index: number }): ReactElement | undefined {
  const seat = useSnapshot(({ seats }) => seats[index]);
  if (seat?.speaker)
    return <OccupiedSeat key={seat.speaker.user.id} seatIndex={index} speaker={seat.speaker} />;
  return seat && <EmptySeat seat={seat} />;
}

export function SeatGrid(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {SEAT_INDEXES.map(index => (
        <SeatSlot key={index} index={index} />
      ))}
    </View>
  );
}

export function SeatGridSkeleton(): ReactElement {
  const styles = useStyles();
  const size = useSeatSize();
  return (
    <View style={styles.grid}>
      {SEAT_INDEXES.map(index => (
        <View key={index} style={styles.seat}>
          <Skeleton width={size} height={size} />
          <Skeleton width={44} height={12} />
        </View>
      ))}
    </View>
  );
}
