import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { CELEBRATION_DURATION_MS } from '@/domain/milestones';

import {
  advanceTime,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/render-app';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/cache/milestone.png'),
  releaseCapture: jest.fn(),
}));

const CELEBRATION_TITLE = '7 days in a row';

async function reachMilestone({ isPro = false } = {}) {
  const habits = [{ title: 'Walk', history: 'xxxxxx' }, { title: 'Read' }, { title: 'Swim' }];
  const runtime = await renderApp({ seed: { isPro, habits } });
  await pressButton('Done');
  return runtime;
}

function queryConfetti() {
  return screen.queryByTestId('confetti', { includeHiddenElements: true });
}

async function openSharePreview() {
  const runtime = await renderApp({
    seed: {
      isPro: true,
      people: [{ name: 'Sam', relation: 'child' }],
      habits: [{ title: 'Read', history: 'x'.repeat(31), personId: 'Sam', reason: 'Bedtime' }],
    },
    path: '/trends',
  });
  await pressButton('Share milestone');
  return runtime;
}

beforeEach(() => jest.clearAllMocks());

describe('celebration', () => {
  test('shows a banner and confetti when a completion reaches a milestone', async () => {
    await reachMilestone();

    expect(screen.getByText(CELEBRATION_TITLE)).toBeOnTheScreen();
    expect(queryConfetti()).not.toBeNull();
  });

  test('shows no confetti with reduce motion', async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);

    await reachMilestone();

    expect(screen.getByText(CELEBRATION_TITLE)).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
  });

  test('continues while the next card is finished', async () => {
    await reachMilestone();

    await pressButton('Done');

    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
    expect(screen.getByText(CELEBRATION_TITLE)).toBeOnTheScreen();
  });

  test('is retracted by Undo', async () => {
    await reachMilestone();

    await pressButton('Undo');

    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  });

  test('ends by itself', async () => {
    const runtime = await reachMilestone();

    await advanceTime(runtime, CELEBRATION_DURATION_MS);

    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  });

  test('does not repeat after a relaunch', async () => {
    const runtime = await reachMilestone();
    await advanceTime(runtime, CELEBRATION_DURATION_MS);

    await relaunchApp(runtime);

    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  });

  test('leads a Pro user to the poster of the milestone', async () => {
    await reachMilestone({ isPro: true });

    await pressButton('Share milestone');

    expect(screen.getByLabelText('Poster: 7 days, Walk, 8 January 2027')).toBeOnTheScreen();
  });
});

describe('share preview', () => {
  test('switches to another milestone', async () => {
    await openSharePreview();

    await pressControl('radio', '7 days, Read');

    expect(screen.getByLabelText('Poster: 7 days, Read, 14 December 2026')).toBeOnTheScreen();
  });

  test('puts no person or reason on the poster', async () => {
    await openSharePreview();
    const preview = screen.getByLabelText(/^Poster:/);

    fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 320, height: 400 } } });

    expect(preview).toHaveTextContent(['Sundeck', '30 days', 'Read · 6 January 2027'].join(''));
  });

  test('captures 1080 x 1350 pixels', async () => {
    await openSharePreview();

    await pressButton('Share picture');

    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const { width, height } = jest.mocked(captureRef).mock.calls[0][1]!;
    expect([width! * pixelsPerUnit, height! * pixelsPerUnit]).toEqual([1080, 1350]);
  });

  test('opens the share sheet with the URI of the captured file', async () => {
    const { services } = await openSharePreview();

    await pressButton('Share picture');

    expect(services.sharing.requests).toMatchObject([
      { uri: 'file:///cache/milestone.png', mimeType: 'image/png' },
    ]);
  });

  test('deletes the captured file only when the preview closes', async () => {
    await openSharePreview();
    await pressButton('Share picture');
    expect(releaseCapture).not.toHaveBeenCalled();

    await pressButton('Close');

    expect(releaseCapture).toHaveBeenCalledWith('/cache/milestone.png');
  });

  test('shows an error and allows a retry when the capture fails', async () => {
    await openSharePreview();
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('Out of memory'));

    await pressButton('Share picture');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
    expect(screen.getByRole('button', { name: 'Share picture' })).toBeEnabled();
  });

  test('sends a free user who follows a link to the Pro screen', async () => {
    await renderApp({
      seed: { habits: [{ title: 'Read', history: 'xxxxxxx' }] },
      path: '/milestone',
    });

    expect(screen).toHavePathname('/pro');
  });
});
