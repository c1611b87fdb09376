import { storyRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { canReadStoryPhoto } from './repository';
import {
  createStory,
  deleteStory,
  getStoryGroups,
  purgeExpiredStories,
  removeStoryAuthor,
} from './service';

export function registerStories({ context, http, jobs, mediaReadRules }: FeatureHost): void {
  http.handle(storyRoutes.list, ({ userId, query }) =>
    getStoryGroups(context, userId, query.cursor),
  );
  http.handle(storyRoutes.create, ({ userId, body }) => createStory(context, userId, body));
  http.handle(storyRoutes.delete, ({ userId, params }) =>
    deleteStory(context, userId, params.storyId),
  );

  mediaReadRules.set('story', (viewerId, mediaId) =>
    canReadStoryPhoto(context.db, { viewerId, now: context.clock.getNow() }, mediaId),
  );
  jobs.schedule('purgeExpiredStories', '15 3 * * *', () => purgeExpiredStories(context));

  context.domainEvents.on('accountDeleted', ({ userId }) => removeStoryAuthor(context, userId));
}
