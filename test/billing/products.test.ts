import { getTrialEndDate } from '@/domain/products';

test.each([
  [7, 'day', '2026-12-28', '2027-01-04'],
  [1, 'month', '2027-01-08', '2027-02-08'],
  [1, 'month', '2027-01-31', '2027-02-28'],
  [1, 'year', '2028-02-29', '2029-02-28'],
] as const)('a %d-%s trial from %s ends on %s', (count, unit, startDate, expectedDate) => {
  expect(getTrialEndDate(startDate, { unit, count })).toBe(expectedDate);
});
