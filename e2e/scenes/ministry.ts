import { matchPrefix, type Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';

const openDayEntry = ({ t, tapControl }: Preview) => tapControl(t('ministry.addTime'));
const openCalendar = ({ t, tapControl }: Preview) => tapControl(t('ministry.calendar.title'));

export function openServiceYear({ page, t }: Preview) {
  return page.getByText(t('ministry.year.named', { year: '2026/2027' })).click();
}

async function addTwoHours(preview: Preview) {
  await openDayEntry(preview);
  await preview.tapControl(/^\+2\sh$/);
}

export const MINISTRY_SCENES: Scene[] = [
  { name: 'home-empty', sample: 'empty' },
  { name: 'home-publisher', sample: 'publisher' },
  { name: 'home-pioneer', sample: 'pioneer' },
  { name: 'home-new-pioneer', sample: 'new-pioneer' },
  { name: 'home-extreme', sample: 'extreme' },
  {
    name: 'home-earlier-week',
    sample: 'pioneer',
    async prepare({ t, tapControl }) {
      await tapControl(t('common.previous.week'));
      await tapControl(t('common.previous.week'));
    },
  },
  { name: 'startup-failure', databaseFault: 'open' },
  { name: 'day-empty', sample: 'empty', prepare: openDayEntry },
  { name: 'day-pioneer', sample: 'pioneer', prepare: openDayEntry },
  { name: 'day-extreme', sample: 'extreme', prepare: openDayEntry },
  {
    name: 'day-invalid-hours',
    sample: 'empty',
    async prepare(preview) {
      const { page, t, tapControl } = preview;
      await openDayEntry(preview);
      await tapControl(matchPrefix(t('common.hours')));
      await page.getByRole('textbox', { name: t('common.hours') }).fill('2.5');
      await tapControl(t('common.done'));
    },
  },
  {
    name: 'day-unsaved',
    sample: 'empty',
    async prepare(preview) {
      await addTwoHours(preview);
      await preview.tapControl(preview.t('common.close'));
    },
  },
  {
    name: 'day-save-failure',
    sample: 'empty',
    async prepare(preview) {
      await addTwoHours(preview);
      await preview.setDatabaseFault('write');
      await preview.tapControl(preview.t('common.save'));
    },
  },
  {
    name: 'day-clear',
    sample: 'pioneer',
    async prepare(preview) {
      await openDayEntry(preview);
      await preview.tapControl(preview.t('ministry.day.clear'));
    },
  },
  { name: 'calendar-empty', sample: 'empty', prepare: openCalendar },
  { name: 'calendar-pioneer', sample: 'pioneer', prepare: openCalendar },
  { name: 'calendar-extreme', sample: 'extreme', prepare: openCalendar },
  ...(['slow', 'read'] as const).map(
    (fault): Scene => ({
      name: fault === 'slow' ? 'calendar-loading' : 'calendar-load-failure',
      sample: 'empty',
      async prepare(preview) {
        await preview.getControl(preview.t('reports.open')).waitFor();
        await preview.setDatabaseFault(fault);
        await openCalendar(preview);
      },
    })
  ),
  { name: 'year-empty', sample: 'empty', prepare: openServiceYear },
  { name: 'year-publisher', sample: 'publisher', prepare: openServiceYear },
  { name: 'year-pioneer', sample: 'pioneer', prepare: openServiceYear },
  { name: 'year-extreme', sample: 'extreme', prepare: openServiceYear },
  {
    name: 'year-totals',
    sample: 'pioneer',
    async prepare(preview) {
      const { t, getControl } = preview;
      await openServiceYear(preview);
      await getControl(matchPrefix(t('ministry.earlierTotals.title'))).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'year-month-sheet',
    sample: 'extreme',
    async prepare(preview) {
      await openServiceYear(preview);
      await preview.tapControl(matchPrefix(preview.dates.formatDateTitle('2027-01', 'month')));
    },
  },
  {
    name: 'earlier-totals',
    sample: 'new-pioneer',
    async prepare({ page, t, tapControl }) {
      await tapControl(t('ministry.earlierTotals.add'));
      await page.getByRole('textbox').nth(0).fill('52');
      await page.getByRole('textbox').nth(3).fill('75');
    },
  },
];
