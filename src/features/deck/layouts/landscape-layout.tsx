import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhysicalRowStyle } from '@/components/ui/physical-direction';
import { useContentInsets } from '@/components/ui/screen';

import { Page } from './page';
import { ActionBar } from '../action-bar';
import { DeckArea } from '../deck-area';
import { DoneCounter } from '../done-counter';
import { TodayHeader } from '../today-header';
import type { DeckController } from '../use-deck-controller';

/** A short, wide window: the card is on the left, and the header and buttons are on the right. */
export function LandscapeLayout({ controller }: { controller: DeckController }): ReactNode {
  const insets = useContentInsets();

  return (
    <View style={[styles.fill, getPhysicalRowStyle()]}>
      <Page insets={{ ...insets, right: 0 }} style={styles.deckPage}>
        <DeckArea controller={controller} />
      </Page>
      <Page insets={{ ...insets, left: 0 }} style={styles.fill}>
        <View style={styles.header}>
          <TodayHeader controller={controller} />
          <DoneCounter deck={controller.deck} />
        </View>
        <ActionBar controller={controller} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  deckPage: { flex: 1, zIndex: 1 },
  header: { flex: 1, justifyContent: 'center' },
});
