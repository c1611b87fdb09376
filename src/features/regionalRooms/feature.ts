import type { AppFeature } from '../../navigation/AppFeature';
import { BlockListener } from './BlockListener';
import { RegionalRoomScreen } from './RegionalRoomScreen';

export const regionalRoomsFeature: AppFeature = {
  Runtime: BlockListener,
  screens: { RegionalRoom: { component: RegionalRoomScreen } },
};
