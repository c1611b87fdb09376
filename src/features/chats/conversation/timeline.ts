import dayjs from 'dayjs';

import { getPeerKeyId, type DecryptableMessage, type DirectMessage } from '@diwan/contract';

import type { OutboxItem } from '../../outbox';
import type { QueuedMessage } from '../messageOutbox';

const GROUP_INTERVAL_MS = 5 * 60_000;

/** A message on the server, or an own one that is still in the outbox. */
export type TimelineMessage = DecryptableMessage &
  Pick<DirectMessage, 'mediaUrl' | 'deleted' | 'sentAt'>;

export interface TimelineEntry {
  message: TimelineMessage;
  outboxItem?: OutboxItem<QueuedMessage>;
  isFirstOfDay: boolean;
  /** The previous message is from the other side, or much older. */
  isFirstOfGroup: boolean;
  /** The contact's key differs from the one in the previous message. */
  isAfterKeyChange: boolean;
}

type UnplacedEntry = Pick<TimelineEntry, 'message' | 'outboxItem'>;

function convertOutboxItem(outboxItem: OutboxItem<QueuedMessage>): UnplacedEntry {
  const sentAt = new Date(outboxItem.createdAt).toISOString();
  const message = {
    ...outboxItem.payload.message,
    isOwn: true,
    mediaUrl: null,
    deleted: false,
    sentAt,
  };
  return { message, outboxItem };
}

/** Newest first, with the outbox before the history. Nothing is decrypted here. */
export function buildTimeline(
  messages: DirectMessage[],
  outboxItems: OutboxItem<QueuedMessage>[],
): TimelineEntry[] {
  // Keyed by id, so a message that the server repeats, or that it just accepted, shows once.
  const entriesById = new Map<string, UnplacedEntry>();
  for (const message of [...messages].reverse()) {
    if (!entriesById.has(message.id)) entriesById.set(message.id, { message });
  }
  for (const item of outboxItems) {
    if (!entriesById.has(item.id)) entriesById.set(item.id, convertOutboxItem(item));
  }

  const entries = [...entriesById.values()].reverse();
  return entries.map(({ message, outboxItem }, index) => {
    const previous = entries[index + 1]?.message;
    return {
      message,
      outboxItem,
      isFirstOfDay: !previous || !dayjs(message.sentAt).isSame(previous.sentAt, 'day'),
      isFirstOfGroup:
        previous?.isOwn !== message.isOwn ||
        Date.parse(message.sentAt) - Date.parse(previous.sentAt) > GROUP_INTERVAL_MS,
      isAfterKeyChange:
        !outboxItem && previous !== undefined && getPeerKeyId(previous) !== getPeerKeyId(message),
    };
  });
}
