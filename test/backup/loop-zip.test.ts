import { zipSync } from 'fflate';

import { MAX_IMPORT_BYTES } from '@/domain/backup/import-limits';
import { EVERY_DAY, toWeekdayMask } from '@/domain/weekdays';

import { getImportProblem, parseDays, parseHistory } from './backup-support';
import { buildLoopZip, buildZip } from './file-builders';

const OLD_HABITS_CSV =
  'Position,Name,Description,NumRepetitions,Interval,Color\n001,瞑想,,1,1,#FF8F00\n';

function parseState(value: string, fields: Parameters<typeof buildLoopZip>[0] = {}) {
  return parseDays(buildLoopZip({ ...fields, checkmarks: [`2027-01-07,${value},`] }))['2027-01-07'];
}

describe.each([
  ['YES_MANUAL', 2, 'done'],
  ['YES_AUTO', 1, 'excused'],
  ['SKIP', 3, 'excused'],
  ['NO', 0, 'missed'],
  ['UNKNOWN', -1, 'missed'],
])('%s (%i) is %s', (name, code, expectedState) => {
  test('by name, under a header', () => {
    expect(parseState(name)).toBe(expectedState);
  });

  test('by number, without a header', () => {
    const zip = buildZip({
      'Habits.csv': OLD_HABITS_CSV,
      '001/Checkmarks.csv': `2027-01-07,${code}\n`,
    });

    expect(parseDays(zip)).toEqual({ '2027-01-07': expectedState });
  });
});

test.each([
  ['AT_LEAST', '2500', 'done'],
  ['AT_LEAST', '2499', 'missed'],
  ['AT_MOST', '2500', 'done'],
  ['AT_MOST', '2501', 'missed'],
  ['AT_MOST', 'NO', 'done'],
  ['AT_MOST', 'UNKNOWN', 'missed'],
  ['AT_MOST', 'SKIP', 'excused'],
])('with a target of %s 2.5, the value %s is %s', (targetType, value, expectedState) => {
  const fields = { Type: 'NUMERICAL', 'Target Type': targetType, 'Target Value': '2.5' };

  expect(parseState(value, fields)).toBe(expectedState);
});

test('a seventh of a weekly minimum completes a day', () => {
  const fields = {
    Type: 'NUMERICAL',
    'Target Type': 'AT_LEAST',
    'Target Value': '21',
    FrequencyDenominator: 7,
  };

  expect(parseState('3000', fields)).toBe('done');
});

test('joins by position in an archive that has a parent directory', () => {
  const zip = buildZip({
    'Loop 2027/Habits.csv': OLD_HABITS_CSV,
    'Loop 2027/Checkmarks.csv': 'Date,瞑想,\n2027-01-06,2,\n',
    'Loop 2027/001 /Checkmarks.csv': '2027-01-07,2\n',
  });

  expect(parseHistory(zip).habits).toMatchObject([
    { name: '瞑想', days: new Map([['2027-01-07', 'done']]) },
  ]);
});

test('reads checkmarks without a header that a spreadsheet saved with semicolons', () => {
  const zip = buildZip({ 'Habits.csv': OLD_HABITS_CSV, '001/Checkmarks.csv': '31.12.2026;2' });

  expect(parseDays(zip)).toEqual({ '2026-12-31': 'done' });
});

test('numbers the second of two habits with the same name', () => {
  const { habits } = parseHistory(buildLoopZip({ Name: 'Pills' }, { Name: 'Pills' }));

  expect(habits.map((habit) => habit.name)).toEqual(['Pills', 'Pills (2)']);
});

test('reports a listed habit whose history was not exported', () => {
  const zip = buildZip({
    'Habits.csv': `${OLD_HABITS_CSV}002,Run,,1,1,#00897B`,
    '002 Run/Checkmarks.csv': '',
  });

  expect(parseHistory(zip).omissions).toContain('unexportedHabits');
});

test.each([
  ['notes', { checkmarks: ['2027-01-07,NO,Sick'] }],
  ['amounts', { checkmarks: ['2027-01-07,5000,'] }],
  ['frequencies', { FrequencyNumerator: 3, FrequencyDenominator: 7 }],
])('reports %s as not carried over', (omission, fields) => {
  expect(parseHistory(buildLoopZip(fields)).omissions).toEqual(new Set(['reminders', omission]));
});

test.each([
  ['every day for a daily habit', 1, 1, [], EVERY_DAY],
  ['spread weekdays without a history', 3, 7, [], toWeekdayMask([1, 3, 5])],
  [
    'the weekday of the completions for a monthly habit',
    1,
    30,
    ['2027-01-03,YES_MANUAL'],
    toWeekdayMask([0]),
  ],
])('proposes %s', (_, FrequencyNumerator, FrequencyDenominator, checkmarks, expectedWeekdays) => {
  const zip = buildLoopZip({ FrequencyNumerator, FrequencyDenominator, checkmarks });

  expect(parseHistory(zip).habits[0].proposedWeekdays).toBe(expectedWeekdays);
});

test('names the file and the row of an unknown value', () => {
  expect(getImportProblem(buildLoopZip({ checkmarks: ['2027-01-07,MAYBE,'] }))).toEqual({
    code: 'invalidNumber',
    entryName: '001 Stretch/Checkmarks.csv',
    rowNumber: 2,
    value: 'MAYBE',
  });
});

test('refuses an archive without Habits.csv', () => {
  expect(getImportProblem(buildZip({ 'xl/workbook.xml': '' }))).toEqual({ code: 'notLoopZip' });
});

test('refuses a truncated archive', () => {
  expect(getImportProblem(buildLoopZip({}).slice(0, -30))).toEqual({ code: 'damagedZip' });
});

test('refuses a small archive that unpacks above the size limit', () => {
  const zip = zipSync({ 'Habits.csv': new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 });

  expect(getImportProblem(zip)).toEqual({ code: 'tooLarge' });
});

test('refuses an entry that is larger than its declared size, instead of truncating it', () => {
  const firstRow = '2027-01-07,2\n';
  const zip = Buffer.from(
    buildZip({ 'Habits.csv': OLD_HABITS_CSV, '001/Checkmarks.csv': `${firstRow}2027-01-06,2\n` }),
  );
  const lastDeclaredSizeOffset = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(firstRow.length, lastDeclaredSizeOffset);

  expect(getImportProblem(zip)).toEqual({ code: 'damagedZip' });
});
