import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { DropZone } from './drop-zone';
import { ResultGrid } from '../result-grid';
import type { DeckController } from '../use-deck-controller';

interface DonePaneProps {
  controller: DeckController;
  direction: 'row' | 'column';
}

/** The far side of a fold: the finished cards, and the drop zone while there can be more. */
export function DonePane({ controller, direction }: DonePaneProps): ReactNode {
  const { deck, status } = controller;
  const isOver = status === 'finished' || status === 'closed';

  return (
    <View style={[styles.pane, { flexDirection: direction }]}>
      {(isOver || deck.completed.length > 0) && <ResultGrid controller={controller} />}
      {!isOver && <DropZone controller={controller} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACING.md },
});
