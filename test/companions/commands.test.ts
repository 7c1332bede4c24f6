import { getMonthStorageKey } from '@/persistence/storage-schema';
import { closeDay, correctCard, undoCardAction } from '@/stores/deck-actions';
import { deleteHabit } from '@/stores/habit-actions';

import {
  buildCommand,
  deliverCommands,
  getCompanionState,
  getUtcTimestamp,
  PRO_SEED,
  updateCompanions,
} from './support';
import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import { TEST_DATE } from '../fakes/fake-clock';
import {
  completeToday,
  getDeckTitles,
  launchRuntime,
  moveToDate,
  readCard,
  skipToday,
} from '../support/test-runtime';

const TOMORROW = '2027-01-09';

describe('a watch command', () => {
  test('completes its card at the time of the swipe', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    const createdAt = getUtcTimestamp('07:30');

    await deliverCommands(runtime, buildCommand({ action: 'done', createdAt }));

    expect(await readCard(runtime, 'Walk')).toMatchObject({
      state: 'done',
      completedAt: createdAt,
    });
  });

  test('moves a skipped card to the back of the deck', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await deliverCommands(runtime, buildCommand({ action: 'skip' }));

    expect(getDeckTitles(runtime)).toEqual(['Read', 'Walk']);
  });

  test('still counts when Pro has lapsed since the swipe', async () => {
    const runtime = await launchRuntime({ ...PRO_SEED, isPro: false });

    await deliverCommands(runtime, buildCommand());

    expect(await readCard(runtime, 'Walk')).toMatchObject({ state: 'done' });
  });

  test('stores no card for a deleted habit', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    deleteHabit(runtime, 'Walk');

    await deliverCommands(runtime, buildCommand({ habitId: 'Walk' }));

    expect(await readCard(runtime, 'Walk')).toBeUndefined();
  });

  test('cannot complete a ring card', async () => {
    const runtime = await launchRuntime({
      isPro: true,
      habits: [buildRingHabit('ring_move')],
      deviceValues: { health: buildHealthState(['ring_move']) },
    });

    await deliverCommands(runtime, buildCommand({ habitId: 'ring_move', action: 'done' }));

    expect(getDeckTitles(runtime)).toEqual(['Move ring']);
  });
});

describe('a late command', () => {
  test('completes the card of its own date', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await moveToDate(runtime, '2027-02-02');

    await deliverCommands(runtime, buildCommand({ date: TEST_DATE }));

    expect(await readCard(runtime, 'Walk', TEST_DATE)).toMatchObject({ state: 'done' });
    expect(await readCard(runtime, 'Walk', '2027-02-02')).toBeUndefined();
  });

  test.each([
    ['before', '08:59', 'done'],
    ['after', '09:01', undefined],
  ])('created %s a close at 09:00, at %s, leaves the card %s', async (_, time, expectedState) => {
    const runtime = await launchRuntime(PRO_SEED);
    closeDay(runtime);
    await moveToDate(runtime, TEST_DATE, '10:00');

    await deliverCommands(runtime, buildCommand({ createdAt: getUtcTimestamp(time) }));

    expect((await readCard(runtime, 'Walk'))?.state).toBe(expectedState);
  });

  test('keeps the Undo of a phone swipe on another card', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await completeToday(runtime, 'Read');
    await deliverCommands(runtime, buildCommand({ habitId: 'Walk' }));

    undoCardAction(runtime);

    expect(getDeckTitles(runtime)).toEqual(['Read']);
  });

  test('is not reverted by the Undo of a phone skip on the same card', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await skipToday(runtime, 'Walk');
    await deliverCommands(runtime, buildCommand({ habitId: 'Walk' }));

    undoCardAction(runtime);

    expect(await readCard(runtime, 'Walk')).toMatchObject({ state: 'done' });
  });

  test('stays queued while the current month is unreadable', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    runtime.services.clock.setLocalTime('2027-02-01');
    runtime.services.storage.items.set(getMonthStorageKey('2027-02'), '{');
    const date = '2027-01-12';

    await deliverCommands(
      runtime,
      buildCommand({ date, createdAt: getUtcTimestamp('08:00', date) }),
    );

    expect(getCompanionState(runtime).queuedCommands).toHaveLength(1);
  });

  test('cannot be undone on the phone', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await deliverCommands(runtime, buildCommand({ createdAt: getUtcTimestamp('08:59') }));

    expect(runtime.store.getState().undo).toBeNull();
  });

  test('is rejected when it was created after the midnight of its date', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await moveToDate(runtime, TOMORROW);

    await deliverCommands(runtime, buildCommand({ createdAt: getUtcTimestamp('00:00', TOMORROW) }));

    expect(await readCard(runtime, 'Walk', TEST_DATE)).toBeUndefined();
  });

  test('uses the midnight of the zone in which it was created', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await moveToDate(runtime, TOMORROW);
    const createdAt = Date.parse(`${TEST_DATE}T23:00-05:00`);

    await deliverCommands(runtime, buildCommand({ createdAt, utcOffsetMinutes: -300 }));

    expect(await readCard(runtime, 'Walk', TEST_DATE)).toMatchObject({ state: 'done' });
  });

  test('does not override a later correction on the phone', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await correctCard(runtime, { habitId: 'Walk', date: TEST_DATE }, true);
    await correctCard(runtime, { habitId: 'Walk', date: TEST_DATE }, false);

    await deliverCommands(runtime, buildCommand({ action: 'done' }));

    expect(await readCard(runtime, 'Walk')).toMatchObject({ state: 'pending' });
  });

  test('completes a card that the phone skipped in the meantime', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await skipToday(runtime, 'Walk');

    await deliverCommands(runtime, buildCommand({ action: 'done' }));

    expect(await readCard(runtime, 'Walk')).toMatchObject({ state: 'done' });
  });
});

