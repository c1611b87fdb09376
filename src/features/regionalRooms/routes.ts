import type { Region } from '@diwan/contract';

export interface RegionalRoomsRoutes {
  RegionalRoom: { roomId: string; region: Region };
}
