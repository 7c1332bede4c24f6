import { buildImportPreview } from '@/domain/backup/import-preview';
import { EMPTY_CATALOG } from '@/domain/catalog';
import { EVERY_DAY, toWeekdayMask } from '@/domain/weekdays';
import { correctCard } from '@/stores/deck-actions';
import { deleteHabit, updateHabit } from '@/stores/habit-actions';
import { purgeDeletedCards } from '@/stores/history-actions';

import { importFile, launchWithImport, listSummaries, parseFile } from './backup-support';
import { buildHabitBullCsv, buildLoopZip, buildSundeckCsv } from './file-builders';
import {
  getDeckTitles,
  getHabitTitles,
  getStreak,
  getSummary,
  launchRuntime,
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

test('derives an id from the source and the name that no release may change', async () => {
  const runtime = await launchWithImport(STRETCH_ZIP);

  expect(listSummaries(runtime)[0].habit.id).toBe(LOOP_STRETCH_ID);
});

test('a Loop streak continues over an excused day and ends at a day without a row', async () => {
  const runtime = await launchWithImport(STRETCH_ZIP);

  expect(getStreak(runtime, LOOP_STRETCH_ID)).toBe(2);
});

test('the chosen weekdays do not rescore a Loop history', async () => {
  const weekdays = toWeekdayMask([0, 6]);

  const runtime = await launchWithImport(STRETCH_ZIP, { [LOOP_STRETCH_ID]: weekdays });

  expect(getSummary(runtime, LOOP_STRETCH_ID)).toMatchObject({ weekdays, progress: { streak: 2 } });
});

test('the chosen weekdays give a HabitBull history its rest days', async () => {
  const csv = buildHabitBullCsv(['Run', '2027-01-04', 1], ['Run', '2027-01-06', 1]);

  const runtime = await launchWithImport(csv, { [HABITBULL_RUN_ID]: toWeekdayMask([1, 3]) });

  expect(getStreak(runtime, HABITBULL_RUN_ID)).toBe(2);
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

  expect(getHabitTitles(runtime)).toEqual(['🌞'.repeat(40)]);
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

    expect(getStreak(runtime, LOOP_STRETCH_ID)).toBe(0);
  });

  test('restores a deleted habit', async () => {
    const runtime = await launchWithImport(STRETCH_ZIP);
    deleteHabit(runtime, LOOP_STRETCH_ID);
    await purgeDeletedCards(runtime);

    await importFile(runtime, STRETCH_ZIP);

    expect(getStreak(runtime, LOOP_STRETCH_ID)).toBe(2);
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

    expect(getStreak(runtime, 'Walk')).toBe(2);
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

  test('says that a habit arrives paused', () => {
    const content = parseFile(buildSundeckCsv('Walk,2027-01-08,paused'));

    expect(buildImportPreview(content, EMPTY_CATALOG).habits[0].status).toBe('paused');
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
