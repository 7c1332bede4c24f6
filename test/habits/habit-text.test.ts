import { toWeekdayMask } from '@/domain/weekdays';
import { formatDayState, formatRecentOutcomes } from '@/features/habits/habit-text';

import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { getSummary, launchRuntime } from '../support/test-runtime';

const YESTERDAY = '2027-01-07';

test.each<[string, string, Partial<SeedHabit>]>([
  ['To do', TEST_DATE, {}],
  ['Skipped', TEST_DATE, { todayCard: { state: 'skipped' } }],
  ['Done', YESTERDAY, { history: 'x' }],
  ['Missed', YESTERDAY, { history: 's' }],
  ['Not started', YESTERDAY, {}],
  ['Rest day', TEST_DATE, { weekdays: toWeekdayMask([1]) }],
  ['Paused', TEST_DATE, { pauses: [{ cause: 'pause', fromDate: TEST_DATE, toDate: null }] }],
])('formatDayState returns "%s"', async (expectedText, date, fields) => {
  const runtime = await launchRuntime({ habits: [{ title: 'Walk', ...fields }] });

  expect(formatDayState(getSummary(runtime, 'Walk'), date, TEST_DATE)).toBe(expectedText);
});

test('formatRecentOutcomes counts neither rest days nor an open card', () => {
  const text = formatRecentOutcomes([
    'done',
    'unscheduled',
    'missed',
    'unscheduled',
    'skipped',
    'done',
    'open',
  ]);

  expect(text).toBe('2 of 4 done in the last 7 days');
});

test('formatRecentOutcomes does not report "0 of 0"', () => {
  expect(formatRecentOutcomes(['unscheduled', 'open'])).toBe('Nothing recorded in the last 2 days');
});
