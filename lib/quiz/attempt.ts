import type { IsoDate, IsoTimestamp } from '@/lib/dates/calendar';
import type { ChapterReference } from '@/lib/reading/books';

/** One finished round. */
export interface QuizAttempt extends ChapterReference {
  id: string;
  cycle: number;
  score: number;
  total: number;
  pointsAwarded: number;
  isReplay: boolean;
  takenAt: IsoTimestamp;
  /** The local date of `takenAt`, kept so that a change of time zone cannot break a streak. */
  takenDate: IsoDate;
}
