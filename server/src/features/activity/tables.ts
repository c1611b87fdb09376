import type { Generated } from 'kysely';

import type { ActivityType } from '@diwan/contract';

export interface ActivityTables {
  activities: {
    id: string;
    recipientId: string;
    actorId: string;
    type: ActivityType;
    resourceId: string;
    isRead: Generated<boolean>;
    isWithdrawn: Generated<boolean>;
    createdAt: Date;
  };
}
