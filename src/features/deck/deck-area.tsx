import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Fold } from '@/domain/posture';
import { selectMustChooseFour } from '@/stores/entitlement-selectors';
import { useAppState } from '@/stores/runtime-context';

import { CardStack } from './card-stack';
import { ChooseFourPrompt } from './choose-four-prompt';
import { DayStatus } from './day-status';
import { DeckHint } from './deck-hint';
import { FadeInView } from './fade-in-view';
import type { DeckController } from './use-deck-controller';

interface DeckAreaProps {
  controller: DeckController;
  /** The fold that a card can be dragged across. */
  fold?: Fold | null;
  /** False when another page shows the finished cards. */
  showsResults?: boolean;
}

/** The stack, or the status that replaces it. A dragged card passes over its siblings. */
export function DeckArea({
  controller,
  fold = null,
  showsResults = true,
}: DeckAreaProps): ReactNode {
  const { status, hint, dismissHint } = controller;
  const mustChooseFour = useAppState(selectMustChooseFour);

  return (
    <View style={styles.area}>
      {mustChooseFour && <ChooseFourPrompt />}
      <View style={styles.fill}>
        {status !== 'inProgress' && (
          <FadeInView style={styles.fill}>
            <DayStatus controller={controller} status={status} showsResults={showsResults} />
          </FadeInView>
        )}
        <CardStack controller={controller} fold={fold} />
        {hint !== null && <DeckHint message={hint} onDismiss={dismissHint} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, zIndex: 1, gap: SPACING.md },
  fill: { flex: 1 },
});
