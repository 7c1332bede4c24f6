import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPhysicalPadding, getPhysicalRowStyle } from '@/components/ui/physical-direction';
import { useContentInsets } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';

import { CoverRail } from './cover-rail';
import { DeckArea } from '../deck-area';
import type { DeckController } from '../use-deck-controller';

const RAIL_WIDTH = 84;

interface CoverLayoutProps {
  controller: DeckController;
  hasTabBar: boolean;
}

/** A closed folding phone or a small window: the card fills it, beside a right-hand rail. */
export function CoverLayout({ controller, hasTabBar }: CoverLayoutProps): ReactNode {
  const insets = useContentInsets();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const paddingBottom = hasTabBar ? insets.bottom : Math.max(safeAreaBottom, SPACING.md);
  // A side inset as wide as the rail is the system's space for a vertical bar, so the rail uses it.
  const rightPadding = insets.right >= RAIL_WIDTH ? insets.right - RAIL_WIDTH : insets.right;

  return (
    <View
      style={[
        styles.fill,
        getPhysicalRowStyle(),
        getPhysicalPadding(insets.left + SPACING.md, rightPadding),
        { paddingTop: insets.top, paddingBottom },
      ]}
    >
      <DeckArea controller={controller} />
      <View style={styles.rail}>
        <CoverRail controller={controller} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rail: { width: RAIL_WIDTH, paddingVertical: SPACING.md },
});
