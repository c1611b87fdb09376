import type { ReportAttachment, ReportTargetType } from '@diwan/contract';

export type AttachableMessage = ReportAttachment & { id: string };

export interface SafetyRoutes {
  /** `attachments` are decrypted messages that the reporter may choose to include. */
  Report: { targetType: ReportTargetType; targetId: string; attachments?: AttachableMessage[] };
  ReviewConsole: undefined;
}
