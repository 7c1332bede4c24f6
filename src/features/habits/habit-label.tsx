import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import type { Habit } from '@/domain/records';
import { SceneImage } from '@/features/poster/scene-image';

interface HabitLabelProps {
  habit: Habit;
  description: string;
  /** Fades the thumbnail of a habit that is not in the deck. */
  isInactive?: boolean;
  /** Shown below the description. */
  children?: ReactNode;
}

/** The thumbnail and text at the start of a habit's row. */
export function HabitLabel({
  habit,
  description,
  isInactive = false,
  children,
}: HabitLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <SceneImage
        sceneId={habit.sceneId}
        style={[styles.thumbnail, isInactive && styles.inactive]}
      />
      <View style={styles.text}>
        <AppText variant="button" numberOfLines={3}>
          {habit.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {description}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 56, height: 72, borderRadius: RADII.thumbnail },
  inactive: { opacity: 0.45 },
  text: { flex: 1, gap: 1 },
});
