import { useState } from 'react';

import { announceMessage } from '@/components/ui/announcements';
import type { LocalDate } from '@/domain/dates';
import type { Deck } from '@/domain/deck';
import { closeDay, reopenDay } from '@/stores/deck-actions';
import { useRuntime } from '@/stores/runtime-context';

export interface DayClosing {
  isConfirming: boolean;
  /** Asks for confirmation first when a card would count as missed. */
  requestClose(): void;
  confirmClose(): void;
  cancelClose(): void;
  reopenDay(): void;
}

export function useDayClosing(deck: Deck): DayClosing {
  const runtime = useRuntime();
  // A confirmation that is still open at midnight must not close the new day.
  const [confirmingDate, setConfirmingDate] = useState<LocalDate | null>(null);

  function confirmClose(): void {
    setConfirmingDate(null);
    closeDay(runtime);
    announceMessage('The day is closed.');
  }

  return {
    isConfirming: confirmingDate === deck.date,
    requestClose() {
      if (deck.remaining.length > 0) setConfirmingDate(deck.date);
      else confirmClose();
    },
    confirmClose,
    cancelClose: () => setConfirmingDate(null),
    reopenDay() {
      reopenDay(runtime);
      announceMessage('The day is open again.');
    },
  };
}
