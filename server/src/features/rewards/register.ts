import { rewardRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { updateEquipment } from './inventory';
import { listPointEntries } from './points';
import { getRewards, openBox, spinWheel } from './service';

export function registerRewards({ context, http }: FeatureHost): void {
  http.handle(rewardRoutes.getRewards, ({ userId }) => getRewards(context, userId));
  http.handle(rewardRoutes.listPointEntries, ({ userId, query }) =>
    listPointEntries(context, userId, query.cursor),
  );
  http.handle(rewardRoutes.spinWheel, ({ userId, body }) =>
    spinWheel(context, { userId, ...body }),
  );
  http.handle(rewardRoutes.openBox, ({ userId, body }) => openBox(context, { userId, ...body }));
  http.handle(rewardRoutes.updateEquipment, ({ userId, body }) =>
    updateEquipment(context, userId, body),
  );
}
