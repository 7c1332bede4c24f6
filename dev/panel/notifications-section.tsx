import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { createZoneConverter } from '@/domain/time-zones';
import { formatShortDate } from '@/formatting/date-text';
import type { LocalNotification } from '@/services/notifications';

import { PanelActions, PanelOptions, PanelSection } from './panel-controls';
import type { DevServices } from '../dev-services';
import type { FakeNotifications } from '../fakes/fake-notifications';

const LISTED_NOTIFICATION_COUNT = 5;

export function NotificationsSection({ services }: { services: DevServices }): ReactNode {
  return (
    <PanelSection title="Notifications">
      {services.fakeNotifications ? (
        <NotificationCenter services={services} notifications={services.fakeNotifications} />
      ) : (
        <AppText color="textSecondary">Reminders use this phone’s own notifications.</AppText>
      )}
    </PanelSection>
  );
}

interface NotificationCenterProps {
  services: DevServices;
  notifications: FakeNotifications;
}

function NotificationCenter({ services, notifications }: NotificationCenterProps): ReactNode {
  const { clock, lifecycle } = services;
  const { permission, promptAnswer, scheduled, delivered } = useStore(notifications.store);
  const { getLocalDate, getLocalTime } = createZoneConverter(clock.getTimeZone());
  const [nextNotification] = scheduled;

  function formatHeading({ title, fireAt }: LocalNotification): string {
    return `${title} · ${formatShortDate(getLocalDate(fireAt))}, ${getLocalTime(fireAt)}`;
  }

  function deliverNotification({ fireAt }: LocalNotification): void {
    clock.setTimestamp(Math.max(fireAt, clock.getTimestamp()));
    notifications.deliverDueNotifications();
    lifecycle.emitForeground();
  }

  return (
    <>
      <PanelOptions
        label="Notification permission"
        options={['requestable', 'granted', 'denied']}
        value={permission}
        onChange={(option) => {
          notifications.store.setState({ permission: option });
          lifecycle.emitForeground();
        }}
      />
      <PanelOptions
        label="Answer to the notification prompt"
        options={['granted', 'denied']}
        value={promptAnswer}
        onChange={(option) => notifications.store.setState({ promptAnswer: option })}
      />
      {delivered.slice(-LISTED_NOTIFICATION_COUNT).map((notification) => (
        <PanelActions
          key={notification.id}
          label={`Delivered: ${formatHeading(notification)}`}
          actions={{
            Tap: () =>
              notifications.emitResponse({ notificationId: notification.id, action: 'open' }),
            'Press Done': () =>
              notifications.emitResponse({ notificationId: notification.id, action: 'done' }),
          }}
        />
      ))}
      {nextNotification ? (
        <>
          <PanelActions
            label={`${scheduled.length} scheduled`}
            actions={{
              'Move the clock to the next one': () => deliverNotification(nextNotification),
            }}
          />
          <ListGroup>
            {scheduled.slice(0, LISTED_NOTIFICATION_COUNT).map((notification) => (
              <ListRow
                key={notification.id}
                label={formatHeading(notification)}
                description={notification.body}
              />
            ))}
          </ListGroup>
        </>
      ) : (
        <AppText color="textSecondary">None scheduled. Reminders need the permission.</AppText>
      )}
    </>
  );
}
