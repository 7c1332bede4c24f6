import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { I18nManager } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { UNDO_WINDOW_MS } from '@/domain/cards';
import { getCard } from '@/domain/month-history';

import type { SeedData } from '../../dev/scenarios/seed-data';
import { createFakeClock, TEST_DATE } from '../fakes/fake-clock';
import { listAnnouncements } from '../support/announcements';
import { dragTopCard, getTopCard, swipeTopCard, tapTopCard } from '../support/deck-gestures';
import {
  advanceTime,
  enterForeground,
  flushUpdates,
  pressButton,
  relaunchApp,
  renderApp,
} from '../support/render-app';
import { getDeckTitles, getSummary } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const seed: SeedData = { habits: [{ title: 'Walk', history: 'xx' }, { title: 'Read' }] };

function renderBeforeMidnight() {
  const services = createTestServices({ clock: createFakeClock(TEST_DATE, '23:59') });
  return renderApp({ seed, services });
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('gestures', () => {
  test('a drag below the threshold changes nothing', async () => {
    const runtime = await renderApp({ seed });

    await dragTopCard(40);

    expect(getSummary(runtime, 'Walk').card.state).toBe('pending');
  });

  test('a drag that the system cancels changes nothing', async () => {
    const runtime = await renderApp({ seed });

    await dragTopCard(400, State.CANCELLED);

    expect(getSummary(runtime, 'Walk').card.state).toBe('pending');
  });

  test('a right swipe plays one haptic at the threshold and one for the completion', async () => {
    await renderApp({ seed });

    await swipeTopCard('right');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success']]);
  });

  test('a tap opens the habit', async () => {
    await renderApp({ seed });

    await tapTopCard();

    expect(screen).toHavePathname('/habit/Walk');
  });

  test('only the first skip ever shows the hint', async () => {
    const runtime = await renderApp({ seed });
    await swipeTopCard('left');
    expect(screen.getByText(/Skipped cards come back/)).toBeOnTheScreen();

    await relaunchApp(runtime);
    await swipeTopCard('left');

    expect(screen.queryByText(/Skipped cards come back/)).toBeNull();
  });
});

describe('Undo', () => {
  test('returns the last card from the Done state', async () => {
    await renderApp({ seed });
    await pressButton('Done');
    await pressButton('Done');

    await pressButton('Undo');

    expect(getTopCard()).toHaveTextContent(/^Read/);
  });

  test('is disabled after five seconds', async () => {
    const runtime = await renderApp({ seed });
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();

    await advanceTime(runtime, UNDO_WINDOW_MS);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a completion survives a relaunch within its window', async () => {
    const runtime = await renderApp({ seed });
    await swipeTopCard('right');

    await relaunchApp(runtime);

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });
});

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

  test('Resume all deals the paused habits', async () => {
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

describe('screen reader', () => {
  async function performAction(actionName: string) {
    const card = screen.getByRole('button', { name: /^Walk\./ });
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
    await flushUpdates();
  }

  test('the top card reads its title, line and streak', async () => {
    await renderApp({ seed });

    expect(
      screen.getByRole('button', { name: /^Walk\. .*Maya.* 2-day streak$/ }),
    ).toBeOnTheScreen();
  });

  test('the card behind is hidden', async () => {
    await renderApp({ seed });

    expect(screen.queryByText('Read')).toBeNull();
  });

  test.each([
    ['done', 'Walk done. 1 of 2 done. Next: Read.'],
    ['skip', 'Walk skipped for now. Next: Read.'],
  ])('the %s action announces its result', async (actionName, expectedAnnouncement) => {
    await renderApp({ seed });

    await performAction(actionName);

    expect(listAnnouncements()).toContain(expectedAnnouncement);
  });
});

describe('in a right-to-left layout', () => {
  beforeEach(() => {
    jest.replaceProperty(I18nManager, 'isRTL', true);
  });
  afterEach(() => {
    jest.replaceProperty(I18nManager, 'isRTL', false);
  });

  test('a swipe to the physical right is done', async () => {
    const runtime = await renderApp({ seed });

    await swipeTopCard('right');

    expect(getSummary(runtime, 'Walk').card.state).toBe('done');
  });

  test('the buttons are reversed, which keeps Done on the physical right', async () => {
    await renderApp({ seed });

    expect(screen.getByTestId('action-bar')).toHaveStyle({ flexDirection: 'row-reverse' });
  });
});
