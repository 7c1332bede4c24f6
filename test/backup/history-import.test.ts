import type { WeekdayChoices } from '@/domain/backup/history-catalog';
import { buildImportPreview } from '@/domain/backup/import-preview';
import { EMPTY_CATALOG } from '@/domain/catalog';
import { listDates } from '@/domain/dates';
import { EVERY_DAY, toWeekdayMask } from '@/domain/weekdays';
import { correctCard } from '@/stores/deck-actions';
import { deleteHabit, updateHabit } from '@/stores/habit-actions';
import { purgeDeletedCards } from '@/stores/history-actions';

import { exportCsv, importFile, listSummaries, listTitles, parseFile } from './backup-support';
import { buildHabitBullCsv, buildLoopZip, buildSundeckCsv } from './file-builders';
import { buildRingHabit } from '../../dev/scenarios/health-seed';
import { TEST_DATE } from '../fakes/fake-clock';
import {
  getDeckTitles,
  getSummary,
  launchRuntime,
  moveToDate,
  relaunchRuntime,
} from '../support/test-runtime';

const LOOP_STRETCH_ID = 'loop-f2d1d657d8a13c5e';
const HABITBULL_RUN_ID = 'habitBull-ba400ee19b702da8';

const STRETCH_ZIP = buildLoopZip({
  Name: 'Stretch',
  checkmarks: [
    '2027-01-07,YES_MANUAL',
    '2027-01-06,YES_AUTO',
    '2027-01-05,YES_MANUAL',
    '2027-01-03,YES_MANUAL',
  ],
});

async function launchWithImport(content: string | Uint8Array, weekdayChoices?: WeekdayChoices) {
  const runtime = await launchRuntime();
  await importFile(runtime, content, weekdayChoices);
  return runtime;
}

test('derives an id from the source and the name that no release may change', async () => {
  const runtime = await launchWithImport(STRETCH_ZIP);

  expect(listSummaries(runtime)[0].habit.id).toBe(LOOP_STRETCH_ID);
});

test('a Loop streak continues over an excused day and ends at a day without a row', async () => {
  const runtime = await launchWithImport(STRETCH_ZIP);

  expect(getSummary(runtime, LOOP_STRETCH_ID).progress.streak).toBe(2);
});

test('the chosen weekdays do not rescore a Loop history', async () => {
  const weekdays = toWeekdayMask([0, 6]);

  const runtime = await launchWithImport(STRETCH_ZIP, { [LOOP_STRETCH_ID]: weekdays });

  expect(getSummary(runtime, LOOP_STRETCH_ID)).toMatchObject({ weekdays, progress: { streak: 2 } });
});

test('the chosen weekdays give a HabitBull history its rest days', async () => {
  const csv = buildHabitBullCsv(['Run', '2027-01-04', 1], ['Run', '2027-01-06', 1]);

  const runtime = await launchWithImport(csv, { [HABITBULL_RUN_ID]: toWeekdayMask([1, 3]) });

  expect(getSummary(runtime, HABITBULL_RUN_ID).progress.streak).toBe(2);
});

test('rejects a choice of no weekdays', async () => {
  await expect(launchWithImport(STRETCH_ZIP, { [LOOP_STRETCH_ID]: 0 })).rejects.toThrow(
    'at least one day',
  );
});

test('a habit that Loop does not require today still gets its card', async () => {
  const runtime = await launchWithImport(buildLoopZip({ checkmarks: ['2027-01-08,YES_AUTO'] }));

  expect(getDeckTitles(runtime)).toEqual(['Stretch']);
});

test('an archived Loop habit stays archived, with the streak of its last day', async () => {
  const runtime = await launchWithImport(
    buildLoopZip({ 'Archived?': true, checkmarks: ['2026-06-01,YES_MANUAL'] }),
  );

  expect(listSummaries(runtime)).toMatchObject([{ status: 'archived', progress: { streak: 1 } }]);
});

test('a name above the title limit is truncated', async () => {
  const runtime = await launchWithImport(buildLoopZip({ Name: '🌞'.repeat(41) }));

  expect(listTitles(runtime)).toEqual(['🌞'.repeat(40)]);
});

describe('importing a file again', () => {
  test('changes nothing in storage', async () => {
    const runtime = await launchWithImport(STRETCH_ZIP);
    const expectedItems = new Map(runtime.services.storage.items);
    runtime.services.clock.timestamp += 60_000;

    await importFile(runtime, STRETCH_ZIP);

    expect(runtime.services.storage.items).toEqual(expectedItems);
  });

  test('keeps an edited title and edited weekdays', async () => {
    const runtime = await launchWithImport(STRETCH_ZIP);
    const weekdays = toWeekdayMask([2]);
    updateHabit(runtime, LOOP_STRETCH_ID, {
      ...getSummary(runtime, LOOP_STRETCH_ID).habit,
      title: 'Yoga',
      weekdays,
    });

    await importFile(runtime, STRETCH_ZIP);

    expect(listSummaries(runtime)).toMatchObject([{ habit: { title: 'Yoga' }, weekdays }]);
  });

  test('keeps a correction', async () => {
    const runtime = await launchWithImport(STRETCH_ZIP);
    await correctCard(runtime, { habitId: LOOP_STRETCH_ID, date: '2027-01-07' }, false);

    await importFile(runtime, STRETCH_ZIP);

    expect(getSummary(runtime, LOOP_STRETCH_ID).progress.streak).toBe(0);
  });

  test('restores a deleted habit', async () => {
    const runtime = await launchWithImport(STRETCH_ZIP);
    deleteHabit(runtime, LOOP_STRETCH_ID);
    await purgeDeletedCards(runtime);

    await importFile(runtime, STRETCH_ZIP);

    expect(getSummary(runtime, LOOP_STRETCH_ID).progress.streak).toBe(2);
  });
});

