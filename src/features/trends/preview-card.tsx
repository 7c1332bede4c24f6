import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ProBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';

interface PreviewCardProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Marks the content as needing Pro, and labels the button that opens the Pro screen. */
  unlockLabel?: string;
}

/** Describes a chart or a calendar that is locked or has no data yet. */
export function PreviewCard({
  illustration,
  title,
  message,
  unlockLabel,
}: PreviewCardProps): ReactNode {
  const router = useRouter();
  const isLocked = unlockLabel !== undefined;

  return (
    <Card style={styles.card}>
      <View aria-hidden>{illustration}</View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="titleSmall" style={styles.title}>
            {title}
          </AppText>
          {isLocked && <ProBadge />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      {isLocked && (
        <Button label={unlockLabel} variant="secondary" onPress={() => router.navigate('/pro')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  text: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
