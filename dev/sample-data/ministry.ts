import {
  addMonths,
  countDaysBetween,
  getFirstDate,
  getMonth,
  type IsoMonth,
  listDates,
  toLocalInstant,
} from '@/lib/dates/calendar';
import { type DayEntry, EMPTY_DAY, MAX_NOTE_LENGTH } from '@/lib/ministry/day-entry';
import { getStandardRoleGoal, type Role } from '@/lib/ministry/roles';
import { toSentFields } from '@/lib/reports/report-draft';
import { insertRows } from '@/services/database/rows';
import { storeRoleSetting } from '@/services/ministry/role-repository';
import { updateMonthlyReport } from '@/services/reports/report-repository';
import { loadReportDraft } from '@/services/reports/report-service';
import type { SampleWriter } from './sample-writer';

const NOTES = [
  'Cart witnessing at the station',
  'Territory 14 with Jonas',
  'Return visits, then letter writing',
  'Campaign in the old town',
];

interface ActivityProfile {
  firstMonth: IsoMonth;
  /** The chance of an entry on any one day. */
  dayChance: number;
  averageMinutes: number;
}

export async function writeDayEntries(writer: SampleWriter, profile: ActivityProfile) {
  const { sql, today, getRandom } = writer;
  const pickInteger = (limit: number) => Math.floor(getRandom() * limit);
  const firstDate = getFirstDate(profile.firstMonth);
  const entries = listDates(firstDate, countDaysBetween(firstDate, today) + 1)
    .filter((date) => getRandom() < profile.dayChance || date === today)
    .map(
      (date): DayEntry => ({
        ...EMPTY_DAY,
        date,
        minutes: 15 * Math.round((profile.averageMinutes * (0.5 + getRandom())) / 15),
        placements: pickInteger(3),
        studies: Number(getRandom() < 0.35),
        note: NOTES[pickInteger(NOTES.length * 3)] ?? '',
        updatedAt: `${date}T12:00:00.000Z`,
      })
    );
  await insertRows(sql, 'REPLACE', 'dayEntries', entries);
}

/** Today with every field at its maximum. */
export async function writeExtremeDay({ sql, today, now }: SampleWriter) {
  const entry: DayEntry = {
    date: today,
    minutes: 1440,
    creditMinutes: 750,
    placements: 999,
    studies: 99,
    note: `${NOTES.join('. ')}. `.repeat(5).slice(0, MAX_NOTE_LENGTH),
    updatedAt: now.toISOString(),
  };
  await insertRows(sql, 'REPLACE', 'dayEntries', [entry]);
}

export function writeRole(
  { sql, now }: SampleWriter,
  role: Role,
  fromMonth: IsoMonth,
  isSingleMonthOverride = false
) {
  return storeRoleSetting(sql, {
    ...getStandardRoleGoal(role),
    id: `sample-role-${fromMonth}-${role}`,
    fromMonth,
    isSingleMonthOverride,
    updatedAt: now.toISOString(),
  });
}

/** Sends every report from `firstMonth` on, except last month's. */
export async function writeSentReports({ sql, today }: SampleWriter, firstMonth: IsoMonth) {
  const lastMonth = addMonths(getMonth(today), -1);
  for (let month = firstMonth; month < lastMonth; month = addMonths(month, 1)) {
    const sentAt = toLocalInstant(getFirstDate(addMonths(month, 1)), '18:00');
    const draft = await loadReportDraft(sql, month);
    await updateMonthlyReport(sql, month, toSentFields(draft, sentAt.toISOString()), sentAt);
  }
}
