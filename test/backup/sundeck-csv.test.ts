import { listDates } from '@/domain/dates';
import { EVERY_DAY, toWeekdayMask } from '@/domain/weekdays';

import { exportCsv, importFile, launchWithImport, listSummaries } from './backup-support';
import { buildSundeckCsv } from './file-builders';
import { buildRingHabit } from '../../dev/scenarios/health-seed';
import { TEST_DATE } from '../fakes/fake-clock';
import {
  getHabitTitles,
  getStreak,
  launchRuntime,
  moveToDate,
  relaunchRuntime,
} from '../support/test-runtime';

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

    expect(getHabitTitles(runtime)).toEqual(['Walk']);
  });

  test('gives every day to a habit whose rows are a week of rest days', async () => {
    const rows = listDates('2027-01-01', '2027-01-07').map((date) => `Walk,${date},rest`);

    const runtime = await launchWithImport(buildSundeckCsv(...rows));

    expect(listSummaries(runtime)[0].weekdays).toBe(EVERY_DAY);
  });

  test('does not turn a ring habit into a manual one', async () => {
    const csv = await exportCsv({ title: 'Walk' }, buildRingHabit('ring_move', { history: 'xx' }));

    expect(getHabitTitles(await launchWithImport(csv))).toEqual(['Walk']);
  });

  test('does not complete a ring card', async () => {
    const runtime = await launchRuntime({
      habits: [buildRingHabit('ring_move', { history: '-' })],
    });

    await importFile(runtime, buildSundeckCsv('Move ring,2027-01-07,done'));

    expect(getStreak(runtime, 'ring_move')).toBe(0);
  });
});
