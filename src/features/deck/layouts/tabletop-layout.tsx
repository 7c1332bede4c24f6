import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentInsets } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { Fold } from '@/domain/posture';

import { DonePane } from './done-pane';
import { Page } from './page';
import { ActionBar } from '../action-bar';
import { DeckArea } from '../deck-area';
import { DoneCounter } from '../done-counter';
import { TodayHeader } from '../today-header';
import type { DeckController } from '../use-deck-controller';

interface TabletopLayoutProps {
  controller: DeckController;
  fold: Fold;
}

/** A horizontal fold: the card is above it, and Done and the buttons are below it. */
export function TabletopLayout({ controller, fold }: TabletopLayoutProps): ReactNode {
  const insets = useContentInsets();

  return (
    <>
      <Page
        insets={{ ...insets, bottom: SPACING.sm }}
        style={[styles.deckPage, { height: fold.y }]}
      >
        <DeckArea controller={controller} fold={fold} showsResults={false} />
      </Page>
      <Page insets={{ ...insets, top: fold.height + SPACING.sm }} style={styles.fill}>
        <View>
          <TodayHeader controller={controller} />
          <DoneCounter deck={controller.deck} />
        </View>
        <DonePane controller={controller} direction="row" />
        <ActionBar controller={controller} />
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  deckPage: { zIndex: 1 },
});
