export const DIRECTORY_CHANNEL = 'roomDirectory';

/** Holds the sockets of a voice room's participants, or of a regional room's visitors. */
export function getRoomChannel(roomId: string): string {
  return `room:${roomId}`;
}
