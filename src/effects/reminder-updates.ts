import type { Unsubscribe } from '@/services/lifecycle';
import { refreshNotificationPermission } from '@/stores/reminder-actions';
import type { Runtime } from '@/stores/runtime';
import { selectVoice } from '@/stores/selectors';

import { createReminderScheduler } from './reminder-scheduler';
import { combineSubscriptions, runOnChange } from './subscriptions';

/** Keeps the reminders current: at launch, on foreground, and after each change is stored. */
export function startReminderUpdates(runtime: Runtime): Unsubscribe {
  const scheduler = createReminderScheduler(runtime);
  return combineSubscriptions([
    runOnChange(
      runtime,
      'Notification permission check',
      (state) => [state.foregroundCount],
      () => refreshNotificationPermission(runtime),
    ),
    runOnChange(
      runtime,
      'Reminder update',
      (state) => [
        state.catalog,
        state.months,
        state.today,
        state.timeZone,
        state.foregroundCount,
        state.notificationPermission,
        state.hasSaveFailed,
        selectVoice(state),
      ],
      async () => {
        // Reminders follow the stored data, so they wait for the retry of a failed write.
        if (runtime.store.getState().hasSaveFailed) return;
        await runtime.repository.flush();
        await scheduler.updateReminders();
      },
    ),
  ]);
}
