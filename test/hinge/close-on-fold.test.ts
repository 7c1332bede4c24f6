import { getDay } from '@/domain/month-history';
import { startHingeUpdates } from '@/effects/hinge-updates';
import { getLoadedMonth } from '@/stores/month-loading';
import { selectIsDayClosed } from '@/stores/selectors';

import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { completeToday, launchRuntime, moveToDate } from '../support/test-runtime';

const DONE_HABIT: SeedHabit = { title: 'Walk', todayCard: { state: 'done' } };

async function launchOpenPhone(habits: SeedHabit[]) {
  const runtime = await launchRuntime({ habits });
  runtime.services.hinge.setPosture('open');
  startHingeUpdates(runtime);
  return runtime;
}

test('stores the posture from launch', async () => {
  const runtime = await launchOpenPhone([]);

  expect(runtime.store.getState().posture.kind).toBe('open');
});

test('closes the day when the phone is folded after the last card', async () => {
  const runtime = await launchOpenPhone([DONE_HABIT]);

  runtime.services.hinge.setPosture('closed');

  expect(selectIsDayClosed(runtime.store.getState())).toBe(true);
});

test.each<[string, SeedHabit[]]>([
  ['a card is pending', [DONE_HABIT, { title: 'Read' }]],
  ['a card is skipped', [DONE_HABIT, { title: 'Read', todayCard: { state: 'skipped' } }]],
  ['no card is due', []],
])('leaves the day open when %s', async (_scenario, habits) => {
  const runtime = await launchOpenPhone(habits);

  runtime.services.hinge.setPosture('closed');

  expect(selectIsDayClosed(runtime.store.getState())).toBe(false);
});

describe('a fold that is delivered on resume', () => {
  test('closes the day at the time of the fold', async () => {
    const runtime = await launchOpenPhone([DONE_HABIT]);
    const foldedAt = runtime.services.clock.getTimestamp();

    await moveToDate(runtime, TEST_DATE, '18:00');
    runtime.services.hinge.emitClose(foldedAt);

    expect(getDay(getLoadedMonth(runtime, '2027-01'), TEST_DATE)?.closedAt).toBe(foldedAt);
  });

  test('does not close the next date', async () => {
    const runtime = await launchOpenPhone([DONE_HABIT]);

    runtime.services.hinge.emitClose(Date.parse('2027-01-07T23:30:00Z'));

    expect(selectIsDayClosed(runtime.store.getState())).toBe(false);
  });

  test('does not close a day whose last card was done after the fold', async () => {
    const runtime = await launchOpenPhone([{ title: 'Read' }]);
    const foldedAt = runtime.services.clock.getTimestamp();
    await moveToDate(runtime, TEST_DATE, '18:00');
    await completeToday(runtime, 'Read');

    runtime.services.hinge.emitClose(foldedAt);

    expect(selectIsDayClosed(runtime.store.getState())).toBe(false);
  });
});
