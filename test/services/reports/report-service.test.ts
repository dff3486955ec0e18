import type { IsoMonth } from '@/lib/dates/calendar';
import { createDateFormatter } from '@/lib/dates/date-formatter';
import { composeReportMessage, describeCarry } from '@/lib/reports/report-message';
import type { Locale } from '@/lib/settings/locale';
import { getI18n } from '@/locales/i18n';
import {
  loadReportDraft,
  markReportSent,
  saveMonthlyReport,
} from '@/services/reports/report-service';
import { saveSettings } from '@/services/settings/settings-service';
import type { FakeDevice } from '@/test/fakes/device';
import { createOnboardedDevice, seedDay, seedMonth, seedRole } from '@/test/support/seed';

const createPioneerDevice = () => createOnboardedDevice({ role: 'regular' });

function createLanguage(locale: Locale = 'en') {
  const dates = createDateFormatter(locale, { regionCode: null, uses24HourClock: true });
  return { t: getI18n(locale).t, dates };
}

function readDraft(device: FakeDevice, month: IsoMonth) {
  return device.database.read((sql) => loadReportDraft(sql, month));
}

async function readLines(device: FakeDevice, month: IsoMonth, name = '', locale?: Locale) {
  const draft = await readDraft(device, month);
  return composeReportMessage(draft, name, createLanguage(locale)).split('\n');
}

async function readCarryText(device: FakeDevice, month: IsoMonth) {
  const { carry } = await readDraft(device, month);
  return carry && describeCarry(carry, createLanguage());
}

async function sendReport(device: FakeDevice, month: IsoMonth) {
  await markReportSent(device, await readDraft(device, month));
}

describe('message', () => {
  test('has every line of a German pioneer report', async () => {
    const device = await createPioneerDevice();
    await seedDay(device, '2026-09-05', {
      minutes: 150,
      creditMinutes: 60,
      placements: 3,
      studies: 1,
    });
    await saveMonthlyReport(device, { month: '2026-09', changes: { remarks: 'War krank' } });
    expect(await readLines(device, '2026-09', 'Anna Keller', 'de')).toEqual([
      'Predigtdienstbericht',
      'Anna Keller',
      'September 2026 · Allgemeiner Pionier',
      'Am Predigtdienst beteiligt: Ja',
      'Stunden: 2',
      'Stundengutschrift: 1:00',
      'Abgaben: 3',
      'Bibelstudien: 1',
      'Bemerkungen: War krank',
    ]);
  });

  test("leaves out the name, and a publisher's hours and placements when switched off", async () => {
    const device = await createOnboardedDevice({
      settings: { reportIncludesPlacements: false, reportIncludesPublisherHours: false },
    });
    await seedMonth(device, '2026-09', '3:40');
    expect(await readLines(device, '2026-09')).toEqual([
      'Field service report',
      'September 2026 · Publisher',
      'Shared in the ministry: Yes',
      'Bible studies: 0',
    ]);
  });

  test("keeps a pioneer's hours when hours are switched off", async () => {
    const device = await createPioneerDevice();
    await saveSettings(device, { reportIncludesPublisherHours: false });
    expect(await readLines(device, '2026-09')).toContain('Hours: 0');
  });

  test('keeps template syntax in remarks as typed', async () => {
    const device = await createPioneerDevice();
    const remarks = '{{label}} $t(common.yes) <b>';
    await saveMonthlyReport(device, { month: '2026-09', changes: { remarks } });
    expect(await readLines(device, '2026-09')).toContain('Remarks: {{label}} $t(common.yes) <b>');
  });
});

