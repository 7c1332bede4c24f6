import type { CardKey } from '@/domain/month-history';
import { parseReminderId } from '@/domain/reminders/reminder-ids';
import type { NotificationResponse } from '@/services/notifications';

import { applyCardAction } from './deck-actions';
import { refreshClock } from './launch-actions';
import type { Runtime } from './runtime';
import { selectHabitSummary } from './selectors';

export async function refreshNotificationPermission({ services, store }: Runtime): Promise<void> {
  store.setState({ notificationPermission: await services.notifications.getPermission() });
}

/** Shows the system prompt, unless the user has already given a final answer. */
export async function requestNotificationPermission({ services, store }: Runtime): Promise<void> {
  store.setState({ notificationPermission: await services.notifications.requestPermission() });
}

/**
 * Done completes the card of the reminder's own date, and a tap brings today's card to the top.
 * Returns the key of that card, or null when its habit no longer exists.
 */
export async function applyReminderResponse(
  runtime: Runtime,
  { notificationId, action }: NotificationResponse,
): Promise<CardKey | null> {
  // The response can precede the foreground event, when `today` is still the day of the last use.
  await refreshClock(runtime);

  const state = runtime.store.getState();
  const cardKey = parseReminderId(notificationId);
  if (!cardKey || !selectHabitSummary(state, cardKey.habitId)) return null;

  if (action === 'done') await applyCardAction(runtime, { ...cardKey, action });
  else if (cardKey.date === state.today) runtime.store.setState({ frontHabitId: cardKey.habitId });
  return cardKey;
}