describe('a habit of the same name', () => {
  test('gains the earlier history in place of a duplicate', async () => {
    const runtime = await launchRuntime({
      habits: [{ title: 'stretch', todayCard: { state: 'done' } }],
    });

    await importFile(runtime, STRETCH_ZIP);

    expect(listSummaries(runtime)).toMatchObject([
      { habit: { id: 'stretch' }, progress: { streak: 3 } },
    ]);
  });

  test('keeps completions that the file marks as missed or skipped', async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'xx' }] });

    await importFile(runtime, buildSundeckCsv('Walk,2027-01-06,skipped', 'Walk,2027-01-07,missed'));

    expect(getSummary(runtime, 'Walk').progress.streak).toBe(2);
  });
});

describe('a Sundeck CSV', () => {
  test.each([
    ['the weekdays of its rows', { weekdays: toWeekdayMask([2, 4]), history: '-'.repeat(30) }],
    ['every day to a daily habit of two days', { weekdays: EVERY_DAY, history: 'x' }],
  ])('gives %s', async (_, habit) => {
    const runtime = await launchWithImport(await exportCsv({ title: 'Walk', ...habit }));

    expect(listSummaries(runtime)[0].weekdays).toBe(habit.weekdays);
  });

  test.each([
    ['pause', 'paused'],
    ['archive', 'archived'],
  ] as const)('keeps an open %s, so that a later import has the streak', async (cause, status) => {
    const pauses = [{ cause, fromDate: '2027-01-05', toDate: null }];
    const csv = await exportCsv({ title: 'Walk', history: 'xxxxx---', pauses });
    const runtime = await launchRuntime();
    await moveToDate(runtime, '2027-01-20');

    await importFile(runtime, csv);

    expect(listSummaries(runtime)).toMatchObject([{ status, progress: { streak: 5 } }]);
  });

  test('keeps a completion from the day on which the habit was paused', async () => {
    const pauses = [{ cause: 'pause' as const, fromDate: TEST_DATE, toDate: null }];
    const csv = await exportCsv({ title: 'Walk', todayCard: { state: 'done' }, pauses });

    const runtime = await launchWithImport(csv);

    expect(listSummaries(runtime)).toMatchObject([{ status: 'paused', progress: { streak: 1 } }]);
  });

  test('keeps the streak of a habit that has not been due since its pause ended', async () => {
    const csv = await exportCsv({
      title: 'Walk',
      weekdays: toWeekdayMask([1]),
      history: `x${'-'.repeat(17)}`,
      pauses: [{ cause: 'pause', fromDate: '2026-12-22', toDate: '2027-01-06' }],
    });

    const runtime = await launchWithImport(csv);

    expect(listSummaries(runtime)).toMatchObject([{ status: 'active', progress: { streak: 1 } }]);
  });

  test('takes a paused row before the last date as a rest day', async () => {
    const csv = buildSundeckCsv(
      'Walk,2027-01-07,done',
      'Walk,2027-01-06,paused',
      'Walk,2027-01-05,done',
    );

    const runtime = await launchWithImport(csv);

    expect(listSummaries(runtime)).toMatchObject([{ status: 'active', progress: { streak: 2 } }]);
  });

  test('keeps a habit that has never been due', async () => {
    const csv = await exportCsv({ title: 'Walk', weekdays: toWeekdayMask([1]) });

    const runtime = await relaunchRuntime(await launchWithImport(csv));

    expect(listTitles(runtime)).toEqual(['Walk']);
  });

  test('gives every day to a habit whose rows are a week of rest days', async () => {
    const rows = listDates('2027-01-01', '2027-01-07').map((date) => `Walk,${date},rest`);

    const runtime = await launchWithImport(buildSundeckCsv(...rows));

    expect(listSummaries(runtime)[0].weekdays).toBe(EVERY_DAY);
  });

  test('does not turn a ring habit into a manual one', async () => {
    const csv = await exportCsv({ title: 'Walk' }, buildRingHabit('ring_move', { history: 'xx' }));

    expect(listTitles(await launchWithImport(csv))).toEqual(['Walk']);
  });

  test('does not complete a ring card', async () => {
    const runtime = await launchRuntime({
      habits: [buildRingHabit('ring_move', { history: '-' })],
    });

    await importFile(runtime, buildSundeckCsv('Move ring,2027-01-07,done'));

    expect(getSummary(runtime, 'ring_move').progress.streak).toBe(0);
  });
});

describe('the preview', () => {
  test('proposes weekdays only for a new, active habit', async () => {
    const { catalog } = (await launchRuntime({ habits: [{ title: 'Read' }] })).store.getState();
    const zip = buildLoopZip(
      { Name: 'Run' },
      { Name: 'Read' },
      { Name: 'Swim', 'Archived?': true },
    );

    expect(buildImportPreview(parseFile(zip), catalog).habits).toMatchObject([
      { title: 'Run', status: 'new', proposedWeekdays: EVERY_DAY },
      { title: 'Read', status: 'existing', proposedWeekdays: null },
      { title: 'Swim', status: 'archived', proposedWeekdays: null },
    ]);
  });

  test('counts completions, and not excused days', () => {
    expect(
      buildImportPreview(parseFile(STRETCH_ZIP), EMPTY_CATALOG).habits[0].completionCount,
    ).toBe(3);
  });

  test('reports a name above the title limit', () => {
    const content = parseFile(buildLoopZip({ Name: 'a'.repeat(41) }));

    expect(buildImportPreview(content, EMPTY_CATALOG).omissions).toContain('longTitles');
  });
});
