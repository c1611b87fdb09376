export interface RoomsRoutes {
  CreateRoom: undefined;
  EditRoom: undefined;
  VoiceRoom: { roomId: string };
}
