import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { getPhysicalRowStyle } from '@/components/ui/physical-direction';
import { HEIGHTS, MIN_REGULAR_WIDTH, SPACING } from '@/constants/theme';

import { UndoButton } from './undo-button';
import { useDeckButtons, type DeckButton } from './use-deck-buttons';
import type { DeckController } from './use-deck-controller';

/** Three buttons share the row, so larger text would break inside a word. */
const MAX_FONT_SCALE = 1.3;

/** Beside Undo, a longer label leaves no room for its icon. */
const MAX_LABEL_LENGTH_WITH_ICON = 4;

export function ActionBar({ controller }: { controller: DeckController }): ReactNode {
  const { main, secondary } = useDeckButtons(controller);
  // In a narrower window, the labels, the gaps and Undo are smaller, so that no label wraps.
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const gap = isNarrow ? SPACING.sm : SPACING.md;

  function renderButton({ label, icon, isPrimary, isBusy, onPress }: DeckButton): ReactNode {
    const hasIcon = !secondary || label.length <= MAX_LABEL_LENGTH_WITH_ICON;
    return (
      <Button
        label={label}
        labelVariant={isNarrow && secondary ? 'label' : 'button'}
        icon={hasIcon ? icon : undefined}
        variant={isPrimary ? 'primary' : 'secondary'}
        isBusy={isBusy}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={onPress}
        style={[styles.button, controller.transition && styles.inert]}
      />
    );
  }

  return (
    <View testID="action-bar" style={[getPhysicalRowStyle(), { gap }]}>
      {secondary && (
        <>
          {renderButton(secondary)}
          <UndoButton size={isNarrow ? HEIGHTS.chip : HEIGHTS.button}>
            <AppText variant="badge" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Undo
            </AppText>
          </UndoButton>
        </>
      )}
      {renderButton(main)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  inert: { pointerEvents: 'none' },
});
