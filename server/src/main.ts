import path from 'node:path';

import { createBlobStore } from './adapters/blobStore/createBlobStore';
import { SmtpMailer } from './adapters/mailer/SmtpMailer';
import { rejectingReceiptVerifier } from './adapters/purchases/rejectingReceiptVerifier';
import { disabledPushSender } from './adapters/push/disabledPushSender';
import { JanusSfu } from './adapters/sfu/JanusSfu';
import { createApp } from './app';
import { parseProductionConfig } from './config';
import { createLogger } from './core/createLogger';
import { secureRandom, systemClock } from './core/system';
import { migrateDatabase } from './database/migrateDatabase';

async function startServer(): Promise<void> {
  const config = parseProductionConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL, path.join(__dirname, '../migrations'));

  const app = await createApp({
    config,
    logger,
    clock: systemClock,
    random: secureRandom,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    blobStore: createBlobStore(config.BLOB_STORE_URL),
    sfu: new JanusSfu({ urls: config.JANUS_URL, apiSecret: config.JANUS_API_SECRET, logger }),
    pushSender: disabledPushSender,
    receiptVerifier: rejectingReceiptVerifier,
  });
  await app.listen({ host: config.HOST, port: config.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
