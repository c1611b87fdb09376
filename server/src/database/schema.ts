import type { Kysely } from 'kysely';

import type { ActivityTables } from '../features/activity/tables';
import type { ChatsTables } from '../features/chats/tables';
import type { EventsTables } from '../features/events/tables';
import type { LudoTables } from '../features/ludo/tables';
import type { NearbyTables } from '../features/nearby/tables';
import type { PasskeysTables } from '../features/passkeys/tables';
import type { PeopleTables } from '../features/people/tables';
import type { PostsTables } from '../features/posts/tables';
import type { QuizTables } from '../features/quiz/tables';
import type { RewardsTables } from '../features/rewards/tables';
import type { RoomsTables } from '../features/rooms/tables';
import type { SafetyTables } from '../features/safety/tables';
import type { ShopTables } from '../features/shop/tables';
import type { SnakeTables } from '../features/snake/tables';
import type { StoriesTables } from '../features/stories/tables';
import type { AccountTables } from './accountTables';

/** Table and column names are camelCase here and snake_case in PostgreSQL. */
export interface Tables
  extends
    AccountTables,
    RoomsTables,
    PasskeysTables,
    PeopleTables,
    ActivityTables,
    PostsTables,
    StoriesTables,
    ChatsTables,
    SafetyTables,
    NearbyTables,
    EventsTables,
    SnakeTables,
    LudoTables,
    QuizTables,
    RewardsTables,
    ShopTables {}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
