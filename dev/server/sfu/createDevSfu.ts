import type { Logger } from 'pino';

import type { Sfu } from '../../../server/src/adapters/sfu/Sfu';

export function createDevSfu(_logger: Logger): Sfu {
  return { close: () => Promise.resolve() };
}
