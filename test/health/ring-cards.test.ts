import { closeDay, undoCardAction } from '@/stores/deck-actions';
import { refreshHealth } from '@/stores/health-actions';
import { selectRingProgress } from '@/stores/health-selectors';

import { launchWithRings } from './launch-with-rings';
import { getDeckTitles, getSummary, moveToDate, skipToday } from '../support/test-runtime';

test('completes only the card whose ring is met', async () => {
  const runtime = await launchWithRings(['ring_move', 'ring_exercise']);

  runtime.services.health.setActivity({ move: 500, exercise: 29 });
  await refreshHealth(runtime);

  expect(getDeckTitles(runtime)).toEqual(['Exercise ring']);
});

test('keeps a completion when the preceding skip is undone', async () => {
  const runtime = await launchWithRings();
  await skipToday(runtime, 'ring_move');
  runtime.services.health.setActivity({ move: 500 });
  await refreshHealth(runtime);

  undoCardAction(runtime);

  expect(getSummary(runtime, 'ring_move').outcome).toBe('done');
});

test('leaves the card of a closed day missed', async () => {
  const runtime = await launchWithRings();
  closeDay(runtime);

  runtime.services.health.setActivity({ move: 500 });
  await refreshHealth(runtime);

  expect(getSummary(runtime, 'ring_move').outcome).toBe('missed');
});

describe('without permission', () => {
  async function launchWithoutPermission() {
    const runtime = await launchWithRings(['ring_move'], [{ title: 'Read' }]);
    runtime.services.health.permission = 'denied';
    await refreshHealth(runtime);
    return runtime;
  }

  test('moves the card to the back of the deck', async () => {
    expect(getDeckTitles(await launchWithoutPermission())).toEqual(['Read', 'Move ring']);
  });

  test('skips the card without changing skipCount', async () => {
    const { card } = getSummary(await launchWithoutPermission(), 'ring_move');

    expect(card).toMatchObject({ state: 'skipped', skipCount: 0 });
  });

  test('asks the user to connect health data', async () => {
    const state = (await launchWithoutPermission()).store.getState();

    expect(selectRingProgress(state, 'ring_move').label).toBe('Connect health data in Settings');
  });
});

describe('ring progress', () => {
  test.each([
    { move: undefined, status: 'noData', fraction: 0, label: 'No activity yet today' },
    { move: 360, status: 'inProgress', fraction: 0.72, label: '360 of 500 kcal' },
    { move: 499.75, status: 'inProgress', fraction: 0.9995, label: '499 of 500 kcal' },
    { move: 1200, status: 'met', fraction: 1, label: '1,200 of 500 kcal' },
  ])('reads "$label" at $move kcal', async ({ move, ...expectedProgress }) => {
    const runtime = await launchWithRings();

    runtime.services.health.setActivity({ move });
    await refreshHealth(runtime);

    expect(selectRingProgress(runtime.store.getState(), 'ring_move')).toEqual(expectedProgress);
  });

  test('ignores the snapshot of an earlier date', async () => {
    const runtime = await launchWithRings();
    runtime.services.health.setActivity({ move: 500 });
    await refreshHealth(runtime);

    await moveToDate(runtime, '2027-01-09');

    expect(selectRingProgress(runtime.store.getState(), 'ring_move').status).toBe('noData');
  });
});