describe('whole hours', () => {
  test('reports 49:45 and 50:20 as 49 and 51, and moves 0:05 to November', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-09', '49:45');
    await seedMonth(device, '2026-10', '50:20');
    expect(await readLines(device, '2026-09')).toContain('Hours: 49');
    expect(await readLines(device, '2026-10')).toContain('Hours: 51');
    expect(await readCarryText(device, '2026-10')).toBe(
      '50:20 logged + 0:45 from September. 0:05 moves to November.'
    );
  });

  test('carries time that is added to a month after it was sent', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-09', '49:45');
    await sendReport(device, '2026-09');
    await seedDay(device, '2026-09-20', { minutes: 30 });
    await seedMonth(device, '2026-10', '50:20');
    expect(await readLines(device, '2026-10')).toContain('Hours: 51');
    expect(await readCarryText(device, '2026-10')).toContain('0:35 moves to November.');
  });

  test('never reports less than 0 after time is deleted from a sent month', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-09', '10:00');
    await sendReport(device, '2026-09');
    await seedMonth(device, '2026-09', '5:00');
    await seedMonth(device, '2026-10', '2:00');
    expect(await readLines(device, '2026-10')).toContain('Hours: 0');
    expect(await readCarryText(device, '2026-10')).toBe('2:00 logged − 5:00 already reported.');
  });

  test("keeps a publisher's exact time out of the carry", async () => {
    const device = await createOnboardedDevice();
    await seedRole(device, 'auxiliary', '2027-03', true);
    await seedMonth(device, '2027-02', '3:40');
    await seedMonth(device, '2027-03', '30:30');
    expect(await readLines(device, '2027-02')).toContain('Hours: 3:40');
    expect(await readLines(device, '2027-03')).toContain('Hours: 30');
  });

  test('lists credit separately and carries none of it', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-09', '30:00', '5:30');
    expect(await readLines(device, '2026-09')).toEqual(
      expect.arrayContaining(['Hours: 30', 'Hour credit: 5:30'])
    );
    expect(await readCarryText(device, '2026-09')).toBe('30:00 logged.');
  });

  test('reports no participation and 0 hours for a month with only 0:20 carried in', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-09', '1:20');
    expect(await readLines(device, '2026-10')).toEqual(
      expect.arrayContaining(['Shared in the ministry: No', 'Hours: 0'])
    );
  });

  test("shows August's remainder and starts September without it", async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2027-08', '10:40');
    await seedMonth(device, '2027-09', '10:40');
    expect(await readCarryText(device, '2027-08')).toContain('0:40 is left over');
    expect(await readLines(device, '2027-09')).toContain('Hours: 10');
  });
});

describe('different studies', () => {
  async function seedStudies(device: FakeDevice, dailyCounts: number[]) {
    for (const [index, studies] of dailyCounts.entries()) {
      await seedDay(device, `2026-09-1${index}`, { studies });
    }
  }

  test('suggests 1 and asks when one study is logged on each of four days', async () => {
    const device = await createOnboardedDevice();
    await seedStudies(device, [1, 1, 1, 1]);
    expect(await readDraft(device, '2026-09')).toMatchObject({
      summary: { studies: 4 },
      figures: { studies: 1 },
      needsStudiesConfirmation: true,
    });
  });

  test('does not ask when studies are logged on one day', async () => {
    const device = await createOnboardedDevice();
    await seedStudies(device, [2]);
    expect((await readDraft(device, '2026-09')).needsStudiesConfirmation).toBe(false);
  });

  test.each([
    [1, 2],
    [3, 3],
    [9, 4],
  ])("clamps last month's %i to %i for daily counts of 2, 1 and 1", async (previous, expected) => {
    const device = await createOnboardedDevice();
    await saveMonthlyReport(device, { month: '2026-08', changes: { confirmedStudies: previous } });
    await seedStudies(device, [2, 1, 1]);
    expect((await readDraft(device, '2026-09')).figures.studies).toBe(expected);
  });
});

describe('sent status', () => {
  test.each([
    ['sent', { minutes: 10 }],
    ['changed', { minutes: 30 }],
    ['changed', { placements: 1 }],
    ['changed', { studies: 1 }],
    ['changed', { creditMinutes: 60 }],
  ])('is "%s" when %j is added to a month sent with 49:45', async (expected, values) => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-09', '49:45');
    await sendReport(device, '2026-09');
    await seedDay(device, '2026-09-20', values);
    expect((await readDraft(device, '2026-09')).status).toBe(expected);
  });

  test('stays "sent" when placements are switched off afterwards', async () => {
    const device = await createPioneerDevice();
    await seedDay(device, '2026-09-20', { placements: 2 });
    await sendReport(device, '2026-09');
    await saveSettings(device, { reportIncludesPlacements: false });
    expect((await readDraft(device, '2026-09')).status).toBe('sent');
  });
});
