import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { FadeInView } from './fade-in-view';

/** In a shorter window, the hint covers the card's title instead of its status and word. */
const MIN_REGULAR_HEIGHT = 640;

interface DeckHintProps {
  message: string;
  onDismiss: () => void;
}

/** Overlays the top card below its title, so that no control moves. */
export function DeckHint({ message, onDismiss }: DeckHintProps): ReactNode {
  const { colors, shadows } = useTheme();
  const isShort = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  useAnnouncement(message);

  return (
    <FadeInView
      style={[
        styles.hint,
        isShort && styles.overTitle,
        { backgroundColor: colors.surfaceHighlight, boxShadow: shadows.floating },
      ]}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
      <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginTop: 60,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  overTitle: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
  message: { flexShrink: 1 },
});
