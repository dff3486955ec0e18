import * as fc from 'fast-check';
import { addDays } from '@/lib/dates/calendar';
import { listMonths } from '@/lib/ministry/service-year';
import { sumBy } from '@/lib/numbers/arithmetic';
import { loadYearSummary } from '@/services/ministry/summary-service';
import { loadReportDraft, markReportSent } from '@/services/reports/report-service';
import { createOnboardedDevice, seedDay } from '@/test/support/seed';

const RUN_OPTIONS = { seed: 20270114, numRuns: 60 };

/** Distinct days, from a month before the service year 2026/2027 to a month after it. */
const daysArbitrary = fc.uniqueArray(
  fc.record({
    date: fc.integer({ min: -31, max: 395 }).map((offset) => addDays('2026-09-01', offset)),
    minutes: fc.nat(1440),
    placements: fc.nat(999),
    studies: fc.nat(99),
    /** The month of the year in which the user logs this day, possibly after its report. */
    loggedInMonthIndex: fc.nat(11),
  }),
  { selector: (day) => day.date, maxLength: 80, size: 'max' }
);

const isInYear = ({ date }: { date: string }) => date >= '2026-09-01' && date <= '2027-08-31';

test('the months add up to the year, and the year to its days', () =>
  fc.assert(
    fc.asyncProperty(daysArbitrary, async (days) => {
      const device = await createOnboardedDevice({ role: 'regular' });
      for (const { date, minutes, placements, studies } of days) {
        await seedDay(device, date, { minutes, placements, studies });
      }
      const year = await device.database.read((sql) => loadYearSummary(sql, 2026));
      const yearDays = days.filter(isInYear);

      expect(sumBy(year.months, (month) => month.fieldMinutes)).toBe(year.fieldMinutes);
      expect(year).toMatchObject({
        fieldMinutes: sumBy(yearDays, (day) => day.minutes),
        placements: sumBy(yearDays, (day) => day.placements),
        studies: sumBy(yearDays, (day) => day.studies),
      });
    }),
    RUN_OPTIONS
  ));

test("reported hours plus August's remainder equal a pioneer's logged minutes", () =>
  fc.assert(
    fc.asyncProperty(daysArbitrary, async (days) => {
      const device = await createOnboardedDevice({ role: 'regular' });
      let reportedMinutes = 0;
      let remainderMinutes = 0;
      for (const [monthIndex, month] of listMonths(2026).entries()) {
        for (const { date, minutes, loggedInMonthIndex } of days) {
          if (loggedInMonthIndex === monthIndex) await seedDay(device, date, { minutes });
        }
        const draft = await device.database.read((sql) => loadReportDraft(sql, month));
        await markReportSent(device, draft);
        reportedMinutes += draft.figures.minutes;
        remainderMinutes = draft.carry?.remainderMinutes ?? Number.NaN;
      }

      const loggedMinutes = sumBy(days.filter(isInYear), (day) => day.minutes);
      expect(reportedMinutes + remainderMinutes).toBe(loggedMinutes);
      expect(remainderMinutes).toBeLessThan(60);
    }),
    RUN_OPTIONS
  ));
