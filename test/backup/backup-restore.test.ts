import { correctCard, undoCardAction } from '@/stores/deck-actions';
import { buildBackupText } from '@/stores/export-actions';
import { archiveHabits, deleteHabit } from '@/stores/habit-actions';
import { purgeDeletedCards } from '@/stores/history-actions';
import { selectFirstName } from '@/stores/selectors';

import { importFile, listSummaries } from './backup-support';
import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import type { SeedData } from '../../dev/scenarios/seed-data';
import {
  getHabitTitles,
  getStreak,
  getSummary,
  launchRuntime,
  moveToDate,
  skipToday,
} from '../support/test-runtime';

const FOUR_HABITS = ['Walk', 'Read', 'Train', 'Breathe'].map((title) => ({ title }));

async function exportBackup(seed: SeedData) {
  return buildBackupText(await launchRuntime(seed));
}

test('restores a habit that was deleted since, with its streak', async () => {
  const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'x'.repeat(20) }] });
  const backup = await buildBackupText(runtime);
  deleteHabit(runtime, 'Walk');
  await purgeDeletedCards(runtime);

  await importFile(runtime, backup);

  expect(getStreak(runtime, 'Walk')).toBe(20);
});

test('keeps a habit that was deleted on the phone that made the backup', async () => {
  const oldPhone = await launchRuntime({ habits: [{ title: 'Walk' }] });
  deleteHabit(oldPhone, 'Walk');
  const runtime = await launchRuntime({ habits: [{ title: 'Walk' }] });

  await importFile(runtime, await buildBackupText(oldPhone));

  expect(getHabitTitles(runtime)).toEqual(['Walk']);
});

test('clears the tombstone of every id in the file, for deletions that only the cloud has', async () => {
  const backup = await exportBackup({
    habits: [{ title: 'Walk' }],
    people: [{ name: 'Sam', relation: 'child' }],
    goals: ['To hike'],
  });
  const runtime = await launchRuntime(null);

  await importFile(runtime, backup);

  const updatedAt = runtime.services.clock.timestamp;
  expect(runtime.store.getState().catalog.tombstones).toEqual(
    ['Walk', 'Sam', 'goal-0'].map((recordId) => ({ recordId, isDeleted: false, updatedAt })),
  );
});

test('keeps a completion when the backup has a newer miss', async () => {
  const seed = { habits: [{ title: 'Walk', history: 'xxx' }] };
  const otherPhone = await launchRuntime(seed);
  await correctCard(otherPhone, { habitId: 'Walk', date: '2027-01-07' }, false);
  const runtime = await launchRuntime(seed);

  await importFile(runtime, await buildBackupText(otherPhone));

  expect(getStreak(runtime, 'Walk')).toBe(3);
});

test('does not let Undo remove an imported completion', async () => {
  const backup = await exportBackup({ habits: [{ title: 'Walk', todayCard: { state: 'done' } }] });
  const runtime = await launchRuntime({ habits: [{ title: 'Walk' }] });
  await skipToday(runtime, 'Walk');

  await importFile(runtime, backup);
  undoCardAction(runtime);

  expect(getSummary(runtime, 'Walk').outcome).toBe('done');
});

test('keeps a title that was edited after the backup', async () => {
  const backup = await exportBackup({ habits: [{ id: 'walk', title: 'Walk', updatedAt: 5 }] });
  const runtime = await launchRuntime({ habits: [{ id: 'walk', title: 'Hike', updatedAt: 6 }] });

  await importFile(runtime, backup);

  expect(getHabitTitles(runtime)).toEqual(['Hike']);
});

test('keeps the name from onboarding when neither profile was edited', async () => {
  const backup = await exportBackup({ profile: { firstName: 'Anna', updatedAt: 0 } });
  const runtime = await launchRuntime({ profile: { firstName: 'Annie', updatedAt: 0 } });

  await importFile(runtime, backup);

  expect(selectFirstName(runtime.store.getState())).toBe('Annie');
});

test('adds a fifth free habit last, read-only and with its streak', async () => {
  const backup = await exportBackup({ habits: [{ title: 'Swim', history: 'xxx' }] });
  const runtime = await launchRuntime({ habits: FOUR_HABITS });

  await importFile(runtime, backup);

  expect(listSummaries(runtime)[4]).toMatchObject({
    habit: { title: 'Swim' },
    status: 'readOnly',
    progress: { streak: 3 },
  });
});

test('keeps the streak of a habit that was read-only from before the export until the import', async () => {
  const gatePause = { cause: 'proGate', fromDate: '2027-01-05', toDate: null } as const;
  const backup = await exportBackup({
    habits: [...FOUR_HABITS, { title: 'Swim', history: 'xxxxx---', pauses: [gatePause] }],
  });
  const runtime = await launchRuntime({ isPro: true });
  await moveToDate(runtime, '2027-01-11');

  await importFile(runtime, backup);

  expect(getSummary(runtime, 'Swim')).toMatchObject({ status: 'active', progress: { streak: 5 } });
});

test('does not restore a Pro gate pause that ended on the day of the export', async () => {
  const runtime = await launchRuntime({
    habits: [...FOUR_HABITS, { title: 'Swim', history: 'xxx' }],
  });
  const backup = await buildBackupText(runtime);
  archiveHabits(runtime, ['Walk']);
  await moveToDate(runtime, '2027-01-11');

  await importFile(runtime, backup);

  expect(getStreak(runtime, 'Swim')).toBe(0);
});

test('does not let an open Pro gate pause excuse a local habit’s misses after the export', async () => {
  const gatePause = { cause: 'proGate', fromDate: '2027-01-05', toDate: null } as const;
  const swim = { title: 'Swim', history: 'xxxxx---' };
  const backup = await exportBackup({ habits: [...FOUR_HABITS, { ...swim, pauses: [gatePause] }] });
  const runtime = await launchRuntime({ isPro: true, habits: [swim] });
  await moveToDate(runtime, '2027-01-11');

  await importFile(runtime, backup);

  expect(getStreak(runtime, 'Swim')).toBe(0);
});

test('restores the streak of a ring habit', async () => {
  const backup = await exportBackup({
    isPro: true,
    habits: [buildRingHabit('ring_move', { history: 'xxx' })],
    deviceValues: { health: buildHealthState(['ring_move']) },
  });
  const runtime = await launchRuntime({ isPro: true });

  await importFile(runtime, backup);

  expect(getStreak(runtime, 'ring_move')).toBe(3);
});

test('counts only the habits and completions that the device lacked', async () => {
  const backup = await exportBackup({
    habits: [
      { title: 'Walk', history: 'xxx' },
      { title: 'Read', history: 'xx' },
    ],
  });
  const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'x-x' }] });

  expect(await importFile(runtime, backup)).toEqual({ habitCount: 1, completionCount: 3 });
});
