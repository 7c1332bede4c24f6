import { parseDate } from '@/domain/backup/date-parsing';

import { getImportProblem, parseDays, parseFile } from './backup-support';
import { buildHabitBullCsv } from './file-builders';

function buildCsv(...dates: string[]) {
  return buildHabitBullCsv(...dates.map((date): [string, string, number] => ['Walk', date, 1]));
}

test.each([
  '2026-03-04',
  '2026/3/4',
  '2026. 3. 4.',
  '2026年3月4日',
  '20260304',
  '2026-03-04T23:30:00Z',
  '2026-03-04 12:00 AM',
  '4 Mar 2026',
  '04-MAR-26',
  'March 4, 2026',
  'Wednesday, 4 March 2026',
  '46085',
])('reads %s as 4 March whatever the order', (text) => {
  expect([parseDate(text, 'dayFirst'), parseDate(text, 'monthFirst')]).toEqual([
    '2026-03-04',
    '2026-03-04',
  ]);
});

test.each(['', 'yesterday', '2026-02-29', '4 March', '1/2/3/4', '1969-12-31', '12'])(
  'rejects "%s"',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  },
);

test('applies the order that a later row reveals to the rows before it', () => {
  expect(Object.keys(parseDays(buildCsv('3/4/26', '3/13/26')))).toEqual([
    '2026-03-04',
    '2026-03-13',
  ]);
});

test('asks about the first date that differs between the possible orders', () => {
  const question = {
    dateText: '3/4/2026',
    options: [
      { order: 'dayFirst', date: '2026-04-03' },
      { order: 'monthFirst', date: '2026-03-04' },
    ],
  };

  expect(() => parseFile(buildCsv('3/3/2026', '3/4/2026'))).toThrow(
    expect.objectContaining({ question }),
  );
});

test('asks when a two-digit year can be first or last', () => {
  expect(() => parseFile(buildCsv('25/03/26'))).toThrow('ambiguous');
});

test('does not ask when every order gives the same dates', () => {
  expect(parseDays(buildCsv('3/3/2026'))).toEqual({ '2026-03-03': 'done' });
});

test('applies the given dateOrder', () => {
  expect(parseDays(buildCsv('3/4/2026'), 'monthFirst')).toEqual({ '2026-03-04': 'done' });
});

test('names the first row whose order contradicts the rows before it', () => {
  expect(getImportProblem(buildCsv('13/3/2026', '3/14/2026'))).toMatchObject({
    code: 'mixedDateOrder',
    rowNumber: 3,
    value: '3/14/2026',
  });
});
