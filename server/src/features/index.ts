import type { Feature } from '../core/FeatureHost';
import { registerActivity } from './activity';
import { registerAuth } from './auth';
import { registerChats } from './chats';
import { registerEvents } from './events';
import { registerHealth } from './health';
import { registerLudo } from './ludo';
import { registerMedia } from './media';
import { registerMetrics } from './metrics';
import { registerNearby } from './nearby';
import { registerPasskeys } from './passkeys';
import { registerPeople } from './people';
import { registerPosts } from './posts';
import { registerPush } from './push';
import { registerQuiz } from './quiz';
import { registerRewards } from './rewards';
import { registerRoomMedia } from './roomMedia';
import { registerRooms } from './rooms';
import { registerSafety } from './safety';
import { registerShop } from './shop';
import { registerSnake } from './snake';
import { registerStories } from './stories';
import { registerUsers } from './users';
import { registerWatch } from './watch';

export const FEATURES: Feature[] = [
  registerMetrics,
  registerHealth,
  registerAuth,
  registerUsers,
  registerMedia,
  registerRooms,
  registerRoomMedia,
  registerWatch,
  registerPasskeys,
  registerPush,
  registerPeople,
  registerActivity,
  registerPosts,
  registerStories,
  registerChats,
  registerSafety,
  registerNearby,
  registerEvents,
  registerSnake,
  registerLudo,
  registerQuiz,
  registerRewards,
  registerShop,
];
