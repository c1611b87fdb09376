import type { AppFeature } from '../../navigation/AppFeature';
import { SnakeScreen } from './SnakeScreen';

export const snakeFeature: AppFeature = {
  screens: {
    // A swipe to the side must steer, not go back.
    SnakeArena: { component: SnakeScreen, path: 'snake', options: { gestureEnabled: false } },
  },
};
