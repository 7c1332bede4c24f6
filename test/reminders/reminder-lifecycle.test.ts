import {
  getNotifications,
  launchWithReminders,
  listScheduledIds,
  resumeAt,
  TODAY_ID,
  WALK,
} from './reminder-runtime';
import { createFakeClock, TEST_DATE } from '../fakes/fake-clock';
import { resumeRuntime } from '../support/effects';
import { createTestServices } from '../support/test-services';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the time', () => {
  test('is local 15:00 after a time zone change and the next foreground', async () => {
    const runtime = await launchWithReminders();

    runtime.services.clock.timeZone = 'America/Chicago';
    await resumeAt(runtime, TEST_DATE, '06:00');

    expect(getNotifications(runtime).scheduled[0].fireAt).toBe(
      Date.parse('2027-01-08T15:00-06:00'),
    );
  });

  test('stays at local 15:00 across a DST change', async () => {
    const clock = createFakeClock('2026-10-24', '09:00', 'Europe/Berlin');

    const runtime = await launchWithReminders({ services: createTestServices({ clock }) });

    expect(getNotifications(runtime).scheduled.slice(0, 2)).toMatchObject([
      { fireAt: Date.parse('2026-10-24T15:00+02:00') },
      { fireAt: Date.parse('2026-10-25T15:00+01:00') },
    ]);
  });

  test('is never in the past during the hour that DST repeats', async () => {
    const clock = createFakeClock('2026-10-25', '00:00', 'Europe/Berlin');
    clock.timestamp = Date.parse('2026-10-25T02:10+01:00');
    const seed = { habits: [{ ...WALK, reminderTime: '02:30' }] };

    const runtime = await launchWithReminders({ seed, services: createTestServices({ clock }) });

    expect(listScheduledIds(runtime)[0]).toBe('Walk:2026-10-26');
  });
});

describe('a return to the foreground', () => {
  test('refills the schedule to 60', async () => {
    const runtime = await launchWithReminders();

    await resumeAt(runtime, '2027-01-12', '09:00');

    expect(listScheduledIds(runtime)).toHaveLength(60);
  });

  test('dismisses the delivered reminders from before yesterday', async () => {
    const runtime = await launchWithReminders();

    await resumeAt(runtime, '2027-01-12', '16:00');

    const deliveredIds = getNotifications(runtime).delivered.map(({ id }) => id);
    expect(deliveredIds).toEqual(['Walk:2027-01-11', 'Walk:2027-01-12']);
  });

  test('keeps a reminder that the system is late to deliver', async () => {
    const runtime = await launchWithReminders();

    runtime.services.clock.setLocalTime(TEST_DATE, '15:03');
    await resumeRuntime(runtime);

    expect(listScheduledIds(runtime)).toContain(TODAY_ID);
  });

  test('schedules the reminders after the user allows them in Settings', async () => {
    const runtime = await launchWithReminders({ permission: 'denied' });

    runtime.services.notifications.store.setState({ permission: 'granted' });
    await resumeAt(runtime, TEST_DATE, '09:05');

    expect(listScheduledIds(runtime)).toHaveLength(60);
  });
});

describe('a launch', () => {
  test('neither prompts nor schedules without the permission', async () => {
    const runtime = await launchWithReminders({ permission: 'requestable' });

    expect(getNotifications(runtime)).toMatchObject({ permission: 'requestable', scheduled: [] });
  });

  test('cancels today’s reminder when its time has passed in a new time zone', async () => {
    const { services } = await launchWithReminders();

    services.clock.timeZone = 'Asia/Tokyo';
    const runtime = await launchWithReminders({ services });

    expect(listScheduledIds(runtime)).not.toContain(TODAY_ID);
  });

  test('keeps the delivered reminder of an open card', async () => {
    const { services } = await launchWithReminders();

    services.clock.setLocalTime(TEST_DATE, '16:00');
    services.notifications.deliverDueNotifications();
    const runtime = await launchWithReminders({ services });

    expect(getNotifications(runtime).delivered).toMatchObject([{ id: TODAY_ID }]);
  });

  test('cancels an obsolete reminder of an earlier launch', async () => {
    const { services } = await launchWithReminders();

    const seed = { habits: [{ ...WALK, title: 'Read' }] };
    const runtime = await launchWithReminders({ seed, services });

    expect(listScheduledIds(runtime)).not.toContain(TODAY_ID);
  });
});
