import type { PushSender } from './PushSender';

/** Production takes no push vendor, so it keeps no token and a closed app receives nothing. */
export const disabledPushSender: PushSender = {
  register: () => Promise.resolve(),
  send: () => Promise.resolve(),
};
