import type { Logger } from 'pino';

import { JanusSfu } from '../../../server/src/adapters/sfu/JanusSfu';
import type { Sfu } from '../../../server/src/adapters/sfu/Sfu';
import { InProcessSfu } from './InProcessSfu';

/** Janus when `JANUS_URL` is set, and otherwise a forwarder inside this process. */
export function createDevSfu(logger: Logger): Sfu {
  const urls = process.env.JANUS_URL?.split(',').filter(Boolean) ?? [];
  const apiSecret = process.env.JANUS_API_SECRET ?? '';
  return urls.length > 0 ? new JanusSfu({ urls, apiSecret, logger }) : new InProcessSfu();
}
