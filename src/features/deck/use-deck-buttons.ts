import { useRouter } from 'expo-router';

import type { IconName } from '@/components/ui/icon-paths';
import type { CardAction } from '@/domain/cards';
import { resumeHabits } from '@/stores/habit-actions';
import { useRuntime } from '@/stores/runtime-context';
import { selectHabitSummaries } from '@/stores/selectors';

import type { DeckController } from './use-deck-controller';

export interface DeckButton {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

/** The buttons on either side of Undo. A day without cards has only `main`. */
interface DeckButtons {
  secondary?: DeckButton;
  main: DeckButton;
}

/** Returns the buttons that the action bar and the cover's rail both show. */
export function useDeckButtons(controller: DeckController): DeckButtons {
  const { status, topCard, ringProgress, isCheckingRing, transition, dayClosing } = controller;
  const runtime = useRuntime();
  const router = useRouter();

  function applyToTopCard(action: CardAction): void {
    if (topCard) void controller.applyAction(topCard.habit, action);
  }

  function resumePausedHabits(): void {
    const pausedIds = selectHabitSummaries(runtime.store.getState())
      .filter((summary) => summary.status === 'paused')
      .map((summary) => summary.habit.id);
    resumeHabits(runtime, pausedIds);
  }

  function getCardButton(): DeckButton {
    if (!ringProgress) {
      return {
        label: 'Done',
        icon: 'check',
        isPrimary: true,
        onPress: () => applyToTopCard('done'),
      };
    }
    if (ringProgress.status === 'needsPermission') {
      return { label: 'Connect', icon: 'heart', onPress: () => router.navigate('/health') };
    }
    return {
      label: 'Check now',
      icon: 'refresh',
      isBusy: isCheckingRing,
      onPress: controller.checkRing,
    };
  }

  function getMainButton(): DeckButton {
    switch (status) {
      case 'inProgress':
        return getCardButton();
      case 'finished':
        return {
          label: 'Close the day',
          icon: 'moon',
          isPrimary: true,
          onPress: dayClosing.requestClose,
        };
      case 'closed':
        return { label: 'Reopen', icon: 'sun', onPress: dayClosing.reopenDay };
      case 'noHabits':
        return {
          label: 'Add habit',
          icon: 'plus',
          isPrimary: true,
          onPress: () => router.navigate('/habit/new'),
        };
      case 'allPaused':
        return { label: 'Resume all', icon: 'play', isPrimary: true, onPress: resumePausedHabits };
      case 'restDay':
        return { label: 'See habits', icon: 'list', onPress: () => router.navigate('/habits') };
    }
  }

  function getSecondaryButton(): DeckButton {
    return topCard
      ? { label: 'Skip', icon: 'skip', onPress: () => applyToTopCard('skip') }
      : { label: 'See trends', icon: 'chart', onPress: () => router.navigate('/trends') };
  }

  // The second tap of a double tap would act on a card or button that the user has not seen.
  function ignoreDuringTransition(button: DeckButton): DeckButton {
    return transition ? { ...button, onPress: () => undefined } : button;
  }

  const main = ignoreDuringTransition(getMainButton());
  if (controller.deck.dueCount === 0) return { main };
  return { main, secondary: ignoreDuringTransition(getSecondaryButton()) };
}
