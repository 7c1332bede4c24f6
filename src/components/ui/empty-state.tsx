import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Centres a picture and an explanation in the free space. The next step goes in the footer. */
export function EmptyState({ illustration, title, message }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.xl },
});
