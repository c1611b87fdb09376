import pLimit from 'p-limit';
import { createStore } from 'zustand';

import type { Media, MediaPurpose } from '@diwan/contract';

import { ApiError, createIdempotencyKey, hasErrorCode, uploadMedia } from '../../api';
import { getPlatform } from '../../platform';
import { OutboxStorage } from './OutboxStorage';
import type { FileSource, OutboxEntry, OutboxItem, OutboxSender } from './types';

export const OUTBOX_LIFETIME_MS = 24 * 60 * 60 * 1000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface LaneState {
  isSending: boolean;
  isHeld: boolean;
  failureCount: number;
  retryAt: number;
}

/** The queue of one account. It sends only between `start` and `stop`. */
export class Outbox {
  readonly store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  private readonly storage: OutboxStorage;
  private readonly senders = new Map<string, OutboxSender>();
  private readonly lanes = new Map<string, LaneState>();
  /** Copying files takes time, and must not reorder the items. */
  private readonly runInOrder = pLimit(1);
  private readonly loading: Promise<void>;
  private isRunning = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(userId: string) {
    this.storage = new OutboxStorage(userId);
    this.loading = this.runInOrder(async () =>
      this.store.setState({ items: await this.storage.loadItems() }),
    );
  }

  get items(): OutboxItem[] {
    return this.store.getState().items;
  }

