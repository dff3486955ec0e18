import type { IsoMonth, IsoTimestamp } from '@/lib/dates/calendar';
import { MINUTES_PER_DAY } from '@/lib/dates/duration';

export const MAX_REMARKS_LENGTH = 500;
export const MAX_DECLARED_MINUTES = 31 * MINUTES_PER_DAY;
export const REPORTED_STUDIES_RANGE = { minimum: 0, maximum: 999 };

/** What the user has stated about a month, beyond its day entries. */
export interface MonthlyReport {
  month: IsoMonth;
  /** The month's field time as one figure, for a month whose days were not logged. */
  declaredMinutes: number;
  creditCountsInFull: boolean;
  participatedWithoutActivity: boolean;
  /** The number of different Bible studies, once the user has confirmed it. */
  confirmedStudies: number | null;
  remarks: string;
  /** The `sent` fields are null while the report is unsent. */
  sentAt: IsoTimestamp | null;
  sentParticipated: boolean | null;
  /** Also null when the sent message left out the hours. */
  sentMinutes: number | null;
  sentCreditMinutes: number | null;
  /** Also null when the sent message left out the placements. */
  sentPlacements: number | null;
  sentStudies: number | null;
}

export type MonthlyReportChanges = Partial<Omit<MonthlyReport, 'month'>>;

export const UNSENT_FIELDS = {
  sentAt: null,
  sentParticipated: null,
  sentMinutes: null,
  sentCreditMinutes: null,
  sentPlacements: null,
  sentStudies: null,
} satisfies MonthlyReportChanges;

export function createEmptyReport(month: IsoMonth): MonthlyReport {
  return {
    month,
    declaredMinutes: 0,
    creditCountsInFull: false,
    participatedWithoutActivity: false,
    confirmedStudies: null,
    remarks: '',
    ...UNSENT_FIELDS,
  };
}
