import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { I18nManager } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { UNDO_WINDOW_MS } from '@/domain/cards';

import type { SeedData } from '../../dev/scenarios/seed-data';
import { listAnnouncements } from '../support/announcements';
import { dragTopCard, getTopCard, swipeTopCard, tapTopCard } from '../support/deck-gestures';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  relaunchApp,
  renderApp,
} from '../support/render-app';
import { getSummary } from '../support/test-runtime';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const seed: SeedData = { habits: [{ title: 'Walk', history: 'xx' }, { title: 'Read' }] };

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

    expect(screen.queryAllByText('Read', { includeHiddenElements: true })).not.toHaveLength(0);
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
