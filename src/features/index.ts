import type { AppFeature } from '../navigation/AppFeature';
import { activityFeature } from './activity';
import { chatsFeature } from './chats';
import { eventsFeature } from './events';
import { keysFeature } from './keys';
import { ludoFeature } from './ludo';
import { nearbyFeature } from './nearby';
import { outboxFeature } from './outbox';
import { passkeysFeature } from './passkeys';
import { peopleFeature } from './people';
import { playFeature } from './play';
import { postsFeature } from './posts';
import { profileFeature } from './profile';
import { quizFeature } from './quiz';
import { regionalRoomsFeature } from './regionalRooms';
import { rewardsFeature } from './rewards';
import { roomAudioFeature } from './roomAudio';
import { roomsFeature } from './rooms';
import { safetyFeature } from './safety';
import { settingsFeature } from './settings';
import { shopFeature } from './shop';
import { snakeFeature } from './snake';
import { storiesFeature } from './stories';

export const FEATURES: AppFeature[] = [
  activityFeature,
  chatsFeature,
  eventsFeature,
  keysFeature,
  ludoFeature,
  nearbyFeature,
  outboxFeature,
  passkeysFeature,
  peopleFeature,
  playFeature,
  postsFeature,
  profileFeature,
  quizFeature,
  regionalRoomsFeature,
  rewardsFeature,
  roomAudioFeature,
  roomsFeature,
  safetyFeature,
  settingsFeature,
  shopFeature,
  snakeFeature,
  storiesFeature,
];
