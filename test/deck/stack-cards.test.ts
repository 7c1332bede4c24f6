import type { CardAction } from '@/domain/cards';
import { getDeckTransition, listStackCards } from '@/features/deck/stack-cards';
import { applyCardAction, closeDay, undoCardAction } from '@/stores/deck-actions';
import { selectDeck } from '@/stores/selectors';

import { TEST_DATE } from '../fakes/fake-clock';
import { launchRuntime, moveToDate, type TestRuntime } from '../support/test-runtime';

function launchWithHabits(...titles: string[]) {
  return launchRuntime({ habits: titles.map((title) => ({ title })) });
}

function applyAction(runtime: TestRuntime, habitId: string, action: CardAction) {
  return applyCardAction(runtime, { habitId, date: TEST_DATE, action });
}

/** Returns the cards that are mounted right after `change`, frontmost first. */
async function listCardsAfter(runtime: TestRuntime, change: () => unknown) {
  const previousDeck = selectDeck(runtime.store.getState());
  await change();
  const deck = selectDeck(runtime.store.getState());
  return listStackCards(deck, getDeckTransition(previousDeck, deck))
    .map((card) => ({ ...card, title: card.summary.habit.title }))
    .reverse();
}

test('mounts no new poster while a card exits', async () => {
  const runtime = await launchWithHabits('Walk', 'Read', 'Train', 'Sleep');

  const cards = await listCardsAfter(runtime, () => applyAction(runtime, 'Walk', 'done'));

  expect(cards).toMatchObject([
    { title: 'Walk', exitAction: 'done' },
    { title: 'Read', depth: 0, exitAction: null, returnAction: null },
  ]);
});

test('an exiting card keeps its key, so its view continues from the drag', async () => {
  const runtime = await launchWithHabits('Walk', 'Read');
  const [topCard] = await listCardsAfter(runtime, () => {});

  const [exitingCard] = await listCardsAfter(runtime, () => applyAction(runtime, 'Walk', 'skip'));

  expect(exitingCard).toMatchObject({ key: topCard.key, exitAction: 'skip' });
});

test('the only card exits and returns as a second view when it is skipped', async () => {
  const runtime = await launchWithHabits('Walk');

  const cards = await listCardsAfter(runtime, () => applyAction(runtime, 'Walk', 'skip'));

  expect(cards).toMatchObject([{ exitAction: 'skip' }, { returnAction: 'skip' }]);
  expect(cards[0].key).not.toBe(cards[1].key);
});

test.each(['done', 'skip'] as const)('Undo returns a card from the %s side', async (action) => {
  const runtime = await launchWithHabits('Walk', 'Read');
  await applyAction(runtime, 'Walk', action);

  const cards = await listCardsAfter(runtime, () => undoCardAction(runtime));

  expect(cards).toMatchObject([{ title: 'Walk', returnAction: action }, { title: 'Read' }]);
});

test('no card exits when a card behind the top one is finished elsewhere', async () => {
  const runtime = await launchWithHabits('Walk', 'Read');

  const cards = await listCardsAfter(runtime, () => applyAction(runtime, 'Read', 'done'));

  expect(cards).toMatchObject([{ title: 'Walk', exitAction: null }]);
});

test('yesterday’s done card does not return as if it were undone', async () => {
  const runtime = await launchWithHabits('Walk');
  await applyAction(runtime, 'Walk', 'done');

  const cards = await listCardsAfter(runtime, () => moveToDate(runtime, '2027-01-09'));

  expect(cards).toMatchObject([{ title: 'Walk', returnAction: null }]);
});

test('a closed day mounts no card', async () => {
  const runtime = await launchWithHabits('Walk');

  expect(await listCardsAfter(runtime, () => closeDay(runtime))).toEqual([]);
});
