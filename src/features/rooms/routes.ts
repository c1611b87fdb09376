export interface RoomsRoutes {
  CreateRoom: undefined;
  VoiceRoom: { roomId: string };
}
