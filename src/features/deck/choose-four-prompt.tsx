import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const PROMPT = 'Choose four habits to keep';

export function ChooseFourPrompt(): ReactNode {
  const { colors } = useTheme();
  const router = useRouter();

  return (
    <Touchable
      aria-label={PROMPT}
      onPress={() => router.navigate('/choose-four')}
      style={[styles.prompt, { backgroundColor: colors.badgeBackground }]}
    >
      <Icon name="lock" size={18} color="badgeText" />
      <AppText variant="label" color="badgeText" maxFontSizeMultiplier={1.3} style={styles.text}>
        {PROMPT}
      </AppText>
      <Icon name="chevronRight" size={18} color="badgeText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: HEIGHTS.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
