import type { Logger } from 'pino';

import { JanusSfu } from '../../../server/src/adapters/sfu/JanusSfu';
import type { Sfu } from '../../../server/src/adapters/sfu/Sfu';
import { InProcessSfu } from './InProcessSfu';

/** Janus when `JANUS_URL` is set, and otherwise a forwarder inside this process. */
export function createDevSfu(logger: Logger): Sfu {
  const { JANUS_URL, JANUS_API_SECRET = '' } = process.env;
  return JANUS_URL
    ? new JanusSfu({ urls: JANUS_URL.split(','), apiSecret: JANUS_API_SECRET, logger })
    : new InProcessSfu();
}
