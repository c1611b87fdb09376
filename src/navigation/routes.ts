import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ActivityRoutes } from '../features/activity/routes';
import type { AuthRoutes } from '../features/auth/routes';
import type { ChatsRoutes } from '../features/chats/routes';
import type { EventsRoutes } from '../features/events/routes';
import type { KeysRoutes } from '../features/keys/routes';
import type { LudoRoutes } from '../features/ludo/routes';
import type { NearbyRoutes } from '../features/nearby/routes';
import type { PasskeysRoutes } from '../features/passkeys/routes';
import type { PeopleRoutes } from '../features/people/routes';
import type { PostsRoutes } from '../features/posts/routes';
import type { ProfileRoutes } from '../features/profile/routes';
import type { QuizRoutes } from '../features/quiz/routes';
import type { RegionalRoomsRoutes } from '../features/regionalRooms/routes';
import type { RewardsRoutes } from '../features/rewards/routes';
import type { RoomsRoutes } from '../features/rooms/routes';
import type { SafetyRoutes } from '../features/safety/routes';
import type { SettingsRoutes } from '../features/settings/routes';
import type { ShopRoutes } from '../features/shop/routes';
import type { SnakeRoutes } from '../features/snake/routes';
import type { StoriesRoutes } from '../features/stories/routes';

export type TabRoutes = Record<
  'FeedTab' | 'RoomsTab' | 'ChatsTab' | 'PlayTab' | 'ProfileTab',
  undefined
>;

interface FeatureRoutes
  extends
    AuthRoutes,
    ActivityRoutes,
    ChatsRoutes,
    EventsRoutes,
    KeysRoutes,
    LudoRoutes,
    NearbyRoutes,
    PasskeysRoutes,
    PeopleRoutes,
    PostsRoutes,
    ProfileRoutes,
    QuizRoutes,
    RegionalRoomsRoutes,
    RewardsRoutes,
    RoomsRoutes,
    SafetyRoutes,
    SettingsRoutes,
    ShopRoutes,
    SnakeRoutes,
    StoriesRoutes {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
}

/** Every screen and its parameters. A feature opens another's screen by name, without an import. */
export type RootRoutes = { [Name in keyof FeatureRoutes]: FeatureRoutes[Name] };
