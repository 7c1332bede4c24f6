import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/theme';
import { PosterFan } from '@/features/poster/poster-fan';
import { selectNextDeck } from '@/stores/deck-selectors';
import { useAppState } from '@/stores/runtime-context';
import { selectFirstName } from '@/stores/selectors';

import { getStatusText, type IdleStatus } from './deck-text';
import { ResultGrid } from './result-grid';
import type { DeckController } from './use-deck-controller';

const ILLUSTRATIONS = {
  noHabits: { word: 'Begin', sceneIds: ['dunes', 'summit', 'coast'] },
  restDay: { word: 'Rest', sceneIds: ['blossom', 'lake', 'orchard'] },
  allPaused: { word: 'Pause', sceneIds: ['aurora', 'cabin', 'falls'] },
  finished: { word: 'Bravo', sceneIds: ['trail', 'balloons', 'summit'] },
  closed: { word: 'Goodnight', sceneIds: ['rooftops', 'dunes', 'aurora'] },
} as const;

/** The height that the title, the message and their spacing take below the illustration. */
const TEXT_HEIGHT = 175;
const MIN_ILLUSTRATION_HEIGHT = 100;
const MAX_ILLUSTRATION_HEIGHT = 276;

interface DayStatusProps {
  controller: DeckController;
  status: IdleStatus;
  /** False when another page shows the finished cards. */
  showsResults: boolean;
}

/** What Today shows in place of the stack. */
export function DayStatus({ controller, status, showsResults }: DayStatusProps): ReactNode {
  const { deck } = controller;
  const nextDeck = useAppState(selectNextDeck);
  const firstName = useAppState(selectFirstName);
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const { title, message } = getStatusText(status, { deck, nextDeck, firstName });

  if (showsResults && deck.dueCount > 0) {
    const header = (
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    );
    return <ResultGrid controller={controller} header={header} />;
  }

  const illustrationHeight = Math.max(
    MIN_ILLUSTRATION_HEIGHT,
    Math.min(MAX_ILLUSTRATION_HEIGHT, viewportHeight - TEXT_HEIGHT),
  );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={<PosterFan {...ILLUSTRATIONS[status]} height={illustrationHeight} />}
        title={title}
        message={message}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginBottom: SPACING.xs },
  // Extends into the screen padding, so that the illustration's corners are not clipped.
  viewport: { marginHorizontal: -SPACING.md },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
