import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

interface SectionProps {
  title: string;
  /** `overline` labels a form field or settings group. `titleSmall` heads a part of a screen. */
  titleVariant?: 'overline' | 'titleSmall';
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  titleVariant = 'overline',
  accessory,
  children,
}: SectionProps): ReactNode {
  const color = titleVariant === 'overline' ? 'textSecondary' : 'textPrimary';

  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant={titleVariant} color={color} style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});
