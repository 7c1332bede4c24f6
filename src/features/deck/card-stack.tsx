import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
  type LayoutChangeEvent,
} from 'react-native';

import type { Fold } from '@/domain/posture';

import { DeckCard } from './deck-card';
import { describeCard } from './deck-text';
import { listStackCards, VISIBLE_CARD_COUNT } from './stack-cards';
import { EDGE_DEPTHS, StackEdges } from './stack-edges';
import { STACK_OFFSET } from './use-card-motion';
import type { DeckController } from './use-deck-controller';

/** Width divided by height. A wider card would crop too much of its scene. */
const MAX_ASPECT_RATIO = 1.25;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Open habit' },
  { name: 'done', label: 'Done' },
  { name: 'skip', label: 'Skip' },
];

interface CardStackProps {
  controller: DeckController;
  fold: Fold | null;
}

/** Fills its parent. It is one accessibility element, so focus stays on it from card to card. */
export function CardStack({ controller, fold }: CardStackProps): ReactNode {
  const { deck, topCard, ringProgress, transition, topSwipeProgress } = controller;
  const { applyAction, openHabit } = controller;
  const [cardWidth, setCardWidth] = useState(useWindowDimensions().width);
  const cards = listStackCards(deck, transition);
  const thirdCard = deck.remaining[VISIBLE_CARD_COUNT];

  function measureArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setCardWidth(Math.min(layout.width, layout.height * MAX_ASPECT_RATIO));
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (!topCard) return;
    if (actionName === 'done' || actionName === 'skip') void applyAction(topCard.habit, actionName);
    else openHabit(topCard.habit);
  }

  return (
    <View onLayout={measureArea} style={[StyleSheet.absoluteFill, styles.area]}>
      {cards.length > 0 && (
        <View
          accessible
          role="button"
          aria-label={topCard && describeCard(topCard, controller.topLine, ringProgress)}
          aria-hidden={!topCard}
          accessibilityHint="Opens the habit"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          // VoiceOver's double tap sends no `activate` action.
          onAccessibilityTap={topCard && (() => openHabit(topCard.habit))}
          style={[styles.stack, { maxWidth: cardWidth }]}
        >
          {topCard && thirdCard && <StackEdges sceneId={thirdCard.habit.sceneId} />}
          {cards.map((card) => (
            <DeckCard
              key={card.key}
              card={card}
              area={{ cardWidth, fold }}
              topSwipeProgress={topSwipeProgress}
              onSwipe={(action) => applyAction(card.summary.habit, action)}
              onTap={() => openHabit(card.summary.habit)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', pointerEvents: 'box-none' },
  stack: { flex: 1, width: '100%', marginBottom: EDGE_DEPTHS.length * STACK_OFFSET },
});
