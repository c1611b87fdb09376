import { useEffect, useRef } from 'react';

import {
  regionalRoomCommands,
  roomChatCommands,
  roomEvents,
  roomRoutes,
  type RoomMessage,
  type RouteInput,
} from '@diwan/contract';

import {
  refetchQueries,
  sendCommand,
  updateCachedQueries,
  useIsConnected,
  usePagedQuery,
  useSocketEvent,
  type PagedQuery,
} from '../../api';

const ENTER_RETRY_DELAY_MS = 3000;

function getInput(roomId: string): RouteInput<typeof roomRoutes.listMessages> {
  return { params: { roomId }, query: {} };
}

/** Inserts by id, since a reply, an event and a line restored by review arrive in any order. */
function addCachedMessage(message: RoomMessage): void {
  updateCachedQueries(
    roomRoutes.listMessages,
    page => {
      const isBeforeLoadedRange = page.nextCursor !== null && message.id < page.nextCursor;
      if (isBeforeLoadedRange || page.items.some(item => item.id === message.id)) return page;
      const newerItems = page.items.filter(item => item.id > message.id);
      return { ...page, items: [...newerItems, message, ...page.items.slice(newerItems.length)] };
    },
    getInput(message.roomId),
  );
}

export function removeCachedMessages(isRemoved: (message: RoomMessage) => boolean): void {
  updateCachedQueries(roomRoutes.listMessages, page => ({
    ...page,
    items: page.items.filter(item => !isRemoved(item)),
  }));
}

export async function sendMessage(
  roomId: string,
  text: string,
  idempotencyKey: string,
): Promise<void> {
  addCachedMessage(await sendCommand(roomChatCommands.send, { roomId, text, idempotencyKey }));
}

export async function deleteMessage({ roomId, id: messageId }: RoomMessage): Promise<void> {
  await sendCommand(roomChatCommands.delete, { roomId, messageId });
  removeCachedMessages(({ id }) => id === messageId);
}

/** Enters the room on every connection, then fetches what was written or deleted before that. */
function useRoomVisit(roomId: string): void {
  const isConnected = useIsConnected();
  useEffect(() => {
    if (!isConnected) return undefined;
    let isActive = true;
    async function enterRoom(): Promise<void> {
      if (!isActive) return;
      try {
        await sendCommand(regionalRoomCommands.enter, { roomId });
      } catch {
        setTimeout(enterRoom, ENTER_RETRY_DELAY_MS);
        return;
      }
      void refetchQueries(roomRoutes.listMessages, getInput(roomId));
      void refetchQueries(roomRoutes.getDirectory);
    }
    void enterRoom();
    return () => {
      isActive = false;
      // This fails only without a connection, and a lost connection is an exit too.
      sendCommand(regionalRoomCommands.exit, { roomId }).catch(() => undefined);
    };
  }, [roomId, isConnected]);
}

/** The lines of a regional room, newest first, kept current while the caller is mounted. */
export function useLiveMessages(roomId: string): PagedQuery<RoomMessage> {
  const query = usePagedQuery(roomRoutes.listMessages, getInput(roomId));
  useRoomVisit(roomId);
  const isLoaded = query.items !== undefined;
  // The first page may have been read before these events. Requesting it again for each event
  // would never finish in a busy room on a slow connection.
  const pendingUpdates = useRef<(() => void)[]>([]);

  useEffect(() => {
    if (isLoaded) pendingUpdates.current.splice(0).forEach(updateCache => updateCache());
  }, [isLoaded]);

  function applyEvent(eventRoomId: string, updateCache: () => void): void {
    if (eventRoomId !== roomId) return;
    if (isLoaded) updateCache();
    else pendingUpdates.current.push(updateCache);
  }
  useSocketEvent(roomEvents.messageNew, event =>
    applyEvent(event.roomId, () => addCachedMessage(event.message)),
  );
  useSocketEvent(roomEvents.messageDeleted, event =>
    applyEvent(event.roomId, () => removeCachedMessages(({ id }) => id === event.messageId)),
  );
  return query;
}
