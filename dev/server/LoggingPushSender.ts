import type { Logger } from 'pino';

import type { PushPayload, PushSender, PushToken } from '../../server/src/adapters/push/PushSender';

export class LoggingPushSender implements PushSender {
  constructor(private readonly logger: Logger) {}

  async register({ userId }: PushToken): Promise<void> {
    this.logger.info({ userId }, 'push token registered');
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    this.logger.info({ userId, payload }, 'push sent');
  }
}
