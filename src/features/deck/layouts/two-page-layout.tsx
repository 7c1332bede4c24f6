import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LargeTitle } from '@/components/ui/large-title';
import { Notice } from '@/components/ui/notice';
import { getPhysicalRowStyle } from '@/components/ui/physical-direction';
import { useContentInsets } from '@/components/ui/screen';
import { SCREEN_PADDING } from '@/constants/theme';
import type { Fold } from '@/domain/posture';
import { useTheme } from '@/hooks/use-theme';

import { DonePane } from './done-pane';
import { Page } from './page';
import { ActionBar } from '../action-bar';
import { DeckArea } from '../deck-area';
import { formatDoneCount } from '../deck-text';
import { TodayHeader } from '../today-header';
import type { DeckController } from '../use-deck-controller';

interface TwoPageLayoutProps {
  controller: DeckController;
  /** Null on a wide tablet. */
  fold: Fold | null;
}

/** The deck is on the left page and Done is on the right. */
export function TwoPageLayout({ controller, fold }: TwoPageLayoutProps): ReactNode {
  const { deck, status } = controller;
  const { colors } = useTheme();
  const contentInsets = useContentInsets();
  const insets = { ...contentInsets, top: Math.max(contentInsets.top, SCREEN_PADDING) };
  const safeAreaBottom = useSafeAreaInsets().bottom;
  // With a fold, the tab bar covers only the left page.
  const donePageBottom = fold ? safeAreaBottom + SCREEN_PADDING : insets.bottom;

  return (
    <View style={[styles.fill, getPhysicalRowStyle()]}>
      <Page
        insets={{ ...insets, right: 0 }}
        style={[styles.deckPage, fold ? { width: fold.x } : styles.fill]}
      >
        <TodayHeader controller={controller} />
        <DeckArea controller={controller} fold={fold} showsResults={false} />
        <ActionBar controller={controller} />
      </Page>
      {fold && (
        <View style={[styles.gutter, { width: fold.width }]}>
          <View style={[styles.divider, { backgroundColor: colors.border }]} />
        </View>
      )}
      <Page insets={{ ...insets, left: 0, bottom: donePageBottom }} style={styles.fill}>
        <LargeTitle
          variant="display"
          overline={deck.dueCount > 0 ? formatDoneCount(deck) : 'No cards today'}
          title="Done"
        />
        <DonePane controller={controller} direction="column" />
        {fold && status === 'finished' && (
          <Notice icon="moon" message="Fold your phone shut to close the day." />
        )}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  deckPage: { zIndex: 1 },
  gutter: { alignItems: 'center' },
  divider: { flex: 1, width: 1 },
});
