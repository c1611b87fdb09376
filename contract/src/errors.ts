import { ACTIVITY_ERROR_STATUSES } from './activity';
import { AUTH_ERROR_STATUSES } from './auth';
import { CHATS_ERROR_STATUSES } from './chats';
import { CORE_ERROR_STATUSES } from './core';
import { EVENTS_ERROR_STATUSES } from './events';
import { LUDO_ERROR_STATUSES } from './ludo';
import { MEDIA_ERROR_STATUSES } from './media';
import { NEARBY_ERROR_STATUSES } from './nearby';
import { PASSKEYS_ERROR_STATUSES } from './passkeys';
import { PEOPLE_ERROR_STATUSES } from './people';
import { POSTS_ERROR_STATUSES } from './posts';
import { PUSH_ERROR_STATUSES } from './push';
import { QUIZ_ERROR_STATUSES } from './quiz';
import { REWARDS_ERROR_STATUSES } from './rewards';
import { ROOM_MEDIA_ERROR_STATUSES } from './roomMedia';
import { ROOMS_ERROR_STATUSES } from './rooms';
import { SAFETY_ERROR_STATUSES } from './safety';
import { SHOP_ERROR_STATUSES } from './shop';
import { SNAKE_ERROR_STATUSES } from './snake';
import { STORIES_ERROR_STATUSES } from './stories';
import { USERS_ERROR_STATUSES } from './users';
import { WATCH_ERROR_STATUSES } from './watch';

/** Every error code, with its HTTP status. The app translates the code. */
export const ERROR_STATUSES = {
  ...CORE_ERROR_STATUSES,
  ...AUTH_ERROR_STATUSES,
  ...USERS_ERROR_STATUSES,
  ...MEDIA_ERROR_STATUSES,
  ...ROOMS_ERROR_STATUSES,
  ...ROOM_MEDIA_ERROR_STATUSES,
  ...WATCH_ERROR_STATUSES,
  ...PASSKEYS_ERROR_STATUSES,
  ...PUSH_ERROR_STATUSES,
  ...PEOPLE_ERROR_STATUSES,
  ...ACTIVITY_ERROR_STATUSES,
  ...POSTS_ERROR_STATUSES,
  ...STORIES_ERROR_STATUSES,
  ...CHATS_ERROR_STATUSES,
  ...SAFETY_ERROR_STATUSES,
  ...NEARBY_ERROR_STATUSES,
  ...EVENTS_ERROR_STATUSES,
  ...SNAKE_ERROR_STATUSES,
  ...LUDO_ERROR_STATUSES,
  ...QUIZ_ERROR_STATUSES,
  ...REWARDS_ERROR_STATUSES,
  ...SHOP_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The body of an HTTP error and of a rejected command. `message` is technical English. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  retryAfterMs?: number;
}

export type CommandReply<Result> = { result: Result; error?: undefined } | { error: ErrorBody };
