import { memo, useMemo, type ReactElement } from 'react';

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { SnakeDirection } from '@diwan/contract';

import { IconButton, Row } from '../../../components';
import { useTranslation } from '../../../locale';
import { UNMIRRORED_STYLE } from '../../games';
import { turnSnake } from '../useSnakeRun';
import { useStyles } from './arena.styles';

const SWIPE_DISTANCE = 16;
const PAD_BUTTONS = [
  ['left', ArrowLeft],
  ['up', ArrowUp],
  ['down', ArrowDown],
  ['right', ArrowRight],
] as const;

function getSwipeDirection(distanceX: number, distanceY: number): SnakeDirection {
  if (Math.abs(distanceX) > Math.abs(distanceY)) return distanceX > 0 ? 'right' : 'left';
  return distanceY > 0 ? 'down' : 'up';
}

/** Turns as soon as the finger has moved far enough, and again at each bend of the same stroke. */
function createSwipeGesture(): PanGesture {
  // An object, because the worklets plugin gives each callback its own copy of a captured variable.
  const stroke: { x: number; y: number; direction?: SnakeDirection } = { x: 0, y: 0 };
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ x, y }) => Object.assign(stroke, { x, y, direction: undefined }))
    .onUpdate(({ x, y }) => {
      if (Math.hypot(x - stroke.x, y - stroke.y) < SWIPE_DISTANCE) return;
      const direction = getSwipeDirection(x - stroke.x, y - stroke.y);
      if (direction !== stroke.direction) turnSnake(direction);
      Object.assign(stroke, { x, y, direction });
    });
}

export function useSwipeGesture(isEnabled: boolean): PanGesture {
  return useMemo(() => createSwipeGesture().enabled(isEnabled), [isEnabled]);
}

/** For members who cannot swipe, or prefer not to. */
export const DirectionPad = memo(function DirectionPad({
  isEnabled,
}: {
  isEnabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.pad, UNMIRRORED_STYLE]}>
      {PAD_BUTTONS.map(([direction, icon]) => (
        <IconButton
          key={direction}
          icon={icon}
          size={52}
          tone="glass"
          label={t(`snake.directions.${direction}`)}
          disabled={!isEnabled}
          onPress={() => turnSnake(direction)}
          style={styles.padButton}
        />
      ))}
    </Row>
  );
});
