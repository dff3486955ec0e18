import { formatDuration } from '@/lib/dates/duration';
import type { GoalProgress } from '@/lib/ministry/goal-progress';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import type { YearSummary } from '@/lib/ministry/year-summary';
import { sumBy } from '@/lib/numbers/arithmetic';
import { formatReportedHours, type ReportLanguage } from './report-message';

const NO_VALUE = '–';

export interface TableColumn {
  kind: 'text' | 'figure' | 'sentFigure';
  heading: string;
  cells: string[];
  total: string;
}

/** The columns of the PDF, as plain text. Credit and sent columns appear only with values. */
export function listTableColumns(year: YearSummary, { t, dates }: ReportLanguage): TableColumn[] {
  const { months } = year;
  const hasSentReports = months.some(({ report }) => report.sentAt !== null);
  const sentMinutes = sumBy(months, ({ report }) => report.sentMinutes ?? 0);
  const formatGoalHours = ({ hasGoal, goalHours }: GoalProgress) =>
    hasGoal ? t('common.shortHours', { hours: goalHours }) : NO_VALUE;
  const createColumn = (
    kind: TableColumn['kind'],
    heading: string,
    formatCell: (summary: MonthSummary) => string | number,
    total: string | number = ''
  ) => ({ kind, heading, cells: months.map(formatCell).map(String), total: String(total) });

  const columns = [
    createColumn(
      'text',
      t('roles.month'),
      ({ month }) => dates.formatDateTitle(month, 'monthYear'),
      t('ministry.year.total')
    ),
    createColumn('text', t('roles.role'), ({ role }) => t(`roles.name.${role}`)),
    createColumn(
      'figure',
      t('common.hours'),
      ({ fieldMinutes }) => formatDuration(fieldMinutes),
      formatDuration(year.fieldMinutes)
    ),
    hasSentReports &&
      createColumn(
        'sentFigure',
        t('reports.pdf.sent'),
        ({ report, role }) =>
          report.sentMinutes === null ? NO_VALUE : formatReportedHours(report.sentMinutes, role),
        formatReportedHours(sentMinutes, 'regular')
      ),
    year.creditMinutes > 0 &&
      createColumn(
        'figure',
        t('ministry.shortCredit'),
        ({ creditMinutes }) => (creditMinutes > 0 ? formatDuration(creditMinutes) : NO_VALUE),
        formatDuration(year.creditMinutes)
      ),
    createColumn(
      'figure',
      t('reports.pdf.goal'),
      ({ progress }) => formatGoalHours(progress),
      formatGoalHours(year.progress)
    ),
    createColumn('figure', t('ministry.placements'), (month) => month.placements, year.placements),
    createColumn('figure', t('ministry.studies'), (month) => month.studies, year.studies),
    hasSentReports &&
      createColumn(
        'sentFigure',
        t('reports.pdf.sent'),
        ({ report }) => report.sentStudies ?? NO_VALUE
      ),
  ];
  return columns.filter((column) => column !== false);
}
