import { activityEvents, activityRoutes } from '@diwan/contract';

import { defineJob, enqueueJob, type FeatureHost } from '../../core';
import {
  countUnreadActivities,
  deleteActivities,
  deleteActivitiesBefore,
  deleteActivitiesBetween,
  listActivities,
  markActivitiesRead,
  type Inbox,
} from './repository';
import { announceRoom, createActivity, getRetentionStart, publishActivityChange } from './service';

const announceRoomJob = defineJob<{ roomId: string; ownerId: string }>('announceRoom');

export function registerActivity({ context, http, jobs }: FeatureHost): void {
  const { db, domainEvents } = context;
  const getInbox = (recipientId: string): Inbox => ({
    recipientId,
    since: getRetentionStart(context),
  });

  http.handle(activityRoutes.listActivities, ({ userId, query }) =>
    listActivities(db, getInbox(userId), query.cursor),
  );
  http.handle(activityRoutes.getUnreadCount, async ({ userId }) => ({
    unreadCount: await countUnreadActivities(db, getInbox(userId)),
  }));
  http.handle(activityRoutes.markRead, async ({ userId, body }) => {
    await markActivitiesRead(db, userId, body.newestId);
    context.realtime.emitToUsers([userId], activityEvents.read, {});
  });

  jobs.handle(announceRoomJob, room => announceRoom(context, room));
  jobs.schedule('purgeActivities', '40 3 * * *', () =>
    deleteActivitiesBefore(db, getRetentionStart(context)),
  );

  domainEvents.on('roomOpened', async ({ roomId, ownerId, isOpenAccess }) => {
    if (isOpenAccess) await enqueueJob(db, announceRoomJob, { roomId, ownerId });
  });
  domainEvents.on('roomEnded', async ({ roomId }) => {
    publishActivityChange(context, await deleteActivities(db, { resourceId: roomId }));
  });
  domainEvents.on('roomInvitationSent', ({ roomId, inviterId, inviteeId }) =>
    createActivity(context, {
      recipientId: inviteeId,
      actorId: inviterId,
      type: 'roomInvitation',
      resourceId: roomId,
    }),
  );
  domainEvents.on('ludoInvitationSent', ({ matchId, inviterId, inviteeId }) =>
    createActivity(context, {
      recipientId: inviteeId,
      actorId: inviterId,
      type: 'ludoInvitation',
      resourceId: matchId,
    }),
  );
  domainEvents.on('blockChanged', async ({ blockerId, blockedId, isBlocked }) => {
    if (isBlocked) await deleteActivitiesBetween(db, [blockerId, blockedId]);
  });
}
