import type { IsoDate } from '@/lib/dates/calendar';
import type { SqlConnection } from '@/services/database/sql-connection';

export interface SampleWriter {
  sql: SqlConnection;
  now: Date;
  today: IsoDate;
  /** 0 to 1, the same sequence on every run. */
  getRandom(): number;
}

/** Park–Miller generator. */
export function createRandomSource(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}
