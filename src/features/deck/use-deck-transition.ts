import { useEffect, useState } from 'react';
import { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Deck } from '@/domain/deck';

import { getDeckTransition, type DeckTransition } from './stack-cards';

/** Longer than a card's exit, and than the interval between the two taps of a double tap. */
const TRANSITION_TIMING = { duration: 350, reduceMotion: ReduceMotion.Never };

/** Covers a double tap on the last button of onboarding, which is where Done appears. */
const MOUNT_TRANSITION: DeckTransition = { exit: null, returnAction: null };

/** Returns the transition in progress, or null once the stack is at rest. */
export function useDeckTransition(deck: Deck): DeckTransition | null {
  const [previousDeck, setPreviousDeck] = useState(deck);
  const [transition, setTransition] = useState<DeckTransition | null>(MOUNT_TRANSITION);
  const progress = useSharedValue(0);

  if (deck !== previousDeck) {
    setPreviousDeck(deck);
    setTransition(getDeckTransition(previousDeck, deck) ?? transition);
  }

  // Timed on the UI thread like the cards, so a slow frame cannot unmount a card in mid-exit.
  useEffect(() => {
    if (!transition) return;

    function endTransition(): void {
      setTransition((current) => (current === transition ? null : current));
    }

    progress.set(0);
    progress.set(
      withTiming(1, TRANSITION_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(endTransition);
      }),
    );
  }, [transition, progress]);

  return transition;
}
