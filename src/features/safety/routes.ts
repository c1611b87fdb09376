export interface SafetyRoutes {
  /** `attachments` are decrypted messages that the reporter may choose to include. */
  Report: {
    targetType: 'user' | 'post' | 'story' | 'comment' | 'roomMessage' | 'room' | 'event';
    targetId: string;
    attachments?: { id: string; text: string; sentAt: string }[];
  };
}
