import { getRecentOutcome } from '@/domain/habit-summary';
import { undoCardAction } from '@/stores/deck-actions';
import { applyReminderResponse } from '@/stores/reminder-actions';

import { TEST_DATE } from '../fakes/fake-clock';
import { completeToday, getDeckTitles, getSummary, launchRuntime } from '../support/test-runtime';

function launchWithHabits() {
  return launchRuntime({ habits: [{ title: 'Walk' }, { title: 'Read', history: '-' }] });
}

test('a tap brings the card to the top of the deck', async () => {
  const runtime = await launchWithHabits();

  await applyReminderResponse(runtime, { notificationId: 'Read:2027-01-08', action: 'open' });

  expect(getDeckTitles(runtime)).toEqual(['Read', 'Walk']);
});

test('Undo returns a tapped card to the top of the deck', async () => {
  const runtime = await launchWithHabits();
  await applyReminderResponse(runtime, { notificationId: 'Read:2027-01-08', action: 'open' });
  await completeToday(runtime, 'Read');

  undoCardAction(runtime);

  expect(getDeckTitles(runtime)).toEqual(['Read', 'Walk']);
});

test('yesterday’s Done completes yesterday’s card and leaves today’s untouched', async () => {
  const runtime = await launchWithHabits();

  await applyReminderResponse(runtime, { notificationId: 'Read:2027-01-07', action: 'done' });

  const summary = getSummary(runtime, 'Read');
  expect(getRecentOutcome(summary, '2027-01-07', TEST_DATE)).toBe('done');
  expect(summary.card.state).toBe('pending');
});

test('Done applies to the new day when it resumes an app that was suspended overnight', async () => {
  const runtime = await launchWithHabits();
  runtime.services.clock.setLocalTime('2027-01-09', '07:00');

  await applyReminderResponse(runtime, { notificationId: 'Read:2027-01-09', action: 'done' });

  expect(runtime.store.getState().today).toBe('2027-01-09');
  expect(getDeckTitles(runtime)).toEqual(['Walk']);
});

test('a repeated Done changes nothing', async () => {
  const runtime = await launchWithHabits();
  const response = { notificationId: 'Read:2027-01-08', action: 'done' } as const;
  await applyReminderResponse(runtime, response);
  const { card } = getSummary(runtime, 'Read');

  runtime.services.clock.setLocalTime(TEST_DATE, '09:30');
  await applyReminderResponse(runtime, response);

  expect(getSummary(runtime, 'Read').card).toBe(card);
});

test.each(['Deleted:2027-01-08', 'unknown'])('ignores a response to %s', async (notificationId) => {
  const runtime = await launchWithHabits();

  expect(await applyReminderResponse(runtime, { notificationId, action: 'done' })).toBeNull();
});
