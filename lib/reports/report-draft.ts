import type { IsoMonth, IsoTimestamp } from '@/lib/dates/calendar';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { getMonthSummary, type YearSummary } from '@/lib/ministry/year-summary';
import { clampNumber } from '@/lib/numbers/arithmetic';
import type { Settings } from '@/lib/settings/settings';
import { type HourCarry, listHourCarries } from './hour-carry';
import type { MonthlyReport, MonthlyReportChanges } from './monthly-report';

interface ReportFigures {
  participated: boolean;
  /** Whole hours for a pioneer, the exact time for a publisher. */
  minutes: number;
  creditMinutes: number;
  placements: number;
  /** The number of different Bible studies. */
  studies: number;
}

type ReportStatus = 'unsent' | 'sent' | 'changed';

/** A month's report as it would be sent now. */
export interface ReportDraft {
  summary: MonthSummary;
  figures: ReportFigures;
  /** Null in a publisher month. */
  carry: HourCarry | null;
  includesHours: boolean;
  includesPlacements: boolean;
  needsStudiesConfirmation: boolean;
  status: ReportStatus;
}

type ReportOptions = Pick<Settings, 'reportIncludesPlacements' | 'reportIncludesPublisherHours'>;

function suggestStudies(summary: MonthSummary, previousReport: MonthlyReport): number {
  // A sent month keeps its own number, whatever the month before it says later.
  const lastKnownStudies =
    summary.report.sentStudies ?? previousReport.confirmedStudies ?? previousReport.sentStudies;
  return clampNumber(lastKnownStudies ?? 0, summary.maxDailyStudies, summary.studies);
}

function getStatus(report: MonthlyReport, figures: ReportFigures, needsHours: boolean) {
  if (report.sentAt === null) return 'unsent';
  const isUnchanged =
    report.sentParticipated === figures.participated &&
    (report.sentMinutes === null ? !needsHours : report.sentMinutes === figures.minutes) &&
    report.sentCreditMinutes === figures.creditMinutes &&
    (report.sentPlacements ?? figures.placements) === figures.placements &&
    report.sentStudies === figures.studies;
  return isUnchanged ? 'sent' : 'changed';
}

export function createReportDraft(
  year: YearSummary,
  month: IsoMonth,
  previousReport: MonthlyReport,
  options: ReportOptions
): ReportDraft {
  const summary = getMonthSummary(year, month);
  const { report } = summary;
  const carry = listHourCarries(year).find((candidate) => candidate.month === month) ?? null;
  const figures = {
    participated: summary.hasActivity || report.participatedWithoutActivity,
    minutes: carry?.reportedMinutes ?? summary.fieldMinutes,
    creditMinutes: summary.creditMinutes,
    placements: summary.placements,
    studies: report.confirmedStudies ?? suggestStudies(summary, previousReport),
  };
  return {
    summary,
    figures,
    carry,
    includesHours: carry !== null || options.reportIncludesPublisherHours,
    includesPlacements: options.reportIncludesPlacements,
    needsStudiesConfirmation:
      summary.studyDayCount > 1 && report.confirmedStudies === null && report.sentAt === null,
    status: getStatus(report, figures, carry !== null),
  };
}

export function toSentFields(draft: ReportDraft, sentAt: IsoTimestamp): MonthlyReportChanges {
  const { figures } = draft;
  return {
    sentAt,
    sentParticipated: figures.participated,
    sentMinutes: draft.includesHours ? figures.minutes : null,
    sentCreditMinutes: figures.creditMinutes,
    sentPlacements: draft.includesPlacements ? figures.placements : null,
    sentStudies: figures.studies,
  };
}

export function isReportDue({ hasActivity, report }: MonthSummary): boolean {
  return (hasActivity || report.participatedWithoutActivity) && report.sentAt === null;
}
