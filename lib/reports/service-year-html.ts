import escapeHtml from 'escape-html';
import type { IsoDate } from '@/lib/dates/calendar';
import { formatDuration } from '@/lib/dates/duration';
import { formatProgress } from '@/lib/ministry/progress-text';
import { formatServiceYear } from '@/lib/ministry/service-year';
import type { YearSummary } from '@/lib/ministry/year-summary';
import type { Locale } from '@/lib/settings/locale';
import type { PaperSize } from './paper-size';
import type { ReportLanguage } from './report-message';
import { listTableColumns, type TableColumn } from './service-year-table';

export interface ServiceYearDocument extends ReportLanguage {
  year: YearSummary;
  name: string;
  today: IsoDate;
  locale: Locale;
  paperSize: PaperSize;
}

// The body's padding is the page margin, because expo-print's `margins` applies only on iOS.
const STYLES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { padding: 52px 48px 0; color: #1c1a17; font: 12px/1.4 Helvetica, Roboto, Arial, sans-serif; }
  h1 { font: 600 30px/1.25 Georgia, 'Noto Serif', serif; }
  .kicker { color: #7a5a16; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
  .name { margin-top: 4px; font-size: 16px; white-space: pre-wrap; overflow-wrap: anywhere; }
  dl { display: flex; gap: 40px; margin: 24px 0; padding: 16px 20px; border-radius: 10px; background: #f4ebd5; }
  dt, th, footer, .sentFigure { color: #615c52; }
  dd { font-size: 18px; font-weight: 700; white-space: nowrap; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 10px 5px; text-align: right; white-space: nowrap; border-bottom: 1px solid #ddd8cc; }
  th { font-size: 11px; border-bottom: 2px solid #a47c28; }
  .text { text-align: left; }
  .sentFigure { font-style: italic; font-weight: 400; }
  tfoot td { border-top: 2px solid #a47c28; border-bottom: 0; font-weight: 700; }
  footer { margin-top: 24px; font-size: 10px; }
`;

function renderElement(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

function renderRow(columns: TableColumn[], tag: string, getText: (column: TableColumn) => string) {
  const cells = columns.map((column) => renderElement(tag, getText(column), column.kind));
  return `<tr>${cells.join('')}</tr>`;
}

function renderHighlights({ year, t }: ServiceYearDocument): string {
  const highlights = [{ label: t('common.hours'), value: formatDuration(year.fieldMinutes) }];
  if (year.progress.hasGoal) {
    highlights.push({ label: t('reports.pdf.counted'), value: formatProgress(year.progress, t) });
  }
  if (year.regularPioneerProgress) {
    const value = formatProgress(year.regularPioneerProgress, t);
    highlights.push({ label: t('ministry.year.asRegularPioneer'), value });
  }
  return highlights
    .map(
      ({ label, value }) => `<div>${renderElement('dt', label)}${renderElement('dd', value)}</div>`
    )
    .join('');
}

export function getServiceYearFileName({ year, t }: ServiceYearDocument): string {
  const years = formatServiceYear(year.serviceYear).replace('/', '-');
  return `${t('ministry.year.named', { year: years })}.pdf`;
}

export function renderServiceYearHtml(document: ServiceYearDocument): string {
  const { year, name, paperSize, t, dates } = document;
  const title = t('ministry.year.named', { year: formatServiceYear(year.serviceYear) });
  const columns = listTableColumns(year, document);
  const monthRows = year.months.map((_, index) =>
    renderRow(columns, 'td', (column) => column.cells[index] ?? '')
  );
  const hasSentColumns = columns.some((column) => column.kind === 'sentFigure');
  const date = dates.formatDate(document.today, 'fullDate');
  return `<!DOCTYPE html>
<html lang="${document.locale}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: 0; }${STYLES}</style>
</head>
<body>
${renderElement('p', t('reports.heading'), 'kicker')}
${renderElement('h1', title)}
${name ? renderElement('p', name, 'name') : ''}
<dl>${renderHighlights(document)}</dl>
<table>
<thead>${renderRow(columns, 'th', (column) => column.heading)}</thead>
<tbody>${monthRows.join('\n')}</tbody>
<tfoot>${renderRow(columns, 'td', (column) => column.total)}</tfoot>
</table>
<footer>
${hasSentColumns ? renderElement('p', t('reports.pdf.sentNote')) : ''}
${renderElement('p', `${t('reports.pdf.createdOn', { date })} · ${t('common.appName')}`)}
</footer>
</body>
</html>`;
}
