import type { Timestamp } from '@/domain/dates';
import { getReminderLine } from '@/domain/lines/line-selection';
import {
  isReminderActionable,
  listRequiredReminders,
  type Reminder,
} from '@/domain/reminders/required-reminders';
import type { AppState } from '@/stores/app-state';
import {
  selectHasReminders,
  selectReminderContext,
  type ReminderContext,
} from '@/stores/reminder-selectors';
import type { Runtime } from '@/stores/runtime';
import { selectHabitSummaries } from '@/stores/selectors';

/** A notification that the system holds, scheduled or delivered. */
interface KnownNotification {
  fireAt: Timestamp;
  /** What this process scheduled it from. */
  source: { reminder: Reminder; context: ReminderContext } | null;
}

/**
 * A notification from an earlier launch is scheduled again when it is still required: after a
 * force stop, Android lists it although its alarm is gone.
 */
const FROM_EARLIER_LAUNCH: KnownNotification = { fireAt: 0, source: null };

export interface ReminderScheduler {
  /** Makes the system's notifications match the state. It never prompts. Calls must not overlap. */
  updateReminders(): Promise<void>;
}

/** Reads the system's notifications once, and from then on makes a call only for a difference. */
export function createReminderScheduler({ services, store }: Runtime): ReminderScheduler {
  const { clock, notifications } = services;
  const knownById = new Map<string, KnownNotification>();
  let hasReadSystem = false;

  async function reconcileEarlierNotifications(requiredIds: Set<string>): Promise<void> {
    for (const id of await notifications.listNotificationIds()) {
      // After a time zone change, a reminder whose local time has passed can still be scheduled.
      if (!requiredIds.has(id)) await notifications.cancelNotification(id);
      knownById.set(id, FROM_EARLIER_LAUNCH);
    }
    hasReadSystem = true;
  }

  async function removeObsoleteNotifications(
    requiredIds: Set<string>,
    state: AppState,
  ): Promise<void> {
    for (const [id, { fireAt }] of knownById) {
      if (requiredIds.has(id)) continue;

      // Android's alarms are inexact, so an elapsed notification is delivered or about to be.
      const hasElapsed = fireAt <= clock.getTimestamp();
      if (hasElapsed && isReminderActionable(id, selectHabitSummaries(state), state.today))
        continue;

      await notifications.cancelNotification(id);
      if (hasElapsed) await notifications.dismissNotification(id);
      knownById.delete(id);
    }
  }

  function isUpToDate({ id, time, title }: Reminder, context: ReminderContext): boolean {
    const source = knownById.get(id)?.source;
    return (
      source?.context === context &&
      source.reminder.time === time &&
      source.reminder.title === title
    );
  }

  async function scheduleReminder(reminder: Reminder, context: ReminderContext): Promise<void> {
    const { id, date, time, title, hasDoneAction } = reminder;
    const fireAt = context.zoneConverter.getTimestamp(date, time);
    // In the hour that DST repeats, a later wall-clock time can be a past instant.
    if (fireAt <= clock.getTimestamp()) return;

    const body = getReminderLine(reminder, context);
    await notifications.scheduleNotification({ id, title, body, fireAt, hasDoneAction });
    knownById.set(id, { fireAt, source: { reminder, context } });
  }

  return {
    async updateReminders() {
      const state = store.getState();
      const context = selectReminderContext(state);
      const currentTime = context.zoneConverter.getLocalTime(clock.getTimestamp());
      const required = listRequiredReminders(selectHabitSummaries(state), state.today, currentTime);
      const requiredIds = new Set(required.map((reminder) => reminder.id));
      if (!hasReadSystem) await reconcileEarlierNotifications(requiredIds);

      if (!selectHasReminders(state)) {
        if (knownById.size > 0) await notifications.removeAllNotifications();
        knownById.clear();
        return;
      }

      await removeObsoleteNotifications(requiredIds, state);
      if (state.notificationPermission !== 'granted') return;

      for (const reminder of required) {
        if (!isUpToDate(reminder, context)) await scheduleReminder(reminder, context);
      }
    },
  };
}
