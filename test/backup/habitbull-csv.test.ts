import { getWeekdayIndex, listDates } from '@/domain/dates';
import { EVERY_DAY, toWeekdayMask } from '@/domain/weekdays';

import { getImportProblem, parseDays, parseHistory } from './backup-support';
import { buildHabitBullCsv } from './file-builders';

test.each([
  ['1', 'done'],
  ['30', 'done'],
  ['"0,5"', 'done'],
  ['0', 'missed'],
  ['-2150000000', 'missed'],
])('the value %s is %s', (value, expectedState) => {
  expect(parseDays(buildHabitBullCsv(['Run', '2027-01-07', value]))).toEqual({
    '2027-01-07': expectedState,
  });
});

test('a completion wins over a repeated row without one', () => {
  const csv = buildHabitBullCsv(['Run', '2027-01-07', 1], ['Run', '2027-01-07', 0]);

  expect(parseDays(csv)).toEqual({ '2027-01-07': 'done' });
});

test('reports a completion after today in place of importing it', () => {
  const { habits, omissions } = parseHistory(buildHabitBullCsv(['Run', '2027-01-09', 1]));

  expect(habits[0].days.size).toBe(0);
  expect(omissions).toContain('futureCompletions');
});

test.each(['', 'n/a', 'Infinity'])('names the row of the value "%s"', (value) => {
  const csv = buildHabitBullCsv(['Run', '2027-01-07', value]);

  expect(getImportProblem(csv)).toMatchObject({ code: 'invalidNumber', rowNumber: 2, value });
});

test('proposes the regular weekdays and ignores a single other completion', () => {
  const dates = listDates('2026-11-01', '2026-12-31').filter((date) =>
    [2, 4].includes(getWeekdayIndex(date)),
  );
  const rows = [...dates, '2027-01-03'].map((date): [string, string, number] => ['Run', date, 1]);

  expect(parseHistory(buildHabitBullCsv(...rows)).habits[0].proposedWeekdays).toBe(
    toWeekdayMask([2, 4]),
  );
});

test('proposes every day after too few completions to tell', () => {
  const csv = buildHabitBullCsv(['Run', '2026-12-29', 1], ['Run', '2027-01-05', 1]);

  expect(parseHistory(csv).habits[0].proposedWeekdays).toBe(EVERY_DAY);
});
