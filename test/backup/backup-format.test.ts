import { buildBackupText } from '@/stores/export-actions';
import { deleteHabit } from '@/stores/habit-actions';

import { getImportProblem, importFile } from './backup-support';
// Frozen: every later release must open this file unchanged.
import versionOneBackup from './fixtures/backup-version-1.json';
import { buildHealthState } from '../../dev/scenarios/health-seed';
import { getStreak, launchRuntime } from '../support/test-runtime';

const VERSION_ONE_TEXT = JSON.stringify(versionOneBackup);

describe('a version 1 backup', () => {
  test('restores its profile, habits, people and goals', async () => {
    const runtime = await launchRuntime(null);

    await importFile(runtime, VERSION_ONE_TEXT);

    expect(runtime.store.getState().catalog).toMatchObject({
      profile: { firstName: 'Noor', voice: 'direct', personalWord: 'Steady' },
      habits: [
        { title: 'Read 20 pages', reminderTime: '20:30', personId: 'sam' },
        { kind: 'ring_move' },
      ],
      people: [{ name: 'Sam', relation: 'child' }],
      goals: [{ reasonText: 'To hike the whole ridge in June.' }],
    });
  });

  test('restores a streak across a pause, an excused day and a schedule edit', async () => {
    const runtime = await launchRuntime(null);

    await importFile(runtime, VERSION_ONE_TEXT);

    expect(getStreak(runtime, 'read')).toBe(2);
  });
});

test('exports neither the entitlement nor health data', async () => {
  const runtime = await launchRuntime({
    isPro: true,
    deviceValues: { health: buildHealthState() },
  });

  const backup = JSON.parse(await buildBackupText(runtime));

  expect(Object.keys(backup)).toEqual(['format', 'version', 'exportDate', 'catalog', 'months']);
});

test('exports nothing of a deleted habit whose cards are not purged yet', async () => {
  const runtime = await launchRuntime({ habits: [{ title: 'Secret', history: 'xxx' }] });
  deleteHabit(runtime, 'Secret');

  expect(await buildBackupText(runtime)).not.toContain('Secret');
});

test('does not accept an entitlement from a file', async () => {
  const runtime = await launchRuntime(null);
  const lastCheckedAt = runtime.services.clock.timestamp;
  const entitlement = { active: true, plan: 'lifetime', expiresAt: null, lastCheckedAt };

  await importFile(runtime, JSON.stringify({ ...versionOneBackup, entitlement }));

  expect(runtime.store.getState().entitlement).toBeNull();
});

test('refuses a newer version before validating its records', () => {
  const text = JSON.stringify({ format: 'sundeck-backup', version: 2, records: [] });

  expect(getImportProblem(text)).toEqual({ code: 'newerBackup' });
});

test('refuses JSON of another format', () => {
  expect(getImportProblem('{"habits": []}')).toEqual({ code: 'unknownFormat' });
});

test('refuses a truncated backup', () => {
  expect(getImportProblem(VERSION_ONE_TEXT.slice(0, -40))).toEqual({ code: 'damagedJson' });
});

test.each([
  ['"sceneId":"cabin"', '"sceneId":"moon"', 'catalog.habits.0.sceneId'],
  ['"state":"excused"', '"state":7', 'months.2026-12.cards.read.31'],
  ['"sortOrder":1', '"sortOrder":1e999', 'catalog.habits.1.sortOrder'],
])('names the path when %s becomes %s', (validText, invalidText, path) => {
  const text = VERSION_ONE_TEXT.replace(validText, invalidText);

  expect(getImportProblem(text)).toEqual({ code: 'invalidBackup', path });
});
