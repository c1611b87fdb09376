import {
  roomEvents,
  type EventDefinition,
  type RoomEvent,
  type RoomMessage,
  type RoomSnapshot,
} from '@diwan/contract';

const MAX_MESSAGE_COUNT = 100;

export interface SnapshotUpdate extends RoomEvent {
  /** Whether the event raised the room's version. */
  isVersioned: boolean;
  getChanges(snapshot: RoomSnapshot): Partial<RoomSnapshot>;
}

export interface UpdateRule {
  event: EventDefinition<RoomEvent>;
  createUpdate(payload: RoomEvent): SnapshotUpdate;
}

function defineRule<Payload extends RoomEvent>(
  event: EventDefinition<Payload>,
  getChanges: (payload: Payload, snapshot: RoomSnapshot) => Partial<RoomSnapshot>,
  { isVersioned = false } = {},
): UpdateRule {
  return {
    event,
    createUpdate: (payload: Payload) => ({
      roomId: payload.roomId,
      version: payload.version,
      isVersioned,
      getChanges: snapshot => getChanges(payload, snapshot),
    }),
  };
}

function appendMessage(messages: RoomMessage[], message: RoomMessage): RoomMessage[] {
  return messages.some(({ id }) => id === message.id)
    ? messages
    : [...messages, message].slice(-MAX_MESSAGE_COUNT);
}

export function omitAuthors(messages: RoomMessage[], userIds: string[]): RoomMessage[] {
  return messages.filter(({ author }) => !userIds.includes(author.id));
}

/** Each rule replaces only what changed, so that the other parts keep their identity and do not re-render. */
export const UPDATE_RULES: UpdateRule[] = [
  defineRule(roomEvents.updated, ({ details }) => ({ details }), { isVersioned: true }),
  defineRule(roomEvents.watchUpdated, ({ watchState }) => ({ watchState }), { isVersioned: true }),
  defineRule(
    roomEvents.seatUpdated,
    (event, { seats }) => ({
      seats: seats.map(seat => event.seats.find(({ index }) => index === seat.index) ?? seat),
    }),
    { isVersioned: true },
  ),
  defineRule(roomEvents.audienceUpdated, ({ audience }) => ({ audience })),
  defineRule(roomEvents.viewerUpdated, ({ viewer }) => ({ viewer })),
  defineRule(roomEvents.seatRequestsUpdated, ({ seatRequests }) => ({ seatRequests })),
  defineRule(roomEvents.blocksUpdated, ({ blockedUserIds }, { messages }) => ({
    blockedUserIds,
    messages: omitAuthors(messages, blockedUserIds),
  })),
  defineRule(roomEvents.messageNew, ({ message }, { messages }) => ({
    messages: appendMessage(messages, message),
  })),
  defineRule(roomEvents.messageDeleted, ({ messageId }, { messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  })),
];

/** Returns null when an earlier versioned event is missing, so that the snapshot must be fetched again. */
export function applyUpdate(snapshot: RoomSnapshot, update: SnapshotUpdate): RoomSnapshot | null {
  if (update.isVersioned && update.version <= snapshot.version) return snapshot;
  const version = snapshot.version + (update.isVersioned ? 1 : 0);
  return update.version > version ? null : { ...snapshot, ...update.getChanges(snapshot), version };
}
