import { type DayValues, EMPTY_DAY } from '@/lib/ministry/day-entry';
import { listDayEntries } from '@/services/ministry/day-entry-repository';
import { saveDayEntry } from '@/services/ministry/day-entry-service';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/device';
import { seedDay } from '@/test/support/seed';

const DATE = '2027-03-01';

function saveDay(device: FakeDevice, values: Partial<DayValues>, initialMinutes = 0) {
  return saveDayEntry(device, { date: DATE, values: { ...EMPTY_DAY, ...values }, initialMinutes });
}

function readEntries(device: FakeDevice) {
  return device.database.read((sql) => listDayEntries(sql, '2027-01-01', '2027-12-31'));
}

test('keeps an entry on its date when the device moves to another time zone', async () => {
  const device = await createFakeDevice({ now: '2027-03-01T00:30' });
  await saveDay(device, { minutes: 60 });
  setTimeZone('America/Los_Angeles');
  expect(await readEntries(device)).toMatchObject([{ date: '2027-03-01' }]);
});

test('stores a note with quotes and SQL as typed', async () => {
  const device = await createFakeDevice();
  await saveDay(device, { note: `Zoë's "visit"'); DROP TABLE dayEntries; --` });
  expect(await readEntries(device)).toMatchObject([
    { note: `Zoë's "visit"'); DROP TABLE dayEntries; --` },
  ]);
});

test('deletes the entry when every field is saved empty', async () => {
  const device = await createFakeDevice();
  await seedDay(device, DATE, { minutes: 60 });
  await saveDay(device, {}, 60);
  expect(await readEntries(device)).toEqual([]);
});

test('reports the cap when the form and the timer together exceed 24 hours', async () => {
  const device = await createFakeDevice();
  await seedDay(device, DATE, { minutes: 60 });
  expect(await saveDay(device, { minutes: 1410 })).toEqual({ isCapped: true });
  expect(await readEntries(device)).toMatchObject([{ minutes: 1440 }]);
});
