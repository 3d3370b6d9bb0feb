import type { Config } from './config.js';
import type { Dependencies } from './context.js';
import { createDatabase, QUERY_TIMEOUTS } from './db/client.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createFileStore } from './storage/createFileStore.js';
import { systemClock } from './utils/time.js';

export async function createDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    db: createDatabase(config.DATABASE_URL, logger, QUERY_TIMEOUTS),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStore: await createFileStore(config),
    clock: systemClock,
    logger,
    config,
  };
}

export async function closeDependencies({ db, mailer }: Dependencies): Promise<void> {
  mailer.close();
  await db.$client.end();
}
