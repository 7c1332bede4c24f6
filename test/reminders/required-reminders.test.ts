import { getReminderId, parseReminderId } from '@/domain/reminders/reminder-ids';
import { listRequiredReminders } from '@/domain/reminders/required-reminders';
import { toWeekdayMask } from '@/domain/weekdays';
import { selectHabitSummaries } from '@/stores/selectors';

import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { launchRuntime } from '../support/test-runtime';

const WALK = { title: 'Walk', reminderTime: '15:00' };

/** Lists the reminders at 09:00 on Friday, 8 January 2027. */
async function listReminders(habits: SeedHabit[], isPro = true) {
  const state = (await launchRuntime({ isPro, habits })).store.getState();
  return listRequiredReminders(selectHabitSummaries(state), state.today, '09:00');
}

test('lists the nearest 60 reminders, soonest first', async () => {
  const reminders = await listReminders([WALK, { title: 'Read', reminderTime: '10:00' }]);

  expect(reminders).toHaveLength(60);
  expect(reminders.slice(0, 3).map(({ id }) => id)).toEqual([
    'Read:2027-01-08',
    'Walk:2027-01-08',
    'Read:2027-01-09',
  ]);
});

test.each<[string, Partial<SeedHabit>, string]>([
  ['skipped today', { todayCard: { state: 'skipped' } }, '2027-01-08'],
  ['done today', { todayCard: { state: 'done' } }, '2027-01-09'],
  ['past its time today', { reminderTime: '09:00' }, '2027-01-09'],
  ['due on Mondays', { weekdays: toWeekdayMask([1]) }, '2027-01-11'],
  [
    'paused until a date',
    { pauses: [{ cause: 'pause', fromDate: '2027-01-08', toDate: '2027-01-20' }] },
    '2027-01-20',
  ],
])('finds the first reminder of a habit that is %s', async (_description, habit, expectedDate) => {
  const [firstReminder] = await listReminders([{ ...WALK, ...habit }]);

  expect(firstReminder.date).toBe(expectedDate);
});

test.each(['pause', 'archive'] as const)('lists none during an open-ended %s', async (cause) => {
  const pauses = [{ cause, fromDate: '2027-01-08', toDate: null }];

  expect(await listReminders([{ ...WALK, pauses }])).toEqual([]);
});

test('lists none for a habit beyond the free limit', async () => {
  const otherHabits = ['Read', 'Swim', 'Draw', 'Cook'].map((title) => ({ title }));

  expect(await listReminders([...otherHabits, WALK], false)).toEqual([]);
});

test('gives the reminder of a ring card no Done action', async () => {
  const [firstReminder] = await listReminders([{ ...WALK, kind: 'ring_move' }]);

  expect(firstReminder.hasDoneAction).toBe(false);
});

test('parses the reminder id of a habit whose id contains the separator', () => {
  const cardKey = { habitId: 'loop:001', date: '2027-01-08' };

  expect(parseReminderId(getReminderId(cardKey))).toEqual(cardKey);
});

test.each(['', '2027-01-08', 'Walk:2027-02-30'])('rejects the reminder id "%s"', (id) => {
  expect(parseReminderId(id)).toBeNull();
});
