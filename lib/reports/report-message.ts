import type { TFunction } from 'i18next';
import type { DateFormatter } from '@/lib/dates/date-formatter';
import { formatDuration, formatHoursAndMinutes, MINUTES_PER_HOUR } from '@/lib/dates/duration';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { isPioneer, type Role } from '@/lib/ministry/roles';
import type { HourCarry } from './hour-carry';
import type { ReportDraft } from './report-draft';

export interface ReportLanguage {
  t: TFunction;
  dates: DateFormatter;
}

/** Whole hours for a pioneer, `h:mm` for a publisher. */
export function formatReportedHours(minutes: number, role: Role): string {
  const isWholeHours = isPioneer(role) && minutes % MINUTES_PER_HOUR === 0;
  return isWholeHours ? String(minutes / MINUTES_PER_HOUR) : formatHoursAndMinutes(minutes);
}

/** The exact text that is previewed and sent. Its first line is the heading. */
export function composeReportMessage(
  draft: ReportDraft,
  name: string,
  { t, dates }: ReportLanguage
): string {
  const { summary, figures } = draft;
  // User text is appended, not interpolated, so that braces in it stay as typed.
  const formatLine = (label: string, value: string | number) =>
    t('common.labelledValue', { label, value: '' }) + value;
  const lines = [
    t('reports.heading'),
    name,
    `${dates.formatDateTitle(summary.month, 'monthYear')} · ${t(`roles.name.${summary.role}`)}`,
    formatLine(t('reports.participated'), t(figures.participated ? 'common.yes' : 'common.no')),
    draft.includesHours &&
      formatLine(t('common.hours'), formatReportedHours(figures.minutes, summary.role)),
    figures.creditMinutes > 0 &&
      formatLine(t('ministry.credit'), formatDuration(figures.creditMinutes)),
    draft.includesPlacements && formatLine(t('ministry.placements'), figures.placements),
    formatLine(t('ministry.bibleStudies'), figures.studies),
    summary.report.remarks && formatLine(t('reports.remarks'), summary.report.remarks),
  ];
  return lines.filter(Boolean).join('\n');
}

/** "Sent: 49 h · 11 placements · 2 studies" */
export function describeSentFigures({ report, role }: MonthSummary, t: TFunction): string {
  const { sentMinutes, sentCreditMinutes, sentPlacements, sentStudies } = report;
  const figures = [
    sentMinutes !== null &&
      t('reports.status.sentHours', { hours: formatReportedHours(sentMinutes, role) }),
    sentCreditMinutes &&
      t('ministry.creditAmount', { duration: formatDuration(sentCreditMinutes) }),
    sentPlacements !== null && t('ministry.placementCount', { count: sentPlacements }),
    t('ministry.studyCount', { count: sentStudies ?? 0 }),
  ];
  return t('reports.status.sentFigures', { figures: figures.filter(Boolean).join(' · ') });
}

function describeSum(carry: HourCarry, { t, dates }: ReportLanguage): string {
  const logged = formatHoursAndMinutes(carry.fieldMinutes);
  const carried = formatHoursAndMinutes(Math.abs(carry.carriedInMinutes));
  if (carry.previousMonth === null || carry.carriedInMinutes === 0) {
    return t('reports.carry.logged', { logged });
  }
  if (carry.carriedInMinutes < 0) return t('reports.carry.overReported', { logged, carried });
  const month = dates.formatDate(carry.previousMonth, 'month');
  return t('reports.carry.carriedIn', { logged, carried, month });
}

/** Explains how the logged time became the reported hours. */
export function describeCarry(carry: HourCarry, language: ReportLanguage): string {
  const { t, dates } = language;
  const sum = describeSum(carry, language);
  if (carry.remainderMinutes <= 0) return sum;
  const duration = formatDuration(carry.remainderMinutes);
  if (carry.nextMonth === null) return `${sum} ${t('reports.carry.leftOver', { duration })}`;
  const month = dates.formatDate(carry.nextMonth, 'month');
  return `${sum} ${t('reports.carry.carriedOut', { duration, month })}`;
}
