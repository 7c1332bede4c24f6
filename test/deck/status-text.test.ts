import { toWeekdayMask } from '@/domain/weekdays';
import { getStatusText, type IdleStatus } from '@/features/deck/deck-text';
import { closeDay } from '@/stores/deck-actions';
import { selectDeckStatus, selectNextDeck } from '@/stores/deck-selectors';
import { selectDeck } from '@/stores/selectors';

import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { launchRuntime, type TestRuntime } from '../support/test-runtime';

const MONDAY = toWeekdayMask([1]);

function getText(runtime: TestRuntime) {
  const state = runtime.store.getState();
  const context = { deck: selectDeck(state), nextDeck: selectNextDeck(state), firstName: 'Maya' };
  return getStatusText(selectDeckStatus(state) as IdleStatus, context);
}

function buildInactiveHabit(cause: 'pause' | 'archive', toDate: string | null = null): SeedHabit {
  return { title: 'Swim', pauses: [{ cause, fromDate: TEST_DATE, toDate }] };
}

test('a finished deck counts only the habits that are due tomorrow', async () => {
  const runtime = await launchRuntime({
    habits: [
      { title: 'Walk', todayCard: { state: 'done' } },
      { title: 'Train', weekdays: MONDAY },
    ],
  });

  expect(getText(runtime).message).toBe('1 card is waiting for tomorrow.');
});

test('a closed day counts its missed cards', async () => {
  const runtime = await launchRuntime({ habits: [{ title: 'Walk' }, { title: 'Read' }] });

  closeDay(runtime);

  expect(getText(runtime).message).toMatch(/^2 cards missed/);
});

test('a rest day names the next due weekday', async () => {
  const runtime = await launchRuntime({ habits: [{ title: 'Train', weekdays: MONDAY }] });

  expect(getText(runtime).message).toMatch(/waiting for Monday\.$/);
});

test('a paused habit beside one that is not due makes a rest day', async () => {
  const habits = [buildInactiveHabit('pause'), { title: 'Train', weekdays: MONDAY }];

  expect(getText(await launchRuntime({ habits })).title).toBe('Nothing is due today');
});

test('a pause that ends in a week names the date, not today’s weekday', async () => {
  const runtime = await launchRuntime({ habits: [buildInactiveHabit('pause', '2027-01-15')] });

  expect(getText(runtime).message).toMatch(/waiting for 15 January\.$/);
});

test('a pause without an end says how cards return', async () => {
  const runtime = await launchRuntime({ habits: [buildInactiveHabit('pause')] });

  expect(getText(runtime).message).toMatch(/Cards return when you resume a habit\.$/);
});

test('the deck is empty when every habit is archived', async () => {
  const runtime = await launchRuntime({ habits: [buildInactiveHabit('archive')] });

  expect(getText(runtime).title).toBe('Your deck is empty');
});
