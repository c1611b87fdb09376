import type { ColumnType, Generated } from 'kysely';

import type { AuditEntry, ReportAttachment, ReportReason, ReportTargetType } from '@diwan/contract';

export interface SafetyTables {
  reviewItems: {
    id: string;
    targetType: ReportTargetType;
    targetId: string;
    authorId: string;
    text: string;
    mediaIds: string[];
    isHidden: Generated<boolean>;
    queueId: string | null;
    queuedAt: Date;
  };
  reports: {
    id: string;
    itemId: string;
    reporterId: string;
    reason: ReportReason;
    state: Generated<'open' | 'actioned' | 'dismissed'>;
    attachments: ColumnType<ReportAttachment[] | null, string | null, string | null>;
  };
  auditEntries: {
    id: string;
    staffId: string | null;
    subjectId: string | null;
    action: AuditEntry['action'];
    targetType: ReportTargetType | null;
    createdAt: Date;
  };
  pendingErasures: { userId: string; erasesMessages: boolean; requestedAt: Date };
  deletedAddresses: { emailHash: string; expiresAt: Date };
}
