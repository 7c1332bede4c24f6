import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentInsets } from '@/components/ui/screen';

import { Page } from './page';
import { ActionBar } from '../action-bar';
import { DeckArea } from '../deck-area';
import { DoneCounter } from '../done-counter';
import { TodayHeader } from '../today-header';
import type { DeckController } from '../use-deck-controller';

/** Phones and upright tablets. */
export function ColumnLayout({ controller }: { controller: DeckController }): ReactNode {
  const insets = useContentInsets();

  return (
    <Page insets={insets} style={styles.fill}>
      <View>
        <TodayHeader controller={controller} />
        <DoneCounter deck={controller.deck} />
      </View>
      <DeckArea controller={controller} />
      <ActionBar controller={controller} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
