import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { announceMessage } from '@/components/ui/announcements';
import { playHaptic } from '@/components/ui/haptics';
import type { CardAction } from '@/domain/cards';
import type { Deck } from '@/domain/deck';
import type { DeckStatus } from '@/domain/deck-status';
import type { HabitSummary } from '@/domain/habit-summary';
import type { RingProgress } from '@/domain/health/ring-progress';
import type { Habit } from '@/domain/records';
import type { AppState } from '@/stores/app-state';
import { applyCardAction } from '@/stores/deck-actions';
import { selectDeckStatus } from '@/stores/deck-selectors';
import { refreshHealth } from '@/stores/health-actions';
import { selectRingProgress } from '@/stores/health-selectors';
import { selectCardText } from '@/stores/line-selectors';
import { updateSettings } from '@/stores/record-writes';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectDeck } from '@/stores/selectors';

import { describeAction, HINTS } from './deck-text';
import { getTopCard, getTopKey, type DeckTransition } from './stack-cards';
import { useDayClosing, type DayClosing } from './use-day-closing';
import { useDeckTransition } from './use-deck-transition';

/** Today's state and commands. It outlives the layouts, so a posture change loses nothing. */
export interface DeckController {
  deck: Deck;
  status: DeckStatus;
  transition: DeckTransition | null;
  topCard: HabitSummary | undefined;
  topLine: string;
  /** From -1 (the skip threshold) to 1 (the done threshold). */
  topSwipeProgress: SharedValue<number>;
  /** Null unless the top card is a ring card. */
  ringProgress: RingProgress | null;
  isCheckingRing: boolean;
  /** A message that stays until it is dismissed or the top card changes. */
  hint: string | null;
  dayClosing: DayClosing;
  /** Acts on the card of `habit` on the date of `deck`. Resolves with whether it was applied. */
  applyAction(habit: Habit, action: CardAction): Promise<boolean>;
  checkRing(): Promise<void>;
  openHabit(habit: Habit): void;
  dismissHint(): void;
}

export function useDeckController(): DeckController {
  const runtime = useRuntime();
  const router = useRouter();
  const deck = useAppState(selectDeck);
  const status = useAppState(selectDeckStatus);
  const topLine = useAppState(selectTopLine);
  const ringProgress = useAppState(selectTopRingProgress);
  const transition = useDeckTransition(deck);
  const dayClosing = useDayClosing(deck);
  const topSwipeProgress = useSharedValue(0);
  const [hint, setHint] = useState<{ message: string; topKey: string } | null>(null);
  const [isCheckingRing, setIsCheckingRing] = useState(false);

  const topKey = getTopKey(deck);
  if (hint && hint.topKey !== topKey) setHint(null);

  async function applyAction(habit: Habit, action: CardAction): Promise<boolean> {
    const result = await applyCardAction(runtime, { habitId: habit.id, date: deck.date, action });
    if (result === 'ringNotMet') {
      playHaptic('warning');
      setHint({ message: HINTS.ringRefused, topKey });
    }
    if (result !== 'applied') return false;

    const state = runtime.store.getState();
    const nextDeck = selectDeck(state);
    announceMessage(describeAction(habit.title, action, nextDeck));
    if (action === 'done') playHaptic('success');
    if (action === 'skip' && !state.settings.hasSeenSkipHint) {
      updateSettings(runtime, { hasSeenSkipHint: true });
      setHint({ message: HINTS.firstSkip, topKey: getTopKey(nextDeck) });
    }
    return true;
  }

  // A met ring leaves the stack, which discards the hint.
  async function checkRing(): Promise<void> {
    setHint(null);
    setIsCheckingRing(true);
    const isRead = await refreshHealth(runtime);
    setIsCheckingRing(false);
    setHint({ message: isRead ? HINTS.ringStillOpen : HINTS.healthUnreadable, topKey });
  }

  return {
    deck,
    status,
    transition,
    topCard: getTopCard(deck),
    topLine,
    topSwipeProgress,
    ringProgress,
    isCheckingRing,
    hint: hint?.message ?? null,
    dayClosing,
    applyAction,
    checkRing,
    openHabit: ({ id }) => router.navigate({ pathname: '/habit/[id]', params: { id } }),
    dismissHint: () => setHint(null),
  };
}

function selectTopLine(state: AppState): string {
  const topCard = getTopCard(selectDeck(state));
  return topCard ? selectCardText(state, topCard.habit.id).line : '';
}

function selectTopRingProgress(state: AppState): RingProgress | null {
  const kind = getTopCard(selectDeck(state))?.habit.kind ?? 'manual';
  return kind === 'manual' ? null : selectRingProgress(state, kind);
}
