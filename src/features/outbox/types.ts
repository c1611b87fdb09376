import type { Media, MediaPurpose } from '@diwan/contract';

import type { ApiError } from '../../api';

/** A local URI, or the content itself. */
export type FileSource = string | Uint8Array;

export interface OutboxFile {
  /** The file's name. */
  id: string;
  /** The idempotency key of its upload. */
  uploadKey: string;
  /** The outbox's own copy, for previews. */
  uri: string;
  /** Set once uploaded, so that a later attempt does not upload it again. */
  media?: Media;
}

export interface OutboxItem<Payload = unknown> {
  /** The idempotency key of the request that creates the item on the server. */
  id: string;
  kind: string;
  /** Items of one kind and lane are sent one at a time, in order. */
  lane: string;
  sequenceNumber: number;
  payload: Payload;
  files: OutboxFile[];
  createdAt: number;
  expiresAt: number;
  status: 'queued' | 'sending' | 'notSent';
  /** The uploaded fraction of `files`, from 0 to 1. */
  progress: number;
  /** Why the server refused a `notSent` item. An item that expired has none. */
  errorCode?: ApiError['code'];
}

export interface OutboxEntry<Payload = unknown> {
  /** Defaults to a new idempotency key. */
  id?: string;
  lane: string;
  payload: Payload;
  files?: FileSource[];
}

export interface SendContext {
  /** Uploads the item's files that are not uploaded yet, and resolves to the media of all of them. */
  uploadFiles(purpose: MediaPurpose): Promise<Media[]>;
}

/**
 * Resolving removes the item, so update the cached queries first. Resolving to `hold` keeps the item
 * queued and pauses its lane. A transient `ApiError` is retried, and any other error means `notSent`.
 */
export type OutboxSender<Payload = unknown> = (
  item: OutboxItem<Payload>,
  context: SendContext,
) => Promise<void | 'hold'>;
