import { listCalendarWeeks } from '@/domain/habit-calendar';
import { selectMonthOutcomes } from '@/stores/trend-selectors';

import { launchRuntime } from '../support/test-runtime';

test.each([
  ['Sunday', 0, 5],
  ['Monday', 1, 4],
  ['Saturday', 6, 6],
])(
  'puts Friday 1 January in the right column when weeks start on %s',
  (_name, firstWeekdayIndex, expectedColumn) => {
    const [firstWeek] = listCalendarWeeks('2027-01', firstWeekdayIndex);

    expect(firstWeek.indexOf('2027-01-01')).toBe(expectedColumn);
  },
);

test('gives a February that starts on the first weekday four rows', () => {
  expect(listCalendarWeeks('2027-02', 1)).toHaveLength(4);
});

test('pads the last week with empty cells', () => {
  expect(listCalendarWeeks('2027-01', 0).at(-1)).toEqual(['2027-01-31', ...Array(6).fill(null)]);
});

test('lists the outcomes from the first of the month to today', async () => {
  const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'xxxes-' }] });

  expect(selectMonthOutcomes(runtime.store.getState(), 'Walk', '2027-01')).toEqual([
    'unscheduled',
    'done',
    'done',
    'done',
    'unscheduled',
    'skipped',
    'missed',
    'open',
  ]);
});
