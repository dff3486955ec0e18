import * as fc from 'fast-check';
import { addDays, toLocalInstant } from '@/lib/dates/calendar';
import { ALL_CHAPTERS, BOOK_CODES, getGlobalIndex } from '@/lib/reading/books';
import { createPlan, createReads, followPlan } from './plan-fixtures';

test('following any plan assigns every unread chapter exactly once by the end date', () => {
  const planArbitrary = fc.record({
    type: fc.constantFrom('continuous', 'ntFirst', 'custom'),
    lengthDays: fc.integer({ min: 30, max: 1825 }),
    startDate: fc.nat(1460).map((dayCount) => addDays('2027-01-01', dayCount)),
    bookOrder: fc.shuffledSubarray([...BOOK_CODES]),
  });
  const property = fc.property(
    planArbitrary,
    fc.subarray([...ALL_CHAPTERS]),
    (fields, chapters) => {
      const savedAt = toLocalInstant(fields.startDate, '09:00').toISOString();
      const initialReads = createReads(chapters, '2026-01-01T00:00:00.000Z');
      const assignedChapters = followPlan(createPlan({ ...fields, savedAt }), initialReads).flat();
      const indexes = [...chapters, ...assignedChapters].map(getGlobalIndex);
      expect([indexes.length, new Set(indexes).size]).toEqual([1189, 1189]);
    }
  );
  fc.assert(property, { seed: 1189, numRuns: 12 });
});
