import { startClockUpdates } from '@/effects/clock-updates';
import { startReminderUpdates } from '@/effects/reminder-updates';
import type { NotificationPermission } from '@/services/notifications';

import type { SeedData } from '../../dev/scenarios/seed-data';
import { flushEffects, resumeRuntime } from '../support/effects';
import { completeToday, launchRuntime, type TestRuntime } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

export const WALK = { title: 'Walk', reminderTime: '15:00' };
export const TODAY_ID = 'Walk:2027-01-08';

export async function launchWithReminders({
  seed = { habits: [WALK] } as SeedData,
  services = createTestServices(),
  permission = 'granted' as NotificationPermission,
} = {}) {
  services.notifications.store.setState({ permission });
  const runtime = await launchRuntime(seed, services);
  startClockUpdates(runtime);
  startReminderUpdates(runtime);
  await flushEffects();
  return runtime;
}

export async function resumeAt(runtime: TestRuntime, date: string, time: string) {
  runtime.services.clock.setLocalTime(date, time);
  runtime.services.notifications.deliverDueNotifications();
  await resumeRuntime(runtime);
}

export async function completeHabit(runtime: TestRuntime, habitId = 'Walk') {
  await completeToday(runtime, habitId);
  await flushEffects();
}

export function getNotifications(runtime: TestRuntime) {
  return runtime.services.notifications.store.getState();
}

export function listScheduledIds(runtime: TestRuntime) {
  return getNotifications(runtime).scheduled.map(({ id }) => id);
}

/** Returns an array that receives the name of each later call to the notification service. */
export function recordCalls({ services: { notifications } }: TestRuntime) {
  const callNames: string[] = [];
  for (const [name, method] of Object.entries(notifications)) {
    if (typeof method !== 'function') continue;
    Reflect.set(notifications, name, (...parameters: unknown[]) => {
      callNames.push(name);
      return method(...parameters);
    });
  }
  return callNames;
}
