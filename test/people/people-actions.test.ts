import { getDeletedIds } from '@/domain/catalog';
import { deleteGoal, deletePerson, saveGoal, savePerson } from '@/stores/people-actions';

import {
  getSummary,
  launchRuntime,
  relaunchRuntime,
  type TestRuntime,
} from '../support/test-runtime';

function launchWithEntries() {
  return launchRuntime({
    isPro: true,
    people: [{ name: 'Sam', relation: 'child' }],
    goals: ['To hike the ridge'],
    habits: [{ title: 'Read', personId: 'Sam', reason: 'Bedtime stories' }],
  });
}

async function readStoredCatalog(runtime: TestRuntime) {
  return (await relaunchRuntime(runtime)).store.getState().catalog;
}

test('stores a new person with a trimmed name', async () => {
  const runtime = await launchWithEntries();

  savePerson(runtime, { name: '  Miso ', relation: 'pet' });

  const { people } = await readStoredCatalog(runtime);
  expect(people).toMatchObject([{ name: 'Sam' }, { name: 'Miso', relation: 'pet' }]);
});

test('an edit keeps the id and createdAt, and advances updatedAt', async () => {
  const runtime = await launchWithEntries();
  const updatedAt = runtime.services.clock.timestamp;

  saveGoal(runtime, { id: 'goal-0', reasonText: 'To swim the lake' });

  const { goals } = await readStoredCatalog(runtime);
  expect(goals).toEqual([
    { id: 'goal-0', reasonText: 'To swim the lake', createdAt: 1, updatedAt },
  ]);
});

test('rejects a goal of 141 characters', async () => {
  const runtime = await launchWithEntries();

  expect(() => saveGoal(runtime, { reasonText: 'a'.repeat(141) })).toThrow('140 characters');
});

test('deleting a person clears the link and keeps the reason', async () => {
  const runtime = await launchWithEntries();

  deletePerson(runtime, 'Sam');

  const { habits } = await readStoredCatalog(runtime);
  expect(habits).toMatchObject([{ personId: null, reason: 'Bedtime stories' }]);
});

test('deleting a person does not advance the updatedAt of a linked habit', async () => {
  const runtime = await launchWithEntries();

  deletePerson(runtime, 'Sam');

  expect(getSummary(runtime, 'Read').habit.updatedAt).toBe(1);
});

test('a deletion leaves a tombstone', async () => {
  const runtime = await launchWithEntries();

  deletePerson(runtime, 'Sam');
  deleteGoal(runtime, 'goal-0');

  expect(getDeletedIds(await readStoredCatalog(runtime))).toEqual(new Set(['Sam', 'goal-0']));
});

test('saves a person who was deleted during the edit under a new id', async () => {
  const runtime = await launchWithEntries();
  deletePerson(runtime, 'Sam');

  savePerson(runtime, { id: 'Sam', name: 'Sammy', relation: 'child' });

  expect((await readStoredCatalog(runtime)).people).toMatchObject([{ id: 'id-1', name: 'Sammy' }]);
});
