import { randomUUID } from 'node:crypto';

import { storyRoutes } from '@diwan/contract';

import { createTextStory } from '../../support/posts';
import {
  ACTIVE_MEMBERS,
  defineExpectation,
  MEMBERS,
  OWNER_ONLY,
} from '../authorizationSupport/expectations';

export default [
  defineExpectation(storyRoutes.list, MEMBERS),
  defineExpectation(storyRoutes.create, ACTIVE_MEMBERS, () => ({
    body: { idempotencyKey: randomUUID(), text: 'Rojbaş', colorIndex: 0 },
  })),
  defineExpectation(storyRoutes.delete, OWNER_ONLY, async ({ owner }) => {
    await createTextStory(owner);
    const { items } = await owner.call(storyRoutes.list, { query: {} });
    return { params: { storyId: items[0].stories[0].id } };
  }),
];
