import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { LargeTitle } from '@/components/ui/large-title';
import { formatDate, formatWeekday } from '@/formatting/date-text';

import type { DeckController } from './use-deck-controller';

export function TodayHeader({ controller }: { controller: DeckController }): ReactNode {
  const { deck, status, dayClosing } = controller;

  return (
    <LargeTitle
      variant="display"
      overline={formatDate(deck.date)}
      title={formatWeekday(deck.date)}
      accessory={
        status === 'inProgress' && (
          <IconButton icon="moon" label="Close the day" onPress={dayClosing.requestClose} />
        )
      }
    />
  );
}
