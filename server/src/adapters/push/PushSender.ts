/** Ids only: a push vendor must never see a name or any content. */
export interface PushPayload {
  type: string;
  resourceId: string;
}

export interface PushToken {
  userId: string;
  sessionId: string;
  value: string;
}

export interface PushSender {
  register(token: PushToken): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
