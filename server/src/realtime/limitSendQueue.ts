import type { Socket } from 'socket.io';

/** In UTF-16 code units. The largest regular reply, a room snapshot, is well below it. */
export const MAX_SEND_QUEUE_LENGTH = 512 * 1024;

/**
 * Engine.IO queues packets without a limit while the operating system's send buffer is full. This
 * drops a client that reads too slowly; it reconnects and fetches the current state.
 */
export function limitSendQueue({ conn }: Socket): void {
  let queuedLength = 0;
  conn.on('flush', () => (queuedLength = 0));
  conn.on('packetCreate', (packet: { data?: string | Buffer }) => {
    if (queuedLength > MAX_SEND_QUEUE_LENGTH) conn.close(true);
    queuedLength += packet.data?.length ?? 0;
  });
}
