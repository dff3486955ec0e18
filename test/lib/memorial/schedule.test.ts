import {
  getMemorialSchedule,
  isMemorialPassageId,
  MEMORIAL_PASSAGES,
} from '@/lib/memorial/schedule';

test.each([
  ['2025-01-01', '2025-04-12'],
  ['2026-12-31', '2026-04-02'],
  ['2027-03-22', '2027-03-22'],
  ['2028-01-01', '2028-04-09'],
  ['2029-01-01', '2029-03-29'],
])('on %s the Memorial date is %s', (today, memorialDate) => {
  expect(getMemorialSchedule(today)).toMatchObject({ memorialDate, isFallback: false });
});

test('a year after the bundled ones falls back to the most recent', () => {
  expect(getMemorialSchedule('2031-02-01')).toMatchObject({ year: 2029, isFallback: true });
});

test('a year before the bundled ones falls back to the first', () => {
  expect(getMemorialSchedule('2024-02-01')).toMatchObject({ year: 2025, isFallback: true });
});

test('the schedule runs from six days before the Memorial to three days after', () => {
  const dates = getMemorialSchedule('2027-01-10').days.map((day) => day.date);
  expect([dates.length, dates[0], dates[9]]).toEqual([10, '2027-03-16', '2027-03-25']);
});

test('on the Memorial date sunrise precedes the sunset that begins Nisan 14', () => {
  const day = getMemorialSchedule('2027-01-10').days.find(({ dayOffset }) => dayOffset === 0);
  expect(day?.parts).toMatchObject([
    { part: 'sunrise', nisanDay: 13 },
    { part: 'sunset', nisanDay: 14 },
  ]);
});

test('the 39 passages have distinct ids', () => {
  const ids = MEMORIAL_PASSAGES.map((passage) => passage.id);
  expect([ids.length, new Set(ids).size]).toEqual([39, 39]);
});

test.each([
  ['JHN-11-55', true],
  ['GEN-1-1', false],
])('the validity of passage id %s is %s', (id, expected) => {
  expect(isMemorialPassageId(id)).toBe(expected);
});
