import pLimit from 'p-limit';
import type { Socket } from 'socket.io';

import type { Connection } from '../../core';

const queues = new WeakMap<Socket, ReturnType<typeof pLimit>>();

/**
 * Runs a socket's commands one after another. In parallel, a quick unmute and mute could commit in
 * the opposite order and leave the microphone open.
 */
export function runInOrder<Result>(
  { socket }: Connection,
  runCommand: () => Promise<Result>,
): Promise<Result> {
  const queue = queues.get(socket) ?? pLimit(1);
  queues.set(socket, queue);
  return queue(runCommand);
}
