import { act, screen } from '@testing-library/react-native';

import type { PosturePreset } from '../../dev/fakes/fake-hinge';
import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import { DRAG_START_X, dragTopCard, getTopCard, swipeTopCard } from '../support/deck-gestures';
import { flushUpdates, pressButton, renderApp } from '../support/render-app';
import { getSummary, type TestRuntime } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

describe('on a folding phone', () => {
  async function setPosture(runtime: TestRuntime, preset: PosturePreset) {
    act(() => runtime.services.hinge.setPosture(preset));
    await flushUpdates();
  }

  async function renderInPosture(preset: PosturePreset) {
    const runtime = await renderApp({ seed: { habits: [{ title: 'Walk' }, { title: 'Read' }] } });
    await setPosture(runtime, preset);
    return runtime;
  }

  test('a release short of the fold finishes nothing', async () => {
    const runtime = await renderInPosture('open');

    await dragTopCard(450 - DRAG_START_X);

    expect(getSummary(runtime, 'Walk').card.state).toBe('pending');
  });

  test('a finished card appears on the Done page', async () => {
    await renderInPosture('open');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Walk, Done/ })).toBeOnTheScreen();
  });

  test('Undo stays available after folding', async () => {
    const runtime = await renderInPosture('open');
    await pressButton('Done');
    await setPosture(runtime, 'closed');

    await pressButton('Undo');

    expect(getTopCard()).toHaveTextContent(/^Walk/);
  });

  test.each([
    ['Habits', '/habits'],
    ['Trends', '/trends'],
    ['Settings', '/settings'],
  ])('the cover’s menu reaches %s', async (label, expectedPath) => {
    await renderInPosture('closed');

    await pressButton('Menu');
    await pressButton(label);

    expect(screen).toHavePathname(expectedPath);
  });

  test('the cover’s menu closes the day', async () => {
    await renderInPosture('closed');

    await pressButton('Menu');
    await pressButton('Close the day');
    await pressButton('Close anyway');

    expect(screen.getByText('The day is closed.')).toBeOnTheScreen();
  });
});

describe('with a ring card', () => {
  function renderRingCard(services = createTestServices()) {
    services.health.setActivity({ move: 360 });
    const deviceValues = { health: buildHealthState(['ring_move']) };
    return renderApp({
      services,
      seed: { isPro: true, habits: [buildRingHabit('ring_move')], deviceValues },
    });
  }

  test('a right swipe explains why the card stays', async () => {
    await renderRingCard();

    await swipeTopCard('right');

    expect(screen.getByText(/finishes itself once your health data/)).toBeOnTheScreen();
  });

  test('Check now shows the new progress', async () => {
    const runtime = await renderRingCard();
    runtime.services.health.setActivity({ move: 420 });

    await pressButton('Check now');

    expect(screen.getByRole('button', { name: /420 of 500 kcal/ })).toBeOnTheScreen();
  });

  test('Check now finishes a met ring without a hint', async () => {
    const runtime = await renderRingCard();
    runtime.services.health.setActivity({ move: 500 });

    await pressButton('Check now');

    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  test('Check now reports a failed read', async () => {
    const runtime = await renderRingCard();
    runtime.services.health.isReadFailing = true;

    await pressButton('Check now');

    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  });

  test('Connect opens the health settings when permission is denied', async () => {
    const services = createTestServices();
    services.health.permission = 'denied';
    await renderRingCard(services);

    await pressButton('Connect');

    expect(screen).toHavePathname('/health');
  });
});
