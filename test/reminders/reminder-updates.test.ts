import { createSnapshot } from '@/domain/health/snapshot';
import { LINE_TEMPLATES } from '@/domain/lines/templates';
import { closeDay, undoCardAction } from '@/stores/deck-actions';
import { deleteHabit, updateHabit } from '@/stores/habit-actions';
import { deleteLocalData } from '@/stores/launch-actions';
import { updateProfile } from '@/stores/profile-actions';

import {
  completeHabit,
  getNotifications,
  launchWithReminders,
  listScheduledIds,
  recordCalls,
  resumeAt,
  TODAY_ID,
  WALK,
} from './reminder-runtime';
import { buildHealthState } from '../../dev/scenarios/health-seed';
import type { SeedData } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { flushEffects } from '../support/effects';
import { getSummary } from '../support/test-runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
    const snapshot = createSnapshot({ date: TEST_DATE, steps: 6240, rings: {}, fetchedAt: 0 });
    const seed: SeedData = {
      isPro: true,
      people: [{ name: 'Miso', relation: 'pet' }],
      habits: [{ ...WALK, personId: 'Miso', reason: 'The ridge', history: 'xxxxx' }],
      deviceValues: { health: buildHealthState([], { snapshot }) },
    };

    const { scheduled } = getNotifications(await launchWithReminders({ seed }));

    expect(scheduled.filter(({ body }) => !/Miso|ridge|\d/.test(body))).toHaveLength(60);
  });
});
