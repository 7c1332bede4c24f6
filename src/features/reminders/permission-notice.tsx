import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { requestNotificationPermission } from '@/stores/reminder-actions';
import { logFailure } from '@/stores/runtime';
import { useAppState, useRuntime } from '@/stores/runtime-context';

/** Says why reminders cannot be delivered, and offers the fix. Renders nothing when they can. */
export function PermissionNotice(): ReactNode {
  const runtime = useRuntime();
  const permission = useAppState((state) => state.notificationPermission);
  if (permission === null || permission === 'granted') return null;

  function requestPermission(): void {
    logFailure(runtime, 'Notification permission request', requestNotificationPermission(runtime));
  }

  function openSystemSettings(): void {
    logFailure(runtime, 'Opening Settings', runtime.services.notifications.openSystemSettings());
  }

  return (
    <Notice
      icon="bell"
      title="Notifications are off"
      message="Reminders can’t reach you until you allow notifications for Sundeck."
      action={
        permission === 'requestable'
          ? { label: 'Allow notifications', onPress: requestPermission }
          : { label: 'Open Settings', onPress: openSystemSettings }
      }
    />
  );
}
