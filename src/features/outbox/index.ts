/**
 * The offline write queue: one per account, kept on the device, and unaware of what it sends.
 *
 * ```ts
 * const commentOutbox = defineOutboxKind<{ postId: string; text: string }>('comment');
 *
 * // In the feature's Runtime:
 * commentOutbox.useSender(async ({ id, payload }, { uploadFiles }) => {
 *   addToCache(await callApi(route, { body: { ...payload, idempotencyKey: id } }));
 * });
 *
 * // In a screen:
 * await commentOutbox.enqueue({ lane: postId, payload: { postId, text }, files: [] });
 * const pendingComments = commentOutbox.useItems(postId);
 * ```
 *
 * | The sender                          | The item                                                  |
 * | ----------------------------------- | --------------------------------------------------------- |
 * | resolves                            | is removed, with its files                                |
 * | resolves to `hold`                  | stays `queued`, and its lane waits for `releaseLane`      |
 * | gets no reply, a 401, 429 or 5xx    | stays `queued`, and its lane retries with backoff         |
 * | throws anything else                | becomes `notSent` with `errorCode`; its lane continues    |
 * | has not succeeded within 24 hours   | becomes `notSent` without `errorCode`                     |
 */
export { discardOutboxItem, retryOutboxItem } from './accountOutbox';
export { defineOutboxKind, type OutboxKind } from './defineOutboxKind';
export { outboxFeature } from './feature';
export { OutboxStatus } from './OutboxStatus';
export type { OutboxFile, OutboxItem, OutboxSender, SendContext } from './types';
