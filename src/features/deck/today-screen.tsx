import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useTheme } from '@/hooks/use-theme';
import { useAppState } from '@/stores/runtime-context';

import { describeCloseConsequence } from './deck-text';
import { ColumnLayout } from './layouts/column-layout';
import { CoverLayout } from './layouts/cover-layout';
import { LandscapeLayout } from './layouts/landscape-layout';
import { TabletopLayout } from './layouts/tabletop-layout';
import { getTodayLayout, type TodayLayout } from './layouts/today-layout';
import { TwoPageLayout } from './layouts/two-page-layout';
import { useDeckController, type DeckController } from './use-deck-controller';

interface TodayScreenProps {
  /** Drawn over the whole screen, such as a milestone celebration. */
  overlay: ReactNode;
}

export function TodayScreen({ overlay }: TodayScreenProps): ReactNode {
  const { colors } = useTheme();
  const posture = useAppState((state) => state.posture);
  const layout = getTodayLayout(useWindowDimensions(), posture);
  const controller = useDeckController();
  const { deck, dayClosing } = controller;

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={styles.layout}>{renderLayout(layout, controller)}</View>
      <ConfirmationSheet
        isVisible={dayClosing.isConfirming}
        title="Close the day?"
        message={describeCloseConsequence(deck.remaining.length)}
        confirmLabel="Close anyway"
        cancelLabel="Keep going"
        onConfirm={dayClosing.confirmClose}
        onCancel={dayClosing.cancelClose}
      />
      {overlay}
    </View>
  );
}

/** Each layout mounts its own stack, so folding the device cancels a drag in progress. */
function renderLayout(layout: TodayLayout, controller: DeckController): ReactNode {
  switch (layout.kind) {
    case 'column':
      return <ColumnLayout controller={controller} />;
    case 'landscape':
      return <LandscapeLayout controller={controller} />;
    case 'cover':
      return <CoverLayout controller={controller} hasTabBar={layout.hasTabBar} />;
    case 'twoPage':
      return <TwoPageLayout controller={controller} fold={layout.fold} />;
    case 'tabletop':
      return <TabletopLayout controller={controller} fold={layout.fold} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // A stacking context of its own keeps the raised card below the overlay.
  layout: { flex: 1, zIndex: 0 },
});
