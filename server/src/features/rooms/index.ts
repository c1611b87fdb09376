export { getRoomChannel } from './channels';
export { findReportableRoomMessage, setRoomMessageHidden } from './chat';
export { findHostedRoom, findReportableRoom, listLiveRoomIds } from './directory';
export { assertRoomParticipant } from './guards';
export { updateWatchState } from './hosting';
export { endRoom } from './leaving';
export { getRoomMediaState, type RoomMediaSpeaker, type RoomMediaState } from './mediaState';
export { registerRooms } from './register';