describe('commands that arrive out of order', () => {
  const skip = buildCommand({ id: 'skip', action: 'skip', createdAt: getUtcTimestamp('08:00') });
  const done = buildCommand({ id: 'done', action: 'done', createdAt: getUtcTimestamp('08:01') });

  test('are applied in the order of their creation', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await deliverCommands(runtime, done, skip);

    expect(await readCard(runtime, 'Walk')).toMatchObject({ state: 'done', skipCount: 1 });
  });

  test('keep a completion when the earlier skip arrives in a later batch', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await deliverCommands(runtime, done);

    await deliverCommands(runtime, skip);

    expect(await readCard(runtime, 'Walk')).toMatchObject({ state: 'done' });
  });

  test('count each skip of a batch although the phone skipped another card since', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await skipToday(runtime, 'Read');

    await deliverCommands(runtime, skip, {
      ...skip,
      id: 'second-skip',
      createdAt: skip.createdAt + 1000,
    });

    expect(await readCard(runtime, 'Walk')).toMatchObject({ skipCount: 2 });
  });
});

describe('with a watch clock that runs ahead', () => {
  const tomorrowCommand = buildCommand({
    date: TOMORROW,
    createdAt: getUtcTimestamp('00:00', TOMORROW),
  });

  test('a completion is not dated in the future', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await deliverCommands(runtime, buildCommand({ createdAt: getUtcTimestamp('09:10') }));

    expect(await readCard(runtime, 'Walk')).toMatchObject({
      completedAt: getUtcTimestamp('09:00'),
    });
  });

  test('a command for tomorrow is applied once the phone reaches midnight', async () => {
    const runtime = await launchRuntime(PRO_SEED);
    await moveToDate(runtime, TEST_DATE, '23:59');
    await deliverCommands(runtime, tomorrowCommand);

    runtime.services.clock.setLocalTime(TOMORROW, '00:01');
    await updateCompanions(runtime);

    expect(await readCard(runtime, 'Walk', TOMORROW)).toMatchObject({ state: 'done' });
  });

  test('a command for a later date is discarded', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await deliverCommands(runtime, buildCommand({ date: '2027-01-12' }));

    expect(await readCard(runtime, 'Walk', '2027-01-12')).toBeUndefined();
    expect(getCompanionState(runtime).queuedCommands).toEqual([]);
  });
});
