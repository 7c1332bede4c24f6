import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import type { CardAction } from '@/domain/cards';
import { Poster } from '@/features/poster/poster';
import { useTheme } from '@/hooks/use-theme';
import { selectCardText } from '@/stores/line-selectors';
import { useAppState } from '@/stores/runtime-context';

import { createCardGesture } from './card-gesture';
import { CardStatusBadge } from './card-status-badge';
import { isTopCard, type StackCard } from './stack-cards';
import { SwipeLabels } from './swipe-labels';
import type { SwipeArea } from './swipe-rules';
import { useCardMotion } from './use-card-motion';

interface DeckCardProps {
  card: StackCard;
  area: SwipeArea;
  topSwipeProgress: SharedValue<number>;
  onSwipe: (action: CardAction) => Promise<boolean>;
  onTap: () => void;
}

export function DeckCard({
  card,
  area,
  topSwipeProgress,
  onSwipe,
  onTap,
}: DeckCardProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { habit, progress } = card.summary;
  const { word, line } = useAppState((state) => selectCardText(state, habit.id));
  const isTop = isTopCard(card);

  const motion = useCardMotion(card, area.cardWidth, topSwipeProgress);
  const canComplete = habit.kind === 'manual';
  const gesture = createCardGesture({
    isEnabled: isTop,
    canComplete,
    area,
    motion,
    onSwipe,
    onTap,
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isTop ? 'top-card' : undefined}
        aria-hidden={!isTop}
        needsOffscreenAlphaCompositing
        style={[
          StyleSheet.absoluteFill,
          styles.card,
          !isTop && styles.inert,
          { boxShadow: card.depth === 0 ? shadows.floating : undefined },
          motion.style,
        ]}
      >
        <Poster
          sceneId={habit.sceneId}
          title={habit.title}
          streak={progress.streak}
          word={word}
          line={line}
          status={<CardStatusBadge summary={card.summary} />}
          parallax={motion.tilt}
        />
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.tint,
            { backgroundColor: colors.stackTint },
            motion.tintStyle,
          ]}
        />
        <SwipeLabels swipeProgress={motion.swipeProgress} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.poster, transformOrigin: 'bottom' },
  tint: { borderRadius: RADII.poster, pointerEvents: 'none' },
  inert: { pointerEvents: 'none' },
});