  async start(): Promise<void> {
    this.isRunning = true;
    await this.loading;
    this.dispatchItems();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timer);
  }

  registerSender(kind: string, sender: OutboxSender): () => void {
    this.senders.set(kind, sender);
    this.dispatchItems();
    return () => void this.senders.delete(kind);
  }

  enqueue(kind: string, entry: OutboxEntry): Promise<string> {
    const { id = createIdempotencyKey(), lane, payload, files = [] } = entry;
    return this.runInOrder(async () => {
      const item: OutboxItem = {
        id,
        kind,
        lane,
        sequenceNumber: (this.items.at(-1)?.sequenceNumber ?? 0) + 1,
        payload,
        files: await this.storage.saveFiles(id, files),
        createdAt: Date.now(),
        expiresAt: Date.now() + OUTBOX_LIFETIME_MS,
        status: 'queued',
        progress: 0,
      };
      await this.storage.saveItem(item);
      this.store.setState({ items: [...this.items, item] });
      this.dispatchItems();
      return id;
    });
  }

  replacePayload(itemId: string, payload: unknown, files?: FileSource[]): Promise<void> {
    return this.runInOrder(async () => {
      if (!this.findItem(itemId)) return;
      const fileChanges = files && { files: await this.storage.saveFiles(itemId, files) };
      await this.saveChanges(itemId, { payload, ...fileChanges });
    });
  }

  async retryItem(itemId: string): Promise<void> {
    const item = this.findItem(itemId);
    if (item?.status !== 'notSent') return;
    await this.saveChanges(itemId, {
      status: 'queued',
      errorCode: undefined,
      expiresAt: Date.now() + OUTBOX_LIFETIME_MS,
      progress: 0,
      // The server purges unattached uploads, and rejects the idempotency key of a purged one.
      files: item.files.map(({ id, uri }) => ({ id, uri, uploadKey: createIdempotencyKey() })),
    });
    this.getLane(item).retryAt = 0;
    this.dispatchItems();
  }

  async removeItem(itemId: string): Promise<void> {
    this.store.setState({ items: this.items.filter(item => item.id !== itemId) });
    await this.storage.deleteItem(itemId);
    this.dispatchItems();
  }

  releaseLane(kind: string, lane: string): void {
    this.getLane({ kind, lane }).isHeld = false;
    this.dispatchItems();
  }

  skipRetryDelays(): void {
    for (const lane of this.lanes.values()) Object.assign(lane, { failureCount: 0, retryAt: 0 });
    this.dispatchItems();
  }

  private findItem(itemId: string): OutboxItem | undefined {
    return this.items.find(item => item.id === itemId);
  }

  private getLane({ kind, lane }: Pick<OutboxItem, 'kind' | 'lane'>): LaneState {
    const key = `${kind} ${lane}`;
    const state = this.lanes.get(key) ?? {
      isSending: false,
      isHeld: false,
      failureCount: 0,
      retryAt: 0,
    };
    this.lanes.set(key, state);
    return state;
  }

  private applyChanges(itemId: string, changes: Partial<OutboxItem>): void {
    this.store.setState({
      items: this.items.map(item => (item.id === itemId ? { ...item, ...changes } : item)),
    });
  }

  private async saveChanges(itemId: string, changes: Partial<OutboxItem>): Promise<void> {
    this.applyChanges(itemId, changes);
    const item = this.findItem(itemId);
    // A write after a sign-out would put the account's data back on the device.
    if (item && this.isRunning) await this.storage.saveItem(item);
  }

  /** Expires old items, starts the first item of each ready lane, and sets the timer for the next run. */
  private dispatchItems(): void {
    clearTimeout(this.timer);
    if (!this.isRunning) return;
    const now = Date.now();
    let nextRunAt = Infinity;

    for (const item of this.items.filter(({ status }) => status === 'queued')) {
      if (item.expiresAt <= now) {
        void this.saveChanges(item.id, { status: 'notSent' });
        continue;
      }
      const lane = this.getLane(item);
      const sender = this.senders.get(item.kind);
      nextRunAt = Math.min(nextRunAt, item.expiresAt, lane.retryAt > now ? lane.retryAt : Infinity);
      if (sender && !lane.isSending && !lane.isHeld && lane.retryAt <= now) {
        void this.sendItem(item, lane, sender);
      }
    }
    if (nextRunAt < Infinity) this.timer = setTimeout(() => this.dispatchItems(), nextRunAt - now);
  }

  private async sendItem(item: OutboxItem, lane: LaneState, sender: OutboxSender): Promise<void> {
    lane.isSending = true;
    this.applyChanges(item.id, { status: 'sending' });
    try {
      const outcome = await sender(item, {
        uploadFiles: purpose => this.uploadFiles(item.id, purpose),
      });
      lane.failureCount = 0;
      if (outcome === 'hold') {
        lane.isHeld = true;
        this.applyChanges(item.id, { status: 'queued' });
      } else {
        await this.removeItem(item.id);
      }
    } catch (error) {
      await this.handleFailure(item.id, lane, error);
    } finally {
      lane.isSending = false;
      this.dispatchItems();
    }
  }

  private async handleFailure(itemId: string, lane: LaneState, error: unknown): Promise<void> {
    if (!(error instanceof ApiError)) {
      await this.saveChanges(itemId, { status: 'notSent', errorCode: 'INTERNAL_ERROR' });
    } else if (error.isTransient || hasErrorCode(error, 'UNAUTHENTICATED')) {
      const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** lane.failureCount, MAX_RETRY_DELAY_MS);
      lane.failureCount += 1;
      lane.retryAt = Date.now() + (error.retryAfterMs ?? backoffMs);
      this.applyChanges(itemId, { status: 'queued' });
    } else {
      await this.saveChanges(itemId, { status: 'notSent', errorCode: error.code });
    }
  }

  /** Throws once the item is discarded or its account is signed out, which ends the attempt. */
  private requireItem(itemId: string): OutboxItem {
    const item = this.findItem(itemId);
    if (item && this.isRunning) return item;
    throw new ApiError({ code: 'NETWORK', message: `The send of item ${itemId} was cancelled` });
  }

  private async uploadFiles(itemId: string, purpose: MediaPurpose): Promise<Media[]> {
    const { files } = this.requireItem(itemId);
    for (const [index, file] of files.entries()) {
      if (file.media) continue;
      const bytes = await getPlatform().files.readBytes(file.uri);
      this.requireItem(itemId);
      const media = await uploadMedia({
        bytes,
        purpose,
        idempotencyKey: file.uploadKey,
        onProgress: fraction =>
          this.applyChanges(itemId, { progress: (index + fraction) / files.length }),
      });
      await this.saveChanges(itemId, {
        files: this.requireItem(itemId).files.map(other =>
          other.id === file.id ? { ...other, media } : other,
        ),
      });
    }
    return this.requireItem(itemId).files.flatMap(file => file.media ?? []);
  }
}
