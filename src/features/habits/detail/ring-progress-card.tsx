import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import type { RingKind } from '@/domain/records';
import { selectRingProgress } from '@/stores/health-selectors';
import { useAppState } from '@/stores/runtime-context';

export function RingProgressCard({ kind }: { kind: RingKind }): ReactNode {
  const { label, fraction } = useAppState((state) => selectRingProgress(state, kind));

  return (
    <Card style={styles.card}>
      <AppText variant="titleSmall">{label}</AppText>
      <ProgressBar label="Today’s ring" fraction={fraction} />
      <AppText variant="caption" color="textSecondary">
        This card finishes itself when your health data shows the ring closed.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
