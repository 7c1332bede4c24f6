import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface OptionCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  description,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accentContainer : colors.surface;
  const borderColor = isSelected ? colors.accent : colors.border;

  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, { backgroundColor, borderColor }]}
    >
      <View style={styles.titleRow}>
        <AppText variant="titleSmall" style={styles.title}>
          {title}
        </AppText>
        {isSelected && <Icon name="check" strokeWidth={2.4} />}
      </View>
      <AppText variant="label" color="textSecondary">
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderWidth: 2, borderRadius: RADII.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
