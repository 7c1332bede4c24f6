import { screen } from '@testing-library/react-native';

import { getCard } from '@/domain/month-history';

import type { SeedData } from '../../dev/scenarios/seed-data';
import { createFakeClock, TEST_DATE } from '../fakes/fake-clock';
import { getTopCard, swipeTopCard } from '../support/deck-gestures';
import { advanceTime, enterForeground, pressButton, renderApp } from '../support/render-app';
import { getDeckTitles } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

const seed: SeedData = { habits: [{ title: 'Walk', history: 'xx' }, { title: 'Read' }] };

function renderBeforeMidnight() {
  const services = createTestServices({ clock: createFakeClock(TEST_DATE, '23:59') });
  return renderApp({ seed, services });
}

describe('closing the day', () => {
  test('the confirmation counts the cards that will be missed', async () => {
    await renderApp({ seed });
    await pressButton('Done');

    await pressButton('Close the day');

    expect(screen.getByText(/^1 card will count as missed/)).toBeOnTheScreen();
  });

  test('a closed day shows each card as done or missed', async () => {
    await renderApp({ seed });
    await pressButton('Done');

    await pressButton('Close the day');
    await pressButton('Close anyway');

    expect(screen.getByRole('button', { name: /^Walk, Done, .*3-day streak$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read, Missed' })).toBeOnTheScreen();
  });

  test('a finished deck closes without a confirmation', async () => {
    await renderApp({ seed: { habits: [{ title: 'Walk', todayCard: { state: 'done' } }] } });

    await pressButton('Close the day');

    expect(screen.getByText('The day is closed.')).toBeOnTheScreen();
  });

  test('Reopen restores the cards', async () => {
    await renderApp({ seed });
    await pressButton('Close the day');
    await pressButton('Close anyway');

    await pressButton('Reopen');

    expect(getTopCard()).toHaveTextContent(/^Walk/);
  });
});

describe('a day without cards', () => {
  test('the empty state leads to the editor', async () => {
    await renderApp({ seed: {} });

    await pressButton('Add habit');

    expect(screen).toHavePathname('/habit/new');
  });

  test('a rest day shows no counter', async () => {
    await renderApp({ seed: { habits: [{ title: 'Train', weekdays: 0b10 }] } });

    expect(screen.getByText('Nothing is due today')).toBeOnTheScreen();
    expect(screen.queryByText(/of 0/)).toBeNull();
  });

  test('Resume all returns the paused habits to the deck', async () => {
    const pauses = [{ cause: 'pause' as const, fromDate: TEST_DATE, toDate: null }];
    const habits = ['Walk', 'Read'].map((title) => ({ title, pauses }));
    const runtime = await renderApp({ seed: { habits } });

    await pressButton('Resume all');

    expect(getDeckTitles(runtime)).toEqual(['Walk', 'Read']);
  });
});

describe('a new day', () => {
  test('resuming at 07:00 after a night in the background shows the new deck', async () => {
    const runtime = await renderApp({ seed });
    await pressButton('Done');

    runtime.services.clock.setLocalTime('2027-01-09', '07:00');
    await enterForeground(runtime);

    expect(screen.getByRole('heading', { name: 'Saturday' })).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
  });

  test('a swipe that ends after midnight, before the deck changes, counts for its own date', async () => {
    const runtime = await renderBeforeMidnight();

    runtime.services.clock.setLocalTime('2027-01-09', '00:00');
    await swipeTopCard('right');
    await advanceTime(runtime, 60_000);

    const january = runtime.store.getState().months['2027-01'];
    expect(getCard(january, { habitId: 'Walk', date: TEST_DATE })?.state).toBe('done');
    expect(getCard(january, { habitId: 'Walk', date: '2027-01-09' })).toBeUndefined();
  });

  test('midnight dismisses an open close confirmation', async () => {
    const runtime = await renderBeforeMidnight();
    await pressButton('Close the day');

    await advanceTime(runtime, 60_000);

    expect(screen.queryByRole('button', { name: 'Close anyway' })).toBeNull();
  });
});
