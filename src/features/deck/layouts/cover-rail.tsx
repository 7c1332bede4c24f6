import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CircularGauge } from '@/components/ui/circular-gauge';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import type { Deck } from '@/domain/deck';
import { useTheme } from '@/hooks/use-theme';

import { CoverMenu } from './cover-menu';
import { formatDoneCount } from '../deck-text';
import { UndoButton } from '../undo-button';
import { useDeckButtons, type DeckButton } from '../use-deck-buttons';
import type { DeckController } from '../use-deck-controller';

/** In a shorter window, the buttons are smaller and have no captions. */
const MIN_REGULAR_HEIGHT = 560;
const REGULAR_BUTTON_SIZE = 56;

export function CoverRail({ controller }: { controller: DeckController }): ReactNode {
  const { deck, transition } = controller;
  const { colors } = useTheme();
  const { main, secondary } = useDeckButtons(controller);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasCaptions = useWindowDimensions().height >= MIN_REGULAR_HEIGHT;
  const size = hasCaptions ? REGULAR_BUTTON_SIZE : HEIGHTS.target;

  function renderButton({ label, icon, isPrimary, isBusy, onPress }: DeckButton): ReactNode {
    const backgroundColor = isPrimary ? colors.primary : colors.surfaceMuted;
    return (
      <Touchable
        aria-label={label}
        disabled={isBusy}
        onPress={onPress}
        style={[styles.button, transition && styles.inert]}
      >
        <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
          <Icon name={icon} size={24} color={isPrimary ? 'onPrimary' : 'textPrimary'} />
        </View>
        {hasCaptions && <Caption label={label} />}
      </Touchable>
    );
  }

  return (
    <View style={[styles.rail, { gap: hasCaptions ? SPACING.md : SPACING.xs }]}>
      {deck.dueCount > 0 && <DoneGauge deck={deck} size={size} />}
      {renderButton({ label: 'Menu', icon: 'list', onPress: () => setIsMenuVisible(true) })}
      <View style={styles.spacer} />
      {secondary && (
        <>
          <UndoButton size={size} caption={hasCaptions && <Caption label="Undo" />}>
            <Icon name="undo" size={24} />
          </UndoButton>
          {renderButton(secondary)}
        </>
      )}
      {renderButton(main)}
      <CoverMenu
        controller={controller}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

function DoneGauge({ deck, size }: { deck: Deck; size: number }): ReactNode {
  const { completed, dueCount } = deck;
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={formatDoneCount(deck)}>
      <CircularGauge
        fraction={completed.length / dueCount}
        size={size}
        strokeWidth={5}
        color={colors.success}
      >
        <AppText variant={dueCount < 10 ? 'button' : 'badge'} allowFontScaling={false}>
          {completed.length}/{dueCount}
        </AppText>
      </CircularGauge>
    </View>
  );
}

function Caption({ label }: { label: string }): ReactNode {
  return (
    <AppText variant="badge" isCentered maxFontSizeMultiplier={1.3} style={styles.caption}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rail: { flex: 1, alignItems: 'center' },
  spacer: { flex: 1 },
  button: { alignItems: 'center', gap: SPACING.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  caption: { fontSize: 12 },
  inert: { pointerEvents: 'none' },
});
