import { toWeekdayMask } from '@/domain/weekdays';
import { undoCardAction } from '@/stores/deck-actions';
import { selectCardText, selectPersonalWord } from '@/stores/line-selectors';
import { updateProfile } from '@/stores/profile-actions';
import { saveDeviceValue } from '@/stores/record-writes';
import type { Runtime } from '@/stores/runtime';

import { NAG_LINES } from './nag-lines';
import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { completeToday, launchRuntime, relaunchRuntime, skipToday } from '../support/test-runtime';

function launchWithHabit(habit: Partial<SeedHabit> = {}) {
  return launchRuntime({ isPro: true, habits: [{ title: 'Read', ...habit }, { title: 'Walk' }] });
}

function getCardText(runtime: Runtime) {
  return selectCardText(runtime.store.getState(), 'Read');
}

describe('the skip nag', () => {
  test.each<[string, Partial<SeedHabit>]>([
    ['3 skips today', { todayCard: { state: 'skipped', skipCount: 3 } }],
    ['3 skipped days of the last 5', { history: 'sxsxs' }],
    ['3 skipped days, ahead of a linked reason', { history: 'sss', reason: 'Bedtime stories' }],
    [
      '3 skipped Fridays of a weekly habit',
      { weekdays: toWeekdayMask([5]), history: 's------s------s------x------x------' },
    ],
  ])('appears after %s', async (_description, habit) => {
    expect(NAG_LINES).toContain(getCardText(await launchWithHabit(habit)).line);
  });

  test.each<[string, Partial<SeedHabit>]>([
    ['2 skips today', { todayCard: { state: 'skipped', skipCount: 2 } }],
    ['3 skipped days of the last 6', { history: 'sssxxx' }],
    ['days that were missed without a skip', { history: '-----' }],
    ['2 skipped days and a skip today', { history: 'ss', todayCard: { state: 'skipped' } }],
    ['the past skips of a ring card', { kind: 'ring_move', history: 'sss' }],
  ])('does not appear after %s', async (_description, habit) => {
    expect(NAG_LINES).not.toContain(getCardText(await launchWithHabit(habit)).line);
  });

  test('is replaced by the previous line after Undo', async () => {
    const runtime = await launchWithHabit({ todayCard: { state: 'skipped', skipCount: 2 } });
    const previousText = getCardText(runtime);

    await skipToday(runtime, 'Read');
    expect(NAG_LINES).toContain(getCardText(runtime).line);
    undoCardAction(runtime);

    expect(getCardText(runtime)).toEqual(previousText);
  });
});

test('a card has the same text after a relaunch', async () => {
  const runtime = await launchWithHabit({ history: 'xxx' });

  expect(getCardText(await relaunchRuntime(runtime))).toEqual(getCardText(runtime));
});

test('the text keeps its identity when another card is swiped', async () => {
  const runtime = await launchWithHabit();
  const previousText = getCardText(runtime);

  await completeToday(runtime, 'Walk');

  expect(getCardText(runtime)).toBe(previousText);
});

test('a change of voice reselects the line at once', async () => {
  const runtime = await launchWithHabit();
  const previousLine = getCardText(runtime).line;

  updateProfile(runtime, { voice: 'savage' });

  expect(getCardText(runtime).line).not.toBe(previousLine);
});

test('losing Pro removes the reason from the line at once', async () => {
  const runtime = await launchWithHabit({ reason: 'Bedtime stories' });
  expect(getCardText(runtime).line).toContain('Bedtime stories');

  saveDeviceValue(runtime, 'entitlement', null);

  expect(getCardText(runtime).line).not.toContain('Bedtime stories');
});

test('a stored personal word has no effect without Pro', async () => {
  const runtime = await launchRuntime({ profile: { personalWord: 'Steady' } });

  expect(selectPersonalWord(runtime.store.getState())).toBeNull();
});
