import { addMonths, getMonth, toLocalDate } from '@/lib/dates/calendar';
import { getFirstMonth, getServiceYear } from '@/lib/ministry/service-year';
import { DATA_TOPICS, type Database } from '@/services/database/database';
import type { SqlConnection } from '@/services/database/sql-connection';
import { updateSettings } from '@/services/settings/settings-repository';
import { BIBLE_SAMPLES, writeBibleHistory } from './bible';
import { writeDayEntries, writeExtremeDay, writeRole, writeSentReports } from './ministry';
import { createRandomSource, type SampleWriter } from './sample-writer';

const NAME = 'Anna Keller';
const LONGEST_NAME = 'Maximiliane Friederike von Hohenzollern-Sigmaringen-Beaumont';

function getSeptember({ today }: SampleWriter, yearsAgo = 0) {
  return getFirstMonth(getServiceYear(getMonth(today)) - yearsAgo);
}

/** An entry, a read and a quiz on every day of `yearCount` years. */
async function writeHistory(writer: SampleWriter, yearCount: number) {
  const firstMonth = addMonths(getMonth(writer.today), -12 * yearCount);
  await writeRole(writer, 'regular', firstMonth);
  await writeDayEntries(writer, { firstMonth, dayChance: 1, averageMinutes: 100 });
  await writeSentReports(writer, firstMonth);
  await writeBibleHistory(writer, yearCount);
}

const SAMPLES: Record<string, (writer: SampleWriter) => Promise<void>> = {
  'first-launch': ({ sql }) => updateSettings(sql, { name: '', onboardingCompleted: false }),
  empty: ({ sql }) => updateSettings(sql, { name: '' }),
  async publisher(writer) {
    const firstMonth = getSeptember(writer);
    await writeDayEntries(writer, { firstMonth, dayChance: 0.2, averageMinutes: 90 });
    await writeSentReports(writer, firstMonth);
  },
  'new-pioneer': (writer) => writeRole(writer, 'regular', getSeptember(writer)),
  async pioneer(writer) {
    const firstMonth = getSeptember(writer, 2);
    await writeRole(writer, 'regular', firstMonth);
    await writeRole(writer, 'auxiliary', addMonths(getMonth(writer.today), 2), true);
    await writeDayEntries(writer, { firstMonth, dayChance: 0.6, averageMinutes: 170 });
    await writeSentReports(writer, firstMonth);
  },
  async extreme(writer) {
    const firstMonth = getSeptember(writer, 1);
    await updateSettings(writer.sql, { name: LONGEST_NAME });
    await writeRole(writer, 'special', firstMonth);
    await writeDayEntries(writer, { firstMonth, dayChance: 1, averageMinutes: 560 });
    await writeExtremeDay(writer);
    await writeSentReports(writer, firstMonth);
  },
  ...BIBLE_SAMPLES,
  '1-year': (writer) => writeHistory(writer, 1),
  '10-years': (writer) => writeHistory(writer, 10),
  '40-years': (writer) => writeHistory(writer, 40),
};

export const SAMPLE_NAMES = Object.keys(SAMPLES);

/** Writes into an empty database. `names` joins one or more samples with commas. */
export function loadSample(database: Database, names: string, now: Date, seed = 2027) {
  return database.write(DATA_TOPICS, async (sql) => {
    const writer = { sql, now, today: toLocalDate(now), getRandom: createRandomSource(seed) };
    await updateSettings(sql, { name: NAME, onboardingCompleted: true });
    for (const name of names.split(',')) {
      const writeSample = SAMPLES[name];
      if (!writeSample)
        throw new Error(`unknown sample "${name}"; expected one of ${SAMPLE_NAMES}`);
      await writeSample(writer);
    }
  });
}

/** Drops every table, so that the migrations run again. */
export async function clearDatabase(sql: SqlConnection): Promise<void> {
  const tables = await sql.getRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'"
  );
  const statements = tables.map(({ name }) => `DROP TABLE ${name};`);
  await sql.executeScript(`${statements.join('')} PRAGMA user_version = 0`);
}
