import type { ReactElement } from 'react';
import { View } from 'react-native';

import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { roomEvents, type Reaction } from '@diwan/contract';

import { useSocketEvent } from '../../api';
import { Text } from '../../components';
import { getParticleSeed } from './particles';
import { useStyles } from './Reactions.styles';
import { useEffectProgress } from './useEffectProgress';
import { useTransientItems, type TransientItem } from './useTransientItems';

const REACTION_DURATION_MS = 2600;
const MAX_FLOATING_COUNT = 14;
const MAX_SEAT_COUNT = 2;

/** The reactions from one seat, or from listeners when `seatIndex` is null. */
function useReactions(
  roomId: string,
  seatIndex: number | null,
  maxCount: number,
): TransientItem<Reaction>[] {
  const [reactions, addReaction] = useTransientItems<Reaction>(REACTION_DURATION_MS, maxCount);
  useSocketEvent(roomEvents.reactionsSent, event => {
    if (event.roomId !== roomId) return;
    for (const sent of event.reactions)
      if (sent.seatIndex === seatIndex) addReaction(sent.reaction);
  });
  return reactions;
}

function FloatingReaction({ item }: { item: TransientItem<Reaction> }): ReactElement {
  const styles = useStyles();
  const progress = useEffectProgress(REACTION_DURATION_MS);
  const seed = getParticleSeed(item.key);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: -progress.get() * (110 + seed.y * 200) },
      { translateX: Math.sin((progress.get() + seed.x) * 2 * Math.PI) * 16 },
      { scale: interpolate(progress.get(), [0, 0.15, 1], [0.4, 1.1, 0.75]) },
    ],
  }));
  return (
    <Animated.View style={[styles.floating, animatedStyle]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {item.value}
      </Text>
    </Animated.View>
  );
}

export function FloatingReactions({ roomId }: { roomId: string }): ReactElement {
  const styles = useStyles();
  const reactions = useReactions(roomId, null, MAX_FLOATING_COUNT);
  return (
    <View aria-hidden style={styles.lane}>
      {reactions.map(item => (
        <FloatingReaction key={item.key} item={item} />
      ))}
    </View>
  );
}

function SeatReaction({ reaction }: { reaction: Reaction }): ReactElement {
  const styles = useStyles();
  const progress = useEffectProgress(REACTION_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.08, 0.14, 0.9, 1], [0, 1.4, 1, 1, 0]) },
      { rotate: `${Math.sin(progress.get() * 6 * Math.PI) * 10}deg` },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.onSeat, animatedStyle]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {reaction}
      </Text>
    </Animated.View>
  );
}

export function SeatReactions({
  roomId,
  seatIndex,
}: {
  roomId: string;
  seatIndex: number;
}): ReactElement | undefined {
  const latest = useReactions(roomId, seatIndex, MAX_SEAT_COUNT).at(-1);
  return latest && <SeatReaction key={latest.key} reaction={latest.value} />;
}
