import { MAX_IMPORT_HABIT_COUNT } from '@/domain/backup/import-limits';

import { getImportProblem, parseDays, parseFile, parseHistory } from './backup-support';
import { buildHabitBullCsv, buildSundeckCsv } from './file-builders';

const VARIANTS: [string, (text: string) => string][] = [
  ['semicolons', (text) => text.replaceAll(',', ';')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['a space after each separator', (text) => text.replaceAll(',', ', ')],
  ['quotes around each cell', (text) => text.replace(/[^,\n]+/g, '"$&"')],
  ['spaces before quoted cells', (text) => text.replace(/,([^,\n]+)/g, ', "$1"')],
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['classic Mac line ends', (text) => text.replaceAll('\n', '\r')],
  ['mixed line ends', (text) => text.replace('\n', '\r\n')],
  ['empty rows', (text) => text.replaceAll('\n', '\n\n,,\n  \n')],
  ['a title row', (text) => `My habits, 2026\n\n${text.replaceAll(',', ';')}`],
  ['a separator hint for Excel', (text) => `sep=,\n${text}`],
  ['an upper-case header', (text) => text.replace(/.*/, (header) => header.toUpperCase())],
  ['a header in words', (text) => text.replace(/([a-z])([A-Z])/g, '$1 $2')],
  ['reversed columns', (text) => text.replace(/.+/g, (row) => row.split(',').reverse().join(','))],
  ['an extra column', (text) => text.replaceAll('\n', ',extra\n')],
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['day-first dates', (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
  ['month-first dates', (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
];

describe.each([
  [
    'Sundeck',
    buildSundeckCsv('Café,2026-12-01,done', 'Café,2026-12-13,missed', 'Run,2026-12-13,done'),
  ],
  [
    'HabitBull',
    buildHabitBullCsv(
      ['Café', '2026-12-01', 1],
      ['Café', '2026-12-13', 0],
      ['Run', '2026-12-13', 5],
    ),
  ],
])('a %s CSV', (_, cleanText) => {
  test.each(VARIANTS)('gives the same result with %s', (__, createVariant) => {
    expect(parseFile(createVariant(cleanText))).toEqual(parseFile(cleanText));
  });
});

test('takes names and states in any letter case', () => {
  const { habits } = parseHistory(
    buildSundeckCsv('Walk,2027-01-06,DONE', 'WALK,2027-01-07,Missed'),
  );

  expect(habits.map(({ name, days }) => [name, ...days.values()])).toEqual([
    ['Walk', 'done', 'missed'],
  ]);
});

test('takes a state that a keyboard ended with a period', () => {
  expect(parseDays(buildSundeckCsv('Walk,2027-01-07,Done. '))).toEqual({ '2027-01-07': 'done' });
});

test.each([
  [',2027-01-07,done', { code: 'missingTitle' }],
  ['Walk,2027-02-30,done', { code: 'invalidDate', value: '2027-02-30' }],
  ['Walk,2027-01-07,maybe', { code: 'invalidState', value: 'maybe' }],
  ['"Walk,2027-01-07,done', { code: 'unclosedQuote' }],
])('names the cause and the spreadsheet row of %s', (row, expectedProblem) => {
  const text = `Title\n${buildSundeckCsv('"Two\nlines",2027-01-06,done', '', row)}`;

  expect(getImportProblem(text)).toMatchObject({ ...expectedProblem, rowNumber: 5 });
});

test('names a missing column', () => {
  expect(getImportProblem('Habit;State\nWalk;done')).toMatchObject({
    code: 'missingColumns',
    columns: ['Date'],
  });
});

test.each([
  ['an empty file', '', 'noData'],
  ['a header without rows', buildSundeckCsv(), 'noData'],
  ['an unrelated table', 'Date,Payee,Amount\n2027-01-07,Bakery,3', 'unknownFormat'],
  ['a legacy encoding', Buffer.from(buildSundeckCsv('Café,2027-01-07,done'), 'latin1'), 'notUtf8'],
])('refuses %s', (_, content, code) => {
  expect(getImportProblem(content)).toEqual({ code });
});

test('refuses more habits than one stored month can hold', () => {
  const length = MAX_IMPORT_HABIT_COUNT + 1;
  const rows = Array.from({ length }, (_, index) => `Habit ${index},2027-01-07,done`);

  expect(getImportProblem(buildSundeckCsv(...rows))).toEqual({ code: 'tooManyHabits' });
});
