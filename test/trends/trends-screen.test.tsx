import { fireEvent, screen } from 'expo-router/testing-library';

import { getMonthStorageKey } from '@/persistence/storage-schema';

import { loadSeed } from '../../dev/scenarios/load-scenario';
import { pressButton, pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

/** From 27 December: 8 days done, a miss on 4 January, 3 days done. */
const WALK = { title: 'Walk', history: 'xxxxxxxx-xxx' };
const PRO_SEED = { isPro: true, habits: [WALK] };

function layOutChart() {
  fireEvent(screen.getByTestId('trend-chart'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
}

describe('Trends', () => {
  test('shows a free user the current streak but no best streak or milestone', async () => {
    await renderApp({ seed: { habits: [WALK] }, path: '/trends' });

    expect(screen.getByRole('button', { name: 'Walk, 3 days in a row' })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Best:|Milestones)/)).toBeNull();
  });

  test('shows a Pro user the best streak', async () => {
    await renderApp({ seed: PRO_SEED, path: '/trends' });

    expect(screen.getByText('Best: 8 days')).toBeOnTheScreen();
  });

  test('shows a Pro user the days to the next milestone', async () => {
    await renderApp({ seed: PRO_SEED, path: '/trends' });

    expect(screen.getByLabelText('30 days, 27 to go')).toBeOnTheScreen();
  });

  test.each([
    ['30 days', 'Last 30 days: 92%, 11 of 12 cards done. Every card was done on 11 days.'],
    ['365 days', 'Last 365 days: 92%, 11 of 12 cards done. December 100%, January 86%.'],
  ])('gives the chart of %s a spoken summary', async (period, expectedSummary) => {
    await renderApp({ seed: PRO_SEED, path: '/trends' });

    await pressControl('radio', period);
    layOutChart();

    expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
  });

  test('shows the streaks after a retry once an unreadable month can be read', async () => {
    const services = createTestServices();
    await loadSeed(services, { habits: [WALK] });
    const monthKey = getMonthStorageKey('2026-12');
    const storedMonth = await services.storage.getItem(monthKey);
    await services.storage.setItem(monthKey, '{');
    await renderApp({ services, path: '/trends' });

    await services.storage.setItem(monthKey, storedMonth!);
    await pressButton('Try again');

    expect(screen.getByText('3 days in a row')).toBeOnTheScreen();
  });
});

describe('Habit Detail', () => {
  test('shows a free user the streak and a locked calendar', async () => {
    await renderApp({ seed: { habits: [WALK] }, path: '/habit/Walk' });

    expect(screen.getByLabelText('Day streak: 3')).toBeOnTheScreen();
    expect(screen.queryByText('Best streak')).toBeNull();
    expect(screen.getByRole('button', { name: 'Unlock history' })).toBeOnTheScreen();
  });

  test('recounts the streak and the rate after a missed day is corrected', async () => {
    await renderApp({ seed: PRO_SEED, path: '/habit/Walk' });

    await pressControl('checkbox', '4 January, missed');

    expect(screen.getByLabelText('Day streak: 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 365 days: 100%')).toBeOnTheScreen();
  });

  test('recounts the best streak after a day of an earlier month is unmarked', async () => {
    await renderApp({ seed: PRO_SEED, path: '/habit/Walk' });

    await pressButton('Previous month');
    await pressControl('checkbox', '29 December, done');

    expect(screen.getByLabelText('Best streak: 5')).toBeOnTheScreen();
  });

  test('goes back no further than the first month of the habit', async () => {
    await renderApp({ seed: PRO_SEED, path: '/habit/Walk' });

    await pressButton('Previous month');

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('opens the calendar of an archived habit on its last active month', async () => {
    const pauses = [{ cause: 'archive' as const, fromDate: '2026-12-30', toDate: null }];
    const habits = [{ title: 'Walk', history: 'x'.repeat(20), pauses }];

    await renderApp({ seed: { isPro: true, habits }, path: '/habit/Walk' });

    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  test('offers no correction in the calendar of a ring habit', async () => {
    const habits = [{ ...WALK, id: 'ring_move', kind: 'ring_move' as const }];
    await renderApp({ seed: { isPro: true, habits }, path: '/habit/ring_move' });

    expect(screen.getByRole('img', { name: '4 January, missed' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /January/ })).toBeNull();
  });
});
