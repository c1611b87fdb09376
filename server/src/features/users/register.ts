import { userRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { getAccount, isAvatarVisible } from './repository';
import { createProfile, isHandleAvailable, updateProfile, updateSettings } from './service';

export function registerUsers({ context, http, mediaReadRules }: FeatureHost): void {
  http.handle(userRoutes.getAccount, ({ userId }) => getAccount(context.db, userId));
  http.handle(userRoutes.createProfile, ({ userId, body }) => createProfile(context, userId, body));
  http.handle(userRoutes.updateProfile, ({ userId, body }) => updateProfile(context, userId, body));
  http.handle(userRoutes.updateSettings, ({ userId, body }) =>
    updateSettings(context, userId, body),
  );
  http.handle(userRoutes.checkHandle, async ({ userId, params }) => ({
    isAvailable: await isHandleAvailable(context, userId, params.handle),
  }));

  mediaReadRules.set('avatar', (viewerId, mediaId) =>
    isAvatarVisible(context.db, viewerId, mediaId),
  );
}
