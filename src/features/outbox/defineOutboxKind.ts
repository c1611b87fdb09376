import { useEffect, useEffectEvent } from 'react';

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../../store';
import { getOutbox } from './accountOutbox';
import type { FileSource, OutboxEntry, OutboxItem, OutboxSender } from './types';

/** One feature's typed view of the outbox. Without `lane`, the readers return every lane's items. */
export interface OutboxKind<Payload> {
  /** Call it in the feature's `Runtime`. Items wait while their kind has no sender. */
  useSender(sender: OutboxSender<Payload>): void;
  /** Resolves to the item's id once the item and copies of its files are on the device. */
  enqueue(entry: OutboxEntry<Payload>): Promise<string>;
  /** Oldest first. */
  useItems(lane?: string): OutboxItem<Payload>[];
  getItems(lane?: string): OutboxItem<Payload>[];
  /** Keeps the item's id and position, and its files unless `files` is given. */
  replacePayload(itemId: string, payload: Payload, files?: FileSource[]): Promise<void>;
  /** Calls the sender of a held lane again. So does a restart of the app. */
  releaseLane(lane: string): void;
}

/** `kind` is stored with each item. `Payload` must survive JSON serialization. */
export function defineOutboxKind<Payload>(kind: string): OutboxKind<Payload> {
  function selectItems(items: OutboxItem[], lane?: string): OutboxItem<Payload>[] {
    return items.filter(
      (item): item is OutboxItem<Payload> =>
        item.kind === kind && (lane === undefined || item.lane === lane),
    );
  }

  return {
    useSender(sender) {
      const { id: userId } = useAccount();
      const sendItem = useEffectEvent(sender);
      useEffect(
        () =>
          getOutbox(userId).registerSender(kind, (item, context) =>
            sendItem(item as OutboxItem<Payload>, context),
          ),
        [userId],
      );
    },
    useItems(lane) {
      return useStore(
        getOutbox(useAccount().id).store,
        useShallow(({ items }) => selectItems(items, lane)),
      );
    },
    enqueue: entry => getOutbox().enqueue(kind, entry),
    getItems: lane => selectItems(getOutbox().items, lane),
    replacePayload: (itemId, payload, files) => getOutbox().replacePayload(itemId, payload, files),
    releaseLane: lane => getOutbox().releaseLane(kind, lane),
  };
}
