import type { Database } from '@/services/database/database';

export interface Clock {
  getNow(): Date;
}

/** What every service that writes user data needs. */
export interface ServiceContext {
  database: Database;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
