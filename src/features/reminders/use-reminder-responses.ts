import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationResponse } from '@/services/notifications';
import { applyReminderResponse } from '@/stores/reminder-actions';
import { logFailure } from '@/stores/runtime';
import { useRuntime } from '@/stores/runtime-context';

/** Applies each response to a reminder and shows its card. Call it once, inside the navigator. */
export function useReminderResponses(): void {
  const runtime = useRuntime();
  const router = useRouter();

  const handleResponse = useEffectEvent(async (response: NotificationResponse) => {
    const cardKey = await applyReminderResponse(runtime, response);
    if (!cardKey) return;

    if (cardKey.date === runtime.store.getState().today) {
      if (router.canDismiss()) router.dismissTo('/');
      else router.navigate('/');
    } else {
      // An earlier day's card has left the deck. Habit Detail shows and corrects it.
      router.navigate({ pathname: '/habit/[id]', params: { id: cardKey.habitId } });
    }
  });

  useEffect(
    () =>
      runtime.services.notifications.subscribeToResponses((response) =>
        logFailure(runtime, 'Reminder response', handleResponse(response)),
      ),
    [runtime],
  );
}
