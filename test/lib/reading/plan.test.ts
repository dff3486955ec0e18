import { getPlanBookOrder, getPlanEndDate, previewPlan } from '@/lib/reading/plan';
import { createPlan } from './plan-fixtures';

test('Greek Scriptures first continues from Revelation with Genesis', () => {
  const bookOrder = getPlanBookOrder(createPlan({ type: 'ntFirst' }));
  expect([bookOrder[0], bookOrder[26], bookOrder[27]]).toEqual(['MAT', 'REV', 'GEN']);
});

test('books missing from a custom order follow it in canonical order', () => {
  const bookOrder = getPlanBookOrder(createPlan({ type: 'custom', bookOrder: ['JHN', 'EXO'] }));
  expect(bookOrder.slice(0, 4)).toEqual(['JHN', 'EXO', 'GEN', 'LEV']);
});

test('a continuous plan ignores a stored book order', () => {
  expect(getPlanBookOrder(createPlan({ bookOrder: ['JHN'] }))[0]).toBe('GEN');
});

test('a 365-day plan from 1 January ends on 31 December', () => {
  expect(getPlanEndDate(createPlan())).toBe('2027-12-31');
});

test('a one-year plan previews 3 to 4 chapters a day', () => {
  expect(previewPlan(createPlan(), 1189)).toEqual({
    minChaptersPerDay: 3,
    maxChaptersPerDay: 4,
    finishDate: '2027-12-31',
  });
});

test('a plan with fewer chapters than days previews an early finish', () => {
  expect(previewPlan(createPlan(), 10)).toEqual({
    minChaptersPerDay: 1,
    maxChaptersPerDay: 1,
    finishDate: '2027-01-10',
  });
});

test('a plan with nothing unread previews 0 chapters a day', () => {
  expect(previewPlan(createPlan(), 0).maxChaptersPerDay).toBe(0);
});
