import type { Logger } from 'pino';

import type { Sfu } from './Sfu';

export interface JanusOptions {
  urls: string[];
  apiSecret: string;
  logger: Logger;
}

export class JanusSfu implements Sfu {
  constructor(readonly options: JanusOptions) {}

  async close(): Promise<void> {}
}
