import { startCompanionUpdates } from '@/effects/companion-updates';
import { refreshEntitlement } from '@/stores/entitlement-actions';
import { deleteLocalData } from '@/stores/launch-actions';
import { updateProfile } from '@/stores/profile-actions';

import { buildCommand, getCompanionState, PRO_SEED } from './support';
import { TEST_DATE } from '../fakes/fake-clock';
import {
  completeToday,
  getDeckTitles,
  launchRuntime,
  moveToDate,
  type TestRuntime,
} from '../support/test-runtime';

let runtime: TestRuntime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchRuntime(PRO_SEED);
  startCompanionUpdates(runtime);
  await jest.runAllTimersAsync();
});

afterEach(() => jest.useRealTimers());

function getPublishedDay() {
  return getCompanionState(runtime).snapshot?.days[0];
}

function getPublishedJson() {
  return JSON.stringify(getCompanionState(runtime).snapshot);
}

async function completeWalk() {
  await completeToday(runtime, 'Walk');
  await jest.runAllTimersAsync();
}

test('publishes a snapshot at launch', () => {
  expect(getPublishedDay()).toMatchObject({ date: TEST_DATE, doneCount: 0, dueCount: 2 });
});

test('publishes the result of a swipe', async () => {
  await completeWalk();

  expect(getPublishedDay()?.doneCount).toBe(1);
});

test('does not publish a swipe whose write is not stored', async () => {
  runtime.services.storage.remainingWriteCount = 0;

  await completeWalk();

  expect(getPublishedDay()?.doneCount).toBe(0);
});

test('publishes a swipe once the retry of its write succeeds', async () => {
  runtime.services.storage.remainingWriteCount = 0;
  await completeWalk();

  runtime.services.storage.remainingWriteCount = Infinity;
  await runtime.repository.flush();
  await jest.runAllTimersAsync();

  expect(getPublishedDay()?.doneCount).toBe(1);
});

test('does not send an unchanged snapshot again', async () => {
  updateProfile(runtime, { firstName: 'Noor' });
  await jest.runAllTimersAsync();

  expect(getCompanionState(runtime).publishCount).toBe(1);
});

test('publishes a new personal word', async () => {
  updateProfile(runtime, { personalWord: 'Onward' });
  await jest.runAllTimersAsync();

  expect(getPublishedJson()).toContain('Onward');
});

test('starts the snapshot at the new date after midnight', async () => {
  await moveToDate(runtime, '2027-01-09');
  await jest.runAllTimersAsync();

  expect(getPublishedDay()?.date).toBe('2027-01-09');
});

test('retries a failed publication on the next foreground', async () => {
  jest
    .spyOn(runtime.services.companions, 'publishSnapshot')
    .mockRejectedValueOnce(new Error('Disk full'));
  await completeWalk();

  runtime.store.setState({ foregroundCount: 1 });
  await jest.runAllTimersAsync();

  expect(getPublishedDay()?.doneCount).toBe(1);
});

test('applies a command that arrives while the app is running', async () => {
  runtime.services.companions.sendCommand(buildCommand({ habitId: 'Walk', action: 'done' }));
  await jest.runAllTimersAsync();

  expect(getDeckTitles(runtime)).toEqual(['Read']);
});

test('withdraws the cards when Pro lapses', async () => {
  runtime.services.billing.setState({ ownedPlan: null });
  await refreshEntitlement(runtime);
  await jest.runAllTimersAsync();

  expect(getPublishedDay()).toMatchObject({ dueCount: 2, cards: [] });
});

test('clears the companions after Delete all data', async () => {
  await deleteLocalData(runtime);
  await jest.runAllTimersAsync();

  expect(getPublishedJson()).not.toMatch(/Walk|Read/);
  expect(getPublishedDay()?.notice.title).toBe('Set up Sundeck on your phone');
});

test('stores nothing for a command that arrives after Delete all data', async () => {
  await deleteLocalData(runtime);

  runtime.services.companions.sendCommand(buildCommand());
  await jest.runAllTimersAsync();

  expect([...runtime.services.storage.items.keys()]).toEqual(['sundeck/schemaVersion']);
});
