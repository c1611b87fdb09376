import { clockCommands, watchCommands } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { updateWatchState } from '../rooms';
import { applyPlayback, createWatchState } from './watchState';

export function registerWatch({ context, sockets }: FeatureHost): void {
  sockets.handle(watchCommands.start, ({ roomId, link }, connection) =>
    updateWatchState(context, roomId, connection, (_current, now) => createWatchState(link, now)),
  );
  sockets.handle(watchCommands.setPlayback, ({ roomId, ...playback }, connection) =>
    updateWatchState(context, roomId, connection, (current, now) =>
      applyPlayback(current, playback, now),
    ),
  );
  sockets.handle(watchCommands.stop, ({ roomId }, connection) =>
    updateWatchState(context, roomId, connection, () => null),
  );
  sockets.handle(clockCommands.getServerTime, () => ({
    serverTimeMs: context.clock.getNow().getTime(),
  }));
}
