import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { HEIGHTS, RADII, SPACING, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'textPrimary', background: 'surface', border: 'border' },
  text: { content: 'textSecondary' },
  destructive: { content: 'onPrimary', background: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  labelVariant?: TextVariant;
  icon?: IconName;
  /** A 44-point capsule, for headers and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Must contain `label`. For a button whose label repeats on the screen. */
  accessibilityLabel?: string;
  /** Limits enlarged text where several buttons share a row. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  labelVariant = 'button',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  maxFontSizeMultiplier = 2,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, background, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        (isCompact || variant === 'text') && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={isCompact ? 18 : 22} />}
      <AppText
        variant={labelVariant}
        color={content}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: HEIGHTS.target, gap: SPACING.xs, borderRadius: RADII.full },
  label: { flexShrink: 1, minWidth: 0 },
});
