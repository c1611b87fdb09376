import type { AppFeature } from '../../navigation/AppFeature';
import { CreateRoomScreen } from './form/CreateRoomScreen';
import { EditRoomScreen } from './form/EditRoomScreen';
import { VoiceRoomScreen } from './room/VoiceRoomScreen';
import { RoomRuntime } from './session/RoomRuntime';

export const roomsFeature: AppFeature = {
  Runtime: RoomRuntime,
  screens: {
    CreateRoom: { component: CreateRoomScreen },
    EditRoom: { component: EditRoomScreen },
    VoiceRoom: {
      component: VoiceRoomScreen,
      path: 'room/:roomId',
      isSingleInstance: true,
      options: { animation: 'slide_from_bottom' },
    },
  },
};
