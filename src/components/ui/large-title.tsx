import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HEIGHTS, MIN_REGULAR_WIDTH, SPACING } from '@/constants/theme';

import { AppText } from './app-text';

interface LargeTitleProps {
  title: string;
  overline?: string;
  variant?: 'titleLarge' | 'display';
  accessory?: ReactNode;
}

/** The header of a tab. */
export function LargeTitle({
  title,
  overline,
  variant = 'titleLarge',
  accessory,
}: LargeTitleProps): ReactNode {
  const isDisplay = variant === 'display';
  // In a narrower window, "Wednesday" at full size would push the accessory onto a second line.
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {overline !== undefined && (
          <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {overline}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={variant}
          allowFontScaling={!isDisplay}
          style={isDisplay && isNarrow && styles.narrowDisplay}
        >
          {title}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEIGHTS.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  narrowDisplay: { fontSize: 34 },
});
