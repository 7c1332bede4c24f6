import { getMonthKey, type LocalDate } from '@/domain/dates';
import { getCard } from '@/domain/month-history';
import { applyCardAction } from '@/stores/deck-actions';
import { updateCheckpoint } from '@/stores/history-actions';
import { loadStoredData, refreshClock } from '@/stores/launch-actions';
import { createRuntime, type Runtime } from '@/stores/runtime';
import { selectDeck, selectHabitSummaries, selectHabitSummary } from '@/stores/selectors';

import { createTestServices, type TestServices } from './test-services';
import { loadSeed } from '../../dev/scenarios/load-scenario';
import type { SeedData } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';

export type TestRuntime = Runtime & { services: TestServices };

/** Loads the stores without starting effects. A null `seed` keeps what storage already holds. */
export async function launchRuntime(
  seed: SeedData | null = {},
  services = createTestServices(),
): Promise<TestRuntime> {
  if (seed) await loadSeed(services, seed);
  const runtime = { ...createRuntime(services), services };
  await loadStoredData(runtime);
  if (runtime.store.getState().loadStatus === 'ready') await updateCheckpoint(runtime);
  await runtime.repository.flush();
  return runtime;
}

/** Waits for the queued writes, then launches a new runtime on the same services. */
export async function relaunchRuntime(runtime: TestRuntime) {
  await runtime.repository.flush();
  return launchRuntime(null, runtime.services);
}

/** Sets the clock, and updates the runtime as its effects would on foreground. */
export async function moveToDate(runtime: TestRuntime, date: LocalDate, time?: string) {
  runtime.services.clock.setLocalTime(date, time);
  await refreshClock(runtime);
  await updateCheckpoint(runtime);
}

export function getSummary(runtime: Runtime, habitId: string) {
  const summary = selectHabitSummary(runtime.store.getState(), habitId);
  if (!summary) throw new Error(`No habit has the id "${habitId}"`);
  return summary;
}

/** Returns the titles of the unfinished cards, top card first. */
export function getDeckTitles(runtime: Runtime) {
  return selectDeck(runtime.store.getState()).remaining.map(({ habit }) => habit.title);
}

/** Returns the title of every habit in `sortOrder`, archived ones included. */
export function getHabitTitles(runtime: Runtime) {
  return selectHabitSummaries(runtime.store.getState()).map(({ habit }) => habit.title);
}

/** Returns the stored card, or undefined when no action has touched it. */
export async function readCard(runtime: Runtime, habitId: string, date = TEST_DATE) {
  return getCard(await runtime.repository.readMonth(getMonthKey(date)), { habitId, date });
}

export function getStreak(runtime: Runtime, habitId: string) {
  return getSummary(runtime, habitId).progress.streak;
}

export function completeToday(runtime: Runtime, habitId: string) {
  return applyCardAction(runtime, {
    habitId,
    date: runtime.store.getState().today,
    action: 'done',
  });
}

export function skipToday(runtime: Runtime, habitId: string) {
  return applyCardAction(runtime, {
    habitId,
    date: runtime.store.getState().today,
    action: 'skip',
  });
}
