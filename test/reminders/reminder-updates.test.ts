import { LINE_TEMPLATES } from '@/domain/lines/templates';
import { startClockUpdates } from '@/effects/clock-updates';
import { startReminderUpdates } from '@/effects/reminder-updates';
import type { NotificationPermission } from '@/services/notifications';
import { applyCardAction, closeDay, undoCardAction } from '@/stores/deck-actions';
import { deleteHabit, updateHabit } from '@/stores/habit-actions';
import { deleteLocalData } from '@/stores/launch-actions';
import { updateProfile } from '@/stores/profile-actions';

import { buildHealthState } from '../../dev/scenarios/health-seed';
import type { SeedData } from '../../dev/scenarios/seed-data';
import { createFakeClock, TEST_DATE } from '../fakes/fake-clock';
import { getSummary, launchRuntime, type TestRuntime } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

const WALK = { title: 'Walk', reminderTime: '15:00' };
const TODAY_ID = 'Walk:2027-01-08';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function flushEffects() {
  return jest.advanceTimersByTimeAsync(10);
}

async function launchWithReminders({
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

async function resumeAt({ services }: TestRuntime, date: string, time: string) {
  services.clock.setLocalTime(date, time);
  services.notifications.deliverDueNotifications();
  services.lifecycle.emitForeground();
  await flushEffects();
}

async function completeHabit(runtime: TestRuntime, habitId = 'Walk') {
  await applyCardAction(runtime, { habitId, date: TEST_DATE, action: 'done' });
  await flushEffects();
}

function getNotifications(runtime: TestRuntime) {
  return runtime.services.notifications.store.getState();
}

function listScheduledIds(runtime: TestRuntime) {
  return getNotifications(runtime).scheduled.map(({ id }) => id);
}

/** Returns an array that receives the name of each later call to the notification service. */
function recordCalls({ services: { notifications } }: TestRuntime) {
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

describe('a swipe', () => {
  test('cancels only today’s reminder when the habit is done before it', async () => {
    const runtime = await launchWithReminders();
    const previousIds = listScheduledIds(runtime);

    await completeHabit(runtime);

    expect(previousIds.filter((id) => !listScheduledIds(runtime).includes(id))).toEqual([TODAY_ID]);
  });

  test.each([
    ['before', '09:00', ['cancelNotification', 'scheduleNotification']],
    ['after', '16:00', ['cancelNotification', 'dismissNotification']],
  ])('makes 2 calls %s the time of 40 daily reminders', async (_order, time, expectedCalls) => {
    const habits = Array.from({ length: 40 }, (_, index) => ({ ...WALK, title: `Walk ${index}` }));
    const runtime = await launchWithReminders({ seed: { isPro: true, habits } });
    await resumeAt(runtime, TEST_DATE, time);
    const callNames = recordCalls(runtime);

    await completeHabit(runtime, 'Walk 0');

    expect(callNames).toEqual(expectedCalls);
  });

  test('keeps the reminder while the completion is not stored', async () => {
    const runtime = await launchWithReminders();
    runtime.services.storage.remainingWriteCount = 0;

    await completeHabit(runtime);

    expect(listScheduledIds(runtime)).toContain(TODAY_ID);
  });

  test('cancels the reminder once a failed write succeeds', async () => {
    const runtime = await launchWithReminders();
    runtime.services.storage.remainingWriteCount = 0;
    await completeHabit(runtime);

    runtime.services.storage.remainingWriteCount = Infinity;
    await runtime.repository.flush();
    await flushEffects();

    expect(listScheduledIds(runtime)).not.toContain(TODAY_ID);
  });

  test('gets its reminder back after Undo', async () => {
    const runtime = await launchWithReminders();
    const { scheduled } = getNotifications(runtime);
    await completeHabit(runtime);

    undoCardAction(runtime);
    await flushEffects();

    expect(getNotifications(runtime).scheduled).toEqual(scheduled);
  });
});

describe('an edit', () => {
  test('that closes the day cancels today’s reminder', async () => {
    const runtime = await launchWithReminders();

    closeDay(runtime);
    await flushEffects();

    expect(listScheduledIds(runtime)[0]).toBe('Walk:2027-01-09');
  });

  test.each([
    [{ title: 'Hike' }, { title: 'Hike' }],
    [{ reminderTime: '18:30' }, { fireAt: Date.parse('2027-01-08T18:30Z') }],
    [{ reminderTime: '07:00' }, { fireAt: Date.parse('2027-01-09T07:00Z') }],
  ])('of %j replaces the next reminder', async (changes, expected) => {
    const runtime = await launchWithReminders();
    const { habit, weekdays } = getSummary(runtime, 'Walk');

    updateHabit(runtime, 'Walk', { ...habit, weekdays, ...changes });
    await flushEffects();

    expect(getNotifications(runtime).scheduled[0]).toMatchObject(expected);
  });

  test('that deletes a habit leaves only the other habit’s reminders', async () => {
    const runtime = await launchWithReminders({
      seed: { habits: [WALK, { ...WALK, title: 'Read' }] },
    });

    deleteHabit(runtime, 'Walk');
    await flushEffects();

    const titles = getNotifications(runtime).scheduled.map(({ title }) => title);
    expect(titles).toEqual(Array(60).fill('Read'));
  });

  test('that deletes all data removes scheduled and delivered reminders', async () => {
    const runtime = await launchWithReminders();
    await resumeAt(runtime, TEST_DATE, '16:00');

    await deleteLocalData(runtime);
    await flushEffects();

    expect(getNotifications(runtime)).toMatchObject({ scheduled: [], delivered: [] });
  });
});

describe('the text', () => {
  test('follows a change of voice', async () => {
    const runtime = await launchWithReminders({ seed: { isPro: true, habits: [WALK] } });

    updateProfile(runtime, { voice: 'savage' });
    await flushEffects();

    const templates = getNotifications(runtime).scheduled.map(({ body }) =>
      body.replace('Maya', '{name}'),
    );
    expect(new Set(templates)).toEqual(new Set(LINE_TEMPLATES.savage.generic));
  });

  test('contains no person, reason, streak or step count', async () => {
    const seed: SeedData = {
      isPro: true,
      people: [{ name: 'Miso', relation: 'pet' }],
      habits: [{ ...WALK, personId: 'Miso', reason: 'The ridge', history: 'xxxxx' }],
      deviceValues: { health: buildHealthState() },
    };

    const { scheduled } = getNotifications(await launchWithReminders({ seed }));

    expect(scheduled.filter(({ body }) => !/Miso|ridge|\d/.test(body))).toHaveLength(60);
  });
});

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
    runtime.services.lifecycle.emitForeground();
    await flushEffects();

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
