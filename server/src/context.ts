import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/client.js';
import type { Session, User } from './db/schema/index.js';
import type { Mailer } from './mail/mailer.js';
import type { FileStore } from './storage/fileStore.js';
import type { Clock } from './utils/time.js';

export interface Dependencies {
  db: Database;
  mailer: Mailer;
  fileStore: FileStore;
  clock: Clock;
  logger: Logger;
  config: Config;
}

export interface PublicContext extends Dependencies {
  ipAddress: string;
}

export interface Identity {
  user: Pick<User, 'id' | 'email' | 'displayName'>;
  session: Pick<Session, 'id' | 'method' | 'createdAt'>;
}

export type RequestContext = PublicContext & Identity;
