import { getSession } from '../../store';
import { Outbox } from './Outbox';

const outboxesByUserId = new Map<string, Outbox>();

/** `userId` defaults to the signed-in account. */
export function getOutbox(userId = getSession()?.account.id): Outbox {
  if (!userId) throw new Error('getOutbox requires a session');
  const outbox = outboxesByUserId.get(userId) ?? new Outbox(userId);
  outboxesByUserId.set(userId, outbox);
  return outbox;
}

/** Stops the outbox and drops it from memory. Its items stay on the device. */
export function closeOutbox(userId: string): void {
  outboxesByUserId.get(userId)?.stop();
  outboxesByUserId.delete(userId);
}

/** Queues a `notSent` item for another 24 hours, under the same idempotency key. */
export function retryOutboxItem(itemId: string): Promise<void> {
  return getOutbox().retryItem(itemId);
}

/** Deletes an item with its files. A request that is already on its way may still succeed. */
export function discardOutboxItem(itemId: string): Promise<void> {
  return getOutbox().removeItem(itemId);
}
