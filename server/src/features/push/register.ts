import { pushRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';

export function registerPush({ context, http }: FeatureHost): void {
  http.handle(pushRoutes.registerToken, ({ userId, sessionId, body }) =>
    context.pushSender.register({ userId, sessionId, value: body.token }),
  );
}
