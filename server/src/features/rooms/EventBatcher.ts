import { roomEvents, type Entrance, type SentReaction, type UserSummary } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { DIRECTORY_CHANNEL, getRoomChannel } from './channels';
import { listViewersBlocking, recountAudience } from './repositories/audience';

export const MAX_ENTRANCES_PER_BATCH = 3;
export const MAX_REACTIONS_PER_BATCH = 12;

/**
 * Collects the events that any listener can cause, and sends one capped batch per room and interval.
 * Sent one by one, they would grow with the square of the audience.
 */
export class EventBatcher {
  private entrancesByRoom = new Map<string, Entrance[]>();
  private reactionsByRoom = new Map<string, { version: number; reactions: SentReaction[] }>();
  private hasDirectoryChanged = false;

  constructor(private readonly context: ServerContext) {}

  addDirectoryChange(): void {
    this.hasDirectoryChanged = true;
  }

  /** An entrance with an effect displaces one without. */
  addAudienceChange(roomId: string, entrance?: Entrance): void {
    const entrances = this.entrancesByRoom.get(roomId) ?? [];
    if (entrance?.effectId) entrances.unshift(entrance);
    else if (entrance) entrances.push(entrance);
    this.entrancesByRoom.set(roomId, entrances.slice(0, MAX_ENTRANCES_PER_BATCH));
  }

  /** A speaker's reaction displaces a listener's. */
  addReaction(roomId: string, version: number, reaction: SentReaction): void {
    const reactions = this.reactionsByRoom.get(roomId)?.reactions ?? [];
    if (reaction.seatIndex === null) reactions.push(reaction);
    else reactions.unshift(reaction);
    this.reactionsByRoom.set(roomId, {
      version,
      reactions: reactions.slice(0, MAX_REACTIONS_PER_BATCH),
    });
  }

  flushDirectory(): void {
    if (!this.hasDirectoryChanged) return;
    this.hasDirectoryChanged = false;
    this.context.realtime.emit(DIRECTORY_CHANNEL, roomEvents.directoryChanged, {});
  }

  flushReactions(): void {
    for (const [roomId, batch] of this.reactionsByRoom) {
      const payload = { roomId, ...batch };
      this.context.realtime.emit(getRoomChannel(roomId), roomEvents.reactionsSent, payload);
    }
    this.reactionsByRoom.clear();
  }

  /** If a query fails, the rooms after it stay queued for the next flush. */
  async flushAudiences(): Promise<void> {
    for (const roomId of [...this.entrancesByRoom.keys()]) {
      const entrances = this.entrancesByRoom.get(roomId) ?? [];
      this.entrancesByRoom.delete(roomId);
      await this.publishAudience(roomId, entrances);
    }
  }

  private async publishAudience(roomId: string, entrances: Entrance[]): Promise<void> {
    const { db, realtime } = this.context;
    const row = await recountAudience(db, roomId);
    if (!row) return;
    this.addDirectoryChange();

    const { version, listenerCount, listenerPreview } = row;
    const emitWithout = (userIds: string[], channel: string, exceptChannels?: string[]): void => {
      const isShown = (user: UserSummary): boolean => !userIds.includes(user.id);
      const payload = {
        roomId,
        version,
        audience: { listenerCount, listenerPreview: listenerPreview.filter(isShown) },
        entrances: entrances.filter(entrance => isShown(entrance.user)),
      };
      realtime.emit(channel, roomEvents.audienceUpdated, payload, exceptChannels);
    };
    const shownUsers = [...listenerPreview, ...entrances.map(entrance => entrance.user)];
    const shownUserIds = shownUsers.map(user => user.id);
    const blockingViewers = await listViewersBlocking(db, roomId, shownUserIds);
    const blockingSocketIds = blockingViewers.map(viewer => viewer.socketId);
    emitWithout([], getRoomChannel(roomId), blockingSocketIds);
    for (const viewer of blockingViewers) emitWithout(viewer.blockedUserIds, viewer.socketId);
  }
}

const batchers = new WeakMap<ServerContext, EventBatcher>();

/** One per API node. */
export function getEventBatcher(context: ServerContext): EventBatcher {
  const batcher = batchers.get(context) ?? new EventBatcher(context);
  batchers.set(context, batcher);
  return batcher;
}
